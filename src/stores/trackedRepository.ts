import type { Inventory, InventoryUpdate } from '../domain/inventory';
import { hasErrorCode } from '../domain/inventoryError';
import type { InventoryRepository } from '../domain/inventoryRepository';
import type { FilamentDetails, SpoolDetails, Vendor } from '../domain/records';
import type { InventoryStore } from './inventoryStore';

const REMOVAL_KEYS = {
  spools: 'removedSpoolIds',
  filaments: 'removedFilamentIds',
  vendors: 'removedVendorIds',
} as const;

function fromFilament({ filament, vendor }: FilamentDetails): InventoryUpdate {
  return { filaments: [filament], vendors: vendor ? [vendor] : [] };
}

function fromSpools(details: SpoolDetails[]): InventoryUpdate {
  return {
    spools: details.map(({ spool }) => spool),
    filaments: details.map(({ filament }) => filament),
    vendors: details.flatMap(({ vendor }) => vendor ?? []),
  };
}

const fromSpool = (details: SpoolDetails): InventoryUpdate => fromSpools([details]);
const fromVendor = (vendor: Vendor): InventoryUpdate => ({ vendors: [vendor] });
const fromNothing = (): InventoryUpdate => ({});

/** Replaces the location `name` with `newName`. Either is `null` for an added or deleted one. */
function fromLocationChange(
  { spools, metadata }: Inventory,
  name: string | null,
  newName: string | null,
): InventoryUpdate {
  const otherNames = metadata.locations.filter((other) => other !== name && other !== newName);
  const movedEntries = [...spools.values()].filter(({ spool }) => name && spool.location === name);
  return {
    spools: movedEntries.map(({ spool }) => ({ ...spool, location: newName })),
    metadata: { locations: newName === null ? otherNames : [...otherNames, newName] },
  };
}

/** Wraps `repository` so that every record it returns, and every failure, reaches `store`. */
export function trackRepository(
  repository: InventoryRepository,
  store: InventoryStore,
): InventoryRepository {
  const { update, sync, reportRequestSuccess, reportRequestFailure } = store.getState();
  let completedWriteCount = 0;

  async function observeRequest<Result>(request: Promise<Result>): Promise<Result> {
    try {
      const result = await request;
      reportRequestSuccess();
      return result;
    } catch (error) {
      reportRequestFailure(error);
      throw error;
    }
  }

  async function trackRead<Result>(
    request: Promise<Result>,
    getUpdate: (result: Result) => InventoryUpdate,
  ): Promise<Result> {
    const writeCountBefore = completedWriteCount;
    const result = await observeRequest(request);
    // A read that a write overtook holds older values than the store.
    if (completedWriteCount === writeCountBefore) update(getUpdate(result));
    return result;
  }

  async function trackWrite<Result>(
    request: Promise<Result>,
    getUpdate: (result: Result) => InventoryUpdate,
  ): Promise<Result> {
    const result = await observeRequest(request);
    completedWriteCount += 1;
    update(getUpdate(result));
    return result;
  }

  /** Drops a listed record that the server reports missing, and refreshes the lists. */
  function watchRecord<Result>(
    kind: keyof typeof REMOVAL_KEYS,
    id: number,
    request: Promise<Result>,
  ): Promise<Result> {
    return request.catch((error: unknown) => {
      if (hasErrorCode(error, 'notFound') && store.getState().inventory[kind].has(id)) {
        update({ [REMOVAL_KEYS[kind]]: [id] });
        void sync();
      }
      throw error;
    });
  }

  /** The response has no records and a failure can be partial, so a sync follows either way. */
  function trackLocationWrite(
    request: Promise<void>,
    name: string | null,
    newName: string | null,
  ): Promise<void> {
    const getUpdate = (): InventoryUpdate =>
      fromLocationChange(store.getState().inventory, name, newName);
    return trackWrite(request, getUpdate).finally(() => void sync());
  }

  const trackSpoolWrite = (id: number, request: Promise<SpoolDetails>): Promise<SpoolDetails> =>
    trackWrite(watchRecord('spools', id, request), fromSpool);

  return {
    fetchInventory: (onProgress) => observeRequest(repository.fetchInventory(onProgress)),

    getSpool: (id) => trackRead(watchRecord('spools', id, repository.getSpool(id)), fromSpool),
    listSpools: (query) => trackRead(repository.listSpools(query), fromSpools),
    createSpool: (fields) => trackWrite(repository.createSpool(fields), fromSpool),
    updateSpool: (id, changes) => trackSpoolWrite(id, repository.updateSpool(id, changes)),
    deleteSpool: (id) =>
      trackWrite(watchRecord('spools', id, repository.deleteSpool(id)), (archivedSpool) =>
        archivedSpool ? fromSpool(archivedSpool) : { removedSpoolIds: [id] },
      ),
    consumeFilament: (id, amount) => trackSpoolWrite(id, repository.consumeFilament(id, amount)),
    measureSpool: (id, weightG) => trackSpoolWrite(id, repository.measureSpool(id, weightG)),
    linkTag: (id, uid) => trackWrite(repository.linkTag(id, uid), fromNothing),
    unlinkTag: (id, uid) => trackWrite(repository.unlinkTag(id, uid), fromNothing),

    getFilament: (id) =>
      trackRead(watchRecord('filaments', id, repository.getFilament(id)), fromFilament),
    listFilaments: () => trackRead(repository.listFilaments(), (filaments) => ({ filaments })),
    createFilament: (fields) => trackWrite(repository.createFilament(fields), fromFilament),
    async updateFilament(id, changes) {
      const request = watchRecord('filaments', id, repository.updateFilament(id, changes));
      const details = await trackWrite(request, fromFilament);
      // Spools without their own initial weight derive their remaining weight from this one.
      if ('netWeightG' in changes) void sync();
      return details;
    },
    deleteFilament: (id) =>
      trackWrite(watchRecord('filaments', id, repository.deleteFilament(id)), () => ({
        removedFilamentIds: [id],
      })),

    getVendor: (id) => trackRead(watchRecord('vendors', id, repository.getVendor(id)), fromVendor),
    listVendors: () => trackRead(repository.listVendors(), (vendors) => ({ vendors })),
    createVendor: (fields) => trackWrite(repository.createVendor(fields), fromVendor),
    updateVendor: (id, changes) =>
      trackWrite(watchRecord('vendors', id, repository.updateVendor(id, changes)), fromVendor),
    deleteVendor: (id) =>
      trackWrite(watchRecord('vendors', id, repository.deleteVendor(id)), () => ({
        removedVendorIds: [id],
      })),

    listLocations: () =>
      trackRead(repository.listLocations(), (locations) => ({ metadata: { locations } })),
    addLocation: (name) => trackLocationWrite(repository.addLocation(name), null, name),
    renameLocation: (name, newName) =>
      trackLocationWrite(repository.renameLocation(name, newName), name, newName),
    deleteLocation: (name) => trackLocationWrite(repository.deleteLocation(name), name, null),
  };
}
