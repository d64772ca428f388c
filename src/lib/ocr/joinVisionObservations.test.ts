import { joinVisionObservations } from './joinVisionObservations';

it('orders lines from the top, where y is greatest', () => {
  const text = joinVisionObservations([
    { text: 'قاعة الريم', minX: 0.3, maxX: 0.7, minY: 0.1, maxY: 0.15 },
    { text: 'دعوة زواج', minX: 0.3, maxX: 0.7, minY: 0.8, maxY: 0.85 },
  ]);

  expect(text).toBe('دعوة زواج\nقاعة الريم');
});

it('joins observations at the same height into one line', () => {
  const text = joinVisionObservations([
    { text: '26/3/2027', minX: 0.1, maxX: 0.3, minY: 0.51, maxY: 0.56 },
    { text: 'يوم الجمعة', minX: 0.6, maxX: 0.9, minY: 0.5, maxY: 0.55 },
  ]);

  expect(text).toBe('يوم الجمعة 26/3/2027');
});

it('separates lines whose boxes overlap slightly', () => {
  const text = joinVisionObservations([
    { text: 'حفل زواج', minX: 0.3, maxX: 0.7, minY: 0.58, maxY: 0.65 },
    { text: 'فيصل', minX: 0.4, maxX: 0.6, minY: 0.45, maxY: 0.6 },
  ]);

  expect(text).toBe('حفل زواج\nفيصل');
});
