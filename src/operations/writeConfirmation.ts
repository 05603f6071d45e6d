import { hasErrorCode, InventoryError, isOutcomeUnknown } from '../domain/inventoryError';

/** Resolves with the `InventoryError` of `request` in place of rejecting with it. */
export async function captureError<Result>(
  request: Promise<Result>,
): Promise<Result | InventoryError> {
  try {
    return await request;
  } catch (error) {
    if (error instanceof InventoryError) return error;
    throw error;
  }
}

/** For the check after a write: resolves with `null` if `read` fails, except with `notFound`. */
export async function readIfAvailable<Result>(read: Promise<Result>): Promise<Result | null> {
  const result = await captureError(read);
  if (hasErrorCode(result, 'notFound')) throw result;
  return result instanceof InventoryError ? null : result;
}

/**
 * Awaits `write`. If its outcome is unknown, `findResult` looks for its effect on the server and
 * resolves with `null` if there is none. Unless it finds one, the error of `write` is rethrown.
 */
export async function confirmWrite<Result>(
  write: Promise<Result>,
  findResult: () => Promise<Result | null>,
): Promise<Result> {
  try {
    return await write;
  } catch (error) {
    const result = isOutcomeUnknown(error) ? await readIfAvailable(findResult()) : null;
    if (result === null) throw error;
    return result;
  }
}
