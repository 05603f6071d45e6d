import { StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FieldColumns } from '../../../components/forms/FieldColumns';
import { FormNumberInput, FormTextInput } from '../../../components/forms/FormInputs';
import type { FormContext } from '../../../components/forms/inputSchemas';
import { MoreSection } from '../../../components/forms/MoreSection';
import { PriceInput } from '../../../components/forms/PriceInput';
import { RecordFormLayout } from '../../../components/forms/RecordFormLayout';
import { Card } from '../../../components/layout/Card';
import { Notice } from '../../../components/layout/Notice';
import { formatOptionalInput } from '../../../domain/decimalInput';
import { getFilamentFields } from '../../../domain/editableFields';
import type { FilamentFields } from '../../../domain/recordFields';
import type { Filament, Vendor } from '../../../domain/records';
import { useFormSaver } from '../../../hooks/useFormSaver';
import { useSuggestions, type Suggestions } from '../../../hooks/useSuggestions';
import { getFilamentName } from '../../../i18n/recordLabels';
import { createFilament, editFilament } from '../../../operations/filaments';
import { ColorCard } from './ColorCard';
import { DiameterChips, MaterialField } from './PresetFields';
import { VendorField } from './VendorField';

interface FilamentFormProps {
  context: FormContext<Filament>;
  template?: Filament;
  initialVendor?: Vendor;
  isNested?: boolean;
  createdVendorId?: number;
}

export function FilamentForm({
  context: { t, language, stored, extraFields },
  template,
  initialVendor,
  isNested,
  createdVendorId,
}: FilamentFormProps): ReactElement {
  const saver = useFormSaver<FilamentFields>('filament', extraFields);
  const getTareSuggestion = (vendor?: Vendor): Suggestions => ({
    spoolWeightG: formatOptionalInput(vendor?.emptySpoolWeightG, language),
  });
  const applySuggestions = useSuggestions(getTareSuggestion(initialVendor));

  function saveFilament(fields: FilamentFields): void {
    if (stored) {
      return saver.sendWrite({
        send: (repository) => editFilament(repository, stored, getFilamentFields(stored), fields),
        onSuccess: saver.finishEdit,
      });
    }
    saver.sendCreate({
      send: (repository, pendingAttempt) => createFilament(repository, fields, pendingAttempt),
      successTitle: t('forms.filament.added'),
      getExitAction: ({ id }) =>
        isNested
          ? StackActions.popTo('SpoolForm', { createdFilamentId: id }, { merge: true })
          : StackActions.replace('FilamentDetail', { filamentId: id }),
    });
  }

  return (
    <RecordFormLayout
      status={saver}
      saveLabel={t(stored ? 'common.save' : 'forms.filament.add')}
      onSave={saveFilament}
    >
      {template && (
        <Notice
          icon="copy-outline"
          title={t('forms.filament.copyOf', { name: getFilamentName(template, t) })}
          detail={t('forms.filament.copyDetail')}
        />
      )}
      <Card>
        <FormTextInput name="name" />
        <VendorField
          createdVendorId={createdVendorId}
          onSelect={stored ? undefined : (vendor) => applySuggestions(getTareSuggestion(vendor))}
        />
        <MaterialField />
      </Card>
      <ColorCard />
      <Card title={t('records.printSettings.title')}>
        <FieldColumns>
          <>
            <FormNumberInput name="diameterMm" />
            <DiameterChips />
          </>
          <FormNumberInput name="densityGcm3" />
        </FieldColumns>
        <FieldColumns>
          <FormNumberInput name="extruderTempC" />
          <FormNumberInput name="bedTempC" />
        </FieldColumns>
      </Card>
      <Card title={t('forms.filament.fullSpool')}>
        <FieldColumns>
          <FormNumberInput name="netWeightG" />
          <FormNumberInput name="spoolWeightG" />
        </FieldColumns>
        <PriceInput />
      </Card>
      <MoreSection detail={t('forms.filament.moreDetail')} extraFields={extraFields}>
        <Card>
          <FormTextInput name="articleNumber" />
          <FormTextInput name="externalId" />
          <FormTextInput name="comment" />
        </Card>
      </MoreSection>
    </RecordFormLayout>
  );
}
