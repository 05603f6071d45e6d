import * as fc from 'fast-check';

import { buildSpoolDetails } from '../../../dev/testing/recordBuilders';
import { needsInitialWeight, planEmptySpool, planMeasurement } from '../measurementPlan';

const details = buildSpoolDetails();

test('a spool with its own tare is measured by the server', () => {
  expect(planMeasurement(details, { grossWeightG: 600 })).toEqual({
    kind: 'ready',
    remainingWeightG: 350,
    weights: { initialWeightG: 1000, spoolWeightG: 250, usedWeightG: 650 },
    raisesInitialWeight: false,
    method: 'measure',
  });
});

test.each([
  ['a tare of 0', buildSpoolDetails({ spoolWeightG: 0 }, { spoolWeightG: 200 }), null, 600],
  [
    'the tare of the filament',
    buildSpoolDetails({ spoolWeightG: null }, { spoolWeightG: 200 }),
    null,
    400,
  ],
  [
    'the tare of the vendor',
    buildSpoolDetails({ spoolWeightG: null }, {}, { emptySpoolWeightG: 140 }),
    null,
    460,
  ],
  ['a typed tare', details, 180, 420],
])('%s is saved with PATCH', (_name, spool, tareG, remainingWeightG) => {
  expect(planMeasurement(spool, { grossWeightG: 600, tareG })).toMatchObject({
    method: 'patch',
    remainingWeightG,
  });
});

test('a result above the initial weight raises it', () => {
  expect(planMeasurement(details, { grossWeightG: 1290 })).toEqual({
    kind: 'ready',
    remainingWeightG: 1040,
    weights: { initialWeightG: 1040, spoolWeightG: 250, usedWeightG: 0 },
    raisesInitialWeight: true,
    method: 'patch',
  });
});

test('a gross weight below the tare is rejected', () => {
  expect(planMeasurement(details, { grossWeightG: 200 })).toEqual({
    kind: 'belowTare',
    tareG: 250,
  });
});

test('a gross weight equal to the tare gives 0 g', () => {
  expect(planMeasurement(details, { grossWeightG: 250 })).toMatchObject({ remainingWeightG: 0 });
});

test('a spool without any tare needs one', () => {
  const withoutTare = buildSpoolDetails({ spoolWeightG: null });
  expect(planMeasurement(withoutTare, { grossWeightG: 600 })).toEqual({ kind: 'tareRequired' });
});

test.each([null, 0])('an initial weight of %s must be typed', (initialWeightG) => {
  const spool = buildSpoolDetails({ initialWeightG }, { netWeightG: null });
  expect(needsInitialWeight(spool)).toBe(true);
  expect(planMeasurement(spool, { grossWeightG: 600 })).toEqual({ kind: 'initialWeightRequired' });
  expect(planMeasurement(spool, { grossWeightG: 600, initialWeightG: 750 })).toMatchObject({
    method: 'patch',
    weights: { initialWeightG: 750, usedWeightG: 400 },
  });
});

test('the planned weights always give the previewed remaining weight', () => {
  const weights = fc.double({ min: 0, max: 5000, noNaN: true });
  fc.assert(
    fc.property(weights, weights, (tareG, netG) => {
      const plan = planMeasurement(details, { grossWeightG: tareG + netG, tareG });
      expect(plan.weights.usedWeightG).toBeGreaterThanOrEqual(0);
      expect(plan.weights.initialWeightG - plan.weights.usedWeightG).toBeCloseTo(netG, 2);
    }),
    { seed: 1, numRuns: 200 },
  );
});

test.each([
  [200, 1000],
  [1100, 1100],
])('emptying a spool with %d g used leaves %d g used', (usedWeightG, expectedG) => {
  expect(planEmptySpool(buildSpoolDetails({ usedWeightG })).weights.usedWeightG).toBe(expectedG);
});
