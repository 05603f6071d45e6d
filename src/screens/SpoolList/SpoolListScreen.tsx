import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/controls/IconButton';
import { FirstSyncState } from '../../components/inventory/FirstSyncState';
import { NoSpoolsState } from '../../components/inventory/NoSpoolsState';
import { SpoolRow } from '../../components/inventory/SpoolRow';
import { SyncBanner } from '../../components/inventory/SyncBanner';
import { CardList } from '../../components/layout/CardList';
import { SkeletonRows } from '../../components/layout/Skeleton';
import { TabScreen } from '../../components/layout/TabScreen';
import type { SpoolEntry } from '../../domain/entries';
import { sumStock } from '../../domain/stockSummary';
import { useInventoryState, useSetting } from '../../hooks/appContext';
import { useAddSpool } from '../../hooks/useAddSpool';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenSpool } from '../../hooks/useOpenSpool';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { joinDetails } from '../../i18n/recordLabels';
import { ListToolbar } from './components/ListToolbar';
import { NoResults } from './components/NoResults';
import { useSpoolList } from './hooks/useSpoolList';

export function SpoolListScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatWeight } = useFormatters();
  const list = useSpoolList();
  const addSpool = useAddSpool();
  const openSpool = useOpenSpool();
  const refreshControl = usePullToRefresh();
  const isComplete = useInventoryState((state) => state.syncedAt !== null);
  const isSyncing = useInventoryState((state) => state.isSyncing);
  const hasSpools = useInventoryState((state) => state.inventory.spools.size > 0);

  const listRef = useRef<FlashListRef<SpoolEntry>>(null);
  const sortOrder = useSetting('spoolSort');
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [list.query, list.filter, sortOrder]);

  function getOverline(): string {
    if (!isComplete) return t(isSyncing ? 'sync.syncing' : 'sync.notSynced');
    const { spoolCount, weightG } = sumStock(list.results);
    return joinDetails(
      t('common.spoolCount', { count: spoolCount }),
      spoolCount > 0 && formatWeight(weightG),
    );
  }

  function renderEmptyList(): ReactElement {
    if (!isComplete) return <FirstSyncState skeleton={<SkeletonRows rowCount={7} />} />;
    return hasSpools ? <NoResults list={list} /> : <NoSpoolsState />;
  }

  return (
    <TabScreen
      overline={getOverline()}
      title={t('common.tabs.Spools')}
      action={hasSpools && <IconButton icon="add" variant="primary" {...addSpool} />}
      toolbar={
        <>
          <SyncBanner />
          {hasSpools && <ListToolbar list={list} />}
        </>
      }
    >
      <CardList
        ref={listRef}
        items={list.results}
        getKey={(entry) => entry.spool.id}
        renderRow={(entry) => <SpoolRow entry={entry} onPress={openSpool} />}
        ListEmptyComponent={renderEmptyList()}
        refreshControl={refreshControl}
      />
    </TabScreen>
  );
}
