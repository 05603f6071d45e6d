import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import type { LocationNameError } from '../../domain/locationName';
import { Button } from '../controls/Button';
import { TextField } from '../forms/TextField';
import { BottomSheet, type BottomSheetProps } from '../overlays/BottomSheet';

export type NameRejection = LocationNameError | 'exists';

interface LocationNameSheetProps extends Pick<
  BottomSheetProps,
  'title' | 'subtitle' | 'isBusy' | 'onClose'
> {
  text: string;
  rejection: NameRejection | null;
  onChangeText(text: string): void;
  /** `name` is `text` with each run of whitespace reduced to one space. */
  onSubmit(name: string): void;
}

export function LocationNameSheet({
  text,
  rejection,
  onChangeText,
  onSubmit,
  ...sheet
}: LocationNameSheetProps): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const messages: Record<NameRejection, string> = {
    empty: t('forms.errors.name'),
    tooLong: t('errors.tooLong', { limit: MAX_NAME_LENGTH }),
    exists: t('catalog.location.nameExists'),
  };
  const submitName = (): void => onSubmit(text.replace(/\s+/g, ' '));

  return (
    <BottomSheet
      {...sheet}
      initialFocusRef={inputRef}
      footer={<Button label={t('common.save')} isBusy={sheet.isBusy} onPress={submitName} />}
    >
      <TextField
        ref={inputRef}
        label={t('catalog.location.nameLabel')}
        placeholder={t('catalog.location.namePlaceholder')}
        value={text}
        error={rejection && messages[rejection]}
        onChangeText={onChangeText}
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={submitName}
      />
    </BottomSheet>
  );
}
