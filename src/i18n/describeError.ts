import type { TFunction } from 'i18next';
import { InventoryError } from '../domain/inventoryError';
import { MAX_SPOOL_COUNT } from '../domain/limits';

export interface ErrorDescription {
  title: string;
  /** The server's own text if it gave one, otherwise what to try. */
  detail: string;
}

export function describeError(error: unknown, t: TFunction): ErrorDescription {
  const code = error instanceof InventoryError ? error.code : 'unexpected';
  const serverMessage = error instanceof InventoryError ? error.details.serverMessage : undefined;
  const advice = t(`errors.advice.${code}`, { limit: MAX_SPOOL_COUNT });
  return {
    title: t(`errors.title.${code}`),
    detail: code === 'unauthorized' ? advice : (serverMessage ?? advice),
  };
}
