import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordFormScreen } from '../../components/forms/RecordFormScreen';
import { useSetting } from '../../hooks/appContext';
import type { StackScreenProps } from '../../navigation/routes';
import { VendorForm } from './components/VendorForm';
import { createVendorSchema, getVendorValues } from './vendorSchema';

export function VendorFormScreen({ route }: StackScreenProps<'VendorForm'>): ReactElement {
  const { t } = useTranslation();
  const language = useSetting('language');
  const { vendorId, name, isNested } = route.params ?? {};

  return (
    <RecordFormScreen
      title={t(vendorId === undefined ? 'forms.vendor.addTitle' : 'forms.vendor.editTitle')}
      defineForm={({ vendors, metadata }) => {
        const stored = vendorId === undefined ? null : vendors.get(vendorId);
        if (stored === undefined) return null;
        const context = { t, language, stored, extraFields: metadata.extraFields.vendor };
        return {
          schema: createVendorSchema(context),
          defaultValues: getVendorValues(context, name),
          content: <VendorForm context={context} isNested={isNested} />,
        };
      }}
    />
  );
}
