import { z } from 'zod';
import { formatExtraInput, getExtraNumberRules, type ExtraInput } from '../../domain/extraInput';
import type { ExtraUpdate } from '../../domain/recordFields';
import type { ExtraFieldDefinition } from '../../domain/records';
import { readRuledNumber, type FormContext } from './inputSchemas';

/** A `value` of `null` without an error is an empty field. */
interface ExtraReading {
  value: unknown;
  error: string | null;
}

function readRange(
  [lowerText = '', upperText = '']: ExtraInput,
  definition: ExtraFieldDefinition,
  context: FormContext,
): ExtraReading {
  const rules = getExtraNumberRules(definition);
  const lower = readRuledNumber(lowerText, rules, context);
  const upper = readRuledNumber(upperText, rules, context);
  const isEmpty = lower.value === null && upper.value === null;
  const isReversed = (lower.value ?? -Infinity) > (upper.value ?? Infinity);
  return {
    value: isEmpty ? null : [lower.value, upper.value],
    error: isReversed ? context.t('forms.errors.reversedRange') : (lower.error ?? upper.error),
  };
}

function readExtraInput(
  input: ExtraInput,
  definition: ExtraFieldDefinition,
  context: FormContext,
): ExtraReading {
  if (input.length === 0) return { value: null, error: null };
  const [text = ''] = input;
  switch (definition.type) {
    case 'text':
    case 'datetime':
      return { value: text.trim() || null, error: null };
    case 'boolean':
      return { value: text === 'true', error: null };
    case 'choice':
      return { value: definition.isMultiChoice ? input : text, error: null };
    case 'integer':
    case 'float':
      return readRuledNumber(text, getExtraNumberRules(definition), context);
    case 'integer_range':
    case 'float_range':
      return readRange(input, definition, context);
  }
}

/** Takes one input per definition. Untouched values and those without a definition are kept. */
export function createExtraSchema(context: FormContext): z.ZodType<ExtraUpdate, ExtraInput[]> {
  const { extraFields, stored, language } = context;
  return z.array(z.array(z.string())).transform((inputs, refinement) => {
    const values = new Map(Object.entries(stored?.extra ?? {}));
    extraFields.forEach((definition, index) => {
      const input = inputs[index] ?? [];
      const storedInput = formatExtraInput(values.get(definition.key), language);
      if (JSON.stringify(input) === JSON.stringify(storedInput)) return;

      const { value, error } = readExtraInput(input, definition, context);
      if (error !== null) refinement.addIssue({ code: 'custom', message: error, path: [index] });
      else if (value === null) values.delete(definition.key);
      else values.set(definition.key, JSON.stringify(value));
    });
    return Object.fromEntries(values);
  });
}
