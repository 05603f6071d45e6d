import { getPrinterLabel } from '../../domain/printerTag';
import { getSpoolStatus } from '../../domain/spoolStatus';
import { applyExtraUpdate } from '../demoValidation';
import { createSampleInventory } from '../sampleInventory';

const NOW = Date.UTC(2026, 5, 1, 12);
const { spools, filaments, vendors, metadata } = createSampleInventory(NOW);
const activeSpools = spools.filter(({ archived }) => !archived);

describe('createSampleInventory', () => {
  it('holds 14,609 g on 24 active spools and one archived spool', () => {
    const totalG = activeSpools.reduce((sum, spool) => sum + (spool.remainingWeightG ?? 0), 0);

    expect([totalG, activeSpools.length, spools.length]).toEqual([14_609, 24, 25]);
  });

  it('dates the last use of spool 12 two hours before now', () => {
    expect(spools.find(({ id }) => id === 12).lastUsedAt).toBe(Date.UTC(2026, 5, 1, 10));
  });

  it('shows every status', () => {
    const statuses = activeSpools.map((spool) =>
      getSpoolStatus(spool.remainingWeightG, spool.initialWeightG, 200),
    );

    expect(new Set(statuses)).toEqual(new Set(['full', 'ok', 'low', 'empty', 'unknown']));
  });

  it('shows every colour kind', () => {
    expect(filaments.map(({ color }) => color)).toEqual(
      expect.arrayContaining([
        { hexes: [], direction: null },
        { hexes: ['12A5A0'], direction: null },
        { hexes: ['FF8F0099'], direction: null },
        { hexes: ['00000000'], direction: null },
        expect.objectContaining({ direction: 'coaxial' }),
        expect.objectContaining({ direction: 'longitudinal' }),
      ]),
    );
  });

  it('has spools loaded in two printers', () => {
    const labels = spools.flatMap(({ comment }) => getPrinterLabel(comment) ?? []);

    expect(labels).toEqual(['Prusa MK4', 'Voron 2.4']);
  });

  it('has one location without spools', () => {
    const isEmpty = (name) => spools.every(({ location }) => location !== name);

    expect(metadata.locations.filter(isEmpty)).toEqual(['Basement']);
  });

  it('defines one extra field of each of the eight types', () => {
    const definitions = Object.values(metadata.extraFields).flat();

    expect(new Set(definitions.map(({ type }) => type)).size).toBe(8);
  });

  it.each([
    ['spool', spools],
    ['filament', filaments],
    ['vendor', vendors],
  ])('has only valid values in the extra fields of each %s', (kind, records) => {
    for (const { extra } of records) {
      expect(applyExtraUpdate(metadata.extraFields[kind], {}, extra)).toEqual(extra);
    }
  });
});
