import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDecimalInput } from '../../../domain/decimalInput';
import type { WeightAction } from '../../../domain/history';
import { planMeasurement, type MeasurementPlan } from '../../../domain/measurementPlan';
import type { SpoolDetails } from '../../../domain/records';
import { resolveTare, type Tare } from '../../../domain/spoolWeights';
import { useSetting } from '../../../hooks/appContext';
import { useWrite } from '../../../hooks/useWrite';
import {
  markSpoolEmpty,
  measureSpool,
  type MeasureOutcome,
  type PendingMeasurement,
} from '../../../operations/measureSpool';
import { useNumberInput, type NumberInput } from './useNumberInput';
import type { SpoolHistory } from './useSpoolHistory';
import { useUnsavedOutcome, type UnsavedOutcomeState } from './useUnsavedOutcome';

export interface MeasureForm {
  grossInput: NumberInput;
  tareInput: NumberInput;
  initialWeightInput: NumberInput;
  /** The stored tare in use, or `null` while the user types one. */
  storedTare: Tare | null;
  /** `null` until a gross weight is typed. */
  plan: MeasurementPlan | null;
  notice: UnsavedOutcomeState<PendingMeasurement>['notice'];
  isSaving: boolean;
  /** The sheet is asking whether the initial weight may rise. */
  isConfirming: boolean;
  editTare(): void;
  submit(): void;
  cancelConfirmation(): void;
  markEmpty(): void;
}

export function useMeasureForm(
  details: SpoolDetails,
  history: SpoolHistory,
  onSaved: () => void,
): MeasureForm {
  const { t } = useTranslation();
  const language = useSetting('language');
  const { runWrite, isSaving } = useWrite('spool');
  const { notice, pendingAttempt, showOutcome } = useUnsavedOutcome<PendingMeasurement>(
    details.spool,
  );
  const grossInput = useNumberInput('g');
  const tareInput = useNumberInput('g');
  const initialWeightInput = useNumberInput('g');
  const [isEditingTare, setIsEditingTare] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  const storedTare = isEditingTare ? null : resolveTare(details);
  const input = {
    grossWeightG: grossInput.value ?? 0,
    tareG: storedTare ? null : tareInput.value,
    initialWeightG: initialWeightInput.value,
  };

  function getPlan(): MeasurementPlan | null {
    if (grossInput.value === null) return null;
    // An emptied tare field must not fall back to the stored tare, which is no longer shown.
    if (!storedTare && tareInput.value === null) return { kind: 'tareRequired' };
    return planMeasurement(details, input);
  }
  const plan = getPlan();

  function handleOutcome(outcome: MeasureOutcome, action: WeightAction): void {
    setIsConfirming(false);
    if (outcome.kind !== 'recorded') return showOutcome(outcome);
    onSaved();
    history.recordChange(action, outcome.change, { title: t('weighing.measure.recorded') });
  }

  return {
    grossInput,
    tareInput,
    initialWeightInput,
    storedTare,
    plan,
    notice,
    isSaving,
    isConfirming,
    editTare() {
      if (storedTare) tareInput.setText(formatDecimalInput(storedTare.weightG, language));
      setIsEditingTare(true);
    },
    submit() {
      [grossInput, tareInput, initialWeightInput].forEach((field) => field.revealError());
      if (plan?.kind !== 'ready') return;
      if (plan.raisesInitialWeight && !isConfirming) return setIsConfirming(true);
      runWrite({
        send: (repository) => measureSpool(repository, details, input, pendingAttempt),
        onSuccess: (outcome) =>
          handleOutcome(outcome, { kind: 'measurement', grossWeightG: input.grossWeightG }),
      });
    },
    cancelConfirmation: () => setIsConfirming(false),
    markEmpty: () =>
      runWrite({
        send: (repository) => markSpoolEmpty(repository, details.spool, pendingAttempt),
        onSuccess: (outcome) => handleOutcome(outcome, { kind: 'markedEmpty' }),
      }),
  };
}
