import { test } from '../fixtures';
import { captureScreen } from './captureScreen';

test('calendar', async ({ app }) => {
  await app.launchApp({ events: 'samples', path: '/calendar' });
  await app.selectDate('2027-01-14');
  await captureScreen(app, 'calendar');
  await app.selectDate('2027-01-18');
  await app.scrollToEnd();
  await captureScreen(app, 'calendar-empty-day');
});

test('search', async ({ app }) => {
  await app.launchApp({ events: 'samples', path: '/search' });
  await captureScreen(app, 'search');
  await app.enterText(app.t('search.label'), app.t('event.occasion.wedding'));
  await captureScreen(app, 'search-results');
  await app.enterText(app.t('search.label'), '2030');
  await captureScreen(app, 'search-no-results');
});
