import { buildFilament, buildSpool, buildVendor } from '../../../dev/testing/recordBuilders';
import { applySnapshot, applyUpdate, EMPTY_INVENTORY, listLocationNames } from '../inventory';

const createSnapshot = () => ({
  vendors: [buildVendor()],
  filaments: [buildFilament()],
  spools: [buildSpool({ id: 1, location: 'shelf' }), buildSpool({ id: 2 })],
  metadata: { ...EMPTY_INVENTORY.metadata, locations: ['Zwischenlager', 'Ärger'] },
});
const inventory = applySnapshot(EMPTY_INVENTORY, createSnapshot());

test('a snapshot with equal records returns the same inventory', () => {
  expect(applySnapshot(inventory, createSnapshot())).toBe(inventory);
});

test('a snapshot removes the records that it lacks', () => {
  const snapshot = { ...createSnapshot(), spools: [buildSpool({ id: 2 })] };
  expect([...applySnapshot(inventory, snapshot).spools.keys()]).toEqual([2]);
});

test('updating one spool keeps the entries of the others', () => {
  const updated = applyUpdate(inventory, { spools: [buildSpool({ id: 1, usedWeightG: 5 })] });
  expect(updated.spools.get(2)).toBe(inventory.spools.get(2));
});

test('a filament edit shows on its spools', () => {
  const updated = applyUpdate(inventory, { filaments: [buildFilament({ name: 'Ruby' })] });
  expect(updated.spools.get(2).filament.name).toBe('Ruby');
});

test('a vendor edit shows on the spools of its filaments', () => {
  const updated = applyUpdate(inventory, { vendors: [buildVendor({ name: 'Zenith' })] });
  expect(updated.spools.get(2).vendor.name).toBe('Zenith');
});

test('locations are the union of the server’s and the spools’, sorted without case or accents', () => {
  expect(listLocationNames(inventory)).toEqual(['Ärger', 'shelf', 'Zwischenlager']);
});
