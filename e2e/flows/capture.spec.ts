import { PREVIEW_STORAGE_KEYS } from '../../dev/preview/previewStorageKeys';
import type { AppPage } from '../AppPage';
import { expect, test } from '../fixtures';

/** Loading the models and reading the first image is slow on a busy machine. */
const RECOGNITION_TIMEOUT = { timeout: 60_000 };

const getGroomName = (app: AppPage) => app.getControl('textbox', 'اسم العريس أو العروس');
const shareWeddingCard = (app: AppPage) =>
  app.page.evaluate(() => window.preview.shareSampleImages(['wedding']));

async function launchWithAutoCapture(app: AppPage) {
  await app.launchApp({ path: '/capture-guide' });
  await app.pressButton('فعّل الحفظ التلقائي');
  await app.pressButton('رجوع');
  const postedBodies: unknown[] = [];
  app.page.on(
    'request',
    (request) => request.method() === 'POST' && postedBodies.push(request.postDataJSON()),
  );
  return postedBodies;
}

test('a screenshot of an invitation becomes a draft with the parsed fields', async ({ app, page }) => {
  await launchWithAutoCapture(app);

  await page.evaluate(() => window.preview.addSampleScreenshot('wedding'));
  await app.openField('دعوة تحتاج مراجعة');

  await expect(getGroomName(app)).toHaveValue('مشعل');
  await expect(app.getControl('button', 'التاريخ، الخميس ٢١ يناير، ١٣ شعبان')).toBeVisible();
});

test('of an invitation and a bank message, only the text of the invitation is sent', async ({
  app,
  page,
}) => {
  const postedBodies = await launchWithAutoCapture(app);

  await page.evaluate(() => window.preview.addSampleScreenshot('bankMessage'));
  await page.evaluate(() => window.preview.addSampleScreenshot('wedding'));

  expect(postedBodies).toEqual([
    {
      rawText: expect.stringMatching(/^.{0,200}زواج.{0,300}$/s),
      referenceDate: '2027-01-12',
      isOcrText: true,
    },
  ]);
});

test('a shared image is reviewed and saved without photo permission', async ({ app }) => {
  await app.launchApp({ storage: { [PREVIEW_STORAGE_KEYS.photoPermission]: 'denied' } });

  await shareWeddingCard(app);
  await expect(getGroomName(app)).toHaveValue('مشعل', RECOGNITION_TIMEOUT);
  await app.pressButton('حفظ');

  await expect(app.getControl('heading', 'زواج مشعل')).toBeVisible();
});

test('an image shared offline needs review, and is parsed when back online', async ({ app, page }) => {
  await app.launchApp();
  await app.setOnline(false);
  await shareWeddingCard(app);
  await expect(page.getByText('تحتاج مراجعة، ولا يوجد اتصال بالإنترنت')).toBeVisible(RECOGNITION_TIMEOUT);

  await app.setOnline(true);

  await expect(getGroomName(app)).toHaveValue('مشعل');
});

test('a picked file that is not an image says so', async ({ app, page }) => {
  await app.launchApp();

  await app.pressButton('أضف دعوة');
  await app.chooseFile(() => app.openField('من صورة'), 'test/fixtures/snapshot-v1.zip');

  await expect(page.getByText('تعذّر فتح الصورة')).toBeVisible(RECOGNITION_TIMEOUT);
});

test('pasted text is parsed by the server', async ({ app }) => {
  await app.launchApp({ path: '/paste' });

  await app.enterText('نص الدعوة', 'حياكم الله على زواج ولدنا فهد بكرة الساعة ٨ في قاعة الريم');
  await app.pressButton('متابعة');

  await expect(app.getControl('button', 'التاريخ، الأربعاء ١٣ يناير، ٥ شعبان')).toBeVisible();
});
