import * as fc from 'fast-check';

import { formatDecimalInput, parseDecimalInput } from '../decimalInput';

describe.each(['en', 'de'] as const)('parseDecimalInput in %s', (language) => {
  test.each([
    ['12,5', 12.5],
    ['12.5', 12.5],
    [' 12.5 g', 12.5],
    ['12,5G', 12.5],
    [',5', 0.5],
    ['12.', 12],
    ['007', 7],
    ['1 000', 1000],
    ['1\u202f000,250', 1000.25],
    ["1'000.5", 1000.5],
    ['1,234.5', 1234.5],
    ['1.234,5', 1234.5],
    ['1.234.567', 1234567],
    ['0,125', 0.125],
    ['0.125', 0.125],
    ['1234,567', 1234.567],
    ['-5', -5],
    ['−5,5', -5.5],
    ['-0', 0],
  ])('reads %j as %d', (text, value) => {
    expect(parseDecimalInput(text, language)).toMatchObject({ kind: 'number', value });
  });

  test.each([
    ...['1e3', '12abc', '1.2.3', 'Infinity', 'NaN', '0x10', '.', '-', 'g', '--5', '1 2', '12 50'],
    ...['1,23.5', '1,234,5', '1.2 kg', '3 m', '9'.repeat(400)],
  ])('rejects %j', (text) => {
    expect(parseDecimalInput(text, language)).toEqual({ kind: 'invalid' });
  });

  test('reports blank text as empty', () => {
    expect(parseDecimalInput(' \t', language)).toEqual({ kind: 'empty' });
  });

  test('reports the typed unit', () => {
    expect(parseDecimalInput('40 MM', language)).toEqual({ kind: 'number', value: 40, unit: 'mm' });
  });

  test('reads back every formatted value', () => {
    const values = fc
      .tuple(fc.integer(), fc.integer({ min: 0, max: 9 }))
      .map(([digits, scale]) => digits / 10 ** scale);
    fc.assert(
      fc.property(values, (value) => {
        const text = formatDecimalInput(value, language);
        expect(parseDecimalInput(text, language)).toEqual({ kind: 'number', value });
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

test.each([
  ['1.250', 'en'],
  ['1,250', 'de'],
] as const)('%s has the decimal mark of %s', (text, language) => {
  expect(parseDecimalInput(text, language)).toEqual({ kind: 'number', value: 1.25 });
});

test.each([
  ['1,250', 'en'],
  ['1.250 g', 'de'],
] as const)('%s is ambiguous in %s', (text, language) => {
  expect(parseDecimalInput(text, language)).toEqual({ kind: 'ambiguous', readings: [1.25, 1250] });
});

test.each([
  [1234.5, 'en', '1234.5'],
  [1234.5, 'de', '1234,5'],
  [1000 - 999.9, 'en', '0.1'],
  [349.99999999999994, 'de', '350'],
  [1e-7, 'en', '0.0000001'],
  [1e21, 'en', '1000000000000000000000'],
  [-1e-13, 'en', '0'],
] as const)('formatDecimalInput(%d, %s) is %s', (value, language, expected) => {
  expect(formatDecimalInput(value, language)).toBe(expected);
});
