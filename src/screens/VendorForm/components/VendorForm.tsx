import { StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ExtraFieldsCard } from '../../../components/forms/ExtraFieldsCard';
import { FormNumberInput, FormTextInput } from '../../../components/forms/FormInputs';
import type { FormContext } from '../../../components/forms/inputSchemas';
import { RecordFormLayout } from '../../../components/forms/RecordFormLayout';
import { Card } from '../../../components/layout/Card';
import { getVendorFields } from '../../../domain/editableFields';
import type { VendorFields } from '../../../domain/recordFields';
import type { Vendor } from '../../../domain/records';
import { useFormSaver } from '../../../hooks/useFormSaver';
import { createVendor, editVendor } from '../../../operations/vendors';

interface VendorFormProps {
  context: FormContext<Vendor>;
  isNested?: boolean;
}

export function VendorForm({
  context: { t, stored, extraFields },
  isNested,
}: VendorFormProps): ReactElement {
  const saver = useFormSaver<VendorFields>('vendor', extraFields);

  function saveVendor(fields: VendorFields): void {
    if (stored) {
      return saver.sendWrite({
        send: (repository) => editVendor(repository, stored, getVendorFields(stored), fields),
        onSuccess: saver.finishEdit,
      });
    }
    saver.sendCreate({
      send: (repository, pendingAttempt) => createVendor(repository, fields, pendingAttempt),
      successTitle: t('forms.vendor.added'),
      getExitAction: ({ id }) =>
        isNested
          ? StackActions.popTo('FilamentForm', { createdVendorId: id }, { merge: true })
          : StackActions.replace('VendorDetail', { vendorId: id }),
    });
  }

  return (
    <RecordFormLayout
      status={saver}
      saveLabel={t(stored ? 'common.save' : 'forms.vendor.add')}
      onSave={saveVendor}
    >
      <Card>
        <FormTextInput name="name" />
        <FormNumberInput name="emptySpoolWeightG" help={t('forms.vendor.tareHelp')} />
        <FormTextInput name="externalId" />
        <FormTextInput name="comment" />
      </Card>
      <ExtraFieldsCard definitions={extraFields} />
    </RecordFormLayout>
  );
}
