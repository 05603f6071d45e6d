import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getCatalogStock } from '../../domain/catalogStock';
import type { SpoolEntry } from '../../domain/entries';
import { useInventoryState } from '../../hooks/appContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayoutMode } from '../../theme/useLayoutMode';
import { SummaryCard } from '../inventory/SummaryCard';
import type { Detail } from '../layout/DetailRow';

interface StockSummaryCardProps {
  activeSpools: SpoolEntry[];
  renderDrawing(size: number): ReactElement;
  /** Follows the spool count. */
  note?: string | null;
  /** Shown under the note. */
  children?: ReactNode;
  stats: Detail[];
}

/** The top card of an overview. Its totals wait for the first complete sync. */
export function StockSummaryCard({
  activeSpools,
  renderDrawing,
  note,
  children,
  stats,
}: StockSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeight } = useFormatters();
  const { isNarrow } = useLayoutMode();
  const isComplete = useInventoryState((state) => state.syncedAt !== null);

  const { spoolCount, weightG } = getCatalogStock(activeSpools);
  const weight = isComplete && weightG !== null ? formatWeight(weightG) : null;
  const counts = isComplete
    ? [t('common.spoolCount', { count: spoolCount }), note].filter(Boolean)
    : [t('sync.notSynced')];
  const sentence = [weight ?? t('records.weightUnknown'), ...counts].join(', ');

  return (
    <SummaryCard
      label={`${t('catalog.inStock')}: ${sentence}`}
      renderDrawing={renderDrawing}
      overline={t('catalog.inStock')}
      weight={weight}
      caption={counts.join(isNarrow ? '\n' : ' · ')}
      stats={isComplete ? stats : []}
    >
      {children}
    </SummaryCard>
  );
}
