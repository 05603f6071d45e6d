/** Writes and error mapping that spools, filaments and vendors share. They return response bodies. */
import { hasErrorCode } from '../../domain/inventoryError';
import type { HttpClient, HttpResponse } from '../httpClient';
import { convertToRefusal, hasStatus } from '../responseErrors';
import type { RequestBody } from '../schemas/requestBodies';

function omitRemovedExtraKeys(body: RequestBody): RequestBody {
  if (!body.extra) return body;
  const entries = Object.entries(body.extra).filter(([, value]) => value !== null);
  return { ...body, extra: Object.fromEntries(entries) };
}

function isExtraRemovalRejected(error: unknown, { extra = {} }: RequestBody): boolean {
  if (!hasStatus(error, 422)) return false;
  const { fieldErrors = {} } = error.details;
  return Object.keys(extra).some((key) => extra[key] === null && `extra.${key}` in fieldErrors);
}

/**
 * Servers answer 400 or 404 both for a missing record and for other causes, such as an unknown
 * `filament_id`. Rejects with `notFound` only if a GET of `recordPath` confirms it.
 */
export async function confirmWriteError(
  client: HttpClient,
  recordPath: string,
  request: Promise<HttpResponse>,
): Promise<unknown> {
  try {
    return (await request).body;
  } catch (error) {
    if (!hasStatus(error, 400, 404)) throw error;
    await client.get(recordPath).catch((readError: unknown) => {
      if (hasErrorCode(readError, 'notFound')) throw readError;
    });
    throw error.code === 'notFound' ? convertToRefusal(error) : error;
  }
}

export async function createRecord(
  client: HttpClient,
  collectionPath: string,
  body: RequestBody,
): Promise<unknown> {
  try {
    return (await client.send('POST', collectionPath, omitRemovedExtraKeys(body))).body;
  } catch (error) {
    // A 404 here concerns a record that `body` refers to.
    throw hasErrorCode(error, 'notFound') ? convertToRefusal(error) : error;
  }
}

/**
 * Spoolman before 0.26 and FilaMan reject a `null` in `extra` with 422 and store nothing. The edit
 * is then sent without those keys: a server that replaces the map removes them, and one that merges
 * it keeps them, which the returned record shows.
 */
export async function updateRecord(
  client: HttpClient,
  recordPath: string,
  body: RequestBody,
): Promise<unknown> {
  const request = client.send('PATCH', recordPath, body).catch((error: unknown) => {
    if (!isExtraRemovalRejected(error, body)) throw error;
    return client.send('PATCH', recordPath, omitRemovedExtraKeys(body));
  });
  return confirmWriteError(client, recordPath, request);
}

/**
 * For a record in use Spoolman answers 403 and FilaMan a plain-text 500. A successful GET of
 * `recordPath` rules out a rejected token and a server outage.
 */
export async function deleteUnusedRecord(client: HttpClient, recordPath: string): Promise<void> {
  try {
    await confirmWriteError(client, recordPath, client.send('DELETE', recordPath));
  } catch (error) {
    if (!hasStatus(error, 403, 500) || error.details.serverMessage === undefined) throw error;
    await client.get(recordPath);
    throw convertToRefusal(error);
  }
}
