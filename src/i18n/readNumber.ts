import type { TFunction } from 'i18next';
import { formatDecimalInput, parseDecimalInput } from '../domain/decimalInput';
import type { Language } from '../domain/settings';

export type NumberReading =
  | { value: number; error: null }
  /** An empty field has neither a value nor an error. */
  | { value: null; error: string | null };

interface NumberContext {
  language: Language;
  t: TFunction;
  /** The field's unit. Text that ends in another unit is invalid. */
  unit?: string;
}

/** Parses a typed number and translates what is wrong with it. Range checks are the caller's. */
export function readNumber(text: string, { language, t, unit }: NumberContext): NumberReading {
  const input = parseDecimalInput(text, language);
  if (input.kind === 'empty') return { value: null, error: null };
  if (input.kind === 'ambiguous') {
    const [first, second] = input.readings.map((value) => formatDecimalInput(value, language));
    return { value: null, error: t('errors.number.ambiguous', { first, second }) };
  }
  if (input.kind !== 'number') return { value: null, error: t('errors.number.invalid') };

  const foldUnit = (name: string): string => name.toLowerCase().replace('³', '3');
  if (input.unit && foldUnit(input.unit) !== foldUnit(unit ?? '')) {
    return { value: null, error: t('errors.number.wrongUnit', { unit: input.unit }) };
  }
  return { value: input.value, error: null };
}
