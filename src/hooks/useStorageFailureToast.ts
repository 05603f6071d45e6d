import { useTranslation } from 'react-i18next';
import { useToast } from './useToast';

/** Returns a function that tells the user that the phone could not store a change. */
export function useStorageFailureToast(): () => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return () =>
    showToast({ kind: 'error', title: t('errors.storage'), detail: t('errors.storageDetail') });
}
