import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StockSummaryCard } from '../../../components/catalog/StockSummaryCard';
import { SpoolGauge } from '../../../components/drawings/SpoolGauge';
import { getCatalogStock, getCombinedFraction, sumUsage } from '../../../domain/catalogStock';
import type { SpoolEntry } from '../../../domain/entries';
import type { Filament } from '../../../domain/records';
import { convertWeightToLength } from '../../../domain/spoolWeights';
import { listActiveSpools } from '../../../domain/stockSummary';
import { useFormatters } from '../../../hooks/useFormatters';

interface FilamentSummaryCardProps {
  filament: Filament;
  /** Active and archived. Usage counts both. */
  spools: SpoolEntry[];
}

export function FilamentSummaryCard({ filament, spools }: FilamentSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatLength, formatRecency, formatWeight } = useFormatters();
  const activeSpools = listActiveSpools(spools);
  const archivedCount = spools.length - activeSpools.length;
  const fraction = getCombinedFraction(activeSpools);
  const { weightG } = getCatalogStock(activeSpools);
  const lengthMm = weightG === null ? null : convertWeightToLength(weightG, filament);
  const { usedWeightG, lastUsedAt } = sumUsage(spools);
  const stats = [
    { label: t('catalog.length'), value: lengthMm === null ? null : formatLength(lengthMm) },
    { label: t('spoolDetail.used'), value: formatWeight(usedWeightG) },
    {
      label: t('records.field.lastUsedAt'),
      value: lastUsedAt === null ? t('records.neverUsed') : formatRecency(lastUsedAt),
    },
  ];

  return (
    <StockSummaryCard
      activeSpools={activeSpools}
      renderDrawing={(size) => (
        <SpoolGauge
          size={size}
          color={filament.color}
          fraction={fraction}
          // A faint full level shows the colour of a filament that is out of stock.
          previousFraction={fraction === 0 ? 1 : undefined}
        />
      )}
      note={archivedCount > 0 ? t('catalog.archivedCount', { count: archivedCount }) : null}
      stats={spools.length > 0 ? stats : []}
    />
  );
}
