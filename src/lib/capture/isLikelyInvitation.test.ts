import { isLikelyInvitation } from './isLikelyInvitation';

describe('isLikelyInvitation', () => {
  it.each([
    ['a formal card without a date', 'يتشرف سعد الحربي بدعوتكم لحضور زواج ابنه'],
    ['a card without a formula', 'حفل زفاف\nطارق وميسم\n6/3/2027\nصالة الأوركيدة'],
    ['a dialect message', 'حياكم باجر على الغدا في الشاليه'],
    ['an English message', "Join us for Maryam's graduation on Feb 4"],
    ['a misread card', 'بدعونكم لحضور حفل زقاف نجله'],
    ['a card with replies', 'يتشرف سعد بدعوتكم لزواج ابنه الخميس بقاعة الريم\nمبروك\nألف مبروك\nمبروك'],
  ])('accepts %s', (_, text) => {
    expect(isLikelyInvitation(text)).toBe(true);
  });

  it.each([
    ['an empty text', ''],
    ['an occasion word alone', 'زواج'],
    ['a date and a venue alone', 'الخميس 4/2/2027 الساعة 8 في فندق الخليج'],
    ['a formula without an occasion', 'تدعوكم الوزارة لأخذ الجرعة يوم الأحد في المركز'],
    ['a bank message', 'حوالة واردة 1,000 ريال، ملاحظة: هدية زواج، 2027/01/09'],
    ['a medical appointment', 'موعد فحص ما قبل الزواج يوم الأحد 17/1 بمركز النزهة'],
    ['a booking', 'Your table is confirmed: dinner at Zuma Restaurant, Friday 8 PM'],
    ['an advert', 'مطعم البحر يدعوكم لتجربة بوفيه العشاء يوم الخميس'],
    ['a news item', 'احتفل الشاب فهد بزواجه مساء الخميس في قصر الرياض'],
    ['a chat about a wedding', 'زواج ولد عمي الخميس في قاعة الريم وما عندي ثوب'],
    ['an apology', 'وصلتني دعوتكم وأعتذر عن حضور الزواج يوم السبت'],
    ['a death notice', 'انتقل إلى رحمة الله والد زميلنا، والعشاء في منزلهم اليوم'],
  ])('rejects %s', (_, text) => {
    expect(isLikelyInvitation(text)).toBe(false);
  });
});
