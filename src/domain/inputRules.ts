/** The rules of every typed form input. They determine both its validation and its keyboard. */
import { MAX_COMMENT_LENGTH, MAX_EXTERNAL_ID_LENGTH, MAX_NAME_LENGTH } from './limits';

export const MAX_SPOOL_QUANTITY = 100;

export interface TextRules {
  maxLength: number;
  /** `code` is an identifier, which the keyboard must neither capitalise nor correct. */
  content: 'name' | 'code' | 'prose';
}

export interface NumberRules {
  sign: 'any' | 'nonNegative' | 'positive';
  isInteger?: boolean;
  maximum?: number;
  unit?: string;
}

export const TEXT_RULES = {
  name: { maxLength: MAX_NAME_LENGTH, content: 'name' },
  material: { maxLength: MAX_NAME_LENGTH, content: 'name' },
  articleNumber: { maxLength: MAX_NAME_LENGTH, content: 'code' },
  lotNr: { maxLength: MAX_NAME_LENGTH, content: 'code' },
  externalId: { maxLength: MAX_EXTERNAL_ID_LENGTH, content: 'code' },
  comment: { maxLength: MAX_COMMENT_LENGTH, content: 'prose' },
} satisfies Record<string, TextRules>;

const WEIGHT_RULES: NumberRules = { sign: 'nonNegative', unit: 'g' };
const TEMPERATURE_RULES: NumberRules = { sign: 'nonNegative', isInteger: true, unit: '°C' };

export type TextInputName = keyof typeof TEXT_RULES;

export type NumberInputName =
  | 'initialWeightG'
  | 'spoolWeightG'
  | 'emptySpoolWeightG'
  | 'levelG'
  | 'netWeightG'
  | 'densityGcm3'
  | 'diameterMm'
  | 'extruderTempC'
  | 'bedTempC'
  | 'price'
  | 'quantity';

export const NUMBER_RULES: Record<NumberInputName, NumberRules> = {
  initialWeightG: WEIGHT_RULES,
  spoolWeightG: WEIGHT_RULES,
  emptySpoolWeightG: WEIGHT_RULES,
  levelG: WEIGHT_RULES,
  netWeightG: { sign: 'positive', unit: 'g' },
  densityGcm3: { sign: 'positive', unit: 'g/cm³' },
  diameterMm: { sign: 'positive', unit: 'mm' },
  extruderTempC: TEMPERATURE_RULES,
  bedTempC: TEMPERATURE_RULES,
  price: { sign: 'nonNegative' },
  quantity: { sign: 'positive', isInteger: true, maximum: MAX_SPOOL_QUANTITY },
};

export type NumberViolation = 'negative' | 'notPositive' | 'notInteger' | 'aboveMaximum';

export function validateNumber(value: number, rules: NumberRules): NumberViolation | null {
  if (rules.sign === 'nonNegative' && value < 0) return 'negative';
  if (rules.sign === 'positive' && value <= 0) return 'notPositive';
  if (rules.isInteger && !Number.isSafeInteger(value)) return 'notInteger';
  return value > (rules.maximum ?? Infinity) ? 'aboveMaximum' : null;
}
