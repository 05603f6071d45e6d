import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordFormScreen } from '../../components/forms/RecordFormScreen';
import { useInventoryState, useSetting } from '../../hooks/appContext';
import type { StackScreenProps } from '../../navigation/routes';
import { SpoolForm } from './components/SpoolForm';
import { createSpoolSchema, getNewSpoolValues, getSpoolValues } from './spoolSchema';

export function SpoolFormScreen({ route }: StackScreenProps<'SpoolForm'>): ReactElement {
  const { t } = useTranslation();
  const language = useSetting('language');
  const currentFilaments = useInventoryState((state) => state.inventory.filaments);
  const { spoolId, filamentId, location, createdFilamentId } = route.params ?? {};

  return (
    <RecordFormScreen
      title={
        spoolId === undefined
          ? t('forms.spool.addTitle')
          : t('forms.spool.editTitle', { id: spoolId })
      }
      defineForm={({ spools, filaments, metadata }) => {
        const stored = spoolId === undefined ? null : spools.get(spoolId)?.spool;
        if (stored === undefined) return null;
        const initialFilament =
          filamentId === undefined ? null : (filaments.get(filamentId) ?? null);
        const context = { t, language, stored, extraFields: metadata.extraFields.spool };
        return {
          schema: createSpoolSchema(context, currentFilaments),
          defaultValues: getSpoolValues(
            stored ?? { ...getNewSpoolValues(initialFilament), location },
            context,
          ),
          content: (
            <SpoolForm
              context={context}
              initialFilament={initialFilament}
              createdFilamentId={createdFilamentId}
            />
          ),
        };
      }}
    />
  );
}
