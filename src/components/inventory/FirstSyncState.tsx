import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useInventoryState } from '../../hooks/appContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { describeError } from '../../i18n/describeError';
import { Button } from '../controls/Button';
import { TextButton } from '../controls/TextButton';
import { EmptyState } from '../layout/EmptyState';

/** The content of a screen until the first sync completes: `skeleton`, or the error with a retry. */
export function FirstSyncState({ skeleton }: { skeleton: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { error, isSyncing, sync } = useInventoryState((state) => state);
  const description = error ? describeError(error, t) : null;
  useAnnouncement(description?.title);

  if (!description) return skeleton;
  return (
    <EmptyState icon="cloud-offline-outline" title={description.title} message={description.detail}>
      <Button icon="refresh" label={t('common.retry')} isBusy={isSyncing} onPress={sync} />
      <TextButton
        label={t('sync.checkServer')}
        onPress={() => navigation.navigate('ServerSetup')}
      />
    </EmptyState>
  );
}
