import { useTranslation } from 'react-i18next';
import type { ExtraValues, RecordKind } from '../domain/records';
import { describeExtraValue } from '../i18n/describeExtraValue';
import { useInventoryState } from './appContext';
import { useFormatters } from './useFormatters';

/** Returns a record's extra fields as labels and display text: defined fields first, in order. */
export function useExtraDetails(
  kind: RecordKind,
  extra: ExtraValues,
): { label: string; value: string | null }[] {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const definitions = useInventoryState((state) => state.inventory.metadata.extraFields[kind]);
  const values = new Map(Object.entries(extra));
  const keys = new Set([...definitions.map(({ key }) => key), ...values.keys()]);

  return [...keys].map((key) => {
    const definition = definitions.find((candidate) => candidate.key === key);
    const json = values.get(key);
    return {
      label: definition?.name ?? key,
      value: json === undefined ? null : describeExtraValue(json, definition, formatters, t),
    };
  });
}
