import { PREVIEW_STORAGE_KEYS } from '../../dev/preview/previewStorageKeys';
import { test } from '../fixtures';
import { buildLongEvent } from './buildLongEvent';
import { captureScreen } from './captureScreen';

test('event detail', async ({ app }) => {
  await app.launchApp({ events: 'samples', path: '/event/sample-2' });
  await captureScreen(app, 'detail');
  await app.selectOption(app.t('event.attendance.future.attended'));
  await app.pressButton(app.t('common.delete'));
  await captureScreen(app, 'detail-delete');
});

test('long event without notification permission', async ({ app }) => {
  await app.launchApp({
    events: [buildLongEvent(app.localizer.locale)],
    path: '/event/event-1',
    storage: { [PREVIEW_STORAGE_KEYS.notificationPermission]: 'denied' },
  });
  await captureScreen(app, 'detail-long-names');
  await captureScreen(app, 'detail-notifications-denied', app.t('common.openSettings'));
  await app.selectOption(app.t('event.attendance.future.skipped'));
  await captureScreen(app, 'detail-scrolled');
  await app.pressButton(app.t('common.edit'));
  await captureScreen(app, 'form-long-names');
});

test('undated event', async ({ app }) => {
  await app.launchApp({ events: 'samples', path: '/event/sample-9' });
  await captureScreen(app, 'detail-undated');
});

test('missing event', async ({ app }) => {
  await app.launchApp({ path: '/event/missing' });
  await captureScreen(app, 'detail-not-found');
});
