import type { Database } from '../database';
import type { Reply } from '../replies';

export interface RouteRequest {
  database: Database;
  /** The decoded capture groups of the route's `path`. */
  parameters: string[];
  query: URLSearchParams;
  body: unknown;
}

export interface Route {
  /** Tested against the decoded path without the API prefix. */
  path: RegExp;
  methods: Partial<Record<string, (request: RouteRequest) => Reply>>;
}

/** Pages `rows`. Spoolman ignores `offset` without `limit`. */
export function createListReply<T>(
  { database, query }: RouteRequest,
  rows: T[],
  serializeRow: (database: Database, row: T) => object,
): Reply {
  const limit = Number(query.get('limit') ?? Infinity);
  const usesOffset = query.has('limit') || database.behavior === 'filaman';
  const offset = usesOffset ? Number(query.get('offset')) : 0;
  return {
    status: 200,
    body: rows.slice(offset, offset + limit).map((row) => serializeRow(database, row)),
    headers: { 'x-total-count': String(rows.length) },
  };
}
