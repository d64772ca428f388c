import { PARSED_INVITATION, SERVER_ERROR } from '@test/factories/apiFixtures';
import { buildEvent } from '@test/factories/buildEvent';

import type { TextRecognitionResult } from '@/services/TextRecognizer';

import { PREVIEW_STORAGE_KEYS } from '../../dev/preview/previewStorageKeys';
import { buildSampleText } from '../../dev/samples/buildSampleText';
import type { AppPage } from '../AppPage';
import { expect, test } from '../fixtures';
import { captureScreen } from './captureScreen';

/** Without `result`, recognition never ends. */
function shareCards({ page }: AppPage, result?: TextRecognitionResult, cardCount = 1) {
  return page.evaluate(
    ([value, count]) => {
      window.preview.services.textRecognizer.recognizeText = () =>
        new Promise((resolve) => value && resolve(value));
      window.preview.shareSampleImages(Array(count).fill('aqeeqah'));
    },
    [result, cardCount] as const,
  );
}

const RECOGNIZED: TextRecognitionResult = {
  status: 'recognized',
  text: buildSampleText('aqeeqah', '2027-01-12'),
};

test('add sheet and paste', async ({ app }) => {
  await app.launchApp({ events: 'samples' });
  await app.pressButton(app.t('event.add'));
  await captureScreen(app, 'add-sheet');
  await app.openField(app.t('capture.methods.paste.title'));
  await captureScreen(app, 'paste', app.t('paste.privacy'));
  await app.pressButton(app.t('common.continue'));
  await captureScreen(app, 'paste-empty');
});

for (const permission of ['undetermined', 'denied']) {
  test(`capture guide with photo permission ${permission}`, async ({ app }) => {
    await app.launchApp({
      path: '/capture-guide',
      storage: { [PREVIEW_STORAGE_KEYS.photoPermission]: permission },
    });
    await captureScreen(app, `capture-guide-${permission}`);
  });
}

test('review', async ({ app, page }) => {
  await app.launchApp();
  await shareCards(app, RECOGNIZED);
  await expect(page.getByText(app.t('review.uncertain.startTime'))).toBeAttached();
  await captureScreen(app, 'review');
  await app.pressButton(app.t('review.openImage'));
  await captureScreen(app, 'review-image');
  await app.pressButton(app.t('common.close'));
  await app.pressButton(app.t('common.save'));
  await captureScreen(app, 'detail-with-image', app.t('capture.image.message'));
  await app.pressButton(app.t('review.rawText'));
  await captureScreen(app, 'review-text');
});

test('reading a batch', async ({ app, page }) => {
  await app.launchApp({ events: 'samples' });
  await page.evaluate(() => window.preview.shareSampleText('graduation'));
  await captureScreen(app, 'review-from-text', app.t('event.occasion.graduation'));
  await app.pressButton(app.t('common.close'));
  await shareCards(app, undefined, 3);
  await captureScreen(app, 'review-reading', app.t('review.status.reading.message'));
  await app.pressButton(app.t('common.close'));
  await captureScreen(app, 'home-drafts');
  await app.openField(app.t('review.draftCount', { count: 4 }));
  await captureScreen(app, 'review-list');
});

test('offline, then parsing', async ({ app, page }) => {
  await page.route('**/parse', () => {});
  await app.launchApp();
  await app.setOnline(false);
  await shareCards(app, RECOGNIZED);
  await captureScreen(app, 'review-offline', app.t('review.status.offline.title'));
  await app.setOnline(true);
  await captureScreen(app, 'review-parsing', app.t('review.status.parsing.title'));
});

test('possible duplicate', async ({ app, page }) => {
  await page.route('**/parse', (route) => route.fulfill({ json: PARSED_INVITATION }));
  await app.launchApp({ events: [buildEvent({ subjectName: PARSED_INVITATION.subjectName })] });
  await shareCards(app, RECOGNIZED);
  await captureScreen(app, 'review-duplicate', app.t('review.duplicate'));
});

const FAILURES = [
  ['noText', { status: 'recognized', text: '' }],
  ['unreadable', { status: 'unreadable' }],
  ['unsupported', { status: 'unsupported' }],
] as const;

for (const [name, result] of FAILURES) {
  test(`recognition: ${name}`, async ({ app }) => {
    await app.launchApp();
    await shareCards(app, result);
    await captureScreen(app, `review-${name}`, app.t(`review.status.${name}.title`));
  });
}

test.describe(() => {
  test.use({ expectedConsolePattern: /status of 500/ });

  test('retries used up', async ({ app, page }) => {
    await page.route('**/parse', (route) => route.fulfill({ status: 500, json: SERVER_ERROR }));
    await app.launchApp();
    await shareCards(app, RECOGNIZED);
    await captureScreen(app, 'review-waiting', app.t('review.status.waiting.title'));
    for (let retryCount = 0; retryCount < 3; retryCount += 1) await app.pressButton(app.t('common.retry'));
    await captureScreen(app, 'review-retries-exhausted', app.t('review.status.retriesExhausted.title'));
  });
});
