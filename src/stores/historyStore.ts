import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { addHistoryEntry, type HistoryEntry } from '../domain/history';
import type { ValueStorage } from './valueStorage';

const HISTORY_KEY = 'history';
const MAX_PRINTER_LABEL_COUNT = 20;

const optionalNumber = z.number().nullable();

const weightStateSchema = z.object({
  initialWeightG: optionalNumber,
  spoolWeightG: optionalNumber,
  usedWeightG: z.number(),
  remainingWeightG: optionalNumber,
  firstUsedAt: optionalNumber,
  lastUsedAt: optionalNumber,
});

const entrySchema = z.object({
  recordedAt: z.number(),
  action: z.discriminatedUnion('kind', [
    z.object({
      kind: z.literal('usage'),
      amount: z.object({ value: z.number(), unit: z.enum(['g', 'mm']) }),
    }),
    z.object({ kind: z.literal('measurement'), grossWeightG: z.number() }),
    z.object({ kind: z.literal('markedEmpty') }),
  ]),
  change: z.object({
    spoolId: z.number(),
    registeredAt: z.number(),
    before: weightStateSchema,
    after: weightStateSchema,
  }),
});

const historySchema = z.object({
  serverId: z.string(),
  entries: z.array(entrySchema),
  printerLabels: z.array(z.string()),
});

interface HistoryData {
  entries: HistoryEntry[];
  /** Printers that this phone loaded or unloaded a spool for, most recent first. */
  printerLabels: string[];
}

export interface HistoryState extends HistoryData {
  addPrinterLabel(label: string): void;
  addEntry(entry: HistoryEntry): void;
  removeEntries(shouldRemove: (entry: HistoryEntry) => boolean): void;
}

export type HistoryStore = StoreApi<HistoryState>;

export function createHistoryStore(initial?: HistoryData): HistoryStore {
  return createStore<HistoryState>((set) => ({
    entries: initial?.entries ?? [],
    printerLabels: initial?.printerLabels ?? [],
    addPrinterLabel: (label) =>
      set(({ printerLabels }) => ({
        printerLabels: [...new Set([label, ...printerLabels])].slice(0, MAX_PRINTER_LABEL_COUNT),
      })),
    addEntry: (entry) => set(({ entries }) => ({ entries: addHistoryEntry(entries, entry) })),
    removeEntries: (shouldRemove) =>
      set(({ entries }) => ({ entries: entries.filter((entry) => !shouldRemove(entry)) })),
  }));
}

/** The store persists its changes until `signal` aborts. */
export async function loadHistoryStore(
  values: ValueStorage,
  serverId: string,
  signal: AbortSignal,
): Promise<HistoryStore> {
  const stored = await values.read(HISTORY_KEY, historySchema);
  const store = createHistoryStore(stored?.serverId === serverId ? stored : undefined);
  const stopPersisting = store.subscribe(({ entries, printerLabels }) =>
    values.write(HISTORY_KEY, { serverId, entries, printerLabels }),
  );
  signal.addEventListener('abort', stopPersisting);
  return store;
}

export function clearStoredHistory(values: ValueStorage): void {
  values.write(HISTORY_KEY, null);
}
