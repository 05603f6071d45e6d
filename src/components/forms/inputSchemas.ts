/** Schemas from typed text to field values, with translated messages. */
import type { TFunction } from 'i18next';
import { z } from 'zod';
import { formatDecimalInput } from '../../domain/decimalInput';
import {
  NUMBER_RULES,
  TEXT_RULES,
  validateNumber,
  type NumberInputName,
  type NumberRules,
  type TextInputName,
} from '../../domain/inputRules';
import type { ExtraFieldDefinition, ExtraValues } from '../../domain/records';
import type { Language } from '../../domain/settings';
import { readNumber, type NumberReading } from '../../i18n/readNumber';

type StoredValues = Partial<
  Record<TextInputName, string | null> & Record<NumberInputName, number | null>
> & { extra: ExtraValues };

export interface FormContext<Stored extends StoredValues = StoredValues> {
  t: TFunction;
  language: Language;
  extraFields: ExtraFieldDefinition[];
  /**
   * The record as the form loaded it, or `null` for a new one. An untouched input yields its stored
   * value as it is: not trimmed, not rounded, and not held to rules that its server does not have.
   */
  stored: Stored | null;
}

/** Ends a transform with an error at its input, or at `path` below it. */
export function rejectInput(refinement: z.RefinementCtx, message: string, path?: string[]): never {
  refinement.addIssue({ code: 'custom', message, path });
  return z.NEVER;
}

export function readRuledNumber(
  text: string,
  rules: NumberRules,
  { t, language }: FormContext,
): NumberReading {
  const reading = readNumber(text, { t, language, unit: rules.unit });
  const violation = reading.value === null ? null : validateNumber(reading.value, rules);
  if (violation === null) return reading;
  return { value: null, error: t(`forms.errors.${violation}`, { maximum: rules.maximum }) };
}

export function createTextSchema(
  name: TextInputName,
  { t, stored }: FormContext,
): z.ZodType<string | null, string> {
  const limit = TEXT_RULES[name].maxLength;
  return z.string().transform((text, refinement) => {
    if (text === stored?.[name]) return text;
    const trimmedText = text.trim();
    // Servers count code points.
    if ([...trimmedText].length > limit)
      return rejectInput(refinement, t('errors.tooLong', { limit }));
    return trimmedText || null;
  });
}

export function createNumberSchema(
  name: NumberInputName,
  context: FormContext,
): z.ZodType<number | null, string> {
  const storedValue = context.stored?.[name] ?? null;
  return z.string().transform((text, refinement) => {
    if (storedValue !== null && text === formatDecimalInput(storedValue, context.language)) {
      return storedValue;
    }
    const { value, error } = readRuledNumber(text, NUMBER_RULES[name], context);
    return error === null ? value : rejectInput(refinement, error);
  });
}

export function createRequiredNumberSchema(
  name: NumberInputName,
  context: FormContext,
  emptyMessage: string = context.t('errors.number.empty'),
): z.ZodType<number, string> {
  return createNumberSchema(name, context).transform(
    (value, refinement) => value ?? rejectInput(refinement, emptyMessage),
  );
}
