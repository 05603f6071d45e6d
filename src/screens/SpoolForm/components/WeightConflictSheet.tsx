import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/overlays/ConfirmSheet';
import { useFormatters } from '../../../hooks/useFormatters';
import type { WeightConflict } from '../hooks/useSpoolSaver';

export function WeightConflictSheet({ conflict }: { conflict: WeightConflict }): ReactElement {
  const { t } = useTranslation();
  const { formatGrams } = useFormatters();
  return (
    <ConfirmSheet
      title={t('forms.spool.conflictTitle')}
      message={t('forms.spool.conflictMessage', {
        current: formatGrams(conflict.serverUsedWeightG),
        edited: formatGrams(conflict.editedUsedWeightG),
      })}
      confirm={{ label: t('forms.spool.saveAnyway'), onPress: conflict.saveEditedWeight }}
      alternative={{ label: t('forms.spool.keepServerWeight'), onPress: conflict.keepServerWeight }}
      cancelLabel={t('common.discard.keepEditing')}
      onClose={conflict.dismiss}
    />
  );
}
