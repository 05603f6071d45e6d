import { BODY_SCHEMAS, type SpoolBody } from '../bodySchemas';
import { insertRow, type SpoolRow } from '../database';
import { mergeExtra } from '../extraValues';
import { resolveLocation } from '../filamanDefaults';
import { createDeleteReply, createOkReply, getReferencedRow, getRow, type Reply } from '../replies';
import { getWeightModel, serializeSpool } from '../serializers';
import { parseBody } from '../validation';
import type { WeightBody } from '../weightModel';
import { createListReply, type Route, type RouteRequest } from './route';

export function getSpool({ database, parameters }: RouteRequest): SpoolRow {
  return getRow(database, 'spool', database.spools, Number(parameters[0]));
}

/** A quoted filter is exact. Otherwise commas separate case-insensitive partial matches. */
function matchesLocation(filter: string, location: string): boolean {
  if (filter.startsWith('"') && filter.endsWith('"')) return location === filter.slice(1, -1);
  const terms = filter.toLowerCase().split(',');
  return terms.some((term) => (term ? location.toLowerCase().includes(term) : location === ''));
}

function listSpools(request: RouteRequest): Reply {
  const { database, query } = request;
  const allowsArchived = query.get('allow_archived') === 'true';
  const filamentIds = query.get('filament.id')?.split(',').map(Number);
  const location = query.get('location');
  const spools = [...database.spools.values()].filter(
    (spool) =>
      (allowsArchived || !spool.archived) &&
      (!filamentIds || filamentIds.includes(spool.filament_id)) &&
      (location === null || matchesLocation(location, spool.location ?? '')),
  );
  return createListReply(request, spools, serializeSpool);
}

function splitBody(body: SpoolBody): [WeightBody, Omit<SpoolBody, keyof WeightBody>] {
  const { initial_weight, spool_weight, remaining_weight, used_weight, ...columns } = body;
  return [{ initial_weight, spool_weight, remaining_weight, used_weight }, columns];
}

function createSpool({ database, body }: RouteRequest): Reply {
  const fields = parseBody(BODY_SCHEMAS[database.behavior].createSpool, body);
  const [weightBody, columns] = splitBody(fields);
  const filament = getReferencedRow(database, 'filament', database.filaments, fields.filament_id);
  const spool = insertRow(database.spools, {
    ...columns,
    filament_id: filament.id,
    weights: getWeightModel(database).createWeights(weightBody, filament),
    extra: mergeExtra(database, 'spool', null, columns.extra),
    location: resolveLocation(database, columns.location ?? null),
    archived: columns.archived ?? false,
    tags: [],
  });
  return createOkReply(serializeSpool(database, spool));
}

function updateSpool(request: RouteRequest): Reply {
  const { database, body } = request;
  const changes = parseBody(BODY_SCHEMAS[database.behavior].updateSpool, body);
  const [weightBody, { location, ...columns }] = splitBody(changes);
  const spool = getSpool(request);
  const newFilament =
    columns.filament_id === undefined
      ? undefined
      : getReferencedRow(database, 'filament', database.filaments, columns.filament_id);
  Object.assign(spool, columns, {
    weights: getWeightModel(database).updateWeights(spool.weights, weightBody, newFilament),
    extra: mergeExtra(database, 'spool', spool.extra, columns.extra),
    location: location === undefined ? spool.location : resolveLocation(database, location),
    archived: columns.archived ?? spool.archived,
  });
  return createOkReply(serializeSpool(database, spool));
}

function deleteSpool(request: RouteRequest): Reply {
  const { database } = request;
  const spool = getSpool(request);
  if (database.behavior === 'filaman') spool.archived = true;
  else database.spools.delete(spool.id);
  return createDeleteReply(database);
}

export const SPOOL_ROUTES: Route[] = [
  { path: /^\/spool$/, methods: { GET: listSpools, POST: createSpool } },
  {
    path: /^\/spool\/(\d+)$/,
    methods: {
      GET: (request) => createOkReply(serializeSpool(request.database, getSpool(request))),
      PATCH: updateSpool,
      DELETE: deleteSpool,
    },
  },
];
