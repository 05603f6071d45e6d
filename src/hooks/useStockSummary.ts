import { useMemo } from 'react';
import { summarizeStock, type StockSummary } from '../domain/stockSummary';
import { useInventoryState, useSetting } from './appContext';

/** Returns `null` until a sync has completed, so that partial totals never show. */
export function useStockSummary(): StockSummary | null {
  const spools = useInventoryState((state) =>
    state.syncedAt === null ? null : state.inventory.spools,
  );
  const lowThresholdG = useSetting('lowThresholdG');
  return useMemo(
    () => spools && summarizeStock(spools.values(), lowThresholdG),
    [spools, lowThresholdG],
  );
}
