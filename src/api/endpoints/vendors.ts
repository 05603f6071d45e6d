import type { VendorFields } from '../../domain/recordFields';
import type { Vendor } from '../../domain/records';
import type { HttpClient } from '../httpClient';
import { parseBody } from '../schemas/parsing';
import { vendorSchema } from '../schemas/recordSchemas';
import { buildVendorBody } from '../schemas/requestBodies';
import { fetchAllPages, type Listing } from './paging';
import { createRecord, deleteUnusedRecord, updateRecord } from './recordWrites';

export function fetchVendorListing(client: HttpClient): Promise<Listing<Vendor>> {
  return fetchAllPages(client, '/vendor', vendorSchema);
}

export async function getVendor(client: HttpClient, id: number): Promise<Vendor> {
  return parseBody(vendorSchema, (await client.get(`/vendor/${id}`)).body);
}

export async function createVendor(client: HttpClient, fields: VendorFields): Promise<Vendor> {
  return parseBody(vendorSchema, await createRecord(client, '/vendor', buildVendorBody(fields)));
}

export async function updateVendor(
  client: HttpClient,
  id: number,
  changes: Partial<VendorFields>,
): Promise<Vendor> {
  const body = await updateRecord(client, `/vendor/${id}`, buildVendorBody(changes));
  return parseBody(vendorSchema, body);
}

export function deleteVendor(client: HttpClient, id: number): Promise<void> {
  return deleteUnusedRecord(client, `/vendor/${id}`);
}
