import type { TFunction } from 'i18next';
import type { MoveSpoolsOutcome } from '../operations/locations';
import { describeError, type ErrorDescription } from './describeError';

export function describeIncompleteMove(
  { movedIds, unmovedIds, error }: Extract<MoveSpoolsOutcome, { kind: 'incomplete' }>,
  t: TFunction,
): ErrorDescription {
  return {
    title: t('catalog.move.incomplete', {
      moved: movedIds.length,
      count: movedIds.length + unmovedIds.length,
    }),
    detail: error
      ? describeError(error, t).title
      : t('errors.notStoredDetail', { fields: t('records.field.location') }),
  };
}
