import { CommonActions, useNavigation, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { InventoryError, isOutcomeUnknown } from '../domain/inventoryError';
import type { InventoryRepository } from '../domain/inventoryRepository';
import type { ExtraFieldDefinition, RecordKind } from '../domain/records';
import { describeError, type ErrorDescription } from '../i18n/describeError';
import type { CreateOutcome, PendingCreate } from '../operations/createRecords';
import type { EditOutcome } from '../operations/updateRecord';
import { useSession } from './appContext';
import { useToast } from './useToast';
import { useWrite, type WriteRequest } from './useWrite';

export interface SaveStatus {
  isSaving: boolean;
  /** The form is about to close. */
  isSaved: boolean;
  /** Why a create has to be sent again. */
  interruption: ErrorDescription | null;
}

interface CreateRequest<Stored, Fields> {
  send(
    repository: InventoryRepository,
    pendingAttempt: PendingCreate<Fields> | null,
  ): Promise<CreateOutcome<Stored, Fields>>;
  successTitle: string;
  getExitAction(record: Stored): NavigationAction;
}

export interface FormSaver<Fields> extends SaveStatus {
  /** Like `runWrite`, and shows the server's field errors at their inputs. */
  sendWrite<Result>(request: Omit<WriteRequest<Result>, 'onError'>): void;
  /** Creates one record, and keeps the form while the outcome is unknown. */
  sendCreate<Stored>(request: CreateRequest<Stored, Fields>): void;
  finishCreate(title: string, unstoredFields: string[], exitAction: NavigationAction): void;
  finishEdit(outcome: EditOutcome<unknown>): void;
  /** Keeps the form. Without `interruption` it reports that the outcome is unknown. */
  reportInterruption(error: InventoryError, interruption?: ErrorDescription): void;
}

/** Lists the name of each field in a server error with the path of its input, in form order. */
function listInputPaths(
  values: object,
  extraFields: ExtraFieldDefinition[],
): [fieldName: string, path: string][] {
  return Object.keys(values).flatMap((name): [string, string][] => {
    if (name === 'extra')
      return extraFields.map(({ key }, index) => [`extra.${key}`, `extra.${index}`]);
    return [[name, name === 'weights' ? 'weights.initialWeightG' : name]];
  });
}

/** Sends the enclosing form's writes, reports their outcomes and closes the form after a save. */
export function useFormSaver<Fields>(
  kind: RecordKind,
  extraFields: ExtraFieldDefinition[],
): FormSaver<Fields> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getValues, setError } = useFormContext();
  const { inventory } = useSession();
  const { isSaving, runWrite, confirmSave } = useWrite(kind);
  const showToast = useToast();
  const [pendingAttempt, setPendingAttempt] = useState<PendingCreate<Fields> | null>(null);
  const [interruption, setInterruption] = useState<ErrorDescription | null>(null);
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);

  // Dispatched after the render that turns off the question about unsaved changes.
  useEffect(() => {
    if (exitAction) navigation.dispatch(exitAction);
  }, [exitAction, navigation]);

  function showFieldErrors(error: unknown): void {
    if (!(error instanceof InventoryError)) return;
    const { fieldErrors = {} } = error.details;
    listInputPaths(getValues(), extraFields)
      .filter(([fieldName]) => fieldName in fieldErrors)
      .forEach(([fieldName, path], index) => {
        const fieldError = { type: 'server', message: fieldErrors[fieldName] };
        setError(path, fieldError, { shouldFocus: index === 0 });
      });
  }

  const saver: FormSaver<Fields> = {
    isSaving,
    isSaved: exitAction !== null,
    interruption,
    sendWrite(request) {
      Keyboard.dismiss();
      runWrite({ ...request, onError: showFieldErrors });
    },
    sendCreate({ send, successTitle, getExitAction }) {
      saver.sendWrite({
        send: (repository) => send(repository, pendingAttempt),
        onSuccess(outcome) {
          if (outcome.kind === 'saved') {
            saver.finishCreate(successTitle, outcome.unstoredFields, getExitAction(outcome.record));
          } else {
            setPendingAttempt(outcome.pendingAttempt);
            saver.reportInterruption(outcome.error);
          }
        },
      });
    },
    finishCreate(title, unstoredFields, action) {
      confirmSave({ title }, unstoredFields);
      setExitAction(action);
    },
    finishEdit(outcome) {
      if (outcome.kind === 'saved')
        confirmSave({ title: t('forms.saved') }, outcome.unstoredFields);
      setExitAction(CommonActions.goBack());
    },
    reportInterruption(
      error,
      description = { title: t('forms.unconfirmed'), detail: t('forms.unconfirmedDetail') },
    ) {
      setInterruption(description);
      showToast({ kind: 'error', ...describeError(error, t) });
      showFieldErrors(error);
      if (isOutcomeUnknown(error)) void inventory.getState().sync();
    },
  };
  return saver;
}
