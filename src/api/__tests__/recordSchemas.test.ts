import { createSpoolSchema, filamentSchema, vendorSchema } from '../schemas/recordSchemas';
import { parseTimestamp } from '../../domain/timestamp';

const parseSpool = (fields) =>
  createSpoolSchema().parse({ id: 12, filament: { id: 3 }, ...fields }).spool;

describe('spool schema', () => {
  it('reads empty strings as null', () => {
    const spool = parseSpool({ location: '', lot_nr: '', comment: '' });

    expect(spool).toMatchObject({ location: null, lotNr: null, comment: null });
  });

  it.each([
    [-40, 0],
    [1e-13, 0],
    [349.99999999999994, 350],
    [undefined, null],
  ])('reads a remaining weight of %s as %s', (wireWeight, expectedWeight) => {
    expect(parseSpool({ remaining_weight: wireWeight }).remainingWeightG).toBe(expectedWeight);
  });

  it('normalises tag UIDs and drops those that are not hexadecimal', () => {
    expect(parseSpool({ tags: [{ uid: '04:a1:b2' }, { uid: 'XYZ' }] }).tagUids).toEqual(['04A1B2']);
  });

  it('parses an embedded filament once per id', () => {
    const schema = createSpoolSchema();

    const [first, second] = [1, 2].map((id) => schema.parse({ id, filament: { id: 3 } }));

    expect(second.filament).toBe(first.filament);
  });
});

describe('filament schema', () => {
  it.each([
    [{ color_hex: '#c8102e' }, ['C8102E'], null],
    [{ color_hex: '00000000' }, ['00000000'], null],
    [{ color_hex: 'red' }, [], null],
    [{ color_hex: '111111', multi_color_hexes: 'aa0000' }, ['AA0000'], null],
    [{ color_hex: '111111', multi_color_hexes: '#aa0000,00bb00' }, ['AA0000', '00BB00'], 'coaxial'],
    [{ color_hex: '111111', multi_color_direction: 'longitudinal' }, ['111111'], null],
  ])('reads the colour of %j', (fields, hexes, direction) => {
    expect(filamentSchema.parse({ id: 3, ...fields }).filament.color).toEqual({ hexes, direction });
  });
});

describe('vendor schema', () => {
  it('accepts explicit nulls', () => {
    const wire = { id: 1, name: 'Acme', comment: null, empty_spool_weight: null, extra: null };

    expect(vendorSchema.parse(wire)).toMatchObject({ emptySpoolWeightG: null, extra: {} });
  });
});

describe('parseTimestamp', () => {
  it.each([
    ['2026-06-01T10:00:00Z', '2026-06-01T10:00:00.000Z'],
    ['2026-06-01T10:00:00', '2026-06-01T10:00:00.000Z'],
    ['2026-06-01T10:00:00.556866Z', '2026-06-01T10:00:00.556Z'],
    ['2026-06-01T10:00:00.5+02:00', '2026-06-01T08:00:00.500Z'],
  ])('reads %s as %s', (text, expectedText) => {
    expect(new Date(parseTimestamp(text)).toISOString()).toBe(expectedText);
  });

  it.each(['', 'yesterday', '2026-13-01T10:00:00Z'])('reads "%s" as null', (text) => {
    expect(parseTimestamp(text)).toBeNull();
  });
});
