import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';

export interface WeightText {
  /** "680 g" or "Unknown". */
  formatOptionalGrams(weightG: number | null): string;
  /** "680 g left" or "Weight unknown". */
  describeRemaining(weightG: number | null): string;
}

export function useWeightText(): WeightText {
  const { t } = useTranslation();
  const { formatGrams } = useFormatters();
  return {
    formatOptionalGrams: (weightG) =>
      weightG === null ? t('records.status.unknown') : formatGrams(weightG),
    describeRemaining: (weightG) =>
      weightG === null
        ? t('records.weightUnknown')
        : t('records.weightLeft', { weight: formatGrams(weightG) }),
  };
}
