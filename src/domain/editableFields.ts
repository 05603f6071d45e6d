/** The writable fields of stored records, as forms load them. */
import { getCommentText } from './printerTag';
import type { FilamentFields, SpoolFields, VendorFields } from './recordFields';
import type { Filament, Spool, SpoolDetails, Vendor } from './records';
import { getInitialWeight, getSpoolWeights, resolveTare } from './spoolWeights';

/** A stored filament can lack the density or diameter that a write requires. */
export type StoredFilamentFields = Omit<FilamentFields, 'densityGcm3' | 'diameterMm'> &
  Pick<Filament, 'densityGcm3' | 'diameterMm'>;

/** `comment` includes the printer tag; a form shows `getCommentText(comment)`. */
export function getSpoolFields(spool: Spool): SpoolFields {
  const { filamentId, price, location, lotNr, comment, archived, firstUsedAt, lastUsedAt } = spool;
  return {
    filamentId,
    price,
    location,
    lotNr,
    comment,
    archived,
    firstUsedAt,
    lastUsedAt,
    weights: getSpoolWeights(spool),
    extra: spool.extra,
  };
}

export function getFilamentFields(filament: Filament): StoredFilamentFields {
  const { id, registeredAt, ...fields } = filament;
  return fields;
}

export function getVendorFields(vendor: Vendor): VendorFields {
  const { id, registeredAt, ...fields } = vendor;
  return fields;
}

/** A full, unused spool like `details.spool`, without what identifies that physical spool. */
export function getDuplicateSpoolFields(details: SpoolDetails): SpoolFields {
  const { spool, filament } = details;
  const { card_uids, ...extra } = spool.extra;
  return {
    ...getSpoolFields(spool),
    lotNr: null,
    comment: getCommentText(spool.comment),
    archived: false,
    firstUsedAt: null,
    lastUsedAt: null,
    // FilaMan copies nothing from the filament, so inherited weights are spelled out.
    weights: {
      initialWeightG: getInitialWeight(spool, filament),
      spoolWeightG: resolveTare(details)?.weightG ?? null,
      usedWeightG: 0,
    },
    extra,
  };
}
