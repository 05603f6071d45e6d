import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SpoolDetails } from '../domain/records';
import type { TagLinkAnswers, TagLinkQuestion } from '../domain/tagLinkQuestions';
import { getSpoolLabel } from '../i18n/recordLabels';
import { linkSpoolTag, type TagLinkOutcome } from '../operations/tagLinks';
import { useSession } from './appContext';
import { useToast } from './useToast';
import { useWrite } from './useWrite';

export interface TagLinkAttempt {
  details: SpoolDetails;
  uid: string;
  answers?: TagLinkAnswers;
}

export interface TagLink {
  isSaving: boolean;
  /** The attempt that waits for the user's answer. */
  pendingAttempt: (TagLinkAttempt & { question: TagLinkQuestion }) | null;
  linkTag(attempt: TagLinkAttempt): void;
  dismissQuestion(): void;
}

interface TagLinkOptions {
  successTitle: string;
  /** Runs once the spool holds the UID. */
  onLinked(spoolId: number): void;
}

/** Links a UID to a spool and reports the outcome. The screen renders `TagLinkSheet`. */
export function useTagLink({ successTitle, onLinked }: TagLinkOptions): TagLink {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { inventory } = useSession();
  const showToast = useToast();
  const { isSaving, runWrite, confirmSave } = useWrite('spool');
  const [pendingAttempt, setPendingAttempt] = useState<TagLink['pendingAttempt']>(null);

  function handleOutcome(attempt: TagLinkAttempt, outcome: TagLinkOutcome): void {
    if (outcome.kind === 'question') {
      // The user left during the request, so the question cannot be shown.
      if (!navigation.isFocused())
        showToast({ kind: 'error', title: t('nfc.link.notStored.title') });
      return setPendingAttempt({ ...attempt, question: outcome.question });
    }
    setPendingAttempt(null);
    if (outcome.kind === 'linked') {
      confirmSave({ title: successTitle, detail: getSpoolLabel(attempt.details, t) });
    } else {
      showToast({
        kind: 'error',
        title: t(`nfc.link.${outcome.kind}.title`),
        detail: t(`nfc.link.${outcome.kind}.detail`),
      });
    }
    if (outcome.kind !== 'notStored') onLinked(outcome.spool.id);
  }

  function linkTag(attempt: TagLinkAttempt): void {
    const { details, uid, answers } = attempt;
    runWrite({
      send(repository) {
        const entries = inventory.getState().inventory.spools.values();
        const cachedSpools = Array.from(entries, ({ spool }) => spool);
        return linkSpoolTag(repository, { spool: details.spool, uid, cachedSpools, answers });
      },
      onSuccess: (outcome) => handleOutcome(attempt, outcome),
      onError: () => setPendingAttempt(null),
    });
  }

  return { isSaving, pendingAttempt, linkTag, dismissQuestion: () => setPendingAttempt(null) };
}
