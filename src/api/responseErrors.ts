import { z } from 'zod';

import { InventoryError, type InventoryErrorCode } from '../domain/inventoryError';
import { parseJson } from '../domain/jsonText';
import { getDomainFieldName } from './schemas/requestBodies';

const MAX_PLAIN_TEXT_LENGTH = 300;
/** FastAPI's explanation for a path that matches no route. */
const UNKNOWN_ROUTE_MESSAGE = 'Not Found';
/** Spoolman rejects an extra field with status 400 and names the key only in the message. */
const EXTRA_FIELD_MESSAGE = /^(?:Unknown extra field|Invalid extra field for key) (\w+)/;

const messageSchema = z.union([
  z.object({ message: z.string() }).transform(({ message }) => message),
  z.object({ detail: z.object({ message: z.string() }) }).transform(({ detail }) => detail.message),
  z.object({ detail: z.string() }).transform(({ detail }) => detail),
]);

const validationIssuesSchema = z.object({
  detail: z.array(z.object({ loc: z.array(z.union([z.string(), z.number()])), msg: z.string() })),
});

type ValidationIssue = z.infer<typeof validationIssuesSchema>['detail'][number];

function readPlainText(text: string): string | undefined {
  const isReadable = text.length <= MAX_PLAIN_TEXT_LENGTH && !text.includes('<');
  return (isReadable && text.trim()) || undefined;
}

function getFieldErrors(issues: ValidationIssue[]): Record<string, string> {
  return Object.fromEntries(
    issues.flatMap(({ loc: [, wireName, key], msg }) => {
      const fieldName = getDomainFieldName(String(wireName));
      if (fieldName === undefined) return [];
      return [[fieldName === 'extra' && key !== undefined ? `extra.${key}` : fieldName, msg]];
    }),
  );
}

function getErrorCode(status: number, jsonMessage: string | undefined): InventoryErrorCode {
  // Browsers report a redirect that they did not follow as status 0.
  if (status < 400) return 'redirect';
  if (status === 401 || status === 403) return 'unauthorized';
  if (status === 404) {
    // A reverse proxy answers 404 while the server is down, which says nothing about the record.
    if (jsonMessage === undefined) return 'invalidResponse';
    return jsonMessage === UNKNOWN_ROUTE_MESSAGE ? 'unsupported' : 'notFound';
  }
  if (status === 405 || status === 501) return 'unsupported';
  if (status === 409) return 'conflict';
  if (status === 422) return 'validation';
  return status >= 500 ? 'server' : 'refused';
}

/** Maps a response whose status is not 2xx. Endpoints refine the code for their operation. */
export function createResponseError(
  requestLine: string,
  status: number,
  text: string,
): InventoryError {
  const message = `${requestLine}: status ${status}`;
  const body = parseJson(text);

  const issues = validationIssuesSchema.safeParse(body).data?.detail;
  if (issues) {
    const serverMessage = issues.map(({ msg }) => msg).join('\n');
    const fieldErrors = getFieldErrors(issues);
    return new InventoryError('validation', message, { status, serverMessage, fieldErrors });
  }

  const jsonMessage = messageSchema.safeParse(body).data;
  const serverMessage = body === undefined ? readPlainText(text) : jsonMessage;
  const extraKey = jsonMessage?.match(EXTRA_FIELD_MESSAGE)?.[1];
  if (jsonMessage && extraKey) {
    const fieldErrors = { [`extra.${extraKey}`]: jsonMessage };
    return new InventoryError('validation', message, { status, serverMessage, fieldErrors });
  }
  return new InventoryError(getErrorCode(status, jsonMessage), message, { status, serverMessage });
}

export function hasStatus(error: unknown, ...statuses: number[]): error is InventoryError {
  return error instanceof InventoryError && statuses.some((item) => item === error.details.status);
}

export function convertToRefusal({ message, details }: InventoryError): InventoryError {
  return new InventoryError('refused', message, details);
}

/** Resolves with `null` when this server lacks the endpoint or setting that `request` addresses. */
export async function ignoreMissingEndpoint<Result>(
  request: Promise<Result>,
): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if (hasStatus(error, 404, 405, 501)) return null;
    throw error;
  }
}
