import type { z } from 'zod';
import type { KeyValueStorage } from '../services/storage';

/** Returns `null` when `json` is absent, is not JSON or does not match `schema`. */
export function parseStoredValue<Value>(
  json: string | null,
  schema: z.ZodType<Value>,
): Value | null {
  if (json === null) return null;
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

export interface ValueStorage {
  /** Rejects if the device cannot read, so that an unread value is never overwritten. */
  read<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null>;
  /** Writes in the background. A failure is reported to the user. */
  write(key: string, value: unknown): void;
}

export function createValueStorage(
  storage: KeyValueStorage,
  onWriteError: () => void,
): ValueStorage {
  return {
    read: async (key, schema) => parseStoredValue(await storage.getItem(key), schema),
    write: (key, value) => void storage.setItem(key, JSON.stringify(value)).catch(onWriteError),
  };
}
