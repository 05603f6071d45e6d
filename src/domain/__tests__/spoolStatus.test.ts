import { getSpoolStatus } from '../spoolStatus';

test.each([
  [0, 1000, 'empty'],
  [0.1, 1000, 'low'],
  [200, 1000, 'low'],
  [200, 200, 'low'],
  [201, 1000, 'ok'],
  [949, 1000, 'ok'],
  [950, 1000, 'full'],
  [500, null, 'ok'],
  [null, 1000, 'unknown'],
])('%p g of %p g is %s at a 200 g threshold', (remainingWeightG, initialWeightG, expected) => {
  expect(getSpoolStatus(remainingWeightG, initialWeightG, 200)).toBe(expected);
});
