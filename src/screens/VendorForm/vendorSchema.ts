import { z } from 'zod';
import { createExtraSchema } from '../../components/forms/extraSchema';
import {
  createNumberSchema,
  createTextSchema,
  rejectInput,
  type FormContext,
} from '../../components/forms/inputSchemas';
import { formatOptionalInput } from '../../domain/decimalInput';
import { getExtraInputs, type ExtraInput } from '../../domain/extraInput';
import type { VendorFields } from '../../domain/recordFields';
import type { Vendor } from '../../domain/records';

export interface VendorValues {
  name: string;
  emptySpoolWeightG: string;
  externalId: string;
  comment: string;
  extra: ExtraInput[];
}

export function getVendorValues(
  { stored, language, extraFields }: FormContext<Vendor>,
  suggestedName = '',
): VendorValues {
  return {
    name: stored?.name ?? suggestedName,
    emptySpoolWeightG: formatOptionalInput(stored?.emptySpoolWeightG, language),
    externalId: stored?.externalId ?? '',
    comment: stored?.comment ?? '',
    extra: getExtraInputs(extraFields, stored?.extra ?? {}, { isNew: !stored, language }),
  };
}

export function createVendorSchema(
  context: FormContext<Vendor>,
): z.ZodType<VendorFields, VendorValues> {
  return z.object({
    name: createTextSchema('name', context).transform(
      (name, refinement) => name ?? rejectInput(refinement, context.t('forms.errors.name')),
    ),
    emptySpoolWeightG: createNumberSchema('emptySpoolWeightG', context),
    externalId: createTextSchema('externalId', context),
    comment: createTextSchema('comment', context),
    extra: createExtraSchema(context),
  });
}
