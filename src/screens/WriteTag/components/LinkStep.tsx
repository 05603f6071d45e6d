import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { FormScreen } from '../../../components/forms/FormScreen';
import { EmptyState } from '../../../components/layout/EmptyState';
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
  const guardWrite = useWriteGuard();
  const state = link.isSaving || link.pendingAttempt ? 'linking' : 'unlinked';

  return (
    <FormScreen
      hasUnsavedChanges={false}
      footer={
        <Button
          icon="link"
          label={t('nfc.link.action')}
          isBusy={link.isSaving}
          {...guardWrite(() => link.linkTag({ details, uid }))}
        />
      }
    >
      <EmptyState
        icon={state === 'linking' ? 'checkmark' : 'unlink-outline'}
        title={t(`nfc.write.${state}.title`)}
        message={t(`nfc.write.${state}.message`, { id: details.spool.id })}
      />
      <TagLinkSheet link={link} />
    </FormScreen>
  );
}
