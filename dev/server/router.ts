import { unescape } from 'node:querystring';
import type { Database } from './database';
import {
  createOkReply,
  ReplyError,
  UNKNOWN_METHOD_REPLY,
  UNKNOWN_ROUTE_REPLY,
  type Reply,
} from './replies';
import { FIELD_ROUTES } from './routes/fieldRoutes';
import { FILAMENT_ROUTES } from './routes/filamentRoutes';
import { LOCATION_ROUTES } from './routes/locationRoutes';
import type { Route, RouteRequest } from './routes/route';
import { SETTING_ROUTES } from './routes/settingRoutes';
import { SPOOL_ROUTES } from './routes/spoolRoutes';
import { TAG_ROUTES } from './routes/tagRoutes';
import { USAGE_ROUTES } from './routes/usageRoutes';
import { VENDOR_ROUTES } from './routes/vendorRoutes';

const VERSIONS = { 'spoolman-0.27': '0.27.1', 'spoolman-0.22': '0.22.1', filaman: '1.0.0' };

function getInfo({ database }: RouteRequest): Reply {
  return createOkReply({ version: VERSIONS[database.behavior], db_type: 'sqlite' });
}

const ROUTES: Route[] = [
  { path: /^\/info$/, methods: { GET: getInfo } },
  ...SPOOL_ROUTES,
  ...USAGE_ROUTES,
  ...TAG_ROUTES,
  ...FILAMENT_ROUTES,
  ...VENDOR_ROUTES,
  ...LOCATION_ROUTES,
  ...SETTING_ROUTES,
  ...FIELD_ROUTES,
];

export function splitPath(path: string): { pathname: string; search: string } {
  const [pathname = '', ...searchParts] = path.split('?');
  return { pathname, search: searchParts.join('?') };
}

/** `path` has no API prefix and can have a query. */
export function routeRequest(
  database: Database,
  method: string,
  path: string,
  body: unknown,
): Reply {
  const { pathname, search } = splitPath(path);
  // The real servers decode the path before routing, so `%2F` separates segments.
  const decodedPath = unescape(pathname);
  for (const route of ROUTES) {
    const match = route.path.exec(decodedPath);
    if (!match) continue;
    const handleRequest = route.methods[method];
    if (!handleRequest) return UNKNOWN_METHOD_REPLY;
    try {
      const query = new URLSearchParams(search);
      return handleRequest({ database, parameters: match.slice(1), query, body });
    } catch (error) {
      if (error instanceof ReplyError) return error.reply;
      throw error;
    }
  }
  return UNKNOWN_ROUTE_REPLY;
}

/** Answers a request outside the API prefix, where the real servers host their web client. */
export function routeWebClientRequest({ behavior }: Database, method: string, path: string): Reply {
  if (behavior === 'filaman' || path.startsWith('/api/v1/')) return UNKNOWN_ROUTE_REPLY;
  if (method !== 'GET') return UNKNOWN_METHOD_REPLY;
  return { status: 200, body: '<!doctype html><title>Web client</title>', textType: 'text/html' };
}
