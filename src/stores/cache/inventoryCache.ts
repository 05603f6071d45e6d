import { applySnapshot, EMPTY_INVENTORY, type Inventory } from '../../domain/inventory';
import type { InventorySnapshot } from '../../domain/records';
import type { KeyValueStorage } from '../../services/storage';
import { parseStoredValue } from '../valueStorage';
import { serializeChangedBuckets } from './cacheBuckets';
import {
  CACHE_KEY_PREFIX,
  CACHE_VERSION,
  MANIFEST_KEY,
  manifestSchema,
  type CacheManifest,
} from './cacheManifest';

export interface SyncedInventory {
  inventory: Inventory;
  syncedAt: number;
}

/**
 * Holds one server's inventory. A save writes changed rows under new keys and the manifest last,
 * so an interrupted save leaves the previous cache whole. Calls run one after another.
 */
export interface InventoryCache {
  /** Resolves with `null` when the cache is absent, damaged or another server's. */
  load(serverId: string): Promise<SyncedInventory | null>;
  save(serverId: string, syncedInventory: SyncedInventory): Promise<void>;
  clear(): Promise<void>;
}

async function readInventory(
  storage: KeyValueStorage,
  manifest: CacheManifest,
): Promise<Inventory> {
  const rowsByKey = new Map(await storage.multiGet(manifest.rows.map((row) => row.key)));
  const snapshot: InventorySnapshot = {
    spools: [],
    filaments: [],
    vendors: [],
    metadata: manifest.metadata,
  };
  for (const { key, kind, length } of manifest.rows) {
    const json = rowsByKey.get(key);
    if (json?.length !== length)
      throw new Error(`Cache row "${key}" does not have length ${length}`);
    snapshot[kind].push(...JSON.parse(json));
  }
  return applySnapshot(EMPTY_INVENTORY, snapshot);
}

async function removeKeysExcept(storage: KeyValueStorage, retainedKeys: string[]): Promise<void> {
  const retainedKeySet = new Set(retainedKeys);
  const obsoleteKeys = (await storage.getAllKeys()).filter(
    (key) => key.startsWith(CACHE_KEY_PREFIX) && !retainedKeySet.has(key),
  );
  if (obsoleteKeys.length > 0) await storage.multiRemove(obsoleteKeys);
}

export function createInventoryCache(storage: KeyValueStorage): InventoryCache {
  let saved: { manifest: CacheManifest; inventory: Inventory } | null = null;
  let queue: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queue.then(task);
    queue = result.catch(() => undefined);
    return result;
  }

  function removeObsoleteKeys(): Promise<void> {
    const rowKeys = saved?.manifest.rows.map((row) => row.key);
    return removeKeysExcept(storage, rowKeys ? [MANIFEST_KEY, ...rowKeys] : []);
  }

  async function loadCache(serverId: string): Promise<SyncedInventory | null> {
    saved = null;
    try {
      const manifest = parseStoredValue(await storage.getItem(MANIFEST_KEY), manifestSchema);
      if (manifest?.serverId !== serverId) return null;
      saved = { manifest, inventory: await readInventory(storage, manifest) };
      return { inventory: saved.inventory, syncedAt: manifest.syncedAt };
    } catch {
      return null;
    }
  }

  async function saveCache(
    serverId: string,
    { inventory, syncedAt }: SyncedInventory,
  ): Promise<void> {
    // An unusable manifest may name the keys that are about to be written.
    if (saved?.manifest.serverId !== serverId) await clearCache();

    const revision = (saved?.manifest.revision ?? 0) + 1;
    const buckets = serializeChangedBuckets(saved?.inventory ?? EMPTY_INVENTORY, inventory);
    const unchangedRows = (saved?.manifest.rows ?? []).filter(
      (row) => !buckets.some(({ kind, index }) => kind === row.kind && index === row.bucketIndex),
    );
    const newRows = buckets.flatMap(({ kind, index, rows }) =>
      rows.map((json, rowIndex) => ({
        key: `${CACHE_KEY_PREFIX}${kind}/${index}/${revision}/${rowIndex}`,
        kind,
        bucketIndex: index,
        json,
      })),
    );
    const manifest: CacheManifest = {
      version: CACHE_VERSION,
      serverId,
      revision,
      syncedAt,
      metadata: inventory.metadata,
      rows: [
        ...unchangedRows,
        ...newRows.map(({ json, ...row }) => ({ ...row, length: json.length })),
      ],
    };

    try {
      if (newRows.length > 0) await storage.multiSet(newRows.map(({ key, json }) => [key, json]));
      await storage.setItem(MANIFEST_KEY, JSON.stringify(manifest));
      saved = { manifest, inventory };
    } finally {
      await removeObsoleteKeys();
    }
  }

  function clearCache(): Promise<void> {
    saved = null;
    return removeObsoleteKeys();
  }

  return {
    load: (serverId) => enqueueTask(() => loadCache(serverId)),
    save: (serverId, syncedInventory) => enqueueTask(() => saveCache(serverId, syncedInventory)),
    clear: () => enqueueTask(clearCache),
  };
}
