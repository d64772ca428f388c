import { PREVIEW_STORAGE_KEYS } from '../../dev/preview/previewStorageKeys';
import { test } from '../fixtures';
import { captureScreen } from './captureScreen';

test('onboarding', async ({ app }) => {
  await app.launchApp({ storage: { installation: '{}' } });
  await captureScreen(app, 'onboarding-welcome');
  await app.pressButton(app.t('onboarding.start'));
  await captureScreen(app, 'onboarding-notifications');
  await app.pressButton(app.t('onboarding.skip'));
  await captureScreen(app, 'onboarding-photos');
});

test('settings', async ({ app }) => {
  await app.launchApp({
    path: '/settings',
    storage: { [PREVIEW_STORAGE_KEYS.photoPermission]: 'granted', autoCapture: '{"isEnabled":true}' },
  });
  await captureScreen(app, 'settings');
  await app.openField(app.t('settings.defaultReminders'));
  await captureScreen(app, 'settings-default-reminders');
});

test('settings without permissions', async ({ app }) => {
  await app.launchApp({
    path: '/settings',
    storage: { [PREVIEW_STORAGE_KEYS.notificationPermission]: 'denied' },
  });
  await app.scrollToEnd();
  await captureScreen(app, 'settings-no-permissions');
  await app.openField(app.t('privacy.title'));
  await captureScreen(app, 'privacy');
});

test('sync states', async ({ app, page }) => {
  await app.launchApp({ path: '/sync' });
  await captureScreen(app, 'sync', app.t('sync.status.upToDate.explanation'));
  for (const status of [
    'working',
    'unavailable',
    'quotaExceeded',
    'updateRequired',
    'corruptSnapshot',
    'failed',
  ] as const) {
    await page.evaluate((value) => window.preview.context.syncStore.setState({ status: value }), status);
    await captureScreen(app, `sync-${status}`);
  }
  await app.setOnline(false);
  await captureScreen(app, 'sync-offline');
  await page.evaluate(() => (window.preview.services.cloudStorage.kind = 'deviceBackup'));
  await app.setOnline(true);
  await captureScreen(app, 'sync-device-backup');
});

test('import', async ({ app }) => {
  const pickBackup = () => app.openField(app.t('backup.import'));
  await app.launchApp({ path: '/sync' });
  await app.chooseFile(pickBackup, 'assets/icon.png');
  await captureScreen(app, 'import-wrong-file', app.t('backup.errors.wrongFile'));
  await app.chooseFile(pickBackup, 'test/fixtures/snapshot-v1.zip');
  await captureScreen(app, 'import-summary', app.t('backup.importNote'));
});

test('delete all', async ({ app }) => {
  await app.launchApp({ path: '/delete-all' });
  await captureScreen(app, 'delete-all');
});
