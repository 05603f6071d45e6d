import { buildFilament, buildSpool, buildVendor } from '../../../dev/testing/recordBuilders';
import { searchSpools } from '../entrySearch';
import { applyUpdate, EMPTY_INVENTORY } from '../inventory';
import { EMPTY_SPOOL_FILTER, filterSpools } from '../spoolFilter';
import { sortSpools } from '../spoolSort';
import { summarizeStock } from '../stockSummary';

const createColor = (hex) => ({ hexes: [hex], direction: null });

const { spools } = applyUpdate(EMPTY_INVENTORY, {
  vendors: [buildVendor({ name: 'Plasty Mladeč' })],
  filaments: [
    buildFilament({ id: 1, name: 'Lipstick', material: 'pla', color: createColor('C8102E') }),
    buildFilament({
      id: 2,
      name: 'Émeraude',
      material: 'PLA ',
      color: createColor('0A7E3C'),
      vendorId: null,
    }),
    buildFilament({
      id: 3,
      name: 'Straßengrau',
      material: 'PETG',
      netWeightG: null,
      vendorId: null,
    }),
  ],
  spools: [
    buildSpool({ id: 1, filamentId: 1, usedWeightG: 850, location: 'Büro', lastUsedAt: 1000 }),
    buildSpool({ id: 2, filamentId: 1, usedWeightG: 1000, lotNr: 'L-120', lastUsedAt: 3000 }),
    buildSpool({ id: 3, filamentId: 3, initialWeightG: null, comment: 'From a (swap) meet' }),
    buildSpool({ id: 4, filamentId: 1, archived: true }),
    buildSpool({ id: 12, filamentId: 2, usedWeightG: 940, lastUsedAt: 2000 }),
  ],
});
const entries = [...spools.values()];
const listIds = (matches) => matches.map(({ spool }) => spool.id);

test.each([
  ['', [1, 2, 3, 4, 12]],
  ['  buro   LIPSTICK ', [1]],
  ['mladec', [1, 2, 4]],
  ['emeraude', [12]],
  ['strassengrau', [3]],
  ['petg', [3]],
  ['l-120', [2]],
  ['(swap)', [3]],
  ['#12', [12]],
  ['# 12', [12]],
  ['#1', [1]],
  ['12', [2, 12]],
  ['red', [1, 2, 4]],
  ['rot büro', [1]],
  ['Grün', [12]],
  ['.*', []],
])('searching %p finds spools %j', (query, expectedIds) => {
  expect(listIds(searchSpools(entries, query))).toEqual(expectedIds);
});

test.each([
  [{}, [1, 2, 3, 12]],
  [{ materialKeys: ['PLA'] }, [1, 2, 12]],
  [{ vendorIds: [null] }, [3, 12]],
  [{ locations: ['Büro'] }, [1]],
  [{ statuses: ['empty', 'unknown'] }, [2, 3]],
  [{ archiveScope: 'archived' }, [4]],
  [{ archiveScope: 'all', vendorIds: [1] }, [1, 2, 4]],
])('the filter %j selects spools %j', (filter, expectedIds) => {
  expect(listIds(filterSpools(entries, { ...EMPTY_SPOOL_FILTER, ...filter }, 200))).toEqual(
    expectedIds,
  );
});

test.each([
  ['lastUsed', [2, 12, 1, 3, 4]],
  ['remaining', [2, 12, 1, 4, 3]],
  ['name', [12, 1, 2, 4, 3]],
])('sorting by %s gives %j', (order, expectedIds) => {
  expect(listIds(sortSpools(entries, order))).toEqual(expectedIds);
});

describe('the stock summary', () => {
  const summary = summarizeStock(entries, 200);

  test('leaves archived spools out, and unknown weights out of the total', () => {
    expect(summary).toMatchObject({
      spoolCount: 4,
      weightG: 210,
      statusCounts: { full: 0, ok: 0, low: 2, empty: 1, unknown: 1 },
    });
  });

  test('lists low spools by ascending weight, then empty ones', () => {
    expect(summary.almostEmpty.map(({ entry }) => entry.spool.id)).toEqual([12, 1, 2]);
  });

  test('counts neither empty nor archived spools as spares', () => {
    expect(summary.almostEmpty.map(({ spareCount }) => spareCount)).toEqual([0, 0, 1]);
  });

  test('treats "pla" and "PLA " as one material', () => {
    expect(summary.materials[0]).toEqual({ key: 'PLA', spoolCount: 3, weightG: 210 });
  });
});
