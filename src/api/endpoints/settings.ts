import { z } from 'zod';

import { parseJson } from '../../domain/jsonText';
import type { HttpClient } from '../httpClient';
import { ignoreMissingEndpoint } from '../responseErrors';
import { parseBody } from '../schemas/parsing';

const settingSchema = z.object({ value: z.string() });
const currencySchema = z
  .string()
  .regex(/^[A-Z]{3}$/i)
  .toUpperCase();

/** Resolves with `null` when the server lacks `key` or its value does not match `schema`. */
export async function getSetting<Value>(
  client: HttpClient,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const response = await ignoreMissingEndpoint(client.get(`/setting/${key}`));
  if (!response) return null;
  const { value } = parseBody(settingSchema, response.body);
  // Spoolman sends JSON text, FilaMan the bare value.
  return schema.safeParse(parseJson(value) ?? value).data ?? null;
}

/** The request body is a JSON string that contains the JSON text of `value`. */
export async function setSetting(client: HttpClient, key: string, value: unknown): Promise<void> {
  await client.send('POST', `/setting/${key}`, JSON.stringify(value));
}

export function getCurrency(client: HttpClient): Promise<string | null> {
  return getSetting(client, 'currency', currencySchema);
}
