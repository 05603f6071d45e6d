import { createSampleInventory } from '../../src/demo/sampleInventory';
import { EMPTY_INVENTORY } from '../../src/domain/inventory';
import { MAX_NAME_LENGTH } from '../../src/domain/limits';
import type { InventorySnapshot } from '../../src/domain/records';

export const EMPTY_SNAPSHOT: InventorySnapshot = {
  spools: [],
  filaments: [],
  vendors: [],
  metadata: EMPTY_INVENTORY.metadata,
};

/** Pads `name` to the longest text that a server stores. */
export function lengthenName(name: string): string {
  return `${name} Hochtemperaturbeständig Sonderedition mit Kohlefaser verstärkt`
    .slice(0, MAX_NAME_LENGTH)
    .trim();
}

const sample = createSampleInventory(Date.now());

/** The sample inventory with 64-character names, materials, locations and lot numbers. */
export const LONG_NAME_SNAPSHOT: InventorySnapshot = {
  vendors: sample.vendors.map((vendor) => ({ ...vendor, name: lengthenName(vendor.name) })),
  filaments: sample.filaments.map((filament) => ({
    ...filament,
    name: filament.name && lengthenName(filament.name),
    material: filament.material === 'PETG' ? lengthenName('PETG') : filament.material,
  })),
  spools: sample.spools.map((spool) => ({
    ...spool,
    location: spool.location && lengthenName(spool.location),
    lotNr: spool.lotNr && lengthenName(spool.lotNr),
  })),
  metadata: { ...sample.metadata, locations: sample.metadata.locations.map(lengthenName) },
};
