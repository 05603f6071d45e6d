import { z } from 'zod';
import { API_PREFIXES, type ServerConnection } from '../domain/serverConnection';
import type { AppDependencies } from '../services/appDependencies';
import { parseStoredValue } from './valueStorage';

const CONNECTION_KEY = 'server';
const HEADERS_KEY = 'server-headers';

type Storages = Pick<AppDependencies, 'storage' | 'secretStorage'>;

const connectionSchema = z.object({
  baseUrl: z.string(),
  apiPrefix: z.enum(API_PREFIXES),
  allowsCleartext: z.boolean(),
  serverVersion: z.string(),
  lastCheckedAt: z.number(),
});

/** The headers name their server, so an interrupted save cannot pair them with another one. */
const headersSchema = z.object({
  baseUrl: z.string(),
  headers: z.array(z.object({ name: z.string(), value: z.string() })),
});

export async function readConnection({
  storage,
  secretStorage,
}: Storages): Promise<ServerConnection | null> {
  const connection = parseStoredValue(await storage.getItem(CONNECTION_KEY), connectionSchema);
  if (!connection) return null;
  // Android cannot decrypt after its keystore is reset. The server then asks for the token again.
  const headersJson = await secretStorage.getItem(HEADERS_KEY).catch(() => null);
  const secret = parseStoredValue(headersJson, headersSchema);
  return { ...connection, headers: secret?.baseUrl === connection.baseUrl ? secret.headers : [] };
}

/** A rejected write leaves the previous connection saved. */
export async function writeConnection(
  { storage, secretStorage }: Storages,
  { headers, ...connection }: ServerConnection,
): Promise<void> {
  const previousJson = await storage.getItem(CONNECTION_KEY);
  await storage.setItem(CONNECTION_KEY, JSON.stringify(connection));
  try {
    await secretStorage.setItem(
      HEADERS_KEY,
      JSON.stringify({ baseUrl: connection.baseUrl, headers }),
    );
  } catch (error) {
    if (previousJson === null) await storage.multiRemove([CONNECTION_KEY]);
    else await storage.setItem(CONNECTION_KEY, previousJson);
    throw error;
  }
}

export async function removeConnection({ storage, secretStorage }: Storages): Promise<void> {
  await secretStorage.removeItem(HEADERS_KEY);
  await storage.multiRemove([CONNECTION_KEY]);
}
