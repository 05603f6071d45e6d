import { z } from 'zod';

import { InventoryError } from '../../domain/inventoryError';

export function parseBody<Result>(schema: z.ZodType<Result>, body: unknown): Result {
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  throw new InventoryError('invalidResponse', `Unexpected body: ${z.prettifyError(result.error)}`);
}

/** Returns the elements of `items` that match `schema`. */
export function parseReadableItems<Result>(schema: z.ZodType<Result>, items: unknown[]): Result[] {
  return items.flatMap((item) => {
    const result = schema.safeParse(item);
    return result.success ? [result.data] : [];
  });
}

export const listSchema = z.array(z.unknown());
