import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/forms/TextField';
import { Card } from '../../../components/layout/Card';
import { formatDecimalInput } from '../../../domain/decimalInput';
import { useSetting, useStores } from '../../../hooks/appContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useStockSummary } from '../../../hooks/useStockSummary';
import { readNumber, type NumberReading } from '../../../i18n/readNumber';

interface ThresholdEdit {
  text: string;
  /** Applies while `text` is empty or invalid, so that deleting "200" does not leave 2. */
  previousThresholdG: number;
}

export function ThresholdSection(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useStores();
  const language = useSetting('language');
  const thresholdG = useSetting('lowThresholdG');
  const summary = useStockSummary();
  const [edit, setEdit] = useState<ThresholdEdit | null>(null);

  function readThreshold(text: string): NumberReading {
    const reading = readNumber(text, { language, t, unit: 'g' });
    const isNegative = reading.value !== null && reading.value < 0;
    return isNegative ? { value: null, error: t('forms.errors.negative') } : reading;
  }

  function applyText(text: string): void {
    const previousThresholdG = edit?.previousThresholdG ?? thresholdG;
    setEdit({ text, previousThresholdG });
    settings.setState({ lowThresholdG: readThreshold(text).value ?? previousThresholdG });
  }

  const error = edit && readThreshold(edit.text).error;
  const affectedText = summary
    ? t('settings.threshold.affected', { count: summary.almostEmpty.length })
    : undefined;
  useAnnouncement(edit && !error ? affectedText : null);

  return (
    <Card title={t('settings.threshold.title')}>
      <TextField
        label={t('settings.threshold.label')}
        unit="g"
        keyboardType="decimal-pad"
        returnKeyType="done"
        inputAccessoryViewButtonLabel={t('common.done')}
        selectTextOnFocus
        value={edit?.text ?? formatDecimalInput(thresholdG, language)}
        placeholder={formatDecimalInput(thresholdG, language)}
        error={error}
        help={affectedText}
        onChangeText={applyText}
        onBlur={() => {
          if (!error) setEdit(null);
        }}
      />
    </Card>
  );
}
