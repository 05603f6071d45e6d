import { z } from 'zod';
import { findColorCombinationError, findColorError } from './colorRules';
import type { ServerBehavior } from './database';

const UTC_OFFSET = /(Z|[+-]\d\d:\d\d)$/;

function createCheck<T>(findError: (value: T) => string | null) {
  return (value: T, context: z.RefinementCtx): void => {
    const message = findError(value);
    if (message !== null) context.addIssue({ code: 'custom', message });
  };
}

/** FilaMan checks types only; Spoolman also checks lengths, ranges and colours. */
function createBodySchemas(behavior: ServerBehavior) {
  const isStrict = behavior !== 'filaman';
  const createText = (maxLength: number) => (isStrict ? z.string().max(maxLength) : z.string());
  const name = createText(64).nullish();
  const externalId = createText(256).nullish();
  const amount = (isStrict ? z.number().min(0) : z.number()).nullish();
  const positive = isStrict ? z.number().positive() : z.number();
  const temperature = (isStrict ? z.int().min(0) : z.int()).nullish();
  const colorCheck = createCheck((text: string) => (isStrict ? findColorError(text) : null));
  const colors = z.string().superRefine(colorCheck).nullish();
  const combinationCheck = createCheck(isStrict ? findColorCombinationError : () => null);
  const timestamp = z.iso
    .datetime({ offset: true, local: true })
    .transform((text) => {
      const hasEffectiveOffset = isStrict && UTC_OFFSET.test(text);
      return Date.parse(hasEffectiveOffset ? text : `${text.replace(UTC_OFFSET, '')}Z`);
    })
    .nullish();
  const extraValue = behavior === 'spoolman-0.27' ? z.string().nullable() : z.string();
  const common = {
    comment: createText(1024).nullish(),
    extra: z.record(z.string(), extraValue).nullish(),
  };

  const vendor = z.object({
    ...common,
    name: createText(64),
    empty_spool_weight: amount,
    external_id: externalId,
  });

  const filament = z.object({
    ...common,
    name,
    vendor_id: z.int().nullish(),
    material: name,
    price: amount,
    density: isStrict ? positive : positive.nullish(),
    diameter: isStrict ? positive : positive.nullish(),
    weight: positive.nullish(),
    spool_weight: amount,
    article_number: name,
    settings_extruder_temp: temperature,
    settings_bed_temp: temperature,
    color_hex: colors,
    multi_color_hexes: colors,
    multi_color_direction: z.enum(['coaxial', 'longitudinal']).nullish(),
    external_id: externalId,
  });
  const keptPositive = positive
    .nullish()
    .refine((value) => !isStrict || value !== null, 'Value must not be None.');

  const spool = z.object({
    ...common,
    filament_id: z.int(),
    price: amount,
    initial_weight: amount,
    spool_weight: amount,
    remaining_weight: amount,
    used_weight: amount,
    location: name,
    lot_nr: name,
    first_used: timestamp,
    last_used: timestamp,
    archived: isStrict ? z.boolean().optional() : z.boolean().nullish(),
  });

  return {
    createVendor: vendor,
    updateVendor: vendor.partial(),
    createFilament: filament.superRefine(combinationCheck),
    updateFilament: filament
      .extend({ density: keptPositive, diameter: keptPositive })
      .superRefine(combinationCheck),
    createSpool: spool,
    updateSpool: spool.partial(),
    renameLocation: z.object({ name: isStrict ? z.string().min(1) : z.string() }),
  };
}

export const BODY_SCHEMAS = {
  'spoolman-0.27': createBodySchemas('spoolman-0.27'),
  'spoolman-0.22': createBodySchemas('spoolman-0.22'),
  filaman: createBodySchemas('filaman'),
};

export type FilamentBody = z.infer<typeof BODY_SCHEMAS.filaman.updateFilament>;
export type SpoolBody = z.infer<typeof BODY_SCHEMAS.filaman.updateSpool>;
