import { buildWord } from './__fixtures__/buildWord';
import type { OcrWord } from './OcrWord';
import { selectReading } from './selectReading';

function selectNumbers(...readings: OcrWord[][]): string[] {
  return selectReading(readings.map((numbers) => ({ numbers, keywords: [] }))).numbers.map(
    ({ text }) => text,
  );
}

it('prefers two readings that agree to one with a higher confidence', () => {
  const numbers = selectNumbers(
    [buildWord('12', [0, 40], 85)],
    [buildWord('13', [2, 41], 60)],
    [buildWord('13', [1, 39], 50)],
  );

  expect(numbers).toEqual(['13']);
});

it('selects each number of a line independently', () => {
  const numbers = selectNumbers(
    [buildWord('2027', [0, 80], 90), buildWord('11', [200, 240], 30)],
    [buildWord('2037', [0, 80], 40), buildWord('13', [200, 240], 80)],
  );

  expect(numbers).toEqual(['2027', '13']);
});
