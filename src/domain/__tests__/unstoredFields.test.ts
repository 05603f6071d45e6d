import { NO_COLOR } from '../color';
import { findUnstoredFields, findUnstoredFieldsOnCreate } from '../unstoredFields';

const createColor = (hex) => ({ color: { hexes: [hex], direction: null } });
const createWeights = (initialWeightG, spoolWeightG, usedWeightG) => ({
  weights: { initialWeightG, spoolWeightG, usedWeightG },
});

test.each([
  [createColor('FF000080'), createColor('FF0000'), ['color']],
  [{ extra: { dried: null, slot: '1' } }, { extra: { dried: 'true', slot: '1' } }, ['extra.dried']],
  [{ name: null, material: 'PLA' }, { name: 'Unnamed', material: 'PLA' }, ['name']],
  [createWeights(1000, null, 200), createWeights(null, null, 0), ['weights']],
  [{ lastUsedAt: null }, { lastUsedAt: 5000 }, ['lastUsedAt']],
])('%j stored as %j reports %j', (requested, stored, expected) => {
  expect(findUnstoredFields(requested, stored)).toEqual(expected);
});

test.each([
  [{ densityGcm3: 1.24 }, { densityGcm3: Math.fround(1.24) }],
  [createWeights(1000, 250, 0.1), createWeights(1000, 250, 1000 - 999.9)],
  [{ lastUsedAt: 5999 }, { lastUsedAt: 5000 }],
  [{ comment: '' }, { comment: null }],
  [{ location: 'shelf a' }, { location: 'Shelf A' }],
  [createColor('FF0000FF'), createColor('FF0000')],
  [{ extra: { range: '[200,220]' } }, { extra: { range: '[200.0, 220.0]', slot: '1' } }],
])('%j stored as %j is kept', (requested, stored) => {
  expect(findUnstoredFields(requested, stored)).toEqual([]);
});

test('defaults that the server fills in on create are accepted', () => {
  const requested = { name: null, color: NO_COLOR, ...createWeights(null, null, 0) };
  const stored = { name: 'Unnamed', ...createColor('000000'), ...createWeights(1000, 250, 0) };
  expect(findUnstoredFieldsOnCreate(requested, stored)).toEqual([]);
});

test('a given value that the server changed on create is reported', () => {
  expect(findUnstoredFieldsOnCreate(createColor('00000000'), createColor('000000'))).toEqual([
    'color',
  ]);
});
