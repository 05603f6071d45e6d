import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { TextField } from '../../../components/forms/TextField';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { parseManualEntry } from '../../../domain/scannedCode';
import { useRecordLookup } from '../hooks/useRecordLookup';

export function ManualEntrySheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { isLookingUp, openCode } = useRecordLookup();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);

  async function submitEntry(): Promise<void> {
    const code = parseManualEntry(text);
    if (!code) return setError(t('scan.manual.invalid'));
    const failure = await openCode(code);
    if (failure) setError(`${failure.title}. ${failure.detail}`);
    else onClose();
  }

  return (
    <BottomSheet
      title={t('scan.manual.title')}
      isBusy={isLookingUp}
      initialFocusRef={inputRef}
      onClose={onClose}
      footer={<Button label={t('scan.openSpool')} isBusy={isLookingUp} onPress={submitEntry} />}
    >
      <TextField
        ref={inputRef}
        label={t('scan.manual.field')}
        help={t('scan.manual.help')}
        error={error}
        value={text}
        onChangeText={(value) => {
          setText(value);
          setError(null);
        }}
        keyboardType="number-pad"
        onSubmitEditing={submitEntry}
      />
    </BottomSheet>
  );
}
