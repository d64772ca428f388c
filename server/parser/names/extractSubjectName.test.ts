import { parseInvitation } from '../parseInvitation';

const referenceDate = '2027-01-10';

describe('extractSubjectName', () => {
  it.each([
    ['زواج ابنه المهندس / هذال على كريمة سعد', 'هذال'],
    ['زواج ابنه علي يوم الخميس', 'علي'],
    ['حفل زفاف\nنجلها\nمؤيـــد\nكريمتها\nأفنان', 'مؤيد وأفنان'],
    ['عقد قران\nعبدالرحمن ♡ أثير', 'عبدالرحمن وأثير'],
    ['رزقنا بمولودة أسميناها جود وبهذه المناسبة ندعوكم', 'جود'],
    ['Omar & Layla are getting engaged', 'Omar & Layla'],
    ['خطوبة وليد ووعد', 'وليد ووعد'],
    ['نايف ولطيفة | دعوة زفاف', 'نايف ولطيفة'],
    ['رزقت بمولودة سميتها (لتين)', 'لتين'],
    ['عشاء على شرف الشيخ سالم بن حمد', 'سالم بن حمد'],
    ["Join us for Maryam's graduation", 'Maryam'],
    ['Layla\nand\nOmar\ninvite you to their wedding', 'Layla & Omar'],
    ['حفل زفاف ابنته\nقاعة الريم', null],
    ['حفل العشاء السنوي', null],
    ['حفل تخرج طلاب الكلية', null],
  ])('reads the subject of %j', (rawText, expectedName) => {
    expect(parseInvitation({ rawText, referenceDate }).subjectName).toBe(expectedName);
  });

  it('flags an unknown name in OCR text', () => {
    const result = parseInvitation({ rawText: 'حفل زواج ابنه\nملصور', referenceDate, isOcrText: true });

    expect(result.uncertainFields).toContain('subjectName');
  });
});
