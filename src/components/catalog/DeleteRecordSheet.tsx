import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { InventoryRepository } from '../../domain/inventoryRepository';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useWrite } from '../../hooks/useWrite';
import { Notice } from '../layout/Notice';
import { ConfirmSheet } from '../overlays/ConfirmSheet';

export interface Refusal {
  /** Says what uses the record. */
  message: string;
  /** The label of the button that leads to those records. */
  showLabel: string;
  serverMessage: string | null;
}

interface DeleteRecordSheetProps {
  kind: 'filament' | 'vendor';
  name: string;
  /** Resolves with `null` once the record is deleted. */
  sendDelete(repository: InventoryRepository): Promise<Refusal | null>;
  onShowReferences(): void;
  onClose(): void;
}

/** Asks before deleting, then leaves the record's screen or explains why the record stays. */
export function DeleteRecordSheet({
  kind,
  name,
  sendDelete,
  onShowReferences,
  onClose,
}: DeleteRecordSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isSaving, runWrite, confirmSave } = useWrite(kind);
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  useAnnouncement(refusal?.message);

  function handleOutcome(outcome: Refusal | null): void {
    if (outcome) return setRefusal(outcome);
    navigation.goBack();
    confirmSave({ title: t(`catalog.${kind}.deleted`), detail: name });
  }

  function showReferences(): void {
    onClose();
    onShowReferences();
  }

  if (refusal) {
    return (
      <ConfirmSheet
        title={t('catalog.inUseTitle', { name })}
        message={refusal.message}
        confirm={{ label: refusal.showLabel, onPress: showReferences }}
        cancelLabel={t('common.done')}
        onClose={onClose}
      >
        {refusal.serverMessage !== null && (
          <Notice title={t('errors.title.refused')} detail={refusal.serverMessage} />
        )}
      </ConfirmSheet>
    );
  }
  return (
    <ConfirmSheet
      title={t('catalog.deleteTitle', { name })}
      message={t(`catalog.${kind}.deleteMessage`)}
      confirm={{
        variant: 'destructive',
        label: t(`catalog.${kind}.delete`),
        isBusy: isSaving,
        onPress: () => runWrite({ send: sendDelete, onSuccess: handleOutcome }),
      }}
      onClose={onClose}
    />
  );
}
