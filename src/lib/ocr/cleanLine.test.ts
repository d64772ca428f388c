import { buildWord } from './__fixtures__/buildWord';
import { cleanLine } from './cleanLine';

it.each([
  ['یوم', 'يوم'],
  ['بدعوتکم', 'بدعوتكم'],
  ['\u200E8:30\u200F', '8:30'],
])('rewrites %s as %s', (text, expected) => {
  expect(cleanLine([buildWord(text, [0, 50])])).toEqual([buildWord(expected, [0, 50])]);
});

it('omits a word without visible characters', () => {
  expect(cleanLine([buildWord(' \u200F', [0, 50])])).toEqual([]);
});

it('clips a box that extends over the word to its right', () => {
  const line = cleanLine([buildWord('يوم', [200, 260]), buildWord('السبت', [100, 260])]);

  expect(line).toEqual([buildWord('السبت', [100, 200]), buildWord('يوم', [200, 260])]);
});
