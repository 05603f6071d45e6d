import { buildFilament, buildSpool } from '../../../dev/testing/recordBuilders';
import { getFilamentFields, getSpoolFields } from '../editableFields';
import { getFieldChanges, getSpoolChanges } from '../fieldChanges';

const buildFields = (overrides = {}) => getSpoolFields(buildSpool(overrides));

test('only the edited field is a change', () => {
  const current = buildFields({ usedWeightG: 5, location: 'Shelf B' });
  expect(getSpoolChanges(buildFields(), buildFields({ price: 20 }), current)).toEqual({
    price: 20,
  });
});

test('rounded weights, empty text and reformatted JSON are no change', () => {
  const loaded = buildFields({ usedWeightG: 12.3456, lotNr: '', extra: { range: '[200, 220]' } });
  const edited = buildFields({ usedWeightG: 12.346, extra: { range: '[200,220]', dried: null } });
  expect(getSpoolChanges(loaded, edited, loaded)).toEqual({});
});

test('a one-cent change of a high price is a change', () => {
  const loaded = buildFields({ price: 4999.99 });
  expect(getSpoolChanges(loaded, buildFields({ price: 5000 }), loaded)).toEqual({ price: 5000 });
});

test('an edited tare is sent with the current initial and used weight', () => {
  const current = buildFields({ initialWeightG: 1040, usedWeightG: 5 });
  expect(getSpoolChanges(buildFields(), buildFields({ spoolWeightG: 180 }), current)).toEqual({
    weights: { initialWeightG: 1040, spoolWeightG: 180, usedWeightG: 5 },
  });
});

test('extra is sent whole, with removed keys as null and the keys that others changed', () => {
  const loaded = buildFields({ extra: { dried: 'true', slot: '1', constructor: '"a"' } });
  const edited = buildFields({ extra: { dried: 'false', slot: '1' } });
  const current = buildFields({ extra: { ...loaded.extra, slot: '2', card_uids: '"04A1"' } });
  expect(getSpoolChanges(loaded, edited, current)).toEqual({
    extra: { dried: 'false', slot: '2', constructor: null, card_uids: '"04A1"' },
  });
});

test('edited text gets the current printer tag', () => {
  const loaded = buildFields({ comment: 'Dry [printer:A]' });
  const current = buildFields({ comment: 'Dry [printer:B]' });
  expect(getSpoolChanges(loaded, buildFields({ comment: 'Wet' }), current)).toEqual({
    comment: 'Wet [printer:B]',
  });
});

test('the same text without its tag is no change', () => {
  const loaded = buildFields({ comment: 'Dry [printer:A]' });
  expect(getSpoolChanges(loaded, buildFields({ comment: 'Dry' }), loaded)).toEqual({});
});

test('a changed direction sends the whole colour', () => {
  const hexes = ['FF0000', '0000FF'];
  const loaded = getFilamentFields(buildFilament({ color: { hexes, direction: 'coaxial' } }));
  const color = { hexes, direction: 'longitudinal' };
  expect(getFieldChanges(loaded, { ...loaded, color }, loaded)).toEqual({ color });
});
