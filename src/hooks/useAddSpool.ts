import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { StackParams } from '../navigation/routes';
import { useWriteGuard, type GuardedPress } from './useWriteGuard';

/** Returns the props of an "Add spool" control. */
export function useAddSpool(prefill?: StackParams['SpoolForm']): GuardedPress & { label: string } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const guardWrite = useWriteGuard();
  return {
    label: t('common.addSpool'),
    ...guardWrite(() => navigation.navigate('SpoolForm', prefill)),
  };
}
