import { z } from 'zod';

import { hasErrorCode } from '../domain/inventoryError';
import {
  API_PREFIXES,
  type ServerAddress,
  type ServerConnection,
} from '../domain/serverConnection';
import { createHttpClient, type HttpOptions } from './httpClient';
import { parseBody } from './schemas/parsing';

export type DetectionFailure =
  'notFound' | 'unreachable' | 'unauthorized' | 'redirect' | 'tls' | 'timeout' | 'cleartextBlocked';

/** Failures that concern the host, so that probing another path cannot succeed. */
const HOST_FAILURES = ['cleartextBlocked', 'tls', 'timeout', 'unreachable'] as const;
/** When probes fail differently, the first of these is reported. */
const FAILURES_BY_PRIORITY = ['unauthorized', 'redirect', ...HOST_FAILURES] as const;

/** First path segments of the pages of the Spoolman and FilaMan web clients. */
const WEB_CLIENT_PAGE =
  /^(dashboard|(spool|filament|vendor|manufacturer|location|label)s?|settings|help|login|admin)$/i;

const infoSchema = z.object({ version: z.string().min(1) });

/** Returns `baseUrl`, then its prefixes that end before a web client page, longest first. */
function listCandidateBaseUrls(baseUrl: string): string[] {
  const parts = baseUrl.split('/');
  const firstSegmentIndex = 3; // After the scheme, the empty part between `//`, and the host.
  const prefixes = parts.flatMap((part, index) =>
    index >= firstSegmentIndex && WEB_CLIENT_PAGE.test(part)
      ? [parts.slice(0, index).join('/')]
      : [],
  );
  return [baseUrl, ...prefixes.reverse()];
}

/** Probes `/info` below each API prefix. `connection.baseUrl` is the base URL that answered. */
export async function detectServer(
  address: ServerAddress,
  options: HttpOptions,
): Promise<{ connection: ServerConnection } | { failure: DetectionFailure }> {
  const candidates = listCandidateBaseUrls(address.baseUrl).flatMap((baseUrl) =>
    API_PREFIXES.map((apiPrefix) => ({ ...address, baseUrl, apiPrefix })),
  );
  const errors: unknown[] = [];
  for (const candidate of candidates) {
    try {
      const response = await createHttpClient(candidate, candidate.apiPrefix, options).get('/info');
      const { version } = parseBody(infoSchema, response.body);
      return { connection: { ...candidate, serverVersion: version, lastCheckedAt: Date.now() } };
    } catch (error) {
      errors.push(error);
      if (hasErrorCode(error, ...HOST_FAILURES)) break;
    }
  }
  const failure = FAILURES_BY_PRIORITY.find((code) =>
    errors.some((error) => hasErrorCode(error, code)),
  );
  return { failure: failure ?? 'notFound' };
}
