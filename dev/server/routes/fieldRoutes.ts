import { z } from 'zod';
import { EXTRA_FIELD_TYPES } from '../../../src/domain/records';
import type { RecordKind } from '../../../src/domain/records';
import { createFilamanError, createOkReply, type Reply } from '../replies';
import { omitNulls } from '../serializers';
import { parseBody } from '../validation';
import type { Route, RouteRequest } from './route';

const fieldSchema = z.object({
  name: z.string().min(1),
  order: z.int().default(0),
  field_type: z.enum(EXTRA_FIELD_TYPES),
  unit: z.string().nullish(),
  default_value: z.string().nullish(),
  choices: z.array(z.string()).nullish(),
  multi_choice: z.boolean().nullish(),
});

function listFields({ database, parameters }: RouteRequest): Reply {
  const kind = parameters[0] as RecordKind;
  const fields = database.behavior === 'filaman' ? [] : database.fields[kind];
  return createOkReply(fields.map((field) => omitNulls({ ...field, entity_type: kind })));
}

function saveField(request: RouteRequest): Reply {
  const { database, parameters, body } = request;
  if (database.behavior === 'filaman') {
    throw createFilamanError(501, 'Manage extra field definitions in FilaMan.');
  }
  const [kind, key] = parameters as [RecordKind, string];
  const otherFields = database.fields[kind].filter((field) => field.key !== key);
  database.fields[kind] = [...otherFields, { ...parseBody(fieldSchema, body), key }];
  return listFields(request);
}

export const FIELD_ROUTES: Route[] = [
  { path: /^\/field\/(spool|filament|vendor)$/, methods: { GET: listFields } },
  { path: /^\/field\/(spool|filament|vendor)\/([a-z0-9_]+)$/, methods: { POST: saveField } },
];
