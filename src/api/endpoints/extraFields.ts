import { z } from 'zod';

import {
  EXTRA_FIELD_TYPES,
  type ExtraFieldDefinition,
  type RecordKind,
} from '../../domain/records';
import type { HttpClient } from '../httpClient';
import { ignoreMissingEndpoint } from '../responseErrors';
import { listSchema, parseBody, parseReadableItems } from '../schemas/parsing';

const definitionSchema = z.object({
  key: z.string(),
  name: z.string(),
  order: z.number().nullish(),
  field_type: z.enum(EXTRA_FIELD_TYPES),
  unit: z.string().nullish(),
  default_value: z.string().nullish(),
  choices: z.array(z.string()).nullish(),
  multi_choice: z.boolean().nullish(),
});

/** In display order. A definition whose type is unknown is left out. */
export async function listExtraFields(
  client: HttpClient,
  kind: RecordKind,
): Promise<ExtraFieldDefinition[]> {
  const response = await ignoreMissingEndpoint(client.get(`/field/${kind}`));
  if (!response) return [];
  return parseReadableItems(definitionSchema, parseBody(listSchema, response.body))
    .sort((first, second) => (first.order ?? 0) - (second.order ?? 0))
    .map((wire) => ({
      key: wire.key,
      name: wire.name,
      type: wire.field_type,
      unit: wire.unit || null,
      defaultValue: wire.default_value || null,
      choices: wire.choices ?? [],
      isMultiChoice: wire.multi_choice ?? false,
    }));
}
