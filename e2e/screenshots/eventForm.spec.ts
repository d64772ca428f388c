import { chooseDate, chooseStartTime } from '../eventFormActions';
import { test } from '../fixtures';
import { captureScreen } from './captureScreen';

test.beforeEach(({ app }) => app.launchApp({ events: 'samples', path: '/event/new' }));

test('filled form and its sheets', async ({ app }) => {
  await app.enterText(app.t('form.subjectName.wedding'), app.localizer.locale === 'ar' ? 'مشعل' : 'Mishal');
  await app.enterText(app.t('form.hosts'), app.localizer.locale === 'ar' ? 'ناصر بن سعد' : 'Nasser bin Saad');
  await app.pressButton(app.t('form.confirmHost'));
  await chooseDate(app, '2027-01-16');
  await chooseStartTime(app, '21:00');
  await captureScreen(app, 'form');

  await app.openField(app.t('form.startTime'));
  await captureScreen(app, 'form-time-sheet');
  await app.pressButton(app.t('common.done'));
  await app.waitUntilSheetCloses();

  await app.openField(app.t('reminders.count', { count: 2 }));
  await app.openField(app.t('reminders.add'));
  await captureScreen(app, 'form-reminder-time');
  await app.pressButton(app.t('reminders.confirmTime'));
  await captureScreen(app, 'form-reminder-sheet');
});

test('date sheet', async ({ app }) => {
  await chooseDate(app, '2027-01-14');
  await app.openField(app.t('form.date'));
  await captureScreen(app, 'form-date-sheet');
  await app.selectOption(app.t('date.system.hijri'));
  await captureScreen(app, 'form-date-sheet-hijri');
  await app.page.getByRole('button', { expanded: false }).click();
  await captureScreen(app, 'form-month-picker');
});

test('validation errors', async ({ app }) => {
  await chooseStartTime(app, '20:00');
  await app.enterText(app.t('form.venueMapUrl'), '???');
  await app.getControl('textbox', app.t('form.notes')).focus();
  await captureScreen(app, 'form-end');
  await app.pressButton(app.t('common.save'));
  await captureScreen(app, 'form-errors');
  await app.pressButton(app.t('common.close'));
  await captureScreen(app, 'form-leave');
});

test('passed reminders', async ({ app }) => {
  await chooseDate(app, '2027-01-12');
  await chooseStartTime(app, '21:00');
  await app.getControl('textbox', app.t('form.venueName')).scrollIntoViewIfNeeded();
  await captureScreen(app, 'form-reminders-passed');
});
