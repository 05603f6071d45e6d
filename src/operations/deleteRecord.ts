import { hasErrorCode } from '../domain/inventoryError';
import { type RecordIdentity, refetchRecord } from './recordAccess';
import { confirmWrite } from './writeConfirmation';

export interface DeletedRecord {
  kind: 'deleted';
}

/**
 * Runs `sendDelete` on the freshly fetched record. A record that is absent before the request, or
 * after one with an unknown outcome, counts as deleted. `findOutcome` interprets a record that
 * still exists after an unknown outcome.
 */
export async function deleteRecord<Stored extends RecordIdentity, Outcome>(
  access: { getRecord(id: number): Promise<Stored> },
  identity: RecordIdentity,
  sendDelete: () => Promise<Outcome | DeletedRecord>,
  findOutcome: (before: Stored, after: Stored) => Outcome | null = () => null,
): Promise<Outcome | DeletedRecord> {
  try {
    const before = await refetchRecord(access, identity);
    return await confirmWrite(sendDelete(), async () =>
      findOutcome(before, await refetchRecord(access, identity)),
    );
  } catch (error) {
    if (hasErrorCode(error, 'notFound')) return { kind: 'deleted' };
    throw error;
  }
}
