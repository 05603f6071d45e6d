import type { SpoolWeights } from './recordFields';
import type { Filament, Spool, SpoolDetails } from './records';

/** Weights closer than this are equal: servers store floats and some round them. */
const WEIGHT_TOLERANCE_G = 0.01;

export function isSameWeight(firstG: number | null, secondG: number | null): boolean {
  if (firstG === null || secondG === null) return firstG === secondG;
  return Math.abs(firstG - secondG) < WEIGHT_TOLERANCE_G;
}

export function isSameWeights(first: SpoolWeights, second: SpoolWeights): boolean {
  return (
    isSameWeight(first.initialWeightG, second.initialWeightG) &&
    isSameWeight(first.spoolWeightG, second.spoolWeightG) &&
    isSameWeight(first.usedWeightG, second.usedWeightG)
  );
}

/** Removes floating-point noise such as 349.99999999999994. */
export function roundWeight(weightG: number): number {
  return Math.round(weightG * 1000) / 1000;
}

export function getSpoolWeights({
  initialWeightG,
  spoolWeightG,
  usedWeightG,
}: SpoolWeights): SpoolWeights {
  return { initialWeightG, spoolWeightG, usedWeightG };
}

export function getInitialWeight(spool: Spool, filament: Filament): number | null {
  return spool.initialWeightG ?? filament.netWeightG;
}

export interface Tare {
  weightG: number;
  source: 'spool' | 'filament' | 'vendor';
}

/** A tare of 0 is a value, not a missing tare. */
export function resolveTare({ spool, filament, vendor }: SpoolDetails): Tare | null {
  if (spool.spoolWeightG !== null) return { weightG: spool.spoolWeightG, source: 'spool' };
  if (filament.spoolWeightG !== null) return { weightG: filament.spoolWeightG, source: 'filament' };
  if (vendor && vendor.emptySpoolWeightG !== null) {
    return { weightG: vendor.emptySpoolWeightG, source: 'vendor' };
  }
  return null;
}

/** Returns `null` when the filament lacks a positive density or diameter. */
export function getGramsPerMillimetre({ densityGcm3, diameterMm }: Filament): number | null {
  if (densityGcm3 === null || diameterMm === null) return null;
  if (densityGcm3 <= 0 || diameterMm <= 0) return null;
  const crossSectionMm2 = Math.PI * (diameterMm / 2) ** 2;
  return (crossSectionMm2 * densityGcm3) / 1000;
}

export function convertWeightToLength(weightG: number, filament: Filament): number | null {
  const gramsPerMillimetre = getGramsPerMillimetre(filament);
  return gramsPerMillimetre === null ? null : weightG / gramsPerMillimetre;
}

/** Returns 0–1, or `null` when the remaining or initial weight is unknown. */
export function getRemainingFraction(
  remainingWeightG: number | null,
  initialWeightG: number | null,
): number | null {
  if (remainingWeightG === null || initialWeightG === null) return null;
  if (initialWeightG <= 0) return 0;
  return Math.min(1, Math.max(0, remainingWeightG / initialWeightG));
}
