import { useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { createNumberSchema, type FormContext } from '../../../components/forms/inputSchemas';
import { formatOptionalInput } from '../../../domain/decimalInput';
import {
  getBaselineWeights,
  getLevelWeight,
  planWeights,
  type LevelKind,
} from '../../../domain/formWeights';
import type { FilamentDetails, Spool } from '../../../domain/records';
import { getRemainingFraction } from '../../../domain/spoolWeights';
import { useInventoryState } from '../../../hooks/appContext';
import { createWeightSchema, type SpoolValues } from '../spoolSchema';

interface WeightPreview {
  filamentDetails: FilamentDetails | null;
  levelKind: LevelKind;
  /** The typed level, or else `baselineText`. */
  levelText: string;
  /** The level that the spool has if none is typed. */
  baselineText: string;
  /** `null` while unknown or invalid. */
  remainingWeightG: number | null;
  remainingFraction: number | null;
}

/** What the weight inputs amount to as they are typed. */
export function useWeightPreview(context: FormContext<Spool>): WeightPreview {
  const { control, getFieldState, trigger } = useFormContext<SpoolValues>();
  const [filamentId, values] = useWatch({ control, name: ['filamentId', 'weights'] });
  const filaments = useInventoryState((state) => state.inventory.filaments);
  const filamentDetails = filamentId === null ? null : (filaments.get(filamentId) ?? null);
  const sources = { filamentDetails, storedSpool: context.stored };

  const readWeight = (name: 'initialWeightG' | 'spoolWeightG'): number | null =>
    createNumberSchema(name, context).safeParse(values[name]).data ?? null;
  const baseline = getBaselineWeights(
    { initialWeightG: readWeight('initialWeightG'), spoolWeightG: readWeight('spoolWeightG') },
    sources,
  );
  const baselineG = getLevelWeight(values.levelKind, baseline);
  const baselineText = formatOptionalInput(
    baselineG && Number(baselineG.toFixed(2)),
    context.language,
  );

  const inputs = createWeightSchema(context).safeParse(values).data;
  const plan = inputs && planWeights(inputs, sources);
  const remainingWeightG =
    plan?.kind === 'valid' ? getLevelWeight('remaining', plan.effectiveWeights) : null;

  // The level's error also depends on the filament and on the other weight inputs.
  const violation = plan?.kind === 'invalid' ? plan.violation : null;
  useEffect(() => {
    if (getFieldState('weights.levelG').invalid) void trigger('weights.levelG');
  }, [violation, getFieldState, trigger]);

  return {
    filamentDetails,
    levelKind: values.levelKind,
    levelText: values.levelG ?? baselineText,
    baselineText,
    remainingWeightG,
    remainingFraction: getRemainingFraction(remainingWeightG, baseline.initialWeightG),
  };
}
