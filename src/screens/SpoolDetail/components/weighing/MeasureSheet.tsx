import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { AppText } from '../../../../components/controls/AppText';
import { Button } from '../../../../components/controls/Button';
import { Notice } from '../../../../components/layout/Notice';
import { BottomSheet } from '../../../../components/overlays/BottomSheet';
import { needsInitialWeight } from '../../../../domain/measurementPlan';
import { isSameWeight } from '../../../../domain/spoolWeights';
import { useFormatters } from '../../../../hooks/useFormatters';
import { getSpoolLabel } from '../../../../i18n/recordLabels';
import { spacing } from '../../../../theme/metrics';
import { useMeasureForm } from '../../hooks/useMeasureForm';
import type { SpoolSheetProps } from '../spoolSheetProps';
import { AmountField } from './AmountField';
import { InitialWeightField } from './InitialWeightField';
import { TareField } from './TareField';
import { WeightPreview } from './WeightPreview';

export function MeasureSheet({ details, history, onClose }: SpoolSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatGrams } = useFormatters();
  const form = useMeasureForm(details, history, onClose);
  const grossFieldRef = useRef<TextInput>(null);

  const { plan, isSaving } = form;
  const resultG = plan?.kind === 'ready' ? plan.remainingWeightG : null;
  const sheet = { subtitle: getSpoolLabel(details, t), isBusy: isSaving, onClose };

  if (form.isConfirming && resultG !== null) {
    const weight = formatGrams(resultG);
    return (
      <BottomSheet
        {...sheet}
        title={t('weighing.measure.raiseTitle')}
        footer={
          <>
            <Button
              label={t('weighing.measure.raiseConfirm', { weight })}
              isBusy={isSaving}
              onPress={form.submit}
            />
            <Button
              variant="secondary"
              label={t('common.back')}
              isDisabled={isSaving}
              onPress={form.cancelConfirmation}
            />
          </>
        }
      >
        <AppText preset="bodyLarge" color="textSecondary">
          {t('weighing.measure.raiseMessage', { weight })}
        </AppText>
      </BottomSheet>
    );
  }

  function getRangeError(): string | null {
    if (plan === null) return t('errors.number.empty');
    return plan.kind === 'belowTare'
      ? t('weighing.measure.belowTare', { weight: formatGrams(plan.tareG) })
      : null;
  }

  function getPreviewNote(): string {
    const recordedG = details.spool.remainingWeightG;
    if (resultG === null) return t('weighing.measure.prompt');
    if (recordedG === null) return '';
    if (isSameWeight(resultG, recordedG)) return t('weighing.measure.same');
    const weight = formatGrams(Math.abs(resultG - recordedG));
    return t(resultG < recordedG ? 'weighing.measure.lighter' : 'weighing.measure.heavier', {
      weight,
    });
  }

  const offersEmpty = plan?.kind === 'belowTare' && form.grossInput.isErrorRevealed;
  return (
    <BottomSheet
      {...sheet}
      title={t('weighing.measure.title')}
      initialFocusRef={grossFieldRef}
      footer={
        <Button
          label={
            resultG === null
              ? t('common.save')
              : t('weighing.measure.submit', { weight: formatGrams(resultG) })
          }
          isBusy={isSaving}
          onPress={form.submit}
        />
      }
    >
      {form.notice && <Notice tone="warning" {...form.notice} />}
      <AmountField
        ref={grossFieldRef}
        label={t('weighing.measure.field')}
        onSubmitEditing={form.submit}
        {...form.grossInput.getFieldProps(getRangeError())}
        trailing={
          <AppText aria-hidden color="textMuted" style={styles.unit}>
            {t('weighing.measure.unit')}
          </AppText>
        }
      />
      {offersEmpty && (
        <Button
          variant="secondary"
          label={t('weighing.measure.markEmpty')}
          isDisabled={isSaving}
          onPress={form.markEmpty}
        />
      )}
      <TareField details={details} form={form} />
      {needsInitialWeight(details) && <InitialWeightField input={form.initialWeightInput} />}
      <WeightPreview
        details={details}
        resultG={resultG}
        typedInitialWeightG={form.initialWeightInput.value}
        note={getPreviewNote()}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  unit: { maxWidth: '50%', paddingRight: spacing.sm, textAlign: 'right' },
});
