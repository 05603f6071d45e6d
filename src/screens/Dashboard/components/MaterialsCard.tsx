import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DonutChart } from 'react-native-chart-kit/v2';
import { AppText } from '../../../components/controls/AppText';
import { Touchable } from '../../../components/controls/Touchable';
import { Card } from '../../../components/layout/Card';
import type { StockGroup } from '../../../domain/stockSummary';
import { useFormatters } from '../../../hooks/useFormatters';
import { useOpenSpoolList } from '../../../hooks/useOpenSpoolList';
import { CHART_COLORS } from '../../../theme/colors';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme/metrics';
import { useColors } from '../../../theme/themeContext';
import { useLayoutMode } from '../../../theme/useLayoutMode';
import { LegendDot } from './LegendDot';
import { ShareLine } from './ShareLine';

const CHART_SIZE = 128;

interface MaterialsCardProps {
  materials: StockGroup<string | null>[];
  totalWeightG: number;
}

export function MaterialsCard({
  materials,
  totalWeightG,
}: MaterialsCardProps): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const { isStacked } = useLayoutMode();
  const { formatPercent, formatWeight } = useFormatters();
  const openSpoolList = useOpenSpoolList();
  if (totalWeightG <= 0) return null;

  // Materials beyond the chart's colours share one last slice.
  const sliceGroups = materials.slice(0, CHART_COLORS.length).map((material) => [material]);
  if (materials.length > CHART_COLORS.length)
    sliceGroups.push(materials.slice(CHART_COLORS.length));

  const slices = sliceGroups.map((group, index) => {
    const weightG = group.reduce((sum, material) => sum + material.weightG, 0);
    return {
      weightG,
      name:
        group.length > 1
          ? t('dashboard.otherMaterials')
          : (group[0]?.key ?? t('records.noMaterial')),
      share: formatPercent(weightG / totalWeightG),
      color: CHART_COLORS[index] ?? colors.neutralFill,
      materialKeys: group.map(({ key }) => key),
    };
  });
  const shares = slices.map(({ name, share }) => `${name} ${share}`).join(', ');

  return (
    <Card title={t('dashboard.materials')} style={styles.card}>
      <View style={styles.content}>
        <View style={styles.chart}>
          <DonutChart
            data={slices}
            valueKey="weightG"
            labelKey="name"
            colorKey="color"
            width={CHART_SIZE}
            height={CHART_SIZE}
            innerRadiusRatio={0.72}
            legend={false}
            theme={{ background: colors.card, plotBackground: colors.card }}
            sliceSeparator={{ visible: true, color: colors.card, width: 3, opacity: 1 }}
            accessibilityLabel={t('dashboard.materialChart', { shares })}
          />
          <View aria-hidden style={styles.center}>
            <AppText preset="heading">{materials.length}</AppText>
            <AppText preset="caption" color="textMuted" maxFontSizeMultiplier={1}>
              {t('dashboard.materialUnit', { count: materials.length })}
            </AppText>
          </View>
        </View>
        <View style={[styles.legend, isStacked && styles.fullWidth]}>
          {slices.map(({ name, share, weightG, color, materialKeys }) => (
            <Touchable
              key={color}
              label={`${name}, ${share}, ${formatWeight(weightG)}`}
              hint={t('dashboard.openListHint')}
              onPress={() => openSpoolList({ materialKeys })}
              style={styles.legendRow}
            >
              <ShareLine
                leading={<LegendDot color={color} />}
                name={name}
                detail={share}
                weight={formatWeight(weightG)}
              />
            </Touchable>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.sm },
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.md,
  },
  chart: { marginLeft: -spacing.sm },
  center: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  legend: { flexGrow: 1, flexBasis: 170 },
  fullWidth: { flexBasis: '100%', gap: spacing.sm },
  legendRow: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
