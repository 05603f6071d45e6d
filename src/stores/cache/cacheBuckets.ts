/** Splits the inventory into buckets by record kind and id, and buckets into storage rows. */
import type { Inventory } from '../../domain/inventory';
import type { InventoryRecords } from '../../domain/records';

const BUCKETS_PER_KIND = 32;

/** Under 500 kB at three UTF-8 bytes per character. Android reads at most about 2 MB per row. */
const MAX_ROW_LENGTH = 160_000;

export type CachedKind = keyof InventoryRecords;

export interface Bucket {
  kind: CachedKind;
  index: number;
  /** JSON arrays of records. */
  rows: string[];
}

function serializeRows(records: object[]): string[] {
  if (records.length === 0) return [];
  const json = JSON.stringify(records);
  if (json.length <= MAX_ROW_LENGTH || records.length === 1) return [json];
  const middle = Math.ceil(records.length / 2);
  return [...serializeRows(records.slice(0, middle)), ...serializeRows(records.slice(middle))];
}

function serializeKind<Value>(
  kind: CachedKind,
  saved: ReadonlyMap<number, Value>,
  current: ReadonlyMap<number, Value>,
  getRecord: (value: Value) => object,
): Bucket[] {
  if (saved === current) return [];

  const changedBuckets = new Map<number, object[]>();
  current.forEach((value, id) => {
    if (saved.get(id) !== value) changedBuckets.set(id % BUCKETS_PER_KIND, []);
  });
  saved.forEach((_value, id) => {
    if (!current.has(id)) changedBuckets.set(id % BUCKETS_PER_KIND, []);
  });
  current.forEach((value, id) => changedBuckets.get(id % BUCKETS_PER_KIND)?.push(getRecord(value)));

  return [...changedBuckets].map(([index, records]) => ({
    kind,
    index,
    rows: serializeRows(records),
  }));
}

/** Serialises only the buckets in which `current` differs from `saved`. */
export function serializeChangedBuckets(saved: Inventory, current: Inventory): Bucket[] {
  return [
    ...serializeKind('spools', saved.spools, current.spools, (entry) => entry.spool),
    ...serializeKind('filaments', saved.filaments, current.filaments, (entry) => entry.filament),
    ...serializeKind('vendors', saved.vendors, current.vendors, (vendor) => vendor),
  ];
}
