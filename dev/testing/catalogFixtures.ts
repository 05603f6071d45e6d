import { EMPTY_INVENTORY } from '../../src/domain/inventory';
import type { InventorySnapshot } from '../../src/domain/records';
import type { FakeServer } from '../server/fakeServer';
import { buildFilament, buildSpool, buildVendor } from './recordBuilders';

const RED = { hexes: ['C8102E'], direction: null };
const BLUE = { hexes: ['1E78D6'], direction: null };

/** Filament 3, vendor 2 and the location "Basement" are unused. Spool 3 is archived. */
export const CATALOG_SNAPSHOT: InventorySnapshot = {
  vendors: [buildVendor({ id: 1, name: 'Acme' }), buildVendor({ id: 2, name: 'Müller' })],
  filaments: [
    buildFilament({ id: 1, name: 'Lipstick', material: 'PLA', color: RED }),
    buildFilament({ id: 2, name: 'Azure', material: 'PETG', color: BLUE }),
    buildFilament({ id: 3, name: 'Spare', material: 'ASA' }),
  ],
  spools: [
    buildSpool({ id: 1, filamentId: 1, location: 'Shelf A', usedWeightG: 600 }),
    buildSpool({ id: 2, filamentId: 1, location: 'Shelf B', usedWeightG: 800 }),
    buildSpool({ id: 3, filamentId: 1, location: 'Shelf A', usedWeightG: 900, archived: true }),
    buildSpool({ id: 4, filamentId: 2, location: 'Shelf A' }),
  ],
  metadata: { ...EMPTY_INVENTORY.metadata, locations: ['Basement'], currency: 'EUR' },
};

/** The location of each spool on `server`, by ascending id. */
export function listSpoolLocations(server: FakeServer): (string | null)[] {
  const spools: { location?: string }[] = server.request('GET', '/spool?allow_archived=true').body;
  return spools.map(({ location }) => location ?? null);
}
