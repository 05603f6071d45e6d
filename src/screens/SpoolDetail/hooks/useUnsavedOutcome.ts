import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Spool } from '../../../domain/records';
import { useDependencies } from '../../../hooks/appContext';
import { describeError } from '../../../i18n/describeError';
import type {
  AmbiguousUsage,
  OutdatedPreview,
  UnconfirmedWeight,
} from '../../../operations/weightOutcomes';
import { useWeightText } from './useWeightText';

type UnsavedOutcome<Attempt> =
  | OutdatedPreview
  | UnconfirmedWeight<Attempt>
  | AmbiguousUsage<Attempt>
  | { kind: 'notStored'; spool: Spool };

export interface UnsavedOutcomeState<Attempt> {
  /** Why the sheet is still open after saving. */
  notice: { title: string; detail: string } | null;
  /** Passed with every resend, so that the operation checks before it sends again. */
  pendingAttempt: Attempt | null;
  showOutcome(outcome: UnsavedOutcome<Attempt>): void;
}

/** Holds the outcome of a usage or measurement that was not confirmed as saved. */
export function useUnsavedOutcome<Attempt>(spool: Spool): UnsavedOutcomeState<Attempt> {
  const { t } = useTranslation();
  const { device } = useDependencies();
  const { formatOptionalGrams } = useWeightText();
  const [outcome, setOutcome] = useState<UnsavedOutcome<Attempt> | null>(null);
  const [pendingAttempt, setPendingAttempt] = useState<Attempt | null>(null);
  const weight = formatOptionalGrams(spool.remainingWeightG);

  function getNotice(): UnsavedOutcomeState<Attempt>['notice'] {
    switch (outcome?.kind) {
      case undefined:
        return null;
      case 'previewOutdated':
        return { title: t('weighing.outdated'), detail: t('weighing.outdatedDetail') };
      case 'notStored':
        return {
          title: t('weighing.notStored'),
          detail: t('weighing.notStoredDetail', { weight }),
        };
      case 'ambiguous':
        return {
          title: t('weighing.ambiguous'),
          detail: t('weighing.ambiguousDetail', { weight: formatOptionalGrams(outcome.consumedG) }),
        };
      case 'unconfirmed': {
        const stateKey = outcome.spool
          ? 'weighing.unconfirmedWithWeight'
          : 'weighing.unconfirmedWithoutWeight';
        const cause = describeError(outcome.error, t).title;
        return { title: t('weighing.unconfirmed'), detail: `${cause}. ${t(stateKey, { weight })}` };
      }
    }
  }

  return {
    notice: getNotice(),
    pendingAttempt,
    showOutcome(newOutcome) {
      device.playHaptic('error');
      setOutcome(newOutcome);
      if ('pendingAttempt' in newOutcome) setPendingAttempt(newOutcome.pendingAttempt);
    },
  };
}
