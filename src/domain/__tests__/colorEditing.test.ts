import { parseHexInput, removeColorAt, setAlpha } from '../colorEditing';

test.each([
  ['#c8102e', 'C8102E'],
  [' C8102E ', 'C8102E'],
  ['f00', 'FF0000'],
  ['#F80', 'FF8800'],
  ['#c8102e80', 'C8102E80'],
  ['red', null],
  ['c810', null],
  ['#c8102', null],
  ['', null],
])('hex input %p is %p', (text, expected) => {
  expect(parseHexInput(text)).toBe(expected);
});

test.each([
  [255, 'C8102E'],
  [10, 'C8102E0A'],
  [0, 'C8102E00'],
])('alpha %d gives %s', (alpha, expected) => {
  expect(setAlpha('C8102E99', alpha)).toBe(expected);
});

test('the one colour that is left has no direction', () => {
  expect(removeColorAt({ hexes: ['FF0000', '00FF00'], direction: 'longitudinal' }, 0)).toEqual({
    hexes: ['00FF00'],
    direction: null,
  });
});
