import { validateHeaderName, validateHeaderValue } from '../requestHeader';

test.each([
  [' CF-Access-Client-Id ', null],
  ['', 'empty'],
  ['X-Token\nHost', 'lineBreak'],
  ['X Token', 'invalidCharacter'],
  ['Authorization:', 'invalidCharacter'],
])('validateHeaderName(%j) is %s', (name, expected) => {
  expect(validateHeaderName(name)).toBe(expected);
});

test.each([
  ['Bearer a.b-c_d=\n', null],
  [' ', 'empty'],
  ['abc\r\nHost: other', 'lineBreak'],
  ['geheimnüss', 'invalidCharacter'],
  ['a\u0000b', 'invalidCharacter'],
])('validateHeaderValue(%j) is %s', (value, expected) => {
  expect(validateHeaderValue(value)).toBe(expected);
});
