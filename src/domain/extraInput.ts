import { formatDecimalInput } from './decimalInput';
import type { NumberRules } from './inputRules';
import { parseJson } from './jsonText';
import type { ExtraFieldDefinition, ExtraValues } from './records';
import type { Language } from './settings';

/**
 * An extra field's value in a form: the two bounds of a range, the selected choices, or otherwise
 * one text (a date in ISO format, a boolean as `true` or `false`). Empty when there is no value.
 */
export type ExtraInput = string[];

export function formatExtraInput(json: string | null | undefined, language: Language): ExtraInput {
  const value = parseJson(json ?? 'null');
  if (value === null) return [];
  const parts: unknown[] = Array.isArray(value) ? value : [value ?? json];
  return parts.map((part) =>
    typeof part === 'number' ? formatDecimalInput(part, language) : String(part ?? ''),
  );
}

/** Returns one input per definition. A new record takes the default where `values` has none. */
export function getExtraInputs(
  definitions: ExtraFieldDefinition[],
  values: ExtraValues,
  { isNew, language }: { isNew: boolean; language: Language },
): ExtraInput[] {
  const valuesByKey = new Map(Object.entries(values));
  return definitions.map(({ key, defaultValue }) =>
    formatExtraInput(valuesByKey.get(key) ?? (isNew ? defaultValue : null), language),
  );
}

export function getExtraNumberRules({ type, unit }: ExtraFieldDefinition): NumberRules {
  const isInteger = type === 'integer' || type === 'integer_range';
  return { sign: 'any', isInteger, unit: unit ?? undefined };
}
