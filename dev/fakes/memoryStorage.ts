import type { KeyValueStorage, SecretStorage } from '../../src/services/storage';

export interface MemoryStorage extends KeyValueStorage, SecretStorage {
  items: Map<string, string>;
  /** Every key that has been written, in order. */
  writtenKeys: string[];
  /** Lets `count` more items be written and fails the rest, as a full disk or a killed app would. */
  limitWrites(count: number): void;
}

export function createMemoryStorage(initialItems: Record<string, string> = {}): MemoryStorage {
  const items = new Map(Object.entries(initialItems));
  const writtenKeys: string[] = [];
  let remainingWriteCount = Infinity;

  function writeItem(key: string, value: string): void {
    if (remainingWriteCount <= 0) throw new Error(`No space left to write "${key}"`);
    remainingWriteCount -= 1;
    items.set(key, value);
    writtenKeys.push(key);
  }

  return {
    items,
    writtenKeys,
    limitWrites(count) {
      remainingWriteCount = count;
    },
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => writeItem(key, value),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
    multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
    multiSet: async (entries) => entries.forEach(([key, value]) => writeItem(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
  };
}
