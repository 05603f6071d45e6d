export const SPOOL_STATUSES = ['full', 'ok', 'low', 'empty', 'unknown'] as const;

export type SpoolStatus = (typeof SPOOL_STATUSES)[number];

const FULL_FRACTION = 0.95;

export function getSpoolStatus(
  remainingWeightG: number | null,
  initialWeightG: number | null,
  lowThresholdG: number,
): SpoolStatus {
  if (remainingWeightG === null) return 'unknown';
  if (remainingWeightG <= 0) return 'empty';
  if (remainingWeightG <= lowThresholdG) return 'low';
  if (initialWeightG !== null && remainingWeightG >= initialWeightG * FULL_FRACTION) return 'full';
  return 'ok';
}
