import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/controls/AppText';
import { Touchable } from '../../../components/controls/Touchable';
import { WeightFigure } from '../../../components/inventory/WeightFigure';
import { Card } from '../../../components/layout/Card';
import { SPOOL_STATUSES } from '../../../domain/spoolStatus';
import type { StockSummary } from '../../../domain/stockSummary';
import { useFormatters } from '../../../hooks/useFormatters';
import { useOpenSpoolList } from '../../../hooks/useOpenSpoolList';
import { STATUS_COLORS } from '../../../theme/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../theme/metrics';
import { useColors } from '../../../theme/themeContext';
import { useLayoutMode } from '../../../theme/useLayoutMode';
import { LegendDot } from './LegendDot';

export function StockCard({ summary }: { summary: StockSummary }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { isNarrow, isStacked } = useLayoutMode();
  const { formatKilograms, formatNumber } = useFormatters();
  const openSpoolList = useOpenSpoolList();

  const weight = formatKilograms(summary.weightG);
  const counts = [
    t('common.spoolCount', { count: summary.spoolCount }),
    t('common.filamentCount', { count: summary.filamentCount }),
  ];
  const statuses = SPOOL_STATUSES.map((status) => ({
    status,
    count: summary.statusCounts[status],
    color: colors[STATUS_COLORS[status].fill],
  })).filter(({ count }) => count > 0);

  return (
    <Card title={t('dashboard.inStock')} style={styles.card}>
      <Touchable
        label={[weight, ...counts].join(', ')}
        hint={t('dashboard.openListHint')}
        onPress={() => openSpoolList({})}
        style={styles.total}
      >
        <WeightFigure preset="figureLarge" text={weight} />
        <AppText preset="caption" color="textMuted" style={!isStacked && styles.counts}>
          {counts.join('\n')}
        </AppText>
      </Touchable>
      <View aria-hidden style={styles.bar}>
        {statuses.map(({ status, count, color }) => (
          <View
            key={status}
            style={[styles.segment, { flexGrow: count, backgroundColor: color }]}
          />
        ))}
      </View>
      <View style={[styles.legend, isNarrow && styles.legendGrid]}>
        {statuses.map(({ status, count, color }) => (
          <Touchable
            key={status}
            label={`${t(`records.status.${status}`)}: ${t('common.spoolCount', { count })}`}
            hint={t('dashboard.openListHint')}
            onPress={() => openSpoolList({ statuses: [status] })}
            style={[styles.legendItem, isNarrow && styles.legendCell]}
          >
            <LegendDot color={color} />
            <AppText preset="label">{formatNumber(count)}</AppText>
            <AppText preset="caption" color="textMuted">
              {t(`records.status.${status}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.xs },
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingBottom: spacing.sm,
  },
  counts: { textAlign: 'right', paddingBottom: 6 },
  bar: { flexDirection: 'row', gap: 3 },
  segment: { minWidth: 10, height: 10, borderRadius: radii.pill },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 6 },
  legendGrid: { justifyContent: 'flex-start' },
  legendCell: { minWidth: '31%' },
  legendItem: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
  },
});
