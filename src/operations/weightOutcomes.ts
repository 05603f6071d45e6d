/** Outcomes that logging usage and measuring share. */
import type { InventoryError } from '../domain/inventoryError';
import type { Spool } from '../domain/records';
import { createWeightChange, type WeightChange, type WeightState } from '../domain/weightChange';

export interface RecordedWeight {
  kind: 'recorded';
  spool: Spool;
  change: WeightChange;
}

/** The spool changed on the server, so the input no longer gives the previewed result. */
export interface OutdatedPreview {
  kind: 'previewOutdated';
  spool: Spool;
}

/** The server may or may not have applied the write. */
export interface UnconfirmedWeight<Attempt> {
  kind: 'unconfirmed';
  /** The current record, or `null` if the refetch failed. */
  spool: Spool | null;
  error: InventoryError;
  /** The caller passes this back with every resend, also after one that rejected. */
  pendingAttempt: Attempt;
}

/** The spool lost `consumedG` since the pending attempt, which may be part of it. Nothing was sent. */
export interface AmbiguousUsage<Attempt> {
  kind: 'ambiguous';
  spool: Spool;
  consumedG: number;
  /** A resend with this attempt is sent regardless. */
  pendingAttempt: Attempt;
}

export function createRecordedOutcome(before: WeightState, spool: Spool): RecordedWeight {
  return { kind: 'recorded', spool, change: createWeightChange(before, spool) };
}
