export type DecimalInput =
  /** `unit` is set when the text ends in one, so that a field can reject a unit other than its own. */
  | { kind: 'number'; value: number; unit?: string }
  /** `readings` holds the value with the separator as decimal mark, then as group separator. */
  | { kind: 'ambiguous'; readings: [number, number] }
  | { kind: 'empty' | 'invalid' };

const DECIMAL_MARKS = { en: '.', de: ',' } as const;

/** Scaled units such as `kg` and `m` are invalid: dropping them would change the value. */
const UNIT_PATTERN = /(?:g\/cm[³3]|g|mm|°c)$/;
const SIGN_PATTERN = /^[+\-−]/;
const PLAIN_PATTERN = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/;
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,\s'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/** Nine fraction digits keep every typed value and drop the noise of float arithmetic. */
const INPUT_FORMAT = new Intl.NumberFormat('en-US', {
  useGrouping: false,
  maximumFractionDigits: 9,
});

function joinDigits(sign: number, integerDigits = '', fractionDigits = ''): number {
  const magnitude = Number(`0${integerDigits.replace(/\D/g, '')}.${fractionDigits}`);
  return magnitude === 0 ? 0 : sign * magnitude;
}

/** Accepts either decimal mark in either language, unless the text also reads as a grouped integer. */
export function parseDecimalInput(text: string, language: 'en' | 'de'): DecimalInput {
  const trimmedText = text.trim().toLowerCase();
  if (trimmedText === '') return { kind: 'empty' };

  const unit = UNIT_PATTERN.exec(trimmedText)?.[0];
  const sign = /^[-−]/.test(trimmedText) ? -1 : 1;
  const digits = trimmedText.replace(UNIT_PATTERN, '').replace(SIGN_PATTERN, '').trim();
  const plainMatch = PLAIN_PATTERN.exec(digits);
  const groupedMatch = GROUPED_PATTERN.exec(digits);
  const plainValue = plainMatch && joinDigits(sign, plainMatch[1], plainMatch[2]);
  const groupedValue = groupedMatch && joinDigits(sign, groupedMatch[1], groupedMatch[3]);

  if (plainValue !== null && groupedValue !== null && !digits.includes(DECIMAL_MARKS[language])) {
    return { kind: 'ambiguous', readings: [plainValue, groupedValue] };
  }
  const value = plainValue ?? groupedValue;
  if (value === null || !Number.isFinite(value)) return { kind: 'invalid' };
  return unit === undefined ? { kind: 'number', value } : { kind: 'number', value, unit };
}

/** Formats `value` for a text field: no group separators and no exponent. */
export function formatDecimalInput(value: number, language: 'en' | 'de'): string {
  return INPUT_FORMAT.format(value).replace(/^-0$/, '0').replace('.', DECIMAL_MARKS[language]);
}

/** Like `formatDecimalInput`, with an empty field for a missing value. */
export function formatOptionalInput(
  value: number | null | undefined,
  language: 'en' | 'de',
): string {
  return typeof value === 'number' ? formatDecimalInput(value, language) : '';
}
