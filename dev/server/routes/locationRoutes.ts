import { BODY_SCHEMAS } from '../bodySchemas';
import type { Database } from '../database';
import { findLocationIndex } from '../filamanDefaults';
import { createFilamanError, createOkReply, UNKNOWN_ROUTE_REPLY, type Reply } from '../replies';
import { parseBody } from '../validation';
import type { Route, RouteRequest } from './route';

function listLocations({ database }: RouteRequest): Reply {
  if (database.behavior === 'filaman') return createOkReply([...database.locationRecords].sort());
  const locations = [...database.spools.values()].flatMap(({ location }) => location ?? []);
  return createOkReply([...new Set(locations)]);
}

/** Returns the record's previous name. A record that already has `newName` stays as a duplicate. */
function renameFilamanRecord(database: Database, name: string, newName: string): string {
  const index = findLocationIndex(database, name);
  const previousName = database.locationRecords[index];
  if (previousName === undefined) throw createFilamanError(404, 'Location not found');
  database.locationRecords[index] = newName;
  return previousName;
}

function renameLocation({ database, parameters: [name = ''], body }: RouteRequest): Reply {
  const { behavior } = database;
  if (name.includes('/') && behavior !== 'spoolman-0.27') return UNKNOWN_ROUTE_REPLY;
  const { name: newName } = parseBody(BODY_SCHEMAS[behavior].renameLocation, body);
  const storedName = behavior === 'filaman' ? renameFilamanRecord(database, name, newName) : name;
  for (const spool of database.spools.values()) {
    if (spool.location === storedName) spool.location = newName;
  }
  return createOkReply(newName);
}

export const LOCATION_ROUTES: Route[] = [
  { path: /^\/location$/, methods: { GET: listLocations } },
  { path: /^\/location\/(.+)$/, methods: { PATCH: renameLocation } },
];
