import { BODY_SCHEMAS } from '../bodySchemas';
import { insertRow, type Database, type VendorRow } from '../database';
import { mergeExtra } from '../extraValues';
import {
  createDeleteReply,
  createInternalError,
  createOkReply,
  getRow,
  type Reply,
} from '../replies';
import { serializeVendor } from '../serializers';
import { parseBody } from '../validation';
import { createListReply, type Route, type RouteRequest } from './route';

function getVendor({ database, parameters }: RouteRequest): VendorRow {
  return getRow(database, 'vendor', database.vendors, Number(parameters[0]));
}

/** FilaMan has a unique index on the name. */
function assertNameAvailable(database: Database, name: string | undefined, ownId?: number): void {
  if (database.behavior !== 'filaman') return;
  const vendors = [...database.vendors.values()];
  if (vendors.some((vendor) => vendor.name === name && vendor.id !== ownId)) {
    throw createInternalError();
  }
}

function createVendor({ database, body }: RouteRequest): Reply {
  const fields = parseBody(BODY_SCHEMAS[database.behavior].createVendor, body);
  assertNameAvailable(database, fields.name);
  const extra = mergeExtra(database, 'vendor', null, fields.extra);
  return createOkReply(
    serializeVendor(database, insertRow(database.vendors, { ...fields, extra })),
  );
}

function updateVendor(request: RouteRequest): Reply {
  const { database, body } = request;
  const changes = parseBody(BODY_SCHEMAS[database.behavior].updateVendor, body);
  const vendor = getVendor(request);
  assertNameAvailable(database, changes.name, vendor.id);
  const extra = mergeExtra(database, 'vendor', vendor.extra, changes.extra);
  Object.assign(vendor, changes, { extra });
  return createOkReply(serializeVendor(database, vendor));
}

function deleteVendor(request: RouteRequest): Reply {
  const { database } = request;
  const { id } = getVendor(request);
  const filaments = [...database.filaments.values()].filter(({ vendor_id }) => vendor_id === id);
  if (database.behavior === 'filaman' && filaments.length > 0) throw createInternalError();
  for (const filament of filaments) filament.vendor_id = null;
  database.vendors.delete(id);
  return createDeleteReply(database);
}

export const VENDOR_ROUTES: Route[] = [
  {
    path: /^\/vendor$/,
    methods: {
      GET: (request) =>
        createListReply(request, [...request.database.vendors.values()], serializeVendor),
      POST: createVendor,
    },
  },
  {
    path: /^\/vendor\/(\d+)$/,
    methods: {
      GET: (request) => createOkReply(serializeVendor(request.database, getVendor(request))),
      PATCH: updateVendor,
      DELETE: deleteVendor,
    },
  },
];
