import { findFamiliesByWord, getColorFamilies, getColorFamily } from '../colorFamily';

test.each([
  ['C8102E', 'red'],
  ['800020', 'red'],
  ['FF6A13', 'orange'],
  ['F2C400', 'yellow'],
  ['0A7E3C', 'green'],
  ['6B6B23', 'green'],
  ['12A5A0', 'teal'],
  ['0A2989', 'blue'],
  ['87CEEB', 'blue'],
  ['7B3FC4', 'purple'],
  ['800080', 'purple'],
  ['FF69B4', 'pink'],
  ['FFC0CB', 'pink'],
  ['8B4513', 'brown'],
  ['D2B48C', 'brown'],
  ['0B0B0D', 'black'],
  ['8E9089', 'grey'],
  ['FAFAF5', 'white'],
  ['00000000', 'clear'],
])('%s is %s', (hex, expected) => {
  expect(getColorFamily(hex)).toBe(expected);
});

test('a translucent colour is also clear', () => {
  expect(getColorFamilies({ hexes: ['FF000080'], direction: null })).toEqual(['red', 'clear']);
});

test.each([
  ['rot', ['red']],
  ['rotes', ['red']],
  ['gre', ['green', 'grey']],
  ['pla', []],
  ['re', []],
])('the word %p names %j', (word, expected) => {
  expect(findFamiliesByWord(word)).toEqual(expected);
});
