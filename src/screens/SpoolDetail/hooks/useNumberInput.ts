import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetting } from '../../../hooks/appContext';
import { readNumber } from '../../../i18n/readNumber';

export interface NumberInput {
  value: number | null;
  /** For the text field. Its error shows only after `revealError`, not while the user types. */
  getFieldProps(rangeError: string | null): {
    value: string;
    error: string | null;
    onChangeText(text: string): void;
  };
  setText(text: string): void;
  revealError(): void;
  isErrorRevealed: boolean;
}

export function useNumberInput(unit: string): NumberInput {
  const { t } = useTranslation();
  const language = useSetting('language');
  const [state, setState] = useState({ text: '', isErrorRevealed: false });
  const { value, error } = readNumber(state.text, { language, t, unit });
  const setText = (text: string): void => setState({ text, isErrorRevealed: false });

  return {
    value,
    setText,
    isErrorRevealed: state.isErrorRevealed,
    revealError: () => setState(({ text }) => ({ text, isErrorRevealed: true })),
    getFieldProps: (rangeError) => ({
      value: state.text,
      error: state.isErrorRevealed ? (error ?? rangeError) : null,
      onChangeText: setText,
    }),
  };
}
