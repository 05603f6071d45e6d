import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import type { LocationNameError } from '../../domain/locationName';
import { Button } from '../controls/Button';
import { TextField } from '../forms/TextField';
import { BottomSheet, type BottomSheetProps } from '../overlays/BottomSheet';

type NameRejection = LocationNameError | 'exists';

interface NameDraft {
  text: string;
  rejection: NameRejection | null;
  /** Also clears the rejection. */
  setText(text: string): void;
  setRejection(rejection: NameRejection): void;
}

/** Held by the sheet's parent, so that the typed name outlasts a confirmation step. */
export function useNameDraft(initialText: string): NameDraft {
  const [text, setText] = useState(initialText);
  const [rejection, setRejection] = useState<NameRejection | null>(null);
  return {
    text,
    rejection,
    setRejection,
    setText(newText) {
      setText(newText);
      setRejection(null);
    },
  };
}

interface LocationNameSheetProps extends Pick<
  BottomSheetProps,
  'title' | 'subtitle' | 'isBusy' | 'onClose'
> {
  draft: NameDraft;
  /** `name` is the draft's text with each run of whitespace reduced to one space. */
  onSubmit(name: string): void;
}

export function LocationNameSheet({
  draft: { text, rejection, setText },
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
        onChangeText={setText}
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={submitName}
      />
    </BottomSheet>
  );
}
