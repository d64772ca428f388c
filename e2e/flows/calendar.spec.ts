import type { AppPage } from '../AppPage';
import { expect, test } from '../fixtures';

async function getDayX(app: AppPage, name: RegExp) {
  return (await app.getControl('radio', name).boundingBox())!.x;
}

test.beforeEach(({ app }) => app.launchApp({ path: '/calendar' }));

test('the Arabic calendar runs right to left', async ({ app }) => {
  expect(await getDayX(app, /^الأحد ١٠ يناير/)).toBeGreaterThan(await getDayX(app, /^السبت ١٦ يناير/));
});

test('the Arabic calendar has only Arabic-Indic digits', async ({ app }) => {
  await expect(app.getControl('radiogroup', 'يناير ٢٠٢٧')).toHaveText(/^[٠-٩]+$/);
});

test('a swipe to the right shows the next month', async ({ app, page }) => {
  await page.mouse.move(80, 380);
  await page.mouse.down();
  await page.mouse.move(280, 380, { steps: 8 });
  await page.mouse.up();

  await expect(app.getControl('radiogroup', 'فبراير ٢٠٢٧')).toBeVisible();
});

test('choosing English mirrors the calendar without a restart', async ({ app }) => {
  await app.selectTab('الإعدادات');
  await app.selectOption('English');
  await app.selectTab('Calendar');

  expect(await getDayX(app, /^Sunday 10 January/)).toBeLessThan(await getDayX(app, /^Saturday 16 January/));
});
