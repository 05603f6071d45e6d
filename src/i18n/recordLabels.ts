import type { TFunction } from 'i18next';
import type { ExtraFieldDefinition, Filament, SpoolDetails, Vendor } from '../domain/records';
import { records } from './messages/records';

export function getFilamentName(filament: Filament, t: TFunction): string {
  return filament.name ?? filament.material ?? t('records.unnamedFilament');
}

export function getVendorName(vendor: Vendor | null | undefined, t: TFunction): string {
  if (!vendor) return t('records.noVendor');
  return vendor.name.trim() || t('records.unnamedVendor');
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "#12 Lagoon Teal · PETG" */
export function getSpoolLabel({ spool, filament }: SpoolDetails, t: TFunction): string {
  return joinDetails(
    `#${spool.id} ${getFilamentName(filament, t)}`,
    filament.name !== null && filament.material,
  );
}

function isStandardField(fieldName: string): fieldName is keyof typeof records.en.field {
  return fieldName in records.en.field;
}

/** `fieldName` is a key of `recordFields.ts`, or `extra.<key>`. */
export function getFieldLabel(
  fieldName: string,
  extraFields: ExtraFieldDefinition[],
  t: TFunction,
): string {
  if (isStandardField(fieldName)) return t(`records.field.${fieldName}`);
  const key = fieldName.replace(/^extra\./, '');
  return extraFields.find((definition) => definition.key === key)?.name ?? key;
}
