import { normalizeTagUid } from '../../domain/tagUid';
import type { HttpClient } from '../httpClient';
import { hasStatus } from '../responseErrors';
import { createFieldError } from '../schemas/requestBodies';
import { confirmWriteError } from './recordWrites';
import { getSpool, getSpoolPath } from './spools';

/** FilaMan stores any text as a UID, and a UID is also sent as a path segment. */
function requireTagUid(text: string): string {
  const uid = normalizeTagUid(text);
  if (uid === null) throw createFieldError('uid', 'Must be hexadecimal bytes');
  return uid;
}

export async function linkTag(client: HttpClient, spoolId: number, uid: string): Promise<void> {
  const path = getSpoolPath(spoolId);
  const request = client.send('POST', `${path}/tag`, { uid: requireTagUid(uid) });
  await confirmWriteError(client, path, request);
}

export async function unlinkTag(client: HttpClient, spoolId: number, uid: string): Promise<void> {
  try {
    await client.send('DELETE', `${getSpoolPath(spoolId)}/tag/${requireTagUid(uid)}`);
  } catch (error) {
    if (!hasStatus(error, 404)) throw error;
    // The UID is not linked, unless the spool itself is missing.
    await getSpool(client, spoolId);
  }
}
