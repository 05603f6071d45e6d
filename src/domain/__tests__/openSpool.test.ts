import * as fc from 'fast-check';

import { parseOpenSpoolPayload } from '../openSpool';

const parseFields = (fields) =>
  parseOpenSpoolPayload(JSON.stringify({ protocol: 'openspool', ...fields }));

it.each(['', '{', 'null', '[]', '"openspool"', '{"protocol":"other"}', '{"type":"PLA"}'])(
  'rejects %j',
  (json) => {
    expect(parseOpenSpoolPayload(json)).toBeNull();
  },
);

it('turns invalid fields into null and keeps the valid ones', () => {
  expect(
    parseFields({ type: 7, color_hex: 'red', brand: 'Acme', min_temp: true, spool_id: 0 }),
  ).toMatchObject({ type: null, colors: [], brand: 'Acme', minTempC: null, spoolId: null });
});

it.each([
  ['80', 128],
  ['f', 15],
  [80, 80],
  ['128', 128],
  [0, 0],
  [256, 255],
  [-1, 255],
  ['', 255],
])('reads alpha %j as %i', (alpha, expected) => {
  expect(parseFields({ alpha }).alpha).toBe(expected);
});

it('prefers the alpha field to the alpha byte of the colour', () => {
  expect(parseFields({ color_hex: 'C8102E40', alpha: '80' }).alpha).toBe(128);
});

it('returns valid values for any field content', () => {
  const names = ['type', 'color_hex', 'additional_color_hexes', 'alpha', 'min_temp', 'spool_id'];
  fc.assert(
    fc.property(fc.dictionary(fc.constantFrom(...names), fc.jsonValue()), (fields) => {
      const { colors, alpha, minTempC, spoolId } = parseFields(fields);
      expect(colors.join(',')).toMatch(/^([0-9A-F]{6},?)*$/);
      expect(Number.isInteger(alpha) && alpha >= 0 && alpha <= 255).toBe(true);
      expect(minTempC === null || minTempC >= 0).toBe(true);
      expect(spoolId === null || (Number.isSafeInteger(spoolId) && spoolId > 0)).toBe(true);
    }),
    { seed: 1 },
  );
});
