import { parseInvitation } from '../parseInvitation';

/** A Sunday, and 2 Shaban 1448. */
const referenceDate = '2027-01-10';

function parseDate(rawText: string, isOcrText = false) {
  const { date, uncertainFields } = parseInvitation({ rawText, referenceDate, isOcrText });
  return { date, isFlagged: uncertainFields.includes('date') };
}

describe('extractDate', () => {
  it.each([
    '5/2/2027',
    '2027-02-05',
    '٥ . ٢ . ٢٠٢٧',
    '۲۰۲۷/۰۲/۰۵م',
    '05 | 02 | 27',
    '05\n02\n2027',
    '٢٨ ـ ٨ ـ ١٤٤٨',
    '48/8/28هـ',
    '٢٨ شعبان',
    '28 شعبان 48 هـ',
    'الخامس من شهر شباط',
    'الثامن والعشرين من شعبان لعام 1448',
    'الجمعة 5/2م',
    'الجمعة 28/8',
    'February 5th, 2027',
    'the fifth of February',
    'FEB\nFRIDAY 5 8:00 PM\n2027',
    'الجمعة ٢٨/٨/١٤٤٨ الموافق ٥/٢/٢٠٢٧',
    'ليلة السبت 5/2/2027',
    'يتشرف حمد الخميس بدعوتكم 5/2/2027',
  ])('reads %j without a flag', (text) => {
    expect(parseDate(text)).toEqual({ date: '2027-02-05', isFlagged: false });
  });

  it.each([
    ['a deadline', 'يرجى الرد قبل 20 يناير\nالحفل 5 فبراير'],
    ['a birth', 'رزقنا يوم السبت 2/1/2027 بمولود\nالعقيقة الجمعة 5/2/2027'],
    ['a side event', 'الحناء: الأربعاء 3/2/2027\nالزفاف: الجمعة 5/2/2027'],
    ['a message header', '[12/01/2027, 21:15] ماجد: الزواج 5/2/2027'],
    ['a link', 'https://example.com/2027/03/01\n5 فبراير'],
  ])('ignores the date of %s', (_, text) => {
    expect(parseDate(text)).toEqual({ date: '2027-02-05', isFlagged: false });
  });

  it.each([
    ['باجر', '2027-01-11'],
    ['غداً الاثنين', '2027-01-11'],
    ['بعد بكرة', '2027-01-12'],
    ['بعد ثلاثة أيام', '2027-01-13'],
  ])('resolves %j to %s', (text, date) => {
    expect(parseDate(text)).toEqual({ date, isFlagged: false });
  });

  it.each([
    ['calendars that disagree', '25/8/1448 الموافق 5/2/2027', '2027-02-05'],
    ['a weekday that disagrees', 'الخميس 5/2/2027', '2027-02-05'],
    ['a Hijri date one day off its weekday', 'الخميس 28/8/1448', '2027-02-04'],
    ['a bare weekday', 'الأحد الجاي', '2027-01-17'],
    ['a weekday of next week', 'الخميس من الأسبوع القادم', '2027-01-21'],
    ['an eve', 'ليلة الجمعة', '2027-01-14'],
    ['a date of either calendar', '5/2', '2027-02-05'],
    ['a month-first date', '02/18/2027', '2027-02-18'],
    ['a day without a month', 'يوم 25', '2027-01-25'],
    ['a day of Eid', 'ثالث أيام عيد الفطر', '2027-03-11'],
    ['a past date', '5/2/2026', '2026-02-05'],
    ['a postponement', 'تأجل الزواج من 22/1/2027 إلى 5/2/2027', '2027-02-05'],
    ['a message under a date divider', '9 يناير 2027\nعشاكم يوم الثلاثاء', '2027-01-12'],
    ['a date that does not exist', '31/2/2027', null],
    ['اليوم in another sense', 'شاركونا هذا اليوم السعيد', null],
    ['names that are also months and weekdays', 'يتشرف خميس بن رجب بدعوتكم', null],
  ])('flags %s', (_, text, date) => {
    expect(parseDate(text)).toEqual({ date, isFlagged: true });
  });

  it.each([
    ['the weekday and the Hijri date', 'الجمعة 28/8/1448 الموافق 6/2/2027'],
    ['the weekday and the Gregorian date', 'الجمعة 23/8/1448 الموافق 5/2/2027'],
    ['the weekday and a date with zeros for dots', 'الجمعة ٢٠٢٧٠٠٢٠٠٥'],
    ['both calendars', 'السبت 28/8/1448 الموافق 5/2/2027'],
    ['a misread weekday and month', 'یوم الجمعد 5 فبرابر 2O27'],
    ['the weekday and a reversed date in mixed digits', 'الجمعة ۲٠2٧-٢-5'],
  ])('trusts OCR text in which %s agree', (_, text) => {
    expect(parseDate(text, true)).toEqual({ date: '2027-02-05', isFlagged: false });
  });

  it.each([
    ['nothing confirms the date', '5/2/2027'],
    ['each calendar fits the weekday', 'الجمعة 21/8/1448 الموافق 5/2/2027'],
    ['the month is unreadable', 'الجمعة 5 فرار 2027'],
    ['the year is misread', '5/2/2037'],
    ['both dates are misread', 'الجمعة 23/8/1448 الموافق 5/72/2027'],
  ])('flags its best guess for OCR text in which %s', (_, text) => {
    expect(parseDate(text, true)).toEqual({ date: '2027-02-05', isFlagged: true });
  });
});
