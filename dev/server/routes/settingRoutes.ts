import { z } from 'zod';
import { parseJson } from '../extraValues';
import { createFilamanError, createMessageError, createOkReply, type Reply } from '../replies';
import { parseBody } from '../validation';
import type { Route, RouteRequest } from './route';

const SETTINGS = [
  { key: 'currency', type: 'string', defaultValue: '"EUR"', schema: z.string() },
  { key: 'locations', type: 'array', defaultValue: '[]', schema: z.array(z.unknown()) },
  { key: 'dashboard_groups', type: 'object', defaultValue: '{}', schema: z.object({}) },
];

function getDefinition({ database, parameters: [key] }: RouteRequest): (typeof SETTINGS)[number] {
  const definition = SETTINGS.find((setting) => setting.key === key);
  if (database.behavior === 'filaman' && key !== 'currency') {
    throw createFilamanError(404, 'Setting not found');
  }
  if (!definition || (database.behavior === 'spoolman-0.22' && key === 'dashboard_groups')) {
    throw createMessageError(404, `Setting ${key} does not exist.`);
  }
  return definition;
}

function getSetting(request: RouteRequest): Reply {
  const { behavior, settings } = request.database;
  const { key, type, defaultValue } = getDefinition(request);
  const text = settings.get(key) ?? defaultValue;
  // FilaMan sends the bare value instead of JSON text.
  const value = behavior === 'filaman' ? parseJson(text) : text;
  return createOkReply({ value, is_set: settings.has(key), type });
}

function setSetting(request: RouteRequest): Reply {
  const { database, body } = request;
  if (database.behavior === 'filaman') {
    throw createFilamanError(501, 'The Spoolman API plugin exposes settings as read-only.');
  }
  const text = parseBody(z.string(), body);
  const { key, type, schema } = getDefinition(request);
  if (text === '' || text === 'null') database.settings.delete(key);
  else if (schema.safeParse(parseJson(text)).success) database.settings.set(key, text);
  else throw createMessageError(400, `Setting ${key} must be of type ${type}.`);
  return getSetting(request);
}

export const SETTING_ROUTES: Route[] = [
  { path: /^\/setting\/([^/]+)$/, methods: { GET: getSetting, POST: setSetting } },
];
