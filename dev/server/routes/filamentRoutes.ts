import { BODY_SCHEMAS, type FilamentBody } from '../bodySchemas';
import { mergeColors } from '../colorRules';
import { insertRow, type Database, type FilamentRow, type VendorRow } from '../database';
import { mergeExtra } from '../extraValues';
import { applyFilamentDefaults } from '../filamanDefaults';
import {
  createDeleteReply,
  createInternalError,
  createMessageError,
  createOkReply,
  getReferencedRow,
  getRow,
  type Reply,
} from '../replies';
import { serializeFilament } from '../serializers';
import { parseBody } from '../validation';
import { createListReply, type Route, type RouteRequest } from './route';

function getFilament({ database, parameters }: RouteRequest): FilamentRow {
  return getRow(database, 'filament', database.filaments, Number(parameters[0]));
}

function resolveVendor(database: Database, { vendor_id: id }: FilamentBody): VendorRow | null {
  return typeof id === 'number' ? getReferencedRow(database, 'vendor', database.vendors, id) : null;
}

function createFilament({ database, body }: RouteRequest): Reply {
  const fields = parseBody(BODY_SCHEMAS[database.behavior].createFilament, body);
  const vendor = resolveVendor(database, fields);
  const inheritedTareG = database.behavior === 'filaman' ? null : vendor?.empty_spool_weight;
  const filament = insertRow(database.filaments, {
    ...fields,
    ...mergeColors(database.behavior, {}, fields),
    spool_weight: fields.spool_weight ?? inheritedTareG,
    extra: mergeExtra(database, 'filament', null, fields.extra),
  });
  applyFilamentDefaults(database, filament);
  return createOkReply(serializeFilament(database, filament));
}

function updateFilament(request: RouteRequest): Reply {
  const { database, body } = request;
  const changes = parseBody(BODY_SCHEMAS[database.behavior].updateFilament, body);
  const filament = getFilament(request);
  resolveVendor(database, changes);
  Object.assign(filament, changes, mergeColors(database.behavior, filament, changes), {
    extra: mergeExtra(database, 'filament', filament.extra, changes.extra),
  });
  applyFilamentDefaults(database, filament);
  return createOkReply(serializeFilament(database, filament));
}

function deleteFilament(request: RouteRequest): Reply {
  const { database } = request;
  const { id } = getFilament(request);
  if ([...database.spools.values()].some(({ filament_id }) => filament_id === id)) {
    throw database.behavior === 'filaman'
      ? createInternalError()
      : createMessageError(403, 'Failed to delete filament, see server logs for more information.');
  }
  database.filaments.delete(id);
  return createDeleteReply(database);
}

export const FILAMENT_ROUTES: Route[] = [
  {
    path: /^\/filament$/,
    methods: {
      GET: (request) =>
        createListReply(request, [...request.database.filaments.values()], serializeFilament),
      POST: createFilament,
    },
  },
  {
    path: /^\/filament\/(\d+)$/,
    methods: {
      GET: (request) => createOkReply(serializeFilament(request.database, getFilament(request))),
      PATCH: updateFilament,
      DELETE: deleteFilament,
    },
  },
];
