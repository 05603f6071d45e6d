import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement, type ReactNode } from 'react';
import { FormProvider, useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import type { Inventory } from '../../domain/inventory';
import { useInventoryState } from '../../hooks/appContext';
import { FirstSyncState } from '../inventory/FirstSyncState';
import { MissingState } from '../layout/MissingState';
import { ScrollContent } from '../layout/ScrollContent';
import { SkeletonFields } from '../layout/Skeleton';
import { StackHeader } from '../layout/StackHeader';

export interface FormDefinition<Values extends FieldValues> {
  schema: z.ZodType<unknown, Values>;
  defaultValues: DefaultValues<Values>;
  content: ReactNode;
}

function FormRoot<Values extends FieldValues>({
  schema,
  defaultValues,
  content,
}: FormDefinition<Values>): ReactElement {
  const form = useForm({ resolver: zodResolver(schema), defaultValues, mode: 'onTouched' });
  return <FormProvider {...form}>{content}</FormProvider>;
}

interface RecordFormScreenProps<Values extends FieldValues> {
  title: string;
  /**
   * Receives the inventory as it was when the form opened, which later syncs do not change.
   * Returns `null` if the record to edit does not exist.
   */
  defineForm(inventory: Inventory): FormDefinition<Values> | null;
}

/** Waits for the first sync, because a form needs the server's extra field definitions. */
export function RecordFormScreen<Values extends FieldValues>({
  title,
  defineForm,
}: RecordFormScreenProps<Values>): ReactElement {
  const { t } = useTranslation();
  const synced = useInventoryState((state) => (state.syncedAt === null ? null : state.inventory));
  const [snapshot, setSnapshot] = useState(synced);
  if (snapshot === null && synced !== null) setSnapshot(synced);
  const definition = snapshot && defineForm(snapshot);

  return (
    <>
      <StackHeader title={title} />
      {definition ? (
        <FormRoot {...definition} />
      ) : (
        <ScrollContent>
          {snapshot ? (
            <MissingState
              title={t('errors.title.notFound')}
              message={t('errors.advice.notFound')}
            />
          ) : (
            <FirstSyncState skeleton={<SkeletonFields fieldCount={4} />} />
          )}
        </ScrollContent>
      )}
    </>
  );
}
