import type { SpoolBody } from './bodySchemas';
import type { Database, FilamentRow, SpoolRow, StoredWeights } from './database';

export type WeightBody = Pick<
  SpoolBody,
  'initial_weight' | 'spool_weight' | 'remaining_weight' | 'used_weight'
>;

export interface ReportedWeights {
  initial_weight: number | null;
  spool_weight: number | null;
  remaining_weight: number | null;
  used_weight: number;
}

/** How one server product stores and changes a spool's weights. */
export interface WeightModel {
  reportWeights(weights: StoredWeights, filament: FilamentRow): ReportedWeights;
  createWeights(body: WeightBody, filament: FilamentRow): StoredWeights;
  /** `newFilament` is set when the same request assigns a filament. */
  updateWeights(weights: StoredWeights, body: WeightBody, newFilament?: FilamentRow): StoredWeights;
  consumeWeight(spool: SpoolRow, weightG: number): void;
  measureSpool(spool: SpoolRow, grossG: number, filament: FilamentRow, database: Database): void;
}

export const NO_WEIGHTS: StoredWeights = {
  tareG: null,
  initialG: null,
  usedG: 0,
  initialGrossG: null,
  remainingG: null,
};
