import { CommonActions, StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import type { FormContext } from '../../../components/forms/inputSchemas';
import { getSpoolFields } from '../../../domain/editableFields';
import type { SpoolFields } from '../../../domain/recordFields';
import type { Spool } from '../../../domain/records';
import { useFormSaver, type SaveStatus } from '../../../hooks/useFormSaver';
import type { PendingCreate } from '../../../operations/createRecords';
import { createSpools, editSpool } from '../../../operations/spools';
import type { SpoolOutput, SpoolValues } from '../spoolSchema';

/** The user and the server both changed the used weight. */
export interface WeightConflict {
  serverUsedWeightG: number;
  editedUsedWeightG: number;
  saveEditedWeight(): void;
  keepServerWeight(): void;
  dismiss(): void;
}

interface SpoolSaver {
  status: SaveStatus;
  conflict: WeightConflict | null;
  saveSpool(output: SpoolOutput): void;
}

function setUsedWeight(fields: SpoolFields, usedWeightG: number): SpoolFields {
  return { ...fields, weights: { ...fields.weights, usedWeightG } };
}

export function useSpoolSaver({ t, stored, extraFields }: FormContext<Spool>): SpoolSaver {
  const saver = useFormSaver<SpoolFields>('spool', extraFields);
  const { setValue } = useFormContext<SpoolValues>();
  const [conflict, setConflict] = useState<WeightConflict | null>(null);
  const [pendingAttempt, setPendingAttempt] = useState<PendingCreate<SpoolFields> | null>(null);
  /** The spools that earlier, interrupted batches created. */
  const [previousCount, setPreviousCount] = useState(0);

  function sendEdit(spool: Spool, loaded: SpoolFields, edited: SpoolFields): void {
    setConflict(null);
    saver.sendWrite({
      send: (repository) => editSpool(repository, spool, loaded, edited),
      onSuccess(outcome) {
        if (outcome.kind !== 'weightConflict') return saver.finishEdit(outcome);
        const serverUsedWeightG = outcome.record.usedWeightG;
        setConflict({
          serverUsedWeightG,
          editedUsedWeightG: edited.weights.usedWeightG,
          saveEditedWeight: () => sendEdit(spool, setUsedWeight(loaded, serverUsedWeightG), edited),
          keepServerWeight: () =>
            sendEdit(spool, loaded, setUsedWeight(edited, loaded.weights.usedWeightG)),
          dismiss: () => setConflict(null),
        });
      },
    });
  }

  function sendBatch({ fields, quantity }: SpoolOutput): void {
    const total = previousCount + quantity;
    saver.sendWrite({
      send: (repository) => createSpools(repository, fields, quantity, pendingAttempt),
      onSuccess(outcome) {
        const { records, unstoredFields } = outcome;
        if (outcome.kind === 'incomplete') {
          const added = previousCount + records.length;
          const progress = {
            title: t('forms.spool.partlyAdded', { added, total }),
            detail: t('forms.spool.partlyAddedDetail'),
          };
          setPreviousCount(added);
          setPendingAttempt(outcome.pendingAttempt);
          setValue('quantity', String(total - added), { shouldDirty: true });
          saver.reportInterruption(outcome.error, added > 0 ? progress : undefined);
        } else if (total === 1 && records[0]) {
          const { id } = records[0];
          const openDetail = StackActions.replace('SpoolDetail', { spoolId: id });
          saver.finishCreate(t('forms.spool.added', { id }), unstoredFields, openDetail);
        } else {
          const title = t('forms.spool.batchAdded', { total });
          saver.finishCreate(title, unstoredFields, CommonActions.goBack());
        }
      },
    });
  }

  return {
    status: saver,
    conflict,
    saveSpool: (output) =>
      stored ? sendEdit(stored, getSpoolFields(stored), output.fields) : sendBatch(output),
  };
}
