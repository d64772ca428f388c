import { parseInvitation } from '../parseInvitation';

function parseTimes(rawText: string) {
  const { startTime, endTime, uncertainFields } = parseInvitation({ rawText, referenceDate: '2027-01-10' });
  return { startTime, endTime, isFlagged: uncertainFields.includes('startTime') };
}

describe('extractTimes', () => {
  it.each([
    ['الساعة ٨:٣٠ م', '20:30'],
    ['الساعة 8.30 مساء', '20:30'],
    ['الساعة ٣٠:٧ مساء', '19:30'],
    ['الساعة 19:45', '19:45'],
    ['السابعة والنصف مساءً', '19:30'],
    ['الثامنة إلا عشر دقائق مساء', '19:50'],
    ['الواحدة إلا ربع ظهراً', '12:45'],
    ['الحادية عشرة صباحاً', '11:00'],
    ['الساعه ١٢ بالليل', '00:00'],
    ['صباح يوم السبت الساعة 9', '09:00'],
    ['half past seven in the evening', '19:30'],
    ['حفل زفاف\nPM 6:00', '18:00'],
    ['حفل زفاف\nالعشاء 10 م والاستقبال 7 م', '19:00'],
    ['حفل زفاف\nالزفة\n11:00 م\nالحضور\n9:00 م', '21:00'],
    ['10:12\nحفل زفاف\nالساعة 8 مساءً\n9:47 م', '20:00'],
  ])('reads %j as %s', (text, startTime) => {
    expect(parseTimes(text)).toEqual({ startTime, endTime: null, isFlagged: false });
  });

  it.each([
    ['6–9 pm', '18:00', '21:00'],
    ['من 10 إلى 2 ظهراً', '10:00', '14:00'],
    ['من 9 حتى 1 صباحاً', '21:00', '01:00'],
    ['من 8 مساءً حتى منتصف الليل', '20:00', '00:00'],
    ['بين الساعة 7 و 9 مساء', '19:00', '21:00'],
    ['يبدأ الحفل 4 عصراً وينتهي 8 مساءً', '16:00', '20:00'],
  ])('reads the range %j', (text, startTime, endTime) => {
    expect(parseTimes(text)).toEqual({ startTime, endTime, isFlagged: false });
  });

  it.each([
    ['a bare hour', 'الساعة 9', '21:00'],
    ['unusual minutes', 'الساعة 7:01 مساءً', '19:01'],
    ['the time of the zaffa alone', 'حفل زفاف\nالزفة 11 مساءً', '23:00'],
    ['a prayer time', 'بعد صلاة العشاء', null],
    ['an unreadable time', 'الساعة 99 مساءً', null],
  ])('flags %s', (_, text, startTime) => {
    expect(parseTimes(text)).toEqual({ startTime, endTime: null, isFlagged: true });
  });

  it.each([
    ['a status-bar clock', 'Zain 10:15\nحفل زفاف بدر'],
    ['a message timestamp', 'حفل زفاف بدر\n٩:٤٣ م'],
    ['a round timestamp in a chat', 'متصل الآن\nحفل زفاف بدر\n٩:٣٠ م'],
    ['a countdown', 'حفل زفاف\n45\nيوم\n12\nساعة\n09\nدقيقة'],
    ['the era of a date', 'حفل زفاف 2027/2/5 م'],
    ['the end of a misread date', 'حفل زفاف 2027/72/5 م'],
  ])('ignores %s', (_, text) => {
    expect(parseTimes(text)).toEqual({ startTime: null, endTime: null, isFlagged: false });
  });
});
