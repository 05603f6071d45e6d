import { z } from 'zod';
import { EXTRA_FIELD_TYPES } from '../../domain/records';

export const CACHE_KEY_PREFIX = 'cache/';
export const MANIFEST_KEY = `${CACHE_KEY_PREFIX}manifest`;
export const CACHE_VERSION = 1;

const extraFieldsSchema = z.array(
  z.object({
    key: z.string(),
    name: z.string(),
    type: z.enum(EXTRA_FIELD_TYPES),
    unit: z.string().nullable(),
    defaultValue: z.string().nullable(),
    choices: z.array(z.string()),
    isMultiChoice: z.boolean(),
  }),
);

export const manifestSchema = z.object({
  version: z.literal(CACHE_VERSION),
  serverId: z.string(),
  /** Part of every row key, so a save never overwrites a row of the previous manifest. */
  revision: z.number(),
  syncedAt: z.number(),
  metadata: z.object({
    locations: z.array(z.string()),
    extraFields: z.object({
      spool: extraFieldsSchema,
      filament: extraFieldsSchema,
      vendor: extraFieldsSchema,
    }),
    currency: z.string().nullable(),
    skippedRecordCount: z.number(),
  }),
  rows: z.array(
    z.object({
      key: z.string(),
      kind: z.enum(['spools', 'filaments', 'vendors']),
      bucketIndex: z.number(),
      /** Detects a truncated or replaced row without validating each of its records. */
      length: z.number(),
    }),
  ),
});

export type CacheManifest = z.infer<typeof manifestSchema>;
