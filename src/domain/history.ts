import type { UsageAmount } from './recordFields';
import type { Spool } from './records';
import type { WeightChange } from './weightChange';

const MAX_ENTRIES_PER_SPOOL = 20;
const MAX_ENTRY_COUNT = 500;

export type WeightAction =
  | { kind: 'usage'; amount: UsageAmount }
  | { kind: 'measurement'; grossWeightG: number }
  | { kind: 'markedEmpty' };

/** Something that this phone logged or weighed. Histories are ordered newest first. */
export interface HistoryEntry {
  recordedAt: number;
  action: WeightAction;
  change: WeightChange;
}

/** Excludes the entries of an earlier spool with the same id. */
export function listSpoolHistory(
  history: HistoryEntry[],
  { id, registeredAt }: Pick<Spool, 'id' | 'registeredAt'>,
): HistoryEntry[] {
  return history.filter(
    ({ change }) => change.spoolId === id && change.registeredAt === registeredAt,
  );
}

/** Drops the oldest entries of the spool, and of the whole history, beyond their limits. */
export function addHistoryEntry(history: HistoryEntry[], entry: HistoryEntry): HistoryEntry[] {
  const { spoolId: id, registeredAt } = entry.change;
  const surplus = listSpoolHistory(history, { id, registeredAt }).slice(MAX_ENTRIES_PER_SPOOL - 1);
  return [entry, ...history.filter((other) => !surplus.includes(other))].slice(0, MAX_ENTRY_COUNT);
}

export function findLastUsage(history: HistoryEntry[]): UsageAmount | null {
  for (const { action } of history) {
    if (action.kind === 'usage') return action.amount;
  }
  return null;
}
