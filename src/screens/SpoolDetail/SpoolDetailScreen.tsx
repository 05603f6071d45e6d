import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingState } from '../../components/layout/MissingState';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import type { StackScreenProps } from '../../navigation/routes';
import { SpoolContent } from './components/SpoolContent';
import { useRefreshedSpool } from './hooks/useRefreshedSpool';

export function SpoolDetailScreen({
  navigation,
  route,
}: StackScreenProps<'SpoolDetail'>): ReactElement {
  const { t } = useTranslation();
  const guardWrite = useWriteGuard();
  const { spoolId } = route.params;
  const entry = useRefreshedSpool(spoolId);
  const edit = {
    label: t('common.edit'),
    ...guardWrite(() => navigation.navigate('SpoolForm', { spoolId })),
  };

  return (
    <>
      <StackHeader title={t('records.spoolNumber', { id: spoolId })} action={entry && edit} />
      {entry ? (
        // The key closes an open sheet when another spool takes over the id.
        <SpoolContent key={entry.spool.registeredAt} entry={entry} />
      ) : (
        <ScrollContent>
          <MissingState
            title={t('errors.spoolNotFound')}
            message={t('spoolDetail.missingMessage')}
          />
        </ScrollContent>
      )}
    </>
  );
}
