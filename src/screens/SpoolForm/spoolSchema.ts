import { z } from 'zod';
import { createExtraSchema } from '../../components/forms/extraSchema';
import {
  createNumberSchema,
  createRequiredNumberSchema,
  createTextSchema,
  rejectInput,
  type FormContext,
} from '../../components/forms/inputSchemas';
import { formatOptionalInput } from '../../domain/decimalInput';
import { getExtraInputs, type ExtraInput } from '../../domain/extraInput';
import {
  getInheritedWeights,
  LEVEL_KINDS,
  planWeights,
  type LevelKind,
  type WeightInputs,
} from '../../domain/formWeights';
import type { Inventory } from '../../domain/inventory';
import { MAX_COMMENT_LENGTH } from '../../domain/limits';
import { getCommentText, validateCommentText } from '../../domain/printerTag';
import type { SpoolFields } from '../../domain/recordFields';
import type { FilamentDetails, Spool } from '../../domain/records';

export interface WeightValues {
  initialWeightG: string;
  spoolWeightG: string;
  levelKind: LevelKind;
  /** `null` until the user types. Until then the input shows the level that the spool has. */
  levelG: string | null;
}

export interface SpoolValues {
  filamentId: number | null;
  location: string | null;
  quantity: string;
  weights: WeightValues;
  price: string;
  lotNr: string;
  firstUsedAt: number | null;
  lastUsedAt: number | null;
  comment: string;
  archived: boolean;
  extra: ExtraInput[];
}

export interface SpoolOutput {
  fields: SpoolFields;
  quantity: number;
}

/** What a new spool of a filament starts from. */
export function getNewSpoolValues(details: FilamentDetails | null): Partial<Spool> {
  return {
    filamentId: details?.filament.id,
    price: details?.filament.price,
    ...getInheritedWeights(details),
  };
}

export function getSpoolValues(
  source: Partial<Spool>,
  { stored, language, extraFields }: FormContext<Spool>,
): SpoolValues {
  return {
    filamentId: source.filamentId ?? null,
    location: source.location ?? null,
    quantity: '1',
    weights: {
      initialWeightG: formatOptionalInput(source.initialWeightG, language),
      spoolWeightG: formatOptionalInput(source.spoolWeightG, language),
      levelKind: 'remaining',
      levelG: null,
    },
    price: formatOptionalInput(source.price, language),
    lotNr: source.lotNr ?? '',
    firstUsedAt: source.firstUsedAt ?? null,
    lastUsedAt: source.lastUsedAt ?? null,
    comment: getCommentText(source.comment ?? null) ?? '',
    archived: source.archived ?? false,
    extra: getExtraInputs(extraFields, source.extra ?? {}, { isNew: !stored, language }),
  };
}

export function createWeightSchema(
  context: FormContext<Spool>,
): z.ZodType<WeightInputs, WeightValues> {
  return z.object({
    initialWeightG: createNumberSchema('initialWeightG', context),
    spoolWeightG: createNumberSchema('spoolWeightG', context),
    levelKind: z.enum(LEVEL_KINDS),
    levelG: createNumberSchema('levelG', context).nullable(),
  });
}

/** The printer tag is not part of the input, and counts toward the length limit. */
function createCommentSchema({ t, stored }: FormContext<Spool>): z.ZodType<string | null, string> {
  const storedComment = stored?.comment ?? null;
  const storedText = getCommentText(storedComment);
  return z.string().transform((text, refinement) => {
    if (text === storedText) return text;
    const violation = validateCommentText(text.trim(), storedComment);
    if (violation === null) return text.trim() || null;
    if (violation === 'containsTag') return rejectInput(refinement, t('forms.errors.containsTag'));
    const key = storedComment === storedText ? 'errors.tooLong' : 'forms.errors.tooLongWithTag';
    return rejectInput(refinement, t(key, { limit: MAX_COMMENT_LENGTH }));
  });
}

/** `filaments` is current, unlike `context`: it includes a filament created from this form. */
export function createSpoolSchema(
  context: FormContext<Spool>,
  filaments: Inventory['filaments'],
): z.ZodType<SpoolOutput, SpoolValues> {
  const { t, stored } = context;
  const filamentSchema = z
    .number()
    .nullable()
    .transform(
      (id, refinement) =>
        (id !== null && filaments.get(id)) || rejectInput(refinement, t('forms.errors.filament')),
    );
  // Apart from the other inputs, so that their errors do not hold back the check of the level.
  const filamentAndWeightsSchema = z
    .object({ filamentId: filamentSchema, weights: createWeightSchema(context) })
    .transform(({ filamentId: filamentDetails, weights }, refinement) => {
      const plan = planWeights(weights, { filamentDetails, storedSpool: stored });
      if (plan.kind === 'valid')
        return { filamentId: filamentDetails.filament.id, weights: plan.weights };
      return rejectInput(refinement, t(`forms.errors.${plan.violation}`), ['weights', 'levelG']);
    });

  return z
    .object({
      location: z.string().nullable(),
      quantity: createRequiredNumberSchema('quantity', context),
      price: createNumberSchema('price', context),
      lotNr: createTextSchema('lotNr', context),
      firstUsedAt: z.number().nullable(),
      lastUsedAt: z.number().nullable(),
      comment: createCommentSchema(context),
      archived: z.boolean(),
      extra: createExtraSchema(context),
    })
    .and(filamentAndWeightsSchema)
    .transform(({ quantity, ...fields }) => ({ fields, quantity }));
}
