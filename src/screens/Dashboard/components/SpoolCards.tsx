import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../../components/controls/TextButton';
import { SpoolRow } from '../../../components/inventory/SpoolRow';
import { RowGroup } from '../../../components/layout/Card';
import type { AlmostEmptySpool, StockSummary } from '../../../domain/stockSummary';
import { useOpenSpool } from '../../../hooks/useOpenSpool';
import { useOpenSpoolList } from '../../../hooks/useOpenSpoolList';
import { useCollapsedList } from '../../../components/layout/useCollapsedList';

const COLLAPSED_ROW_COUNT = 5;

export function AlmostEmptyCard({ spools }: { spools: AlmostEmptySpool[] }): ReactElement | null {
  const { t } = useTranslation();
  const openSpool = useOpenSpool();
  const openSpoolList = useOpenSpoolList();
  if (spools.length === 0) return null;

  function describeSpares({ entry, spareCount }: AlmostEmptySpool): string {
    if (spareCount > 0) return t('dashboard.spare', { count: spareCount });
    return t(entry.spool.remainingWeightG === 0 ? 'dashboard.noSpare' : 'dashboard.lastSpool');
  }

  return (
    <RowGroup title={t('dashboard.almostEmpty')}>
      {spools.slice(0, COLLAPSED_ROW_COUNT).map((spool) => (
        <SpoolRow
          key={spool.entry.spool.id}
          entry={spool.entry}
          note={describeSpares(spool)}
          noteColor={spool.spareCount === 0 ? 'warning' : 'textMuted'}
          onPress={openSpool}
        />
      ))}
      {spools.length > COLLAPSED_ROW_COUNT && (
        <TextButton
          label={t('common.showAll', { total: spools.length })}
          onPress={() => openSpoolList({ statuses: ['low', 'empty'] })}
        />
      )}
    </RowGroup>
  );
}

export function LoadedSpoolsCard({
  spools,
}: {
  spools: StockSummary['loadedSpools'];
}): ReactElement | null {
  const { t } = useTranslation();
  const openSpool = useOpenSpool();
  const { visibleItems, toggle } = useCollapsedList(spools, COLLAPSED_ROW_COUNT);
  if (spools.length === 0) return null;

  return (
    <RowGroup title={t('dashboard.loaded')}>
      {visibleItems.map((entry) => (
        <SpoolRow key={entry.spool.id} entry={entry} onPress={openSpool} />
      ))}
      {toggle}
    </RowGroup>
  );
}
