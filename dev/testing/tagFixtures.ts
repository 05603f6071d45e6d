import { createMimeRecord, type NdefRecord } from '../../src/domain/ndefRecord';
import type { InventorySnapshot, Spool } from '../../src/domain/records';
import { createSampleInventory } from '../../src/demo/sampleInventory';

/** The default UID of a fake tag. In the sample inventory it is linked to spool 12. */
export const TAG_UID = '04A1B2C3D4E580';
export const UNLINKED_UID = '04F0E1D2C3B4A5';

/** The sample inventory with `changesById` applied to its spools. */
export function buildSampleInventory(
  changesById: Record<number, Partial<Spool>>,
): InventorySnapshot {
  const sample = createSampleInventory(Date.now());
  const spools = sample.spools.map((spool) => ({ ...spool, ...changesById[spool.id] }));
  return { ...sample, spools };
}

/** An OpenSpool record for teal PETG, with `fields` added or replaced. */
export function buildOpenSpoolRecord(fields: Record<string, unknown> = {}): NdefRecord {
  const payload = {
    protocol: 'openspool',
    version: '1.0',
    type: 'PETG',
    color_hex: '10A8A0',
    brand: 'Extrudr',
    min_temp: '225',
    max_temp: '245',
    ...fields,
  };
  return createMimeRecord('application/json', JSON.stringify(payload));
}
