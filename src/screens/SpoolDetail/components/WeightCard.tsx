import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/controls/AppText';
import { Badge } from '../../../components/controls/Badge';
import type { IconName } from '../../../components/controls/Icon';
import { SpoolGauge } from '../../../components/drawings/SpoolGauge';
import { WeightFigure } from '../../../components/inventory/WeightFigure';
import { Card } from '../../../components/layout/Card';
import { StatGrid } from '../../../components/layout/StatGrid';
import { getEntryStatus, type SpoolEntry } from '../../../domain/entries';
import type { SpoolStatus } from '../../../domain/spoolStatus';
import {
  convertWeightToLength,
  getInitialWeight,
  getRemainingFraction,
  resolveTare,
} from '../../../domain/spoolWeights';
import { useSetting } from '../../../hooks/appContext';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../i18n/recordLabels';
import { STATUS_COLORS } from '../../../theme/colors';
import { spacing } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/themeContext';
import { useWeightText } from '../hooks/useWeightText';

const STATUS_ICONS: Record<SpoolStatus, IconName> = {
  full: 'checkmark-done-circle',
  ok: 'checkmark-circle',
  low: 'warning',
  empty: 'close-circle',
  unknown: 'help-circle',
};

const MAX_GAUGE_SIZE = 160;
const GAUGE_WIDTH_SHARE = 0.38;
/** Longer figures, such as "1,000.5 g", do not fit beside the gauge at the large size. */
const MAX_LARGE_FIGURE_LENGTH = 7;

export function WeightCard({ entry }: { entry: SpoolEntry }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const { formatGrams, formatLength, formatPercent } = useFormatters();
  const { describeRemaining } = useWeightText();
  const status = getEntryStatus(entry, useSetting('lowThresholdG'));

  const { spool, filament } = entry;
  const { remainingWeightG } = spool;
  const initialWeightG = getInitialWeight(spool, filament);
  const tare = resolveTare(entry);
  const fraction = getRemainingFraction(remainingWeightG, initialWeightG);
  const lengthMm =
    remainingWeightG === null ? null : convertWeightToLength(remainingWeightG, filament);
  const figure = remainingWeightG === null ? '–' : formatGrams(remainingWeightG);
  const percent = fraction === null ? null : formatPercent(fraction);
  const isLargeFigure = figure.length <= MAX_LARGE_FIGURE_LENGTH && width >= 360;

  return (
    <Card>
      <View style={styles.summary}>
        <SpoolGauge
          size={Math.min(MAX_GAUGE_SIZE, width * GAUGE_WIDTH_SHARE)}
          color={filament.color}
          fraction={fraction}
          label={
            percent
              ? t('spoolDetail.gauge', { weight: figure, percent })
              : describeRemaining(remainingWeightG)
          }
        />
        <View style={styles.figures}>
          <AppText preset="overline" color="textMuted">
            {t('spoolDetail.remaining')}
          </AppText>
          <WeightFigure preset={isLargeFigure ? 'figureLarge' : 'figureMedium'} text={figure} />
          <AppText color="textMuted" style={styles.share}>
            {joinDetails(percent, lengthMm !== null && formatLength(lengthMm)) ||
              t('spoolDetail.measureHint')}
          </AppText>
          <Badge
            icon={STATUS_ICONS[status]}
            color={STATUS_COLORS[status].text}
            text={t(`records.status.${status}`)}
          />
        </View>
      </View>
      <StatGrid
        stats={[
          { label: t('spoolDetail.used'), value: formatGrams(spool.usedWeightG) },
          {
            label: t('spoolDetail.initial'),
            value: initialWeightG === null ? null : formatGrams(initialWeightG),
          },
          { label: t('spoolDetail.tare'), value: tare && formatGrams(tare.weightG) },
        ]}
      />
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingBottom: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  figures: { flex: 1, alignItems: 'flex-start' },
  share: { marginBottom: spacing.sm },
}));
