import * as fc from 'fast-check';

import { buildSpool, buildSpoolDetails } from '../../../dev/testing/recordBuilders';
import { includeConcurrentUsage, isUsageApplied, planUsage } from '../usagePlan';

const details = buildSpoolDetails({ usedWeightG: 200 });
const createInput = (value, unit = 'g') => ({ amount: { value, unit } });

describe('planUsage', () => {
  test('subtracts grams from the remaining weight', () => {
    expect(planUsage(details, createInput(120))).toEqual({
      kind: 'ready',
      amountG: 120,
      remainingWeightG: 680,
      willBeEmpty: false,
    });
  });

  test('converts millimetres with the density and diameter', () => {
    expect(planUsage(details, createInput(10_000, 'mm')).remainingWeightG).toBe(770.175);
  });

  test.each([800, 1800])('%d g empties a spool with 800 g', (value) => {
    expect(planUsage(details, createInput(value))).toMatchObject({
      remainingWeightG: 0,
      willBeEmpty: true,
    });
  });

  test.each([
    [1800.1, 'g', 1800],
    [603_600, 'mm', 603_510],
  ])('%d %s exceeds the limit of %d', (value, unit, limit) => {
    expect(planUsage(details, createInput(value, unit))).toEqual({
      kind: 'aboveLimit',
      limit: { value: limit, unit },
    });
  });

  test.each([0, -5, NaN])('rejects %d', (value) => {
    expect(planUsage(details, createInput(value))).toEqual({ kind: 'notPositive' });
  });

  test('millimetres need a density', () => {
    const withoutDensity = buildSpoolDetails({}, { densityGcm3: null });
    expect(planUsage(withoutDensity, createInput(5, 'mm'))).toEqual({ kind: 'lengthUnavailable' });
  });

  test('an unknown weight needs an initial weight, from which earlier usage is subtracted', () => {
    const unknown = buildSpoolDetails({ initialWeightG: null, usedWeightG: 30 });
    expect(planUsage(unknown, createInput(20))).toEqual({ kind: 'initialWeightRequired' });
    expect(planUsage(unknown, { ...createInput(20), initialWeightG: 750 })).toMatchObject({
      remainingWeightG: 700,
    });
  });

  test('the reported limit is always accepted', () => {
    const usedWeights = fc.double({ min: 0, max: 1200, noNaN: true });
    fc.assert(
      fc.property(usedWeights, fc.constantFrom('g', 'mm'), (usedWeightG, unit) => {
        const spool = buildSpoolDetails({ usedWeightG });
        const { limit } = planUsage(spool, createInput(1e9, unit));
        expect(planUsage(spool, { amount: limit })).toMatchObject({ remainingWeightG: 0 });
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});

test.each([
  ['the exact amount', 900, 950, 50, true],
  ['no change', 900, 900, 50, false],
  ['another amount', 900, 955, 50, false],
  ['overuse that was kept', 900, 1050, 150, true],
  ['overuse that was discarded', 900, 1000, 150, true],
  ['no change on an empty spool', 1000, 1000, 50, false],
  ['no change for an amount below the tolerance', 900, 900, 0.003, false],
])('isUsageApplied: %s', (_name, beforeG, afterG, amountG, expected) => {
  const [before, after] = [beforeG, afterG].map((usedWeightG) => buildSpool({ usedWeightG }));
  expect(isUsageApplied(before, after, amountG)).toBe(expected);
});

test('includeConcurrentUsage keeps what a printer logged during the request', () => {
  const [before, after] = [200, 325].map((usedWeightG) => buildSpool({ usedWeightG }));
  expect(includeConcurrentUsage(before, after, 120)).toMatchObject({
    usedWeightG: 205,
    remainingWeightG: 795,
  });
});
