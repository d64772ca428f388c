import { buildEvent } from '@test/factories/buildEvent';

import type { OccasionType } from '@/lib/event/Event';

import { PREVIEW_STORAGE_KEYS } from '../../dev/preview/previewStorageKeys';
import { test } from '../fixtures';
import { captureScreen } from './captureScreen';

test.use({ expectedConsolePattern: /Simulated|Failed to schedule|Cannot read properties of undefined/ });

test('database failure', async ({ app }) => {
  await app.launchApp({ storage: { [PREVIEW_STORAGE_KEYS.databaseError]: 'true' } });
  await captureScreen(app, 'failure-database');
});

test('rendering failure', async ({ app }) => {
  await app.launchApp({ events: [buildEvent({ occasionType: 'invalid' as OccasionType })] });
  await captureScreen(app, 'failure-rendering', app.t('errors.crash.title'));
});

test('scheduling failure', async ({ app, page }) => {
  await app.launchApp();
  await page.evaluate(() =>
    window.preview.services.notifications.store.setState({ isSchedulingFailing: true }),
  );
  await page.evaluate(() => window.preview.loadSampleEvents());
  await captureScreen(app, 'failure-scheduling', app.t('notifications.schedulingFailed'));
});

test('save failure', async ({ app, page }) => {
  await app.launchApp({ path: '/event/new' });
  await page.evaluate(() => {
    window.preview.context.eventRepository.createEvent = () =>
      Promise.reject(new Error('Simulated write failure'));
  });
  await app.enterText(app.t('form.subjectName.wedding'), 'فهد');
  await app.pressButton(app.t('common.save'));
  await captureScreen(app, 'failure-save', app.t('errors.saveFailed'));
});
