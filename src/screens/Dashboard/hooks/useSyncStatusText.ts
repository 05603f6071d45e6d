import { useTranslation } from 'react-i18next';
import { useInventoryState } from '../../../hooks/appContext';
import { useFormatters } from '../../../hooks/useFormatters';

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
