import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/controls/Button';
import { TextButton } from '../../../components/controls/TextButton';
import { EmptyState } from '../../../components/layout/EmptyState';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { TagLinkSheet } from '../../../components/nfc/TagLinkSheet';
import type { SpoolDetails } from '../../../domain/records';
import type { TagLink } from '../../../hooks/useTagLink';
import { useWriteGuard } from '../../../hooks/useWriteGuard';

interface LinkStepProps {
  details: SpoolDetails;
  uid: string;
  link: TagLink;
}

/** Shown from the moment the tag is written until the server holds its UID. */
export function LinkStep({ details, uid, link }: LinkStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const guardWrite = useWriteGuard();
  const state = link.isSaving || link.pendingAttempt ? 'linking' : 'unlinked';

  return (
    <ScrollContent bottomInset={insets.bottom}>
      <EmptyState
        icon={state === 'linking' ? 'checkmark' : 'unlink-outline'}
        title={t(`nfc.write.${state}.title`)}
        message={t(`nfc.write.${state}.message`, { id: details.spool.id })}
      >
        <Button
          icon="link"
          label={t('nfc.link.action')}
          isBusy={link.isSaving}
          {...guardWrite(() => link.linkTag({ details, uid }))}
        />
        <TextButton
          label={t('nfc.write.skipLink')}
          isDisabled={link.isSaving}
          onPress={navigation.goBack}
        />
      </EmptyState>
      <TagLinkSheet link={link} />
    </ScrollContent>
  );
}
