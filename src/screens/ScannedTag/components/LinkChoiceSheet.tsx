import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TagLinkSheet } from '../../../components/nfc/TagLinkSheet';
import { ConfirmSheet } from '../../../components/overlays/ConfirmSheet';
import type { SpoolDetails } from '../../../domain/records';
import { useOpenSpool } from '../../../hooks/useOpenSpool';
import { useTagLink } from '../../../hooks/useTagLink';
import { useWriteGuard } from '../../../hooks/useWriteGuard';
import { getSpoolLabel } from '../../../i18n/recordLabels';

interface LinkChoiceSheetProps {
  uid: string;
  details: SpoolDetails;
  onClose(): void;
}

/** Links the tag to the chosen spool, or only opens that spool. */
export function LinkChoiceSheet({ uid, details, onClose }: LinkChoiceSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const guardWrite = useWriteGuard();
  const openSpool = useOpenSpool();
  const link = useTagLink({
    successTitle: t('nfc.link.success'),
    onLinked: (spoolId) => navigation.dispatch(StackActions.replace('SpoolDetail', { spoolId })),
  });

  if (link.pendingAttempt) return <TagLinkSheet link={{ ...link, dismissQuestion: onClose }} />;
  return (
    <ConfirmSheet
      title={t('scan.choice.title')}
      subtitle={getSpoolLabel(details, t)}
      message={t('scan.choice.message')}
      confirm={{
        label: t('nfc.link.action'),
        icon: 'link',
        isBusy: link.isSaving,
        ...guardWrite(() => link.linkTag({ details, uid })),
      }}
      alternative={{
        label: t('scan.choice.openOnly'),
        onPress() {
          onClose();
          openSpool(details.spool.id);
        },
      }}
      onClose={onClose}
    />
  );
}
