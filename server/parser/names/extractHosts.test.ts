import { parseInvitation } from '../parseInvitation';

const referenceDate = '2027-01-10';

describe('extractHosts', () => {
  it.each([
    ['يتشرف الدكتور/ خلف بن ضيف الله المالكي بدعوتكم', ['خلف بن ضيف الله المالكي']],
    ['يتشرف أبناء المرحوم\nثنيان الفهد\nبدعوتكم', ['أبناء ثنيان الفهد']],
    ['تتشرف حرم /\nوليد الفوزان وأم يزن بدعوتكن', ['حرم وليد الفوزان', 'أم يزن']],
    ['يتشرف\nحمود بن عبدالله\nالعنزي\nوأولاده\nبدعوتكم', ['حمود بن عبدالله العنزي']],
    ['الحاج فوزي الدباغ الحاج نوري الساعدي\nيتشرفان بدعوتكم', ['فوزي الدباغ', 'نوري الساعدي']],
    ['تدعوكم شركة الخليج للتأمين إلى حفل العشاء', ['شركة الخليج للتأمين']],
    ['زواج سطام\nالداعي: أبو سطام', ['أبو سطام']],
    ['عشاكم الليلة\nأخوكم / ماجد الحربي', ['ماجد الحربي']],
    ['Mr. and Mrs. Khalid Al-Mansoori\ncordially invite you', ['Khalid Al-Mansoori']],
    ['With joy, Zainab and Tariq invite you', ['Zainab', 'Tariq']],
    ['يتشرف أحمد الصايغ\nMr. Ahmed Al Sayegh\nبدعوتكم', ['أحمد الصايغ']],
    ['بكل الحب\nنتشرف بدعوتكم لحضور زفاف ليث', []],
  ])('reads the hosts of %j', (rawText, expectedHosts) => {
    expect(parseInvitation({ rawText, referenceDate }).hosts).toEqual(expectedHosts);
  });

  it('writes the Persian letters of OCR text in Arabic', () => {
    const result = parseInvitation({ rawText: 'یتشرف ترکي الکعبی بدعوتکم', referenceDate, isOcrText: true });

    expect(result.hosts).toEqual(['تركي الكعبي']);
  });
});
