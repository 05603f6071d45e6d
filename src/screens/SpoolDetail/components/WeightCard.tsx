import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/controls/Badge';
import type { IconName } from '../../../components/controls/Icon';
import { SpoolGauge } from '../../../components/drawings/SpoolGauge';
import { SummaryCard } from '../../../components/inventory/SummaryCard';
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
import { useWeightText } from '../hooks/useWeightText';

const STATUS_ICONS: Record<SpoolStatus, IconName> = {
  full: 'checkmark-done-circle',
  ok: 'checkmark-circle',
  low: 'warning',
  empty: 'close-circle',
  unknown: 'help-circle',
};

export function WeightCard({ entry }: { entry: SpoolEntry }): ReactElement {
  const { t } = useTranslation();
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
  const weight = remainingWeightG === null ? null : formatGrams(remainingWeightG);
  const percent = fraction === null ? null : formatPercent(fraction);
  const gaugeLabel = percent
    ? t('spoolDetail.gauge', { weight, percent })
    : describeRemaining(remainingWeightG);

  return (
    <SummaryCard
      renderDrawing={(size) => (
        <SpoolGauge size={size} color={filament.color} fraction={fraction} label={gaugeLabel} />
      )}
      overline={t('spoolDetail.remaining')}
      weight={weight}
      caption={
        joinDetails(percent, lengthMm !== null && formatLength(lengthMm)) ||
        t('spoolDetail.measureHint')
      }
      stats={[
        { label: t('spoolDetail.used'), value: formatGrams(spool.usedWeightG) },
        {
          label: t('spoolDetail.initial'),
          value: initialWeightG === null ? null : formatGrams(initialWeightG),
        },
        { label: t('spoolDetail.tare'), value: tare && formatGrams(tare.weightG) },
      ]}
    >
      <Badge
        icon={STATUS_ICONS[status]}
        color={STATUS_COLORS[status].text}
        text={t(`records.status.${status}`)}
      />
    </SummaryCard>
  );
}
