import { randomInt } from 'node:crypto';

import type { APIRequestContext, Page } from '@playwright/test';

import { TEST_REVIEWER } from '../../dev/server/testReviewer';
import { expect, test } from '../fixtures';
import { API_URL } from '../ports';
import { fillRegistration } from '../tribeActions';

async function readSmsCode(request: APIRequestContext, phoneE164: string) {
  const messages: { phoneE164: string; text: string }[] = await (
    await request.get(`${API_URL}/dev/sms`)
  ).json();
  return messages.find((message) => message.phoneE164 === phoneE164)!.text.match(/[0-9]{6}/)![0];
}

async function approveInConsole(page: Page, familyName: string) {
  await page.goto(`${API_URL}/console`);
  await page.getByLabel('اسم المستخدم').fill(TEST_REVIEWER.username);
  await page.getByLabel('كلمة المرور').fill(TEST_REVIEWER.password);
  await page.keyboard.press('Enter');
  const entry = page.getByRole('listitem').filter({ hasText: familyName });
  await entry.getByRole('button', { name: 'اعتماد' }).click();
  await expect(entry).toHaveCount(0);
  await page.close();
}

test('a registered wedding is pending, and appears in the calendar only once approved', async ({
  app,
  page,
  context,
  request,
}) => {
  // The database outlives a test run, so the number and the family name are unique.
  const suffix = randomInt(1_000_000, 10_000_000);
  const groomFamilyName = `آل ناصر ${suffix}`;
  const publicEntry = page.getByText(groomFamilyName).filter({ visible: true });
  await app.launchApp({ path: '/tribes', now: null });
  await app.pressButton('اختر قبيلتك');
  await app.pressButton('عتيبة');

  await test.step('register', async () => {
    await app.pressButton('الشهر التالي');
    await app.pressButton('سجّل زواجي');
    await fillRegistration(app, {
      groomFamilyName,
      brideFamilyName: 'آل حمد',
      city: 'الرياض',
      phone: `٠٥٠ ${suffix}`,
    });
    await app.pressButton('أرسل رمز التأكيد');
    await expect(app.getControl('heading', 'تأكيد رقم الجوال')).toBeVisible();
    await app.enterText('رمز التأكيد', await readSmsCode(request, `+96650${suffix}`));
    await app.pressButton('أرسل للمراجعة');
  });

  await test.step('see it pending and not public', async () => {
    await app.pressButton('تابع طلبك');
    await expect(page.getByText('قيد المراجعة')).toBeVisible();
    const entriesResponse = page.waitForResponse(/\/entries\?/);
    await app.pressButton('رجوع');
    expect(await (await entriesResponse).text()).not.toContain(groomFamilyName);
  });

  await approveInConsole(await context.newPage(), groomFamilyName);

  await app.pressButton('طلباتي');
  await expect(page.getByText('معتمد', { exact: true })).toBeVisible();
  await app.pressButton('رجوع');
  await expect(publicEntry).toBeVisible();
});
