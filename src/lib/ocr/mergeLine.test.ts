import { buildWord } from './__fixtures__/buildWord';
import { mergeLine } from './mergeLine';
import type { OcrWord } from './OcrWord';

const HOUR_WORD = buildWord('الساعة', [300, 400]);

const mergeNumber = (words: OcrWord[], number: OcrWord) =>
  mergeLine(words, { numbers: [number], keywords: [] });
const mergeKeyword = (words: OcrWord[], keyword: OcrWord) =>
  mergeLine(words, { numbers: [], keywords: [keyword] });

describe('a number from the digits model', () => {
  it('replaces Arabic-Indic digits, whatever their confidence', () => {
    const words = [HOUR_WORD, buildWord('۸:۲۰', [200, 280], 95)];

    expect(mergeNumber(words, buildWord('٨:٣٠', [200, 280], 50))).toBe('الساعة ٨:٣٠');
  });

  it('does not replace Latin digits that have a higher confidence', () => {
    const words = [HOUR_WORD, buildWord('8:30', [200, 280], 95)];

    expect(mergeNumber(words, buildWord('8:38', [200, 280], 70))).toBe('الساعة 8:30');
  });

  it('is inserted by position where the script model read nothing', () => {
    const words = [HOUR_WORD, buildWord('مساء', [100, 180])];

    expect(mergeNumber(words, buildWord('٩', [230, 250]))).toBe('الساعة ٩ مساء');
  });

  it('is converted to logical order in an Arabic line', () => {
    expect(mergeNumber([buildWord('يوم', [300, 350])], buildWord('2027-1-27', [100, 280]))).toBe(
      'يوم 27-1-2027',
    );
  });

  it('does not replace a word that has a higher confidence', () => {
    expect(mergeNumber([buildWord('الله', [0, 60], 92)], buildWord('٤١١', [0, 60], 70))).toBe('الله');
  });

  it('does not replace a link', () => {
    const words = [buildWord('الموقع', [500, 580]), buildWord('https://example.com/a123', [0, 480], 40)];

    expect(mergeNumber(words, buildWord('123', [420, 480]))).toBe('الموقع https://example.com/a123');
  });

  it('does not change a Latin line', () => {
    const words = [buildWord('May', [0, 60]), buildWord('21st,', [70, 150])];

    expect(mergeNumber(words, buildWord('215', [70, 120], 95))).toBe('May 21st,');
  });

  it.each([
    ['a lone zero', buildWord('٠', [200, 210], 95)],
    ['short and has a low confidence', buildWord('١', [200, 210], 30)],
  ])('is rejected if it is %s', (_description, number) => {
    expect(mergeNumber([HOUR_WORD], number)).toBe('الساعة');
  });

  it('is accepted with a low confidence where the script model also read a digit', () => {
    const words = [HOUR_WORD, buildWord('۱', [200, 220])];

    expect(mergeNumber(words, buildWord('٩', [200, 220], 30))).toBe('الساعة ٩');
  });
});

describe('a keyword from the digits model', () => {
  it('replaces a word that has a low confidence', () => {
    expect(mergeKeyword([buildWord('ريل', [0, 80], 45)], buildWord('أبريل', [0, 90], 70))).toBe('أبريل');
  });

  it('does not replace a word that has a higher confidence', () => {
    expect(mergeKeyword([buildWord('فارس', [0, 90], 92)], buildWord('مارس', [0, 90], 70))).toBe('فارس');
  });
});

it('omits Arabic-Indic digits that only the script model read', () => {
  expect(mergeLine([HOUR_WORD, buildWord('۱۱', [0, 30])], { numbers: [], keywords: [] })).toBe('الساعة');
});
