import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/controls/AppText';
import { TextButton } from '../../../../components/controls/TextButton';
import { TextField } from '../../../../components/forms/TextField';
import { resolveTare } from '../../../../domain/spoolWeights';
import type { SpoolDetails } from '../../../../domain/records';
import { useFormatters } from '../../../../hooks/useFormatters';
import { getVendorName } from '../../../../i18n/recordLabels';
import { spacing } from '../../../../theme/metrics';
import type { MeasureForm } from '../../hooks/useMeasureForm';

/** The stored tare with its source, or a field once the user changes it or there is none. */
export function TareField({
  details,
  form,
}: {
  details: SpoolDetails;
  form: MeasureForm;
}): ReactElement {
  const { t } = useTranslation();
  const { formatGrams } = useFormatters();
  const { storedTare, tareInput } = form;

  if (!storedTare) {
    const isValid = tareInput.value !== null && tareInput.value >= 0;
    const wasOpenedByChange = resolveTare(details) !== null;
    return (
      <TextField
        label={t('records.field.spoolWeightG')}
        help={t('weighing.measure.tareHelp')}
        unit="g"
        keyboardType="decimal-pad"
        autoFocus={wasOpenedByChange}
        selectTextOnFocus
        {...tareInput.getFieldProps(isValid ? null : t('weighing.measure.tareRequired'))}
      />
    );
  }

  return (
    <View style={styles.line}>
      <AppText color="textSecondary" numberOfLines={3} style={styles.text}>
        {t('weighing.measure.tare', { weight: formatGrams(storedTare.weightG) })}{' '}
        <AppText color="textMuted">
          {t(`weighing.measure.tareSource.${storedTare.source}`, {
            vendor: getVendorName(details.vendor, t),
          })}
        </AppText>
      </AppText>
      <TextButton
        text={t('weighing.measure.changeTare')}
        label={t('weighing.measure.changeTareLabel')}
        onPress={form.editTare}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginVertical: -6 },
  text: { flex: 1 },
});
