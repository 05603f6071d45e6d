export type InventoryErrorCode =
  /** No response: connection refused, reset or name not resolved. */
  | 'unreachable'
  | 'timeout'
  | 'tls'
  /** A 3xx response. Redirects are never followed. */
  | 'redirect'
  /** The address uses `http://` and the user has not trusted the host. Nothing was sent. */
  | 'cleartextBlocked'
  | 'unauthorized'
  /** The record that the request addressed is confirmed absent. */
  | 'notFound'
  /** The server declined the operation; see `serverMessage`. */
  | 'refused'
  /** One or more values were rejected; see `fieldErrors`. */
  | 'validation'
  /** A tag UID belongs to another record. */
  | 'conflict'
  /** A 5xx response. */
  | 'server'
  /** A success status with a body that is not the API's JSON, such as a proxy's HTML page. */
  | 'invalidResponse'
  /** This server has no such feature. */
  | 'unsupported'
  | 'tooManySpools';

export interface InventoryErrorDetails {
  status?: number;
  /** The server's own plain-text explanation, never HTML. */
  serverMessage?: string;
  /** Server messages keyed by the field names of `recordFields.ts` (`lotNr`, `extra.dried`). */
  fieldErrors?: Record<string, string>;
}

export class InventoryError extends Error {
  readonly code: InventoryErrorCode;
  readonly details: InventoryErrorDetails;

  constructor(code: InventoryErrorCode, message: string, details: InventoryErrorDetails = {}) {
    super(message);
    this.name = 'InventoryError';
    this.code = code;
    this.details = details;
  }
}

export function hasErrorCode(
  error: unknown,
  ...codes: InventoryErrorCode[]
): error is InventoryError {
  return error instanceof InventoryError && codes.includes(error.code);
}

export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'unreachable', 'timeout');
}

/** True when a write that failed with `error` may still have been applied by the server. */
export function isOutcomeUnknown(error: unknown): boolean {
  return isConnectionError(error) || hasErrorCode(error, 'server', 'invalidResponse');
}
