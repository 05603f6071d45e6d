import { z } from 'zod';
import { createExtraSchema } from '../../components/forms/extraSchema';
import {
  createNumberSchema,
  createRequiredNumberSchema,
  createTextSchema,
  type FormContext,
} from '../../components/forms/inputSchemas';
import { NO_COLOR } from '../../domain/color';
import { isColorListTooLong } from '../../domain/colorEditing';
import { formatOptionalInput } from '../../domain/decimalInput';
import { getExtraInputs, type ExtraInput } from '../../domain/extraInput';
import type { FilamentFields } from '../../domain/recordFields';
import type { Filament, FilamentColor, Vendor } from '../../domain/records';

export interface FilamentValues {
  name: string;
  vendorId: number | null;
  material: string;
  color: FilamentColor;
  diameterMm: string;
  densityGcm3: string;
  extruderTempC: string;
  bedTempC: string;
  netWeightG: string;
  spoolWeightG: string;
  price: string;
  articleNumber: string;
  externalId: string;
  comment: string;
  extra: ExtraInput[];
}

/** What a new filament starts from: a copy of `template`, or the usual values and `vendor`. */
export function getNewFilamentValues(template?: Filament, vendor?: Vendor): Partial<Filament> {
  if (template)
    return { ...template, name: null, color: NO_COLOR, articleNumber: null, externalId: null };
  return {
    vendorId: vendor?.id,
    spoolWeightG: vendor?.emptySpoolWeightG,
    diameterMm: 1.75,
    netWeightG: 1000,
  };
}

export function getFilamentValues(
  source: Partial<Filament>,
  { stored, language, extraFields }: FormContext<Filament>,
): FilamentValues {
  return {
    name: source.name ?? '',
    vendorId: source.vendorId ?? null,
    material: source.material ?? '',
    color: source.color ?? NO_COLOR,
    diameterMm: formatOptionalInput(source.diameterMm, language),
    densityGcm3: formatOptionalInput(source.densityGcm3, language),
    extruderTempC: formatOptionalInput(source.extruderTempC, language),
    bedTempC: formatOptionalInput(source.bedTempC, language),
    netWeightG: formatOptionalInput(source.netWeightG, language),
    spoolWeightG: formatOptionalInput(source.spoolWeightG, language),
    price: formatOptionalInput(source.price, language),
    articleNumber: source.articleNumber ?? '',
    externalId: source.externalId ?? '',
    comment: source.comment ?? '',
    extra: getExtraInputs(extraFields, source.extra ?? {}, { isNew: !stored, language }),
  };
}

export function createFilamentSchema(
  context: FormContext<Filament>,
): z.ZodType<FilamentFields, FilamentValues> {
  const { t, stored } = context;
  const isStorable = ({ hexes }: FilamentColor): boolean =>
    !isColorListTooLong(hexes) || hexes.join() === stored?.color.hexes.join();
  return z.object({
    name: createTextSchema('name', context),
    vendorId: z.number().nullable(),
    material: createTextSchema('material', context),
    color: z.custom<FilamentColor>().refine(isStorable, t('forms.errors.colorList')),
    diameterMm: createRequiredNumberSchema('diameterMm', context),
    densityGcm3: createRequiredNumberSchema('densityGcm3', context, t('forms.errors.density')),
    extruderTempC: createNumberSchema('extruderTempC', context),
    bedTempC: createNumberSchema('bedTempC', context),
    netWeightG: createNumberSchema('netWeightG', context),
    spoolWeightG: createNumberSchema('spoolWeightG', context),
    price: createNumberSchema('price', context),
    articleNumber: createTextSchema('articleNumber', context),
    externalId: createTextSchema('externalId', context),
    comment: createTextSchema('comment', context),
    extra: createExtraSchema(context),
  });
}
