import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  findLastUsage,
  listSpoolHistory,
  type HistoryEntry,
  type WeightAction,
} from '../../../domain/history';
import type { UsageAmount } from '../../../domain/recordFields';
import type { Spool } from '../../../domain/records';
import type { WeightChange } from '../../../domain/weightChange';
import { useSession } from '../../../hooks/appContext';
import { useToast } from '../../../hooks/useToast';
import { useWrite } from '../../../hooks/useWrite';
import { undoWeightChange } from '../../../operations/undoWeightChange';
import { useWeightText } from './useWeightText';

export interface SpoolHistory {
  entries: HistoryEntry[];
  /** The last amount logged for this spool, or else for any spool. */
  lastUsage: UsageAmount | null;
  isUndoing: boolean;
  /** Adds a saved change to the history and confirms it with a toast that offers Undo. */
  recordChange(
    action: WeightAction,
    change: WeightChange,
    toast: { title: string; detail?: string },
  ): void;
  undoEntry(entry: HistoryEntry): void;
}

export function useSpoolHistory(spool: Spool): SpoolHistory {
  const { t } = useTranslation();
  const showToast = useToast();
  const { describeRemaining } = useWeightText();
  const { runWrite, confirmSave, isSaving } = useWrite('spool');
  const { entries: allEntries, addEntry, removeEntries } = useStore(useSession().history);
  const entries = listSpoolHistory(allEntries, spool);

  function undoEntry(entry: HistoryEntry): void {
    runWrite({
      send: (repository) => undoWeightChange(repository, entry.change),
      onSuccess(outcome) {
        if (outcome.kind === 'changedSince') {
          const detail = t('weighing.history.changedSinceDetail');
          return showToast({ kind: 'error', title: t('weighing.history.changedSince'), detail });
        }
        removeEntries((other) => other === entry);
        const detail = describeRemaining(outcome.record.remainingWeightG);
        confirmSave({ title: t('weighing.history.undone'), detail }, outcome.unstoredFields);
      },
    });
  }

  return {
    entries,
    lastUsage: findLastUsage(entries) ?? findLastUsage(allEntries),
    isUndoing: isSaving,
    undoEntry,
    recordChange(action, change, toast) {
      const entry = { recordedAt: Date.now(), action, change };
      addEntry(entry);
      confirmSave({
        detail: describeRemaining(change.after.remainingWeightG),
        action: { label: t('common.undo'), onPress: () => undoEntry(entry) },
        ...toast,
      });
    },
  };
}
