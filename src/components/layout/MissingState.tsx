import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls/Button';
import { EmptyState } from './EmptyState';

/** The content of a screen whose record no longer exists. */
export function MissingState(texts: { title: string; message: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState {...texts}>
      <Button variant="secondary" label={t('common.back')} onPress={navigation.goBack} />
    </EmptyState>
  );
}
