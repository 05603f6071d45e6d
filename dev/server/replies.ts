import type { RecordKind } from '../../src/domain/records';
import type { Database, Row, Table } from './database';

export interface Reply {
  status: number;
  body?: unknown;
  /** The content type of a string `body` that is sent verbatim. Any other body is sent as JSON. */
  textType?: 'text/plain' | 'text/html';
  headers?: Record<string, string>;
}

/** Thrown by a route to end the request with `reply`. */
export class ReplyError extends Error {
  readonly reply: Reply;

  constructor(reply: Reply) {
    super(`Request ended with status ${reply.status}`);
    this.reply = reply;
  }
}

export const UNKNOWN_ROUTE_REPLY: Reply = { status: 404, body: { detail: 'Not Found' } };
export const UNKNOWN_METHOD_REPLY: Reply = { status: 405, body: { detail: 'Method Not Allowed' } };

export function createOkReply(body: unknown): Reply {
  return { status: 200, body };
}

export function createDeleteReply({ behavior }: Database): Reply {
  return createOkReply({ message: behavior === 'filaman' ? 'Success' : 'Success!' });
}

export function createMessageError(status: number, message: string): ReplyError {
  return new ReplyError({ status, body: { message } });
}

export function createFilamanError(status: number, message: string): ReplyError {
  return new ReplyError({ status, body: { detail: { message } } });
}

export function createInternalError(): ReplyError {
  return new ReplyError({ status: 500, body: 'Internal Server Error', textType: 'text/plain' });
}

const RECORD_LABELS = { spool: 'Spool', filament: 'Filament', vendor: 'Vendor' };

/** Returns the row that a request addresses, or throws the server's 404. */
export function getRow<T extends Row>(
  { behavior }: Database,
  kind: RecordKind,
  table: Table<T>,
  id: number,
): T {
  const row = table.get(id);
  if (row) return row;
  throw behavior === 'filaman'
    ? createFilamanError(404, `${RECORD_LABELS[kind]} not found`)
    : createMessageError(404, `No ${kind} with ID ${id} found.`);
}

/** Like `getRow` for an id in a request body, where FilaMan fails on the foreign key. */
export function getReferencedRow<T extends Row>(
  database: Database,
  kind: RecordKind,
  table: Table<T>,
  id: number,
): T {
  if (database.behavior === 'filaman' && !table.has(id)) throw createInternalError();
  return getRow(database, kind, table, id);
}
