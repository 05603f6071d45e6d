import { useScrollToTop } from '@react-navigation/native';
import { useDeferredValue, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { FirstSyncState } from '../../components/inventory/FirstSyncState';
import { NoSpoolsState } from '../../components/inventory/NoSpoolsState';
import { SyncBanner } from '../../components/inventory/SyncBanner';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TabScreen } from '../../components/layout/TabScreen';
import { useAddSpool } from '../../hooks/useAddSpool';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useStockSummary } from '../../hooks/useStockSummary';
import { DashboardSkeleton } from './components/DashboardSkeleton';
import { MaterialsCard } from './components/MaterialsCard';
import { AlmostEmptyCard, LoadedSpoolsCard } from './components/SpoolCards';
import { StockCard } from './components/StockCard';
import { VendorsCard } from './components/VendorsCard';
import { useSyncStatusText } from './hooks/useSyncStatusText';

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation();
  const summary = useStockSummary();
  const syncStatusText = useSyncStatusText();
  const addSpool = useAddSpool();
  const refreshControl = usePullToRefresh();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  // The lower cards follow one frame later, so that the first one shows the stock sooner.
  const lowerSummary = useDeferredValue(summary, null);
  const hasSpools = summary !== null && summary.spoolCount > 0;

  return (
    <TabScreen
      overline={syncStatusText}
      title={t('common.tabs.Dashboard')}
      action={hasSpools && <IconButton icon="add" variant="primary" {...addSpool} />}
      toolbar={<SyncBanner />}
    >
      <ScrollContent ref={scrollRef} refreshControl={refreshControl}>
        {summary === null && <FirstSyncState skeleton={<DashboardSkeleton />} />}
        {summary?.spoolCount === 0 && <NoSpoolsState />}
        {hasSpools && (
          <>
            <StockCard summary={summary} />
            <AlmostEmptyCard spools={summary.almostEmpty} />
          </>
        )}
        {hasSpools && lowerSummary && (
          <>
            <MaterialsCard materials={lowerSummary.materials} totalWeightG={lowerSummary.weightG} />
            <LoadedSpoolsCard spools={lowerSummary.loadedSpools} />
            <VendorsCard vendors={lowerSummary.vendors} />
          </>
        )}
      </ScrollContent>
    </TabScreen>
  );
}
