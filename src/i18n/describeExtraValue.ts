import type { TFunction } from 'i18next';
import { parseJson } from '../domain/jsonText';
import type { ExtraFieldDefinition } from '../domain/records';
import { parseTimestamp } from '../domain/timestamp';
import type { Formatters } from './formatters';

/** Returns display text for an extra field's JSON value, or `null` if the value is empty. */
export function describeExtraValue(
  json: string,
  definition: ExtraFieldDefinition | undefined,
  { formatNumber, formatDateTime }: Formatters,
  t: TFunction,
): string | null {
  const value = parseJson(json);
  const appendUnit = (text: string): string =>
    definition?.unit ? `${text}\u00A0${definition.unit}` : text;
  const formatBound = (bound: unknown): string =>
    typeof bound === 'number' ? formatNumber(bound, 6) : '…';

  if (value === null) return null;
  if (typeof value === 'boolean') return t(value ? 'common.yes' : 'common.no');
  if (typeof value === 'number') return appendUnit(formatBound(value));
  if (typeof value === 'string') {
    const timestamp = definition?.type === 'datetime' ? parseTimestamp(value) : null;
    return timestamp === null ? value || null : formatDateTime(timestamp);
  }
  if (!Array.isArray(value)) return json || null;

  const isRange = definition?.type === 'integer_range' || definition?.type === 'float_range';
  if (!isRange) return value.join(', ') || null;
  return value.every((bound) => bound === null)
    ? null
    : appendUnit(value.map(formatBound).join('–'));
}
