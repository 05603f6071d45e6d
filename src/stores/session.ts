import { createStore, type StoreApi } from 'zustand/vanilla';
import { createHttpRepository } from '../api/httpRepository';
import { createDemoRepository } from '../demo/demoRepository';
import { createSampleInventory } from '../demo/sampleInventory';
import type { InventoryRepository } from '../domain/inventoryRepository';
import { getServerId, type ServerConnection } from '../domain/serverConnection';
import type { AppDependencies } from '../services/appDependencies';
import type { FetchFunction } from '../services/http';
import type { InventoryCache } from './cache/inventoryCache';
import { createHistoryStore, loadHistoryStore, type HistoryStore } from './historyStore';
import { createInventoryStore, type InventoryStore } from './inventoryStore';
import { trackRepository } from './trackedRepository';
import type { ValueStorage } from './valueStorage';

/**
 * Everything that belongs to one server or to one run of the demo. Switching replaces the whole
 * session, so a late response can only reach stores that nothing reads or persists any more.
 */
export interface Session {
  isDemo: boolean;
  inventory: InventoryStore;
  history: HistoryStore;
  /** "Try Pro in the demo". Never set in a live session. */
  demoTrial: StoreApi<{ isActive: boolean }>;
  /** Keeps `inventory` up to date. Screens write through `useWrite`. */
  repository: InventoryRepository;
  /** Aborting closes the session. */
  lifetime: AbortController;
}

export interface SessionServices extends Pick<
  AppDependencies,
  'fetchFunction' | 'requestTimeoutMs'
> {
  cache: InventoryCache;
  values: ValueStorage;
  onStorageError(): void;
}

export function openDemoSession(): Session {
  const repository = createDemoRepository(createSampleInventory(Date.now()));
  const inventory = createInventoryStore(repository, null);
  return {
    isDemo: true,
    inventory,
    history: createHistoryStore(),
    demoTrial: createStore(() => ({ isActive: false })),
    repository: trackRepository(repository, inventory),
    lifetime: new AbortController(),
  };
}

export async function openLiveSession(
  connection: ServerConnection,
  services: SessionServices,
): Promise<Session> {
  const { cache, values, onStorageError } = services;
  const serverId = getServerId(connection);
  const lifetime = new AbortController();

  const fetchFunction: FetchFunction = (url, init) =>
    lifetime.signal.aborted
      ? Promise.reject(new Error(`Request to ${url} belongs to a closed session`))
      : services.fetchFunction(url, init);
  const repository = createHttpRepository(connection, {
    fetchFunction,
    timeoutMs: services.requestTimeoutMs,
  });

  const [cachedInventory, history] = await Promise.all([
    cache.load(serverId),
    loadHistoryStore(values, serverId, lifetime.signal),
  ]);
  const inventoryStore = createInventoryStore(repository, cachedInventory);
  const stopCaching = inventoryStore.subscribe(({ inventory, syncedAt }, previous) => {
    const hasChanged = inventory !== previous.inventory || syncedAt !== previous.syncedAt;
    if (hasChanged && syncedAt !== null) {
      cache.save(serverId, { inventory, syncedAt }).catch(onStorageError);
    }
  });
  lifetime.signal.addEventListener('abort', stopCaching);

  return {
    isDemo: false,
    inventory: inventoryStore,
    history,
    demoTrial: createStore(() => ({ isActive: false })),
    repository: trackRepository(repository, inventoryStore),
    lifetime,
  };
}
