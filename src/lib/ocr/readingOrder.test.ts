import { buildWord } from './__fixtures__/buildWord';
import { joinInReadingOrder } from './readingOrder';

it.each([
  ['Latin text from left to right', ['Friday', '8', 'PM'], 'Friday 8 PM'],
  ['Arabic text from right to left', ['2027', 'مارس', '26'], '26 مارس 2027'],
  ['a Latin phrase in Arabic text from left to right', ['Grand', 'Hyatt', 'فندق'], 'فندق Grand Hyatt'],
])('reads %s', (_description, textsFromLeft, expected) => {
  const row = textsFromLeft.map((text, index) => buildWord(text, [100 * index, 100 * index + 90]));

  expect(joinInReadingOrder(row)).toBe(expected);
});
