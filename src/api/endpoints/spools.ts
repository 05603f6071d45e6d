import { hasErrorCode } from '../../domain/inventoryError';
import type { SpoolFields, UsageAmount } from '../../domain/recordFields';
import type { SpoolDetails } from '../../domain/records';
import { matchesSpoolQuery, type SpoolQuery } from '../../domain/spoolQuery';
import type { HttpClient, QueryParameters } from '../httpClient';
import { parseBody } from '../schemas/parsing';
import { createSpoolSchema } from '../schemas/recordSchemas';
import { buildSpoolBody, createFieldError } from '../schemas/requestBodies';
import { fetchAllPages, type Listing, type ListOptions } from './paging';
import { confirmWriteError, createRecord, updateRecord } from './recordWrites';

/** Characters that separate, quote or escape terms in the server's text filters. */
const FILTER_SYNTAX = /[,"\\]/;

export function getSpoolPath(id: number): string {
  return `/spool/${id}`;
}

function parseSpool(body: unknown): SpoolDetails {
  return parseBody(createSpoolSchema(), body);
}

export function fetchSpoolListing(
  client: HttpClient,
  { query, onPage }: ListOptions<SpoolDetails>,
): Promise<Listing<SpoolDetails>> {
  const options = { query: { ...query, allow_archived: true }, onPage };
  return fetchAllPages(client, '/spool', createSpoolSchema(), options);
}

/** Selects a superset of the matches: exact text filters differ between servers. */
function buildServerFilter(query: SpoolQuery): QueryParameters {
  if ('filamentId' in query) return { 'filament.id': query.filamentId };
  if ('tagUid' in query) return { tag: query.tagUid };
  if ('lotNrUid' in query) return { lot_nr: query.lotNrUid };
  return FILTER_SYNTAX.test(query.location) ? {} : { location: query.location };
}

export async function listSpools(client: HttpClient, query: SpoolQuery): Promise<SpoolDetails[]> {
  const { items } = await fetchSpoolListing(client, { query: buildServerFilter(query) });
  return items.filter(({ spool }) => matchesSpoolQuery(spool, query));
}

export async function getSpool(client: HttpClient, id: number): Promise<SpoolDetails> {
  return parseSpool((await client.get(getSpoolPath(id))).body);
}

export async function createSpool(client: HttpClient, fields: SpoolFields): Promise<SpoolDetails> {
  const body = await createRecord(client, '/spool', buildSpoolBody(fields));
  return parseSpool(body);
}

export async function updateSpool(
  client: HttpClient,
  id: number,
  changes: Partial<SpoolFields>,
): Promise<SpoolDetails> {
  const body = await updateRecord(client, getSpoolPath(id), buildSpoolBody(changes));
  return parseSpool(body);
}

export async function deleteSpool(client: HttpClient, id: number): Promise<SpoolDetails | null> {
  const path = getSpoolPath(id);
  await confirmWriteError(client, path, client.send('DELETE', path));
  try {
    const details = await getSpool(client, id);
    // FilaMan archives the spool. An active spool is a new one to which Spoolman gave the freed id.
    return details.spool.archived ? details : null;
  } catch (error) {
    if (hasErrorCode(error, 'notFound')) return null;
    throw error;
  }
}

async function sendSpoolAction(
  client: HttpClient,
  id: number,
  action: 'use' | 'measure',
  body: Record<string, number>,
): Promise<SpoolDetails> {
  const path = getSpoolPath(id);
  const request = client.send('PUT', `${path}/${action}`, body);
  return parseSpool(await confirmWriteError(client, path, request));
}

export async function consumeFilament(
  client: HttpClient,
  spoolId: number,
  { value, unit }: UsageAmount,
): Promise<SpoolDetails> {
  // A negative amount adds filament on Spoolman and consumes it on FilaMan.
  if (!Number.isFinite(value) || value <= 0) throw createFieldError('value', 'Must be above 0');
  const body = { [unit === 'g' ? 'use_weight' : 'use_length']: value };
  return sendSpoolAction(client, spoolId, 'use', body);
}

export function measureSpool(
  client: HttpClient,
  id: number,
  grossWeightG: number,
): Promise<SpoolDetails> {
  return sendSpoolAction(client, id, 'measure', { weight: grossWeightG });
}
