import { buildSpoolDetails } from '../../../dev/testing/recordBuilders';
import { planWeights } from '../formWeights';

const UNTOUCHED = {
  initialWeightG: 1000,
  spoolWeightG: 250,
  levelKind: 'remaining',
  levelG: null,
} as const;

function planNewSpool(inputs, filament = {}, vendor = {}) {
  const filamentDetails = buildSpoolDetails({}, filament, vendor);
  return planWeights({ ...UNTOUCHED, ...inputs }, { filamentDetails, storedSpool: null });
}

function planEdit(inputs, spool) {
  const details = buildSpoolDetails(spool);
  return planWeights(
    { ...UNTOUCHED, ...inputs },
    { filamentDetails: details, storedSpool: details.spool },
  );
}

test.each([
  ['remaining', 600, 400],
  ['remaining', 0, 1000],
  ['gross', 600, 650],
  ['gross', 1250, 0],
  ['used', 1100, 1100],
])('a %s level of %d g is a used weight of %d g', (levelKind, levelG, usedWeightG) => {
  expect(planNewSpool({ levelKind, levelG })).toMatchObject({ weights: { usedWeightG } });
});

test.each([
  [{ levelG: 1001 }, 'aboveInitialWeight'],
  [{ levelKind: 'gross', levelG: 1251 }, 'aboveInitialWeight'],
  [{ levelKind: 'gross', levelG: 249 }, 'belowTare'],
  [{ levelKind: 'gross', levelG: 600, spoolWeightG: null }, 'needsTare'],
  [{ levelG: 600, initialWeightG: null }, 'needsInitialWeight'],
])('%j is invalid: %s', (inputs, violation) => {
  expect(planNewSpool(inputs, { netWeightG: null })).toEqual({ kind: 'invalid', violation });
});

test('a new spool states the weights that it inherits, and a tare of 0 is a value', () => {
  const plan = planNewSpool(
    { initialWeightG: null, spoolWeightG: null },
    { spoolWeightG: 0 },
    { emptySpoolWeightG: 190 },
  );
  expect(plan).toMatchObject({
    weights: { initialWeightG: 1000, spoolWeightG: 0, usedWeightG: 0 },
  });
});

test('an edit leaves inherited weights unset', () => {
  const plan = planEdit({ initialWeightG: null }, { initialWeightG: null });
  expect(plan).toMatchObject({ weights: { initialWeightG: null } });
});

test.each([
  [679.88, 320.123456],
  [0, 1100],
])('retyping the shown level of %d g keeps the used weight of %d g', (levelG, usedWeightG) => {
  expect(planEdit({ levelG }, { usedWeightG })).toMatchObject({ weights: { usedWeightG } });
});
