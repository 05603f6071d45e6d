import { z } from 'zod';
import { getServerTime, type Database, type SpoolRow, type TagRow } from '../database';
import { createMessageError, UNKNOWN_ROUTE_REPLY, type Reply } from '../replies';
import { serializeTag } from '../serializers';
import { parseBody } from '../validation';
import type { Route, RouteRequest } from './route';
import { getSpool } from './spoolRoutes';

const FILAMAN_TAG_LIMIT = 2;

const tagSchema = z.object({ uid: z.string(), format: z.string().nullish() });

function stripUid(text: string): string {
  return text.replace(/[\s:-]/g, '').toUpperCase();
}

function findTag(spool: SpoolRow, uid: string): TagRow | undefined {
  return spool.tags.find((tag) => stripUid(tag.uid) === uid);
}

function removeTag(spool: SpoolRow, uid: string): void {
  spool.tags = spool.tags.filter((tag) => stripUid(tag.uid) !== uid);
}

function findOwner({ spools }: Database, uid: string): SpoolRow | undefined {
  return [...spools.values()].find((spool) => findTag(spool, uid));
}

function linkSpoolmanTag(request: RouteRequest, submitted: TagRow): Reply {
  const uid = stripUid(submitted.uid);
  if (!/^[0-9A-F]+$/.test(uid)) {
    const message = `"${submitted.uid}" is not a valid tag UID. A UID must be hexadecimal.`;
    throw createMessageError(400, message);
  }
  const spool = getSpool(request);
  const owner = findOwner(request.database, uid);
  if (owner && owner !== spool) {
    const message = `Tag ${uid} is already linked to spool ${owner.id}.`;
    return { status: 409, body: { message, spool_id: owner.id, filament_id: null } };
  }
  const tag = findTag(spool, uid) ?? { ...submitted, uid };
  if (!owner) spool.tags.push(tag);
  return { status: 201, body: serializeTag(tag) };
}

/** Takes the UID from its previous spool, and reports success for a tag over the limit. */
function linkFilamanTag({ database, parameters }: RouteRequest, submitted: TagRow): Reply {
  const spool = database.spools.get(Number(parameters[0]));
  if (!spool) throw createMessageError(404, 'Spool not found');
  const uid = stripUid(submitted.uid);
  const owner = findOwner(database, uid);
  if (owner !== spool && spool.tags.length < FILAMAN_TAG_LIMIT) {
    if (owner) removeTag(owner, uid);
    spool.tags.push({ uid: submitted.uid, added: submitted.added });
  }
  return { status: 201, body: { format: null, ...serializeTag({ ...submitted, uid }) } };
}

function linkTag(request: RouteRequest): Reply {
  const { behavior } = request.database;
  if (behavior === 'spoolman-0.22') return UNKNOWN_ROUTE_REPLY;
  const tag = { ...parseBody(tagSchema, request.body), added: getServerTime() };
  return behavior === 'filaman' ? linkFilamanTag(request, tag) : linkSpoolmanTag(request, tag);
}

function unlinkTag(request: RouteRequest): Reply {
  const { database, parameters } = request;
  if (database.behavior === 'spoolman-0.22') return UNKNOWN_ROUTE_REPLY;
  const uid = stripUid(parameters[1] ?? '');
  const spool = database.spools.get(Number(parameters[0]));
  if (spool && findTag(spool, uid)) {
    removeTag(spool, uid);
    return { status: 204 };
  }
  if (database.behavior === 'filaman') throw createMessageError(404, 'Spool or tag not found');
  throw createMessageError(404, `Spool ${getSpool(request).id} has no tag with UID ${uid}.`);
}

export const TAG_ROUTES: Route[] = [
  { path: /^\/spool\/(\d+)\/tag$/, methods: { POST: linkTag } },
  { path: /^\/spool\/(\d+)\/tag\/([^/]+)$/, methods: { DELETE: unlinkTag } },
];
