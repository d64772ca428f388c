import { enterText, pressButton, selectOption } from '../userActions';

export function enterGroomName(name: string) {
  return enterText('اسم العريس أو العروس', name);
}

/** `dayAndMonth` is in the month that the sheet opens on, for example "١٧ يناير". */
export async function chooseDate(dayAndMonth: string) {
  await pressButton(/^التاريخ/);
  await selectOption(new RegExp(` ${dayAndMonth}،`));
}

export async function chooseStartTime(time: string) {
  await pressButton(/^الوقت/);
  await selectOption(time);
}

export async function chooseEndTime(time: string) {
  await pressButton(/^وقت الانتهاء/);
  await selectOption(time);
}

export function saveForm() {
  return pressButton('حفظ');
}
