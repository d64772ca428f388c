import { buildEvent, buildEvents } from '@test/factories/buildEvent';

import type { AppPage } from '../AppPage';
import { chooseDate, chooseStartTime } from '../eventFormActions';
import { expect, test } from '../fixtures';

const getCards = (app: AppPage) => app.getControl('group', 'دعوات هذا الأسبوع').getByRole('button');
const getFilterTabs = (app: AppPage) => app.getControl('tablist', 'عرض الدعوات').getByRole('tab');

function getScheduledTimes(app: AppPage) {
  return app.page.evaluate(() =>
    window.preview.services.notifications.store
      .getState()
      .scheduled.map(({ fireAt }) => new Date(fireAt).toLocaleString('sv').slice(0, 16)),
  );
}

async function addWeddingInFiveDays(app: AppPage) {
  await app.launchApp({ path: '/event/new' });
  await app.enterText('اسم العريس أو العروس', 'فهد');
  await chooseDate(app, '2027-01-17');
  await chooseStartTime(app, '20:00');
  await app.pressButton('حفظ');
  await app.pressButton('رجوع');
}

test('a fresh install shows the empty state with 0 on every tab', async ({ app }) => {
  await app.launchApp();

  await expect(app.getControl('heading', 'لا توجد دعوات بعد')).toBeVisible();
  await expect(getFilterTabs(app)).toHaveText(['القادمة٠', 'السابقة٠', 'بلا تاريخ٠', 'الكل٠']);
});

test('a new wedding gets the two default reminders', async ({ app }) => {
  await addWeddingInFiveDays(app);

  await expect.poll(() => getScheduledTimes(app)).toEqual(['2027-01-16 19:00', '2027-01-17 09:00']);
});

test('a new wedding is in the carousel after a restart', async ({ app }) => {
  await addWeddingInFiveDays(app);

  await app.page.goto('/');

  await expect(getCards(app)).toHaveText([/زواج فهد/]);
});

test('a date change moves the reminders', async ({ app }) => {
  await app.launchApp({ events: [buildEvent({ date: '2027-01-17' })], path: '/event/event-1' });

  await app.pressButton('تعديل');
  await chooseDate(app, '2027-01-20');
  await app.pressButton('حفظ');

  await expect.poll(() => getScheduledTimes(app)).toEqual(['2027-01-19 19:00', '2027-01-20 09:00']);
});

test('an undated engagement is under No date and All, without notifications', async ({ app }) => {
  await app.launchApp({ path: '/event/new' });

  await app.selectOption('خطوبة');
  await app.enterText('اسم الخاطب أو المخطوبة', 'ريم');
  await app.pressButton('حفظ');
  await app.pressButton('رجوع');

  await expect(getFilterTabs(app)).toHaveText(['القادمة٠', 'السابقة٠', 'بلا تاريخ١', 'الكل١']);
  expect(await getScheduledTimes(app)).toEqual([]);
});

test('both overlapping cards carry the conflict badge', async ({ app }) => {
  await app.launchApp({ events: buildEvents({ startTime: '20:00' }, { startTime: '21:00' }) });

  await expect(getCards(app)).toHaveText([/تعارض/, /تعارض/]);
});

test('the carousel holds the coming week while All holds every event', async ({ app }) => {
  await app.launchApp({
    events: buildEvents({ date: '2027-01-14' }, { date: '2027-01-18' }, { date: '2027-02-21' }),
  });

  await expect(getCards(app)).toHaveCount(2);
  await expect(getFilterTabs(app).last()).toHaveText('الكل٣');
});

test('the title does not double the occasion word', async ({ app }) => {
  await app.launchApp({ path: '/event/new' });

  await app.selectOption('عقيقة');
  await app.enterText('اسم المولود أو المولودة', 'عقيقة سالم');
  await app.pressButton('حفظ');

  await expect(app.getControl('heading', 'عقيقة سالم')).toBeVisible();
});

test('a refused save scrolls to the first error', async ({ app }) => {
  await app.launchApp({ path: '/event/new' });
  await app.enterText('رابط الموقع', 'قرب الجامع');
  await app.enterText('اسم العريس أو العروس', 'فهد');
  await app.getControl('radio', 'زواج').scrollIntoViewIfNeeded();

  await app.pressButton('حفظ');

  await expect(app.page.getByText('هذا ليس رابطًا')).toBeInViewport();
});

test('a pending notification in the dev controls opens its event', async ({ app }) => {
  await app.page.setViewportSize({ width: 1280, height: 900 });
  await app.launchApp();

  await app.pressButton('Load a sample season');
  await app.page.getByRole('complementary').getByRole('button', { name: 'عقيقة سالم' }).first().click();

  await expect(app.getControl('heading', 'عقيقة سالم')).toBeVisible();
});
