import type { AppPage } from './AppPage';

export async function chooseDate(app: AppPage, date: string) {
  await app.openField(app.t('form.date'));
  await app.selectDate(date);
  await app.waitUntilSheetCloses();
}

export async function chooseStartTime(app: AppPage, time: string) {
  await app.openField(app.t('form.startTime'));
  await app.selectOption(app.localizer.formatTime(time));
  await app.waitUntilSheetCloses();
}
