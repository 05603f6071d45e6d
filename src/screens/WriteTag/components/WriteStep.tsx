import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { FormScreen } from '../../../components/forms/FormScreen';
import { NfcSessionSheet } from '../../../components/nfc/NfcSessionSheet';
import { TagPreviewCard } from '../../../components/nfc/TagPreviewCard';
import type { SpoolDetails } from '../../../domain/records';
import { useNfcSession } from '../../../hooks/useNfcSession';
import { useToast } from '../../../hooks/useToast';
import { useWriteGuard } from '../../../hooks/useWriteGuard';
import { getFilamentName, joinDetails } from '../../../i18n/recordLabels';
import { useTagForm } from '../hooks/useTagForm';
import { PayloadCard } from './PayloadCard';
import { TagFields } from './TagFields';

interface WriteStepProps {
  details: SpoolDetails;
  /** Runs once the tag has been written and read back. */
  onWritten(uid: string): void;
}

export function WriteStep({ details, onWritten }: WriteStepProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const guardWrite = useWriteGuard();
  const form = useTagForm(details);
  const session = useNfcSession((failure) => showToast({ kind: 'error', ...failure }));
  const { draft, message } = form;

  async function writeTag(): Promise<void> {
    if (!message) return form.showErrors();
    Keyboard.dismiss();
    const uid = await session.writeTag(message.record);
    if (uid !== null) onWritten(uid);
  }

  return (
    <FormScreen
      hasUnsavedChanges={form.isEdited}
      footer={
        <Button
          icon="radio-outline"
          label={t('nfc.write.action')}
          isBusy={session.status === 'writing' || session.status === 'formatted'}
          {...guardWrite(writeTag)}
        />
      }
    >
      <TagPreviewCard
        overline={t('records.spoolNumber', { id: details.spool.id })}
        title={getFilamentName(details.filament, t)}
        subtitle={joinDetails(draft.material, draft.brand)}
        hexes={draft.hexes}
        direction={details.filament.color.direction}
      />
      <TagFields form={form} />
      <PayloadCard message={message} />
      <NfcSessionSheet session={session} />
    </FormScreen>
  );
}
