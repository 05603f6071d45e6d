import { CATALOG_SNAPSHOT } from '../../../dev/testing/catalogFixtures';
import { buildFilament, buildSpool } from '../../../dev/testing/recordBuilders';
import { buildCatalogList } from '../catalogLists';
import { getCombinedFraction, sumUsage } from '../catalogStock';
import { applySnapshot, EMPTY_INVENTORY } from '../inventory';

const createInventory = (records = {}) =>
  applySnapshot(EMPTY_INVENTORY, { ...CATALOG_SNAPSHOT, ...records });
const buildList = (kind, records) => buildCatalogList(createInventory(records), kind);
const createEntries = (...spools) => [...createInventory({ spools }).spools.values()];
const getName = (item) => item.name ?? item.filament?.name ?? item.vendor.name;

test('filaments are sorted by name and count their active spools only', () => {
  expect(buildList('filament').items.map((item) => [getName(item), item.stock])).toEqual([
    ['Azure', { spoolCount: 1, weightG: 1000 }],
    ['Lipstick', { spoolCount: 2, weightG: 600 }],
    ['Spare', { spoolCount: 0, weightG: 0 }],
  ]);
});

test('filaments of the same name are sorted by id', () => {
  const filaments = [buildFilament({ id: 9 }), buildFilament({ id: 1 })];
  const { items } = buildList('filament', { filaments });
  expect(items.map((item) => item.filament.id)).toEqual([1, 9]);
});

test('vendors count all their filaments and list the heaviest colour first', () => {
  expect(buildList('vendor').items).toMatchObject([
    {
      filamentCount: 3,
      stock: { spoolCount: 3, weightG: 1600 },
      colors: [{ hexes: ['1E78D6'] }, { hexes: ['C8102E'] }],
    },
    { filamentCount: 0, stock: { spoolCount: 0, weightG: 0 }, colors: [] },
  ]);
});

test('locations include empty ones and list the heaviest material first', () => {
  expect(buildList('location').items).toMatchObject([
    { name: 'Basement', stock: { spoolCount: 0, weightG: 0 }, materialKeys: [] },
    { name: 'Shelf A', stock: { spoolCount: 2, weightG: 1400 }, materialKeys: ['PETG', 'PLA'] },
    { name: 'Shelf B', stock: { spoolCount: 1, weightG: 200 }, materialKeys: ['PLA'] },
  ]);
});

test('two filaments of one colour give one colour', () => {
  const filaments = [1, 2].map((id) =>
    buildFilament({ id, color: { hexes: ['000000'], direction: null } }),
  );
  expect(buildList('vendor', { filaments }).items[0].colors).toEqual([
    { hexes: ['000000'], direction: null },
  ]);
});

test.each([
  [[null], null],
  [[null, 500], 500],
])('spools with the initial weights %j weigh %p', (weights, expected) => {
  const spools = weights.map((initialWeightG, id) => buildSpool({ id, initialWeightG }));
  expect(buildList('vendor', { spools }).items[0].stock.weightG).toBe(expected);
});

test.each(['constructor', '__proto__'])('a location named %s is counted', (location) => {
  const list = buildList('location', { spools: [buildSpool({ location })] });
  expect(list.searchItems(location)).toMatchObject([{ name: location, stock: { spoolCount: 1 } }]);
});

test.each([
  ['filament', 'petg ACME', ['Azure']],
  ['filament', 'rot', ['Lipstick']],
  ['filament', '#3', ['Spare']],
  ['vendor', 'MULLER', ['Müller']],
  ['location', ' b  shelf ', ['Shelf B']],
  ['location', '.*', []],
  ['location', '', ['Basement', 'Shelf A', 'Shelf B']],
])('searching the %s list for %j finds %j', (kind, query, expected) => {
  expect(buildList(kind).searchItems(query).map(getName)).toEqual(expected);
});

test('the combined fraction leaves out spools of unknown weight', () => {
  const entries = createEntries(
    buildSpool({ id: 1, usedWeightG: 750 }),
    buildSpool({ id: 2, usedWeightG: 250 }),
    buildSpool({ id: 3, initialWeightG: null }),
  );
  expect(getCombinedFraction(entries)).toBe(0.5);
});

test('usage adds the used weights and takes the latest date', () => {
  const entries = createEntries(
    buildSpool({ id: 1, usedWeightG: 100, lastUsedAt: 2000 }),
    buildSpool({ id: 2, usedWeightG: 50, lastUsedAt: 1000 }),
    buildSpool({ id: 3 }),
  );
  expect(sumUsage(entries)).toEqual({ usedWeightG: 150, lastUsedAt: 2000 });
});
