import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordFormScreen } from '../../components/forms/RecordFormScreen';
import { useSetting } from '../../hooks/appContext';
import type { StackScreenProps } from '../../navigation/routes';
import { FilamentForm } from './components/FilamentForm';
import { createFilamentSchema, getFilamentValues, getNewFilamentValues } from './filamentSchema';

export function FilamentFormScreen({ route }: StackScreenProps<'FilamentForm'>): ReactElement {
  const { t } = useTranslation();
  const language = useSetting('language');
  const { filamentId, templateId, vendorId, isNested, createdVendorId } = route.params ?? {};

  return (
    <RecordFormScreen
      title={t(filamentId === undefined ? 'forms.filament.addTitle' : 'forms.filament.editTitle')}
      defineForm={({ filaments, vendors, metadata }) => {
        const stored = filamentId === undefined ? null : filaments.get(filamentId)?.filament;
        if (stored === undefined) return null;
        const template = templateId === undefined ? undefined : filaments.get(templateId)?.filament;
        const vendor = vendorId === undefined ? undefined : vendors.get(vendorId);
        const context = { t, language, stored, extraFields: metadata.extraFields.filament };
        return {
          schema: createFilamentSchema(context),
          defaultValues: getFilamentValues(
            stored ?? getNewFilamentValues(template, vendor),
            context,
          ),
          content: (
            <FilamentForm
              context={context}
              template={template}
              initialVendor={vendor}
              isNested={isNested}
              createdVendorId={createdVendorId}
            />
          ),
        };
      }}
    />
  );
}
