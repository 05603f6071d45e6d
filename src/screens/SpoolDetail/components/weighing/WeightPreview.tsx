import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/controls/AppText';
import { Icon } from '../../../../components/controls/Icon';
import { SpoolGauge } from '../../../../components/drawings/SpoolGauge';
import { WeightFigure } from '../../../../components/inventory/WeightFigure';
import { DrawingRow } from '../../../../components/layout/DrawingRow';
import type { SpoolDetails } from '../../../../domain/records';
import { getInitialWeight, getRemainingFraction } from '../../../../domain/spoolWeights';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useWeightText } from '../../hooks/useWeightText';

interface WeightPreviewProps {
  details: SpoolDetails;
  /** `null` while the input gives no result. */
  resultG: number | null;
  /** The initial weight that the user typed for a spool without one. */
  typedInitialWeightG: number | null;
  note: string;
  isWarning?: boolean;
}

export function WeightPreview({
  details,
  resultG,
  typedInitialWeightG,
  note,
  isWarning,
}: WeightPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatGrams } = useFormatters();
  const { formatOptionalGrams } = useWeightText();
  const { spool, filament } = details;
  const currentG = spool.remainingWeightG;
  const initialWeightG = getInitialWeight(spool, filament) || typedInitialWeightG;
  const getFraction = (weightG: number | null): number =>
    getRemainingFraction(weightG, initialWeightG) ?? 0;

  return (
    <DrawingRow
      isDecorative
      accessible
      aria-live="polite"
      aria-label={
        resultG === null ? note : t('weighing.preview', { weight: formatGrams(resultG), note })
      }
      drawing={
        <SpoolGauge
          size={76}
          color={filament.color}
          fraction={getFraction(resultG ?? currentG)}
          previousFraction={getFraction(currentG)}
        />
      }
    >
      <AppText preset="overline" color="textMuted">
        {t('weighing.remainingAfter')}
      </AppText>
      <View style={styles.figures}>
        <AppText preset="figure" color="textMuted">
          {formatOptionalGrams(currentG)}
        </AppText>
        <Icon name="arrow-forward" size={15} color="textMuted" />
        {resultG === null ? (
          <WeightFigure preset="figureMedium" color="textMuted" text="–" />
        ) : (
          <WeightFigure preset="figureMedium" text={formatGrams(resultG)} />
        )}
      </View>
      <AppText preset="caption" color={isWarning ? 'warning' : 'textMuted'}>
        {note}
      </AppText>
    </DrawingRow>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
});
