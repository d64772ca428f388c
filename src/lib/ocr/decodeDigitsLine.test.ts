import { buildWord } from './__fixtures__/buildWord';
import { decodeDigitsLine } from './decodeDigitsLine';

it.each([
  ['a date', 'CACH/B/CB', ['٢٠٢٧/١/٢١']],
  ['a spaced date', 'CACH / G / BF', ['٢٠٢٧ / ٦ / ١٥']],
  ['a spaced date whose periods were read as zeros', 'BEEJ ABBABG', ['١٤٤٩ . ١١ . ١٦']],
  ['a time with a gap in its minutes', 'I:B F', ['٨:١٥']],
  ['a year with a gap', 'C ACI', ['٢٠٢٨']],
  ['adjacent numbers', 'CA BA CACH', ['٢٠', '١٠', '٢٠٢٧']],
  ['an hour with a suffix', 'xJ', ['٩']],
  ['a word with one letter read as a digit', '6Krh', []],
])('finds the numbers of %s', (_description, labels, expected) => {
  const line = labels.split(' ').map((text, index) => buildWord(text, [100 * index, 100 * index + 90]));

  expect(decodeDigitsLine(line).numbers.map(({ text }) => text)).toEqual(expected);
});

it('divides the box of a word between a number and its suffix', () => {
  expect(decodeDigitsLine([buildWord('zBEEI', [0, 100])])).toEqual({
    numbers: [buildWord('١٤٤٨', [20, 100])],
    keywords: [buildWord('هـ', [0, 20])],
  });
});

it('gives a spaced date the lowest confidence of its words', () => {
  const { numbers } = decodeDigitsLine([buildWord('G/', [0, 40], 90), buildWord('BF', [50, 90], 35)]);

  expect(numbers).toEqual([buildWord('٦/ ١٥', [0, 90], 35)]);
});

it('returns a keyword in its standard spelling and ignores other words', () => {
  const { keywords } = decodeDigitsLine([buildWord('zrxewa', [0, 60]), buildWord('hwag', [70, 110])]);

  expect(keywords).toEqual([buildWord('الجمعة', [0, 60])]);
});
