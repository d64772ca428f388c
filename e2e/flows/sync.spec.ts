import { buildEvent } from '@test/factories/buildEvent';

import { AppPage } from '../AppPage';
import { expect, test } from '../fixtures';

test('an event captured on one phone appears on another without its image', async ({
  app,
  page,
  browser,
}) => {
  await app.launchApp();
  await page.evaluate(() => window.preview.shareSampleImages(['wedding']));
  await expect(app.getControl('textbox', 'اسم العريس أو العروس')).toHaveValue('مشعل', { timeout: 60_000 });
  await app.pressButton('حفظ');

  const otherApp = new AppPage(await browser.newPage(), 'ar', app.cloudAccount);
  await otherApp.launchApp();
  await otherApp.openField('زواج مشعل');

  await expect(otherApp.page.getByText('الصورة غير متاحة')).toBeVisible();
  await otherApp.page.close();
});

test('an exported backup restores the events after all data is deleted', async ({ app, page }) => {
  await app.launchApp({ events: [buildEvent({ date: '2027-03-04' })], path: '/sync' });
  const download = page.waitForEvent('download');
  await app.openField('صدّر نسخة');
  const backupPath = await (await download).path();
  await page.goto('/delete-all');
  await app.enterText('للتأكيد اكتب «حذف»', 'حذف');
  for (const label of ['احذف كل شيء', 'ابدأ', 'فعّل التذكيرات', 'فعّل الحفظ التلقائي'])
    await app.pressButton(label);
  await expect(app.getControl('heading', 'لا توجد دعوات بعد')).toBeVisible();

  await page.goto('/sync');
  await app.chooseFile(() => app.openField('استورد نسخة'), backupPath);
  for (const label of ['استورد', 'تم', 'رجوع']) await app.pressButton(label);

  await expect(page.getByText('زواج فهد')).toBeVisible();
});
