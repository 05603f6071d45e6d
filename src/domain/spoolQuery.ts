import type { Spool } from './records';
import { isUidInLotNr, isUidInServerTags } from './spoolTags';

/**
 * Both UIDs are normalised. `tagUid` is compared with the server's tags. `lotNrUid` is compared
 * with the lot number, where a server can miss a UID that is stored with separators.
 */
export type SpoolQuery =
  { filamentId: number } | { location: string } | { tagUid: string } | { lotNrUid: string };

export function matchesSpoolQuery(spool: Spool, query: SpoolQuery): boolean {
  if ('filamentId' in query) return spool.filamentId === query.filamentId;
  if ('tagUid' in query) return isUidInServerTags(spool, query.tagUid);
  if ('lotNrUid' in query) return isUidInLotNr(spool, query.lotNrUid);
  return spool.location === query.location;
}
