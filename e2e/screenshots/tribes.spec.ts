import { APPROVED_ENTRIES, PENDING_SUBMISSION, TRIBES } from '@test/factories/apiFixtures';

import { ERROR_MESSAGES } from '../../server/http/errorMessages';
import type { AppPage } from '../AppPage';
import { test } from '../fixtures';
import { fillRegistration } from '../tribeActions';
import { captureScreen } from './captureScreen';

const ENTRY_COUNTS_BY_DAY = { '07': 1, 14: 2, 15: 3, 21: 1, 22: 5, 28: 4, 29: 1 };
const ENTRIES = Object.entries(ENTRY_COUNTS_BY_DAY).flatMap(([day, count]) =>
  Array.from({ length: count }, (_, index) => ({
    ...APPROVED_ENTRIES[index % 2],
    id: `${day}-${index}`,
    date: `2027-01-${day}`,
  })),
);
const SUBMISSIONS = [
  PENDING_SUBMISSION,
  { ...PENDING_SUBMISSION, id: 'approved', status: 'approved' },
  { ...PENDING_SUBMISSION, id: 'rejected', status: 'rejected', rejectReason: 'الطلب مكرر' },
];

test.use({ expectedConsolePattern: /status of (400|502)/ });

async function launchWithTribe(app: AppPage, path: string) {
  await app.page.route(/\/entries\?.*2027-01/, (route) => route.fulfill({ json: ENTRIES }));
  await app.launchApp({
    path,
    storage: { tribeSelection: JSON.stringify({ countryCode: 'SA', tribe: TRIBES[0] }) },
  });
}

test('first visit', async ({ app }) => {
  await app.launchApp({ path: '/tribes' });
  await captureScreen(app, 'tribes-first-visit');
  await app.openField(app.t('tribes.country'));
  await captureScreen(app, 'tribes-countries');
  await app.selectOption(app.t('tribes.countries.SA'));
  await app.pressButton(app.t('tribes.chooseTribe'));
  await captureScreen(app, 'tribes-picker');
  await app.enterText(app.t('tribes.search'), 'xyz');
  await captureScreen(app, 'tribes-unlisted');
});

test('month, online and offline', async ({ app }) => {
  await launchWithTribe(app, '/tribes');
  await app.selectDate('2027-01-21');
  await captureScreen(app, 'tribes');
  await app.scrollToEnd();
  await captureScreen(app, 'tribes-scrolled');
  await app.setOnline(false);
  await app.page.evaluate(() => window.preview.services.push.emitMessage());
  await app.getControl('heading', app.t('tribes.title')).scrollIntoViewIfNeeded();
  await captureScreen(app, 'tribes-cached', app.t('network.cachedOffline'));
  await app.pressButton(app.t('date.nextMonth'));
  await captureScreen(app, 'tribes-connect-to-view', app.t('network.connectToView'));
});

test('loading and server error', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.route(/month=2027-02/, () => {});
  await page.route(/month=2027-03/, (route) => route.fulfill({ status: 502 }));
  await launchWithTribe(app, '/tribes');
  await app.pressButton(app.t('date.nextMonth'));
  await captureScreen(app, 'tribes-loading');
  await app.pressButton(app.t('date.nextMonth'));
  await captureScreen(app, 'tribes-error', app.t('network.loadFailed'));
});

test('registration', async ({ app, page }) => {
  await page.route('**/otp/send', (route) =>
    route.fulfill({ json: { expiresInSeconds: 300, resendAfterSeconds: 60 } }),
  );
  await page.route('**/otp/verify', (route) =>
    route.fulfill({ json: { submitToken: 'a', statusToken: 'b' } }),
  );
  const wrongCode = {
    code: 'code_incorrect',
    message: ERROR_MESSAGES[app.localizer.locale].code_incorrect,
    attemptsLeft: 2,
  };
  await page.route('**/otp/verify', (route) => route.fulfill({ status: 400, json: wrongCode }), { times: 1 });
  await page.route('**/entries', (route) => route.fulfill({ json: PENDING_SUBMISSION }));
  await launchWithTribe(app, '/tribes/register?date=2027-01-14');
  await fillRegistration(app, {
    groomFamilyName: 'آل ناصر',
    brideFamilyName: 'آل حمد',
    city: 'الرياض',
    phone: '050 123 4567',
  });
  await captureScreen(app, 'registration');
  await app.pressButton(app.t('verification.sendCode'));
  await app.enterText(app.t('verification.code'), '482');
  // A running countdown would never give two equal screenshots.
  await page.clock.setFixedTime(await page.evaluate(() => Date.now()));
  await captureScreen(app, 'registration-code');
  await app.enterText(app.t('verification.code'), '482913');
  await app.pressButton(app.t('registration.submit'));
  await captureScreen(app, 'registration-wrong-code', wrongCode.message);
  await app.enterText(app.t('verification.code'), '482914');
  await app.pressButton(app.t('registration.submit'));
  await captureScreen(app, 'registration-done', app.t('registration.done.title'));
});

test('submissions', async ({ app }) => {
  await app.launchApp({
    path: '/tribes/submissions',
    storage: { submissions: JSON.stringify({ submissions: SUBMISSIONS }) },
  });
  await captureScreen(app, 'submissions');
});

test('no submissions', async ({ app }) => {
  await app.launchApp({ path: '/tribes/submissions' });
  await captureScreen(app, 'submissions-empty');
  await app.pressButton(app.t('submissions.recover'));
  await app.pressButton(app.t('verification.sendCode'));
  await captureScreen(app, 'submissions-recover');
});
