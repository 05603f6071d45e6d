import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode, isOutcomeUnknown } from '../domain/inventoryError';
import type { InventoryRepository } from '../domain/inventoryRepository';
import type { RecordKind } from '../domain/records';
import { describeError } from '../i18n/describeError';
import { getFieldLabel } from '../i18n/recordLabels';
import type { ToastMessage } from '../stores/overlayStore';
import { useSession } from './appContext';
import { useToast } from './useToast';
import { useWriteGuard } from './useWriteGuard';

export interface WriteRequest<Result> {
  send(repository: InventoryRepository): Promise<Result>;
  onSuccess(result: Result): void;
  /** Runs after the error toast, for example to put `fieldErrors` at their fields. */
  onError?(error: unknown): void;
}

export interface Writer {
  isSaving: boolean;
  /** Passes the write guard, ignores a second call while one runs, and shows a failure as a toast. */
  runWrite<Result>(request: WriteRequest<Result>): void;
  /** Shows `toast` as a success, unless the server did not keep the fields in `unstoredFields`. */
  confirmSave(toast: Omit<ToastMessage, 'kind'>, unstoredFields?: string[]): void;
}

/** `recordKind` is the kind of record that the writes address. */
export function useWrite(recordKind: RecordKind): Writer {
  const { t } = useTranslation();
  const { repository, inventory, lifetime } = useSession();
  const guardWrite = useWriteGuard();
  const showToast = useToast();
  const [isSaving, setIsSaving] = useState(false);
  // State updates arrive too late to stop the second tap of a double tap.
  const isRunning = useRef(false);

  function showFailure(error: unknown): void {
    const isMissingSpool = recordKind === 'spool' && hasErrorCode(error, 'notFound');
    const description = isMissingSpool
      ? { title: t('errors.spoolNotFound') }
      : describeError(error, t);
    showToast({ kind: 'error', ...description });
  }

  async function sendRequest<Result>({
    send,
    onSuccess,
    onError,
  }: WriteRequest<Result>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsSaving(true);
    try {
      const result = await send(repository);
      if (!lifetime.signal.aborted) onSuccess(result);
    } catch (error) {
      if (lifetime.signal.aborted) return;
      if (isOutcomeUnknown(error)) void inventory.getState().sync();
      showFailure(error);
      onError?.(error);
    } finally {
      isRunning.current = false;
      setIsSaving(false);
    }
  }

  return {
    isSaving,
    runWrite: (request) => guardWrite(() => void sendRequest(request)).onPress(),
    confirmSave(toast, unstoredFields = []) {
      if (unstoredFields.length === 0) return showToast({ kind: 'success', ...toast });
      const extraFields = inventory.getState().inventory.metadata.extraFields[recordKind];
      const fields = unstoredFields.map((name) => getFieldLabel(name, extraFields, t)).join(', ');
      showToast({
        kind: 'error',
        title: t('errors.notStored'),
        detail: t('errors.notStoredDetail', { fields }),
      });
    },
  };
}
