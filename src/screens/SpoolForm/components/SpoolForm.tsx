import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FieldColumns } from '../../../components/forms/FieldColumns';
import { FormTextInput } from '../../../components/forms/FormInputs';
import { createNumberSchema, type FormContext } from '../../../components/forms/inputSchemas';
import { MoreSection } from '../../../components/forms/MoreSection';
import { PriceInput } from '../../../components/forms/PriceInput';
import { RecordFormLayout } from '../../../components/forms/RecordFormLayout';
import { Card } from '../../../components/layout/Card';
import type { FilamentDetails, Spool } from '../../../domain/records';
import { useSuggestions, type Suggestions } from '../../../hooks/useSuggestions';
import { useSpoolSaver } from '../hooks/useSpoolSaver';
import { getNewSpoolValues, getSpoolValues, type SpoolValues } from '../spoolSchema';
import { FilamentField } from './FilamentField';
import { ArchivedField, LocationField, QuantityField, UsageDateField } from './SpoolFields';
import { WeightCard } from './WeightCard';
import { WeightConflictSheet } from './WeightConflictSheet';

interface SpoolFormProps {
  context: FormContext<Spool>;
  initialFilament: FilamentDetails | null;
  createdFilamentId?: number;
}

function getSuggestions(details: FilamentDetails | null, context: FormContext<Spool>): Suggestions {
  const { weights, price } = getSpoolValues(getNewSpoolValues(details), context);
  return {
    'weights.initialWeightG': weights.initialWeightG,
    'weights.spoolWeightG': weights.spoolWeightG,
    price,
  };
}

export function SpoolForm({
  context,
  initialFilament,
  createdFilamentId,
}: SpoolFormProps): ReactElement {
  const { t, stored, extraFields } = context;
  const { status, conflict, saveSpool } = useSpoolSaver(context);
  const applySuggestions = useSuggestions(getSuggestions(initialFilament, context));
  const quantityText = useWatch<SpoolValues, 'quantity'>({ name: 'quantity' });
  const quantity = createNumberSchema('quantity', context).safeParse(quantityText).data ?? 1;

  return (
    <RecordFormLayout
      status={status}
      saveLabel={stored ? t('common.save') : t('forms.spool.add', { count: quantity })}
      onSave={saveSpool}
    >
      <Card>
        <FilamentField
          createdFilamentId={createdFilamentId}
          onSelect={
            stored ? undefined : (details) => applySuggestions(getSuggestions(details, context))
          }
        />
        <LocationField />
        {!stored && <QuantityField quantity={quantity} />}
      </Card>
      <WeightCard context={context} />
      <Card title={t('catalog.details')}>
        <FieldColumns>
          <PriceInput />
          <FormTextInput name="lotNr" />
        </FieldColumns>
      </Card>
      <MoreSection detail={t('forms.spool.moreDetail')} extraFields={extraFields}>
        <Card>
          <UsageDateField name="firstUsedAt" />
          <UsageDateField name="lastUsedAt" />
          <FormTextInput name="comment" />
        </Card>
        <ArchivedField />
      </MoreSection>
      {conflict && <WeightConflictSheet conflict={conflict} />}
    </RecordFormLayout>
  );
}
