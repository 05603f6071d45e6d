/** Builds the OpenSpool payload for a spool, in the form that all known printer firmware accepts. */
import { createMimeRecord, getMessageSize, type NdefRecord } from './ndefRecord';
import { OPENSPOOL_MIME_TYPE, OPENSPOOL_PROTOCOL } from './openSpool';
import { parseOpenSpoolMaterial } from './openSpoolMaterial';
import type { SpoolDetails } from './records';

export const MIN_NOZZLE_TEMP_C = 50;
export const MAX_NOZZLE_TEMP_C = 500;

const NOZZLE_RANGE_WIDTH_C = 10;
const BED_RANGE_WIDTH_C = 5;
const MAX_ADDITIONAL_COLOR_COUNT = 4;

/** The values to write. The user supplies those that the filament lacks and can edit the range. */
export interface OpenSpoolDraft {
  spoolId: number;
  material: string;
  /** Normalised `RRGGBB` or `RRGGBBAA`. */
  hexes: string[];
  brand: string;
  minTempC: number | null;
  maxTempC: number | null;
  bedTempC: number | null;
}

/** `minTemp` and `maxTemp`: absent, fractional or outside the nozzle limits. */
export type DraftProblem = 'material' | 'color' | 'minTemp' | 'maxTemp' | 'reversedRange';

export interface OpenSpoolMessage {
  json: string;
  record: NdefRecord;
  /** The tag capacity that the message requires, in bytes. */
  messageSize: number;
  type: string;
  /** False when the user has to be warned that printers may reject `type`. */
  isKnownType: boolean;
}

export function createOpenSpoolDraft({ spool, filament, vendor }: SpoolDetails): OpenSpoolDraft {
  const material = filament.material?.trim() ?? '';
  // Servers accept 0 for an unset temperature. The range starts at the filament's value because
  // the Snapmaker U1 prints at `min_temp`.
  const [minTempC = null, maxTempC = null] = filament.extruderTempC
    ? [filament.extruderTempC, filament.extruderTempC + NOZZLE_RANGE_WIDTH_C]
    : (parseOpenSpoolMaterial(material).defaultNozzleRangeC ?? []);
  return {
    spoolId: spool.id,
    material,
    hexes: filament.color.hexes,
    brand: vendor?.name.trim() || 'Generic',
    minTempC,
    maxTempC,
    bedTempC: filament.bedTempC || null,
  };
}

function isNozzleTemperature(tempC: number | null): tempC is number {
  if (tempC === null || !Number.isInteger(tempC)) return false;
  return tempC >= MIN_NOZZLE_TEMP_C && tempC <= MAX_NOZZLE_TEMP_C;
}

export function listDraftProblems(draft: OpenSpoolDraft): DraftProblem[] {
  const { material, hexes, minTempC, maxTempC } = draft;
  const problems: DraftProblem[] = [];
  if (material.trim() === '') problems.push('material');
  if (hexes.length === 0) problems.push('color');
  if (!isNozzleTemperature(minTempC)) problems.push('minTemp');
  if (!isNozzleTemperature(maxTempC)) problems.push('maxTemp');
  else if (isNozzleTemperature(minTempC) && minTempC > maxTempC) problems.push('reversedRange');
  return problems;
}

/** Returns `null` while `listDraftProblems` reports a problem. */
export function buildOpenSpoolMessage(draft: OpenSpoolDraft): OpenSpoolMessage | null {
  if (listDraftProblems(draft).length > 0) return null;

  const { type, subtype, isKnownType } = parseOpenSpoolMaterial(draft.material);
  const [color, ...additionalColors] = draft.hexes.map((hex) => hex.slice(0, 6));
  const alpha = draft.hexes[0]?.slice(6) || 'FF';
  const json = JSON.stringify({
    protocol: OPENSPOOL_PROTOCOL,
    version: '1.0',
    type,
    color_hex: color,
    brand: draft.brand,
    min_temp: String(draft.minTempC),
    max_temp: String(draft.maxTempC),
    ...(subtype !== null && { subtype }),
    ...(alpha !== 'FF' && { alpha }),
    ...(additionalColors.length > 0 && {
      additional_color_hexes: additionalColors.slice(0, MAX_ADDITIONAL_COLOR_COUNT),
    }),
    ...(draft.bedTempC !== null && {
      bed_min_temp: String(draft.bedTempC),
      bed_max_temp: String(draft.bedTempC + BED_RANGE_WIDTH_C),
    }),
    // A number, because some readers fail on a string.
    spool_id: draft.spoolId,
  });
  const record = createMimeRecord(OPENSPOOL_MIME_TYPE, json);
  return { json, record, messageSize: getMessageSize(record), type, isKnownType };
}
