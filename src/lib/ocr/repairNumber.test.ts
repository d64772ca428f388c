import { repairNumber } from './repairNumber';

it.each([
  ['periods read as zeros', '١٧٠١٢٠٢٠٢٦', '١٧.١٢.٢٠٢٦'],
  ['one period read as a zero', '١٤٤٨.٦٠٢٣', '١٤٤٨.٦.٢٣'],
  ['a Latin zero read as ٥', '8:0٥', '8:00'],
  ['٥ read as a Latin zero', '0:٤٥', '٥:٤٥'],
  ['a time without its last zero', '٨:٣', '٨:٣٠'],
  ['the suffix م read as a two', '22028', '2028'],
])('repairs %s', (_description, text, expected) => {
  expect(repairNumber(text)).toBe(expected);
});

it.each(['٢٠٢٧/١/٢١', '٠٥٠١٢٣٤٥٦٧', '220281', '10:05'])('leaves %s unchanged', (text) => {
  expect(repairNumber(text)).toBe(text);
});
