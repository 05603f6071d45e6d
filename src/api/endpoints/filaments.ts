import type { FilamentFields } from '../../domain/recordFields';
import type { FilamentDetails } from '../../domain/records';
import type { HttpClient } from '../httpClient';
import { parseBody } from '../schemas/parsing';
import { filamentSchema } from '../schemas/recordSchemas';
import { buildFilamentBody } from '../schemas/requestBodies';
import { fetchAllPages, type Listing } from './paging';
import { createRecord, deleteUnusedRecord, updateRecord } from './recordWrites';

export function fetchFilamentListing(client: HttpClient): Promise<Listing<FilamentDetails>> {
  return fetchAllPages(client, '/filament', filamentSchema);
}

export async function getFilament(client: HttpClient, id: number): Promise<FilamentDetails> {
  return parseBody(filamentSchema, (await client.get(`/filament/${id}`)).body);
}

export async function createFilament(
  client: HttpClient,
  fields: FilamentFields,
): Promise<FilamentDetails> {
  return parseBody(
    filamentSchema,
    await createRecord(client, '/filament', buildFilamentBody(fields)),
  );
}

export async function updateFilament(
  client: HttpClient,
  id: number,
  changes: Partial<FilamentFields>,
): Promise<FilamentDetails> {
  const body = await updateRecord(client, `/filament/${id}`, buildFilamentBody(changes));
  return parseBody(filamentSchema, body);
}

export function deleteFilament(client: HttpClient, id: number): Promise<void> {
  return deleteUnusedRecord(client, `/filament/${id}`);
}
