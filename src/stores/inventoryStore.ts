import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  applySnapshot,
  applyUpdate,
  EMPTY_INVENTORY,
  type Inventory,
  type InventoryUpdate,
} from '../domain/inventory';
import { isConnectionError } from '../domain/inventoryError';
import type { InventoryRepository, SyncProgress } from '../domain/inventoryRepository';
import type { SyncedInventory } from './cache/inventoryCache';

const STALE_AFTER_MS = 60_000;

export interface InventoryState {
  inventory: Inventory;
  /** `null` until one sync has completed; `inventory` may hold only the first pages until then. */
  syncedAt: number | null;
  isSyncing: boolean;
  progress: Omit<SyncProgress, 'records'> | null;
  /** Why the last sync failed, or the connection error of any later request. */
  error: unknown;

  /** Never rejects. If a sync is running, another follows it. */
  sync(): Promise<void>;
  syncIfStale(): void;
  /** Applies records from a single request. They outlast a sync that was already running. */
  update(update: InventoryUpdate): void;
  reportRequestSuccess(): void;
  reportRequestFailure(error: unknown): void;
}

export type InventoryStore = StoreApi<InventoryState>;

/** Failed requests define offline, so Wi-Fi without internet is online. */
export function selectIsOffline(state: InventoryState): boolean {
  return isConnectionError(state.error);
}

export function createInventoryStore(
  repository: InventoryRepository,
  initial: SyncedInventory | null,
): InventoryStore {
  let runningSync: Promise<void> | null = null;
  let isSyncRequested = false;
  let updatesSinceSyncStart: InventoryUpdate[] = [];

  return createStore<InventoryState>((set, get) => {
    const replayUpdates = (inventory: Inventory): Inventory =>
      updatesSinceSyncStart.reduce(applyUpdate, inventory);

    function showProgress({ records, ...progress }: SyncProgress): void {
      const { inventory, syncedAt } = get();
      if (syncedAt !== null) set({ progress });
      else
        set({ progress, inventory: replayUpdates(applyUpdate(inventory, records)), error: null });
    }

    async function runRequestedSyncs(): Promise<void> {
      set({ isSyncing: true });
      while (isSyncRequested) {
        isSyncRequested = false;
        updatesSinceSyncStart = [];
        try {
          const snapshot = await repository.fetchInventory(showProgress);
          const inventory = replayUpdates(applySnapshot(get().inventory, snapshot));
          set({ inventory, syncedAt: Date.now(), error: null });
        } catch (error) {
          set({ error });
        }
      }
      runningSync = null;
      set({ isSyncing: false, progress: null });
    }

    return {
      inventory: initial?.inventory ?? EMPTY_INVENTORY,
      syncedAt: initial?.syncedAt ?? null,
      isSyncing: false,
      progress: null,
      error: null,

      sync() {
        isSyncRequested = true;
        runningSync ??= runRequestedSyncs();
        return runningSync;
      },
      syncIfStale() {
        const { isSyncing, syncedAt, sync } = get();
        if (!isSyncing && Date.now() - (syncedAt ?? 0) > STALE_AFTER_MS) void sync();
      },
      update(update) {
        if (runningSync) updatesSinceSyncStart.push(update);
        set({ inventory: applyUpdate(get().inventory, update) });
      },
      reportRequestSuccess() {
        if (selectIsOffline(get()) && get().syncedAt !== null) set({ error: null });
      },
      reportRequestFailure(error) {
        if (isConnectionError(error)) set({ error });
      },
    };
  });
}
