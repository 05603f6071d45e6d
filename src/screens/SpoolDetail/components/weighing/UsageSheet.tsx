import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Button } from '../../../../components/controls/Button';
import { Chip, ChipRow } from '../../../../components/controls/Chip';
import { SegmentedControl } from '../../../../components/controls/SegmentedControl';
import { Notice } from '../../../../components/layout/Notice';
import { BottomSheet } from '../../../../components/overlays/BottomSheet';
import type { UsageUnit } from '../../../../domain/recordFields';
import { convertWeightToLength, getGramsPerMillimetre } from '../../../../domain/spoolWeights';
import { useFormatters } from '../../../../hooks/useFormatters';
import { getSpoolLabel, joinDetails } from '../../../../i18n/recordLabels';
import { useUsageForm } from '../../hooks/useUsageForm';
import type { SpoolSheetProps } from '../spoolSheetProps';
import { AmountField } from './AmountField';
import { InitialWeightField } from './InitialWeightField';
import { WeightPreview } from './WeightPreview';

const COMMON_AMOUNTS: Record<UsageUnit, number[]> = {
  g: [10, 25, 50, 100],
  mm: [1000, 5000, 10_000],
};

export function UsageSheet({ details, history, onClose }: SpoolSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatGrams, formatLength } = useFormatters();
  const form = useUsageForm(details, history, onClose);
  const firstFieldRef = useRef<TextInput>(null);

  const { amount, plan } = form;
  const { lastUsage } = history;
  const needsInitialWeight = details.spool.remainingWeightG === null;
  const supportsLength = getGramsPerMillimetre(details.filament) !== null;

  function getRangeError(): string | null {
    if (plan.kind === 'aboveLimit')
      return t('weighing.usage.aboveLimit', { limit: formatAmount(plan.limit) });
    if (plan.kind === 'lengthUnavailable') return t('weighing.usage.lengthUnavailable');
    return amount.value > 0 ? null : t('weighing.usage.notPositive');
  }

  function getPreviewNote(): string {
    if (plan.kind !== 'ready') return t('weighing.usage.prompt');
    const lengthMm = convertWeightToLength(plan.remainingWeightG, details.filament);
    const lengthNote =
      lengthMm !== null && t('weighing.usage.lengthLeft', { length: formatLength(lengthMm) });
    return joinDetails(
      amount.unit === 'mm' &&
        t('weighing.usage.lengthAsWeight', { weight: formatGrams(plan.amountG) }),
      plan.willBeEmpty ? t('weighing.usage.willBeEmpty') : lengthNote,
    );
  }

  return (
    <BottomSheet
      title={t('weighing.usage.title')}
      subtitle={getSpoolLabel(details, t)}
      isBusy={form.isSaving}
      initialFocusRef={firstFieldRef}
      onClose={onClose}
      footer={
        <Button
          label={
            plan.kind === 'ready'
              ? t('weighing.usage.submit', { amount: formatAmount(amount) })
              : t('weighing.usage.submitEmpty')
          }
          isBusy={form.isSaving}
          onPress={form.submit}
        />
      }
    >
      {form.notice && <Notice tone="warning" {...form.notice} />}
      {needsInitialWeight && (
        <InitialWeightField ref={firstFieldRef} input={form.initialWeightInput} />
      )}
      <AmountField
        ref={needsInitialWeight ? undefined : firstFieldRef}
        label={t('weighing.usage.field')}
        onSubmitEditing={form.submit}
        {...form.amountInput.getFieldProps(getRangeError())}
        trailing={
          <SegmentedControl<UsageUnit>
            isInField
            label={t('weighing.usage.unit')}
            segments={[
              { value: 'g', text: 'g', label: t('weighing.usage.grams') },
              {
                value: 'mm',
                text: 'mm',
                label: t('weighing.usage.millimetres'),
                isDisabled: !supportsLength,
              },
            ]}
            value={amount.unit}
            onChange={form.setUnit}
          />
        }
      />
      <ChipRow>
        {lastUsage && (lastUsage.unit === 'g' || supportsLength) && (
          <Chip
            label={t('weighing.usage.last', { amount: formatAmount(lastUsage) })}
            onPress={() => form.fillAmount(lastUsage)}
          />
        )}
        {COMMON_AMOUNTS[amount.unit].map((value) => (
          <Chip
            key={value}
            label={formatAmount({ ...amount, value })}
            onPress={() => form.fillAmount({ ...amount, value })}
          />
        ))}
      </ChipRow>
      <WeightPreview
        details={form.previewed}
        resultG={plan.kind === 'ready' ? plan.remainingWeightG : null}
        typedInitialWeightG={form.initialWeightInput.value}
        note={getPreviewNote()}
        isWarning={plan.kind === 'ready' && plan.willBeEmpty}
      />
    </BottomSheet>
  );
}
