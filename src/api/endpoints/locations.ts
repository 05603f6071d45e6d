import { z } from 'zod';

import { InventoryError } from '../../domain/inventoryError';
import type { HttpClient } from '../httpClient';
import { ignoreMissingEndpoint } from '../responseErrors';
import { listSchema, parseBody, parseReadableItems } from '../schemas/parsing';
import { assertLocationLength, createFieldError } from '../schemas/requestBodies';
import { fetchLocationSettings, updateLocationSettings } from './locationSettings';
import { listSpools, updateSpool } from './spools';

/** Names that URL parsers, proxies or routers can read as another path, even when encoded. */
const UNSAFE_PATH_SEGMENT = /[/\\%]|^\.{0,2}$/;

function assertLocationName(name: string): void {
  if (name.trim() === '') throw createFieldError('name', 'Must not be blank');
  assertLocationLength('name', name);
}

/** The spools' locations on Spoolman, the location records on FilaMan. */
async function fetchListedNames(client: HttpClient): Promise<string[]> {
  const response = await ignoreMissingEndpoint(client.get('/location'));
  return response ? parseReadableItems(z.string(), parseBody(listSchema, response.body)) : [];
}

export async function listLocations(client: HttpClient): Promise<string[]> {
  const [settings, listedNames] = await Promise.all([
    fetchLocationSettings(client),
    fetchListedNames(client),
  ]);
  const uniqueNames = new Set([...settings.flatMap(({ names }) => names), ...listedNames]);
  return [...uniqueNames].filter((name) => name !== '');
}

export async function addLocation(client: HttpClient, name: string): Promise<void> {
  assertLocationName(name);
  const hasSettings = await updateLocationSettings(client, (names) => [...names, name]);
  if (!hasSettings) throw new InventoryError('unsupported', 'The server has no location settings');
}

export async function deleteLocation(client: HttpClient, name: string): Promise<void> {
  if ((await fetchListedNames(client)).includes(name)) {
    throw new InventoryError('unsupported', `GET /location still lists "${name}"`);
  }
  await updateLocationSettings(client, (names) => names.filter((item) => item !== name));
}

/**
 * Spoolman merges into an existing name. FilaMan, which has no location settings and ignores case,
 * would keep two records of that name.
 */
async function wouldLeaveDuplicate(
  client: HttpClient,
  otherNames: string[],
  newName: string,
): Promise<boolean> {
  const isTaken = otherNames.some((name) => name.toLowerCase() === newName.toLowerCase());
  return isTaken && (await fetchLocationSettings(client)).length === 0;
}

/** Resolves with `false` when the rename endpoint is missing or unsafe for these names. */
async function renameWithEndpoint(
  client: HttpClient,
  name: string,
  newName: string,
  listedNames: string[],
): Promise<boolean> {
  if (UNSAFE_PATH_SEGMENT.test(name)) return false;
  const otherNames = listedNames.filter((item) => item !== name);
  if (await wouldLeaveDuplicate(client, otherNames, newName)) return false;
  const request = client.send('PATCH', `/location/${encodeURIComponent(name)}`, { name: newName });
  return (await ignoreMissingEndpoint(request)) !== null;
}

async function moveSpools(client: HttpClient, name: string, newName: string): Promise<void> {
  let hasMovedSpool = false;
  for (const { spool } of await listSpools(client, { location: name })) {
    const updated = await updateSpool(client, spool.id, { location: newName });
    hasMovedSpool ||= updated.spool.location !== name;
  }
  // On FilaMan the location can be empty, or `newName` can resolve to the same record.
  if (!hasMovedSpool && (await fetchListedNames(client)).includes(name)) {
    throw new InventoryError('unsupported', `The server cannot rename "${name}" to "${newName}"`);
  }
}

export async function renameLocation(
  client: HttpClient,
  name: string,
  newName: string,
): Promise<void> {
  assertLocationName(newName);
  if (name === newName) return;
  const listedNames = await fetchListedNames(client);
  const isRenamed = await renameWithEndpoint(client, name, newName, listedNames);
  if (!isRenamed) await moveSpools(client, name, newName);
  await updateLocationSettings(client, (names) =>
    names.map((item) => (item === name ? newName : item)),
  );
}
