import { generateInventory } from '../generateInventory';

describe('generateInventory', () => {
  it('returns the same inventory for the same seed', () => {
    expect(generateInventory(50, 7)).toEqual(generateInventory(50, 7));
  });

  it('returns other spools for another seed', () => {
    expect(generateInventory(50, 7).spools).not.toEqual(generateInventory(50, 8).spools);
  });

  it('has one filament per five spools and twelve vendors', () => {
    const { spools, filaments, vendors } = generateInventory(500);

    expect([spools.length, filaments.length, vendors.length]).toEqual([500, 100, 12]);
  });

  it('archives a minority of the spools', () => {
    const archivedCount = generateInventory(1000).spools.filter(({ archived }) => archived).length;

    expect(archivedCount).toBeGreaterThan(50);
    expect(archivedCount).toBeLessThan(150);
  });
});
