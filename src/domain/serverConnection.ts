export const API_PREFIXES = ['/api/v1', '/spoolman/api/v1'] as const;

export type ApiPrefix = (typeof API_PREFIXES)[number];

export interface RequestHeader {
  name: string;
  value: string;
}

/** What the user enters in Server setup, after normalisation. */
export interface ServerAddress {
  /** No credentials and no trailing slash. */
  baseUrl: string;
  headers: RequestHeader[];
  /** Consent to unencrypted HTTP for this host. Never affects certificate checks. */
  allowsCleartext: boolean;
}

export interface ServerConnection extends ServerAddress {
  apiPrefix: ApiPrefix;
  serverVersion: string;
  lastCheckedAt: number;
}

/** Identifies the inventory that a cache or history belongs to. */
export function getServerId({ baseUrl, apiPrefix }: ServerConnection): string {
  return baseUrl + apiPrefix;
}

export function isSameServer(first: ServerConnection, second: ServerConnection): boolean {
  return getServerId(first) === getServerId(second);
}
