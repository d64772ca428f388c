import { joinFamilyNames } from './joinFamilyNames';

it.each([
  ['آل ناصر', 'آل حمد', 'آل ناصر وآل حمد'],
  ['Al Nasser', 'Al Hamad', 'Al Nasser & Al Hamad'],
  ['آل ناصر', 'Smith', 'آل ناصر & Smith'],
])('joins %s and %s', (groomFamilyName, brideFamilyName, expected) => {
  expect(joinFamilyNames(groomFamilyName, brideFamilyName)).toBe(expected);
});
