import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDecimalInput } from '../../../domain/decimalInput';
import type { UsageAmount, UsageUnit } from '../../../domain/recordFields';
import type { SpoolDetails } from '../../../domain/records';
import { isUsageApplied, planUsage, type UsagePlan } from '../../../domain/usagePlan';
import { useFormatters } from '../../../hooks/useFormatters';
import { useWrite } from '../../../hooks/useWrite';
import { logUsage, type LogUsageOutcome, type PendingUsage } from '../../../operations/logUsage';
import { useNumberInput, type NumberInput } from './useNumberInput';
import type { SpoolHistory } from './useSpoolHistory';
import { useUnsavedOutcome, type UnsavedOutcomeState } from './useUnsavedOutcome';
import { useWeightText } from './useWeightText';

export interface UsageForm {
  amountInput: NumberInput;
  initialWeightInput: NumberInput;
  amount: UsageAmount;
  /** The spool that `plan` starts from. */
  previewed: SpoolDetails;
  plan: UsagePlan;
  notice: UnsavedOutcomeState<PendingUsage>['notice'];
  isSaving: boolean;
  setUnit(unit: UsageUnit): void;
  fillAmount(amount: UsageAmount): void;
  submit(): void;
}

export function useUsageForm(
  details: SpoolDetails,
  history: SpoolHistory,
  onSaved: () => void,
): UsageForm {
  const { t } = useTranslation();
  const { language, formatAmount } = useFormatters();
  const { formatOptionalGrams } = useWeightText();
  const { runWrite, isSaving } = useWrite('spool');
  const { notice, pendingAttempt, showOutcome } = useUnsavedOutcome<PendingUsage>(details.spool);
  const [unit, setUnit] = useState<UsageUnit>('g');
  const amountInput = useNumberInput(unit);
  const initialWeightInput = useNumberInput('g');

  const amount = { value: amountInput.value ?? 0, unit };
  const input = { amount, initialWeightG: initialWeightInput.value };
  // A sync may show that the unconfirmed attempt arrived. Saving then sends nothing, so the preview
  // must not subtract the amount a second time.
  const isPendingApplied =
    pendingAttempt && isUsageApplied(pendingAttempt.before, details.spool, pendingAttempt.amountG);
  const previewed = isPendingApplied
    ? { ...details, spool: { ...details.spool, ...pendingAttempt.before } }
    : details;
  const plan = planUsage(previewed, input);

  function handleOutcome(outcome: LogUsageOutcome): void {
    if (!('change' in outcome)) return showOutcome(outcome);

    onSaved();
    if (outcome.kind === 'recorded') {
      const title = t('weighing.usage.recorded', { amount: formatAmount(amount) });
      history.recordChange({ kind: 'usage', amount }, outcome.change, { title });
    } else {
      history.recordChange({ kind: 'usage', amount: outcome.amount }, outcome.change, {
        title: t('weighing.usage.earlierRecorded', { amount: formatAmount(outcome.amount) }),
        detail: t('weighing.usage.earlierRecordedDetail', {
          weight: formatOptionalGrams(outcome.spool.remainingWeightG),
        }),
      });
    }
  }

  return {
    amountInput,
    initialWeightInput,
    amount,
    previewed,
    plan,
    notice,
    isSaving,
    setUnit,
    fillAmount(preset) {
      setUnit(preset.unit);
      amountInput.setText(formatDecimalInput(preset.value, language));
    },
    submit() {
      amountInput.revealError();
      initialWeightInput.revealError();
      if (plan.kind !== 'ready') return;
      runWrite({
        send: (repository) => logUsage(repository, previewed, input, pendingAttempt),
        onSuccess: handleOutcome,
      });
    },
  };
}
