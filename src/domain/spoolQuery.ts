import type { Spool } from './records';
import { isUidInServerTags } from './spoolTags';

/** `tagUid` is normalised and is compared with the server's tags only. */
export type SpoolQuery = { filamentId: number } | { location: string } | { tagUid: string };

export function matchesSpoolQuery(spool: Spool, query: SpoolQuery): boolean {
  if ('filamentId' in query) return spool.filamentId === query.filamentId;
  if ('tagUid' in query) return isUidInServerTags(spool, query.tagUid);
  return spool.location === query.location;
}
