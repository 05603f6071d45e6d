import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { getCatalogStock } from '../../domain/catalogStock';
import type { SpoolEntry } from '../../domain/entries';
import { useInventoryState } from '../../hooks/appContext';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/themeContext';
import { AppText } from '../controls/AppText';
import { WeightFigure } from '../inventory/WeightFigure';
import { Card } from '../layout/Card';
import type { Detail } from '../layout/DetailRow';
import { StatGrid } from '../layout/StatGrid';

const MAX_DRAWING_SIZE = 140;
const DRAWING_WIDTH_SHARE = 0.35;
const MIN_WIDTH_FOR_LARGE_FIGURE = 360;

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
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const { formatWeight } = useFormatters();
  const isComplete = useInventoryState((state) => state.syncedAt !== null);

  const { spoolCount, weightG } = getCatalogStock(activeSpools);
  const weight = isComplete && weightG !== null ? formatWeight(weightG) : null;
  const counts = isComplete
    ? [t('common.spoolCount', { count: spoolCount }), note].filter(Boolean)
    : [t('sync.notSynced')];
  const sentence = [weight ?? t('records.weightUnknown'), ...counts].join(', ');

  return (
    <Card>
      <View accessible aria-label={`${t('catalog.inStock')}: ${sentence}`} style={styles.summary}>
        {renderDrawing(Math.min(MAX_DRAWING_SIZE, width * DRAWING_WIDTH_SHARE))}
        <View style={styles.figures}>
          <AppText preset="overline" color="textMuted">
            {t('catalog.inStock')}
          </AppText>
          <WeightFigure
            preset={width < MIN_WIDTH_FOR_LARGE_FIGURE ? 'figureMedium' : 'figureLarge'}
            text={weight ?? '–'}
            color={weight === null ? 'textMuted' : undefined}
          />
          <AppText color="textMuted">{counts.join(' · ')}</AppText>
          {children}
        </View>
      </View>
      {isComplete && stats.length > 0 && (
        <View style={styles.stats}>
          <StatGrid stats={stats} />
        </View>
      )}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  figures: { flex: 1, gap: spacing.xxs },
  stats: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.border },
}));
