import { parseInvitation } from '../parseInvitation';

const referenceDate = '2027-01-10';

describe('extractVenueName', () => {
  it.each([
    ['بقاعة نيارة للاحتفالات والمؤتمرات بالرياض', 'قاعة نيارة للاحتفالات والمؤتمرات'],
    ['في قصر\nالأميرات', 'قصر الأميرات'],
    ['صالة الدبوس – الفحيحيل', 'صالة الدبوس'],
    ['في منزل والد العروس يوم الخميس', 'منزل والد العروس'],
    ['المكان\nنايل ريتز كارلتون', 'نايل ريتز كارلتون'],
    ['عشاكم بالديوانية حياكم', 'الديوانية'],
    ['تم تغيير المكان من قاعة النخبة إلى قاعة التاج', 'قاعة التاج'],
    ['at The Ritz-Carlton, Doha', 'The Ritz-Carlton'],
    ['nikah at al farooq mosque', 'al farooq mosque'],
    ['يسر مجلس الأمناء دعوتكم', null],
    ['الموقع\nاضغط هنا', null],
  ])('reads the venue of %j', (rawText, expectedName) => {
    expect(parseInvitation({ rawText, referenceDate }).venueName).toBe(expectedName);
  });

  it('flags a card with one hall for men and another for women', () => {
    const result = parseInvitation({ rawText: 'للرجال: خيمة زاخر\nللنساء: صالة المقام', referenceDate });

    expect(result.uncertainFields).toContain('venueName');
  });
});
