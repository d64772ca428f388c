import { parseInvitation } from './parseInvitation';

describe('extractNotes', () => {
  it.each([
    ['يوم الخميس بعد صلاة المغرب مباشرة في الجامع', 'بعد صلاة المغرب مباشرة'],
    ['on Friday after Asr prayer', 'after Asr prayer'],
    ['حفل زفاف\n📵 نرجو عدم التصوير 🙏\nالدعوة شخصية', 'نرجو عدم التصوير\nالدعوة شخصية'],
    ['Dinner at 8. Dress code: formal.', 'Dress code: formal'],
    ['الساعة 7 بعد المغرب', ''],
  ])('reads the notes of %j', (rawText, expectedNotes) => {
    expect(parseInvitation({ rawText, referenceDate: '2027-01-10' }).notes).toBe(expectedNotes);
  });
});
