import type { InventoryRepository } from '../domain/inventoryRepository';
import type { ServerConnection } from '../domain/serverConnection';
import * as filaments from './endpoints/filaments';
import * as locations from './endpoints/locations';
import * as spools from './endpoints/spools';
import * as tags from './endpoints/tags';
import * as vendors from './endpoints/vendors';
import { fetchInventory } from './fetchInventory';
import { createHttpClient, type HttpOptions } from './httpClient';

/**
 * Server differences are derived from responses, never from `connection.serverVersion`, which is
 * outdated once the user upgrades the server.
 */
export function createHttpRepository(
  connection: ServerConnection,
  options: HttpOptions,
): InventoryRepository {
  const client = createHttpClient(connection, connection.apiPrefix, options);
  return {
    fetchInventory: (onProgress) => fetchInventory(client, onProgress),

    getSpool: (id) => spools.getSpool(client, id),
    listSpools: (query) => spools.listSpools(client, query),
    createSpool: (fields) => spools.createSpool(client, fields),
    updateSpool: (id, changes) => spools.updateSpool(client, id, changes),
    deleteSpool: (id) => spools.deleteSpool(client, id),
    consumeFilament: (spoolId, amount) => spools.consumeFilament(client, spoolId, amount),
    measureSpool: (id, grossWeightG) => spools.measureSpool(client, id, grossWeightG),
    linkTag: (spoolId, uid) => tags.linkTag(client, spoolId, uid),
    unlinkTag: (spoolId, uid) => tags.unlinkTag(client, spoolId, uid),

    getFilament: (id) => filaments.getFilament(client, id),
    listFilaments: async () =>
      (await filaments.fetchFilamentListing(client)).items.map(({ filament }) => filament),
    createFilament: (fields) => filaments.createFilament(client, fields),
    updateFilament: (id, changes) => filaments.updateFilament(client, id, changes),
    deleteFilament: (id) => filaments.deleteFilament(client, id),

    getVendor: (id) => vendors.getVendor(client, id),
    listVendors: async () => (await vendors.fetchVendorListing(client)).items,
    createVendor: (fields) => vendors.createVendor(client, fields),
    updateVendor: (id, changes) => vendors.updateVendor(client, id, changes),
    deleteVendor: (id) => vendors.deleteVendor(client, id),

    listLocations: () => locations.listLocations(client),
    addLocation: (name) => locations.addLocation(client, name),
    renameLocation: (name, newName) => locations.renameLocation(client, name, newName),
    deleteLocation: (name) => locations.deleteLocation(client, name),
  };
}
