import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { summarizeStock, type StockSummary } from '../../../domain/stockSummary';
import { useInventoryState, useSetting } from '../../../hooks/appContext';
import { useFormatters } from '../../../hooks/useFormatters';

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

export function useSyncStatusText(): string {
  const { t } = useTranslation();
  const { formatMoment } = useFormatters();
  const { isSyncing, syncedAt, progress } = useInventoryState((state) => state);

  if (isSyncing && syncedAt !== null && progress && progress.loadedCount < progress.totalCount) {
    return t('sync.progress', { loaded: progress.loadedCount, total: progress.totalCount });
  }
  if (isSyncing) return t('sync.syncing');
  return syncedAt === null
    ? t('sync.notSynced')
    : t('sync.syncedAt', { time: formatMoment(syncedAt) });
}
