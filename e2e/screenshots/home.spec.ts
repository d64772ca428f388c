import { buildEvents } from '@test/factories/buildEvent';

import { test } from '../fixtures';
import { buildLongEvent } from './buildLongEvent';
import { captureScreen } from './captureScreen';

test('empty home', async ({ app }) => {
  await app.launchApp();
  await captureScreen(app, 'home-empty');
});

test('home with a season', async ({ app }) => {
  await app.launchApp({ events: 'samples' });
  await captureScreen(app, 'home');
  await app.selectTab(app.t('home.filter.all'));
  await app.scrollToEnd();
  await captureScreen(app, 'home-all-scrolled');
});

test('home during an event', async ({ app }) => {
  await app.launchApp({ events: 'samples', now: new Date('2027-01-12T20:30+03:00') });
  await captureScreen(app, 'home-ongoing');
});

test('home with long names', async ({ app }) => {
  const event = buildLongEvent(app.localizer.locale);
  await app.launchApp({ events: [event, { ...event, id: 'event-2', occasionType: 'dinner' }] });
  await captureScreen(app, 'home-long-names');
});

test('empty tabs', async ({ app }) => {
  await app.launchApp({ events: buildEvents({ date: '2026-12-03' }) });
  await captureScreen(app, 'home-no-upcoming');
  await app.selectTab(app.t('home.filter.undated'));
  await captureScreen(app, 'home-no-undated');
});

test('unknown link', async ({ app }) => {
  await app.launchApp({ path: '/unknown' });
  await captureScreen(app, 'page-not-found');
});
