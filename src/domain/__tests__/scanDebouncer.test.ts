import { createScanDebouncer } from '../scanDebouncer';

test('a code that stays in view is reported once', () => {
  const debouncer = createScanDebouncer();
  const results = [0, 1000, 2000, 3000].map((time) => debouncer.registerFrame('A', time));
  expect(results).toEqual([true, false, false, false]);
});

test('two codes in view are each reported once', () => {
  const debouncer = createScanDebouncer();
  const results = ['A', 'B', 'A', 'B'].map((text, time) => debouncer.registerFrame(text, time));
  expect(results).toEqual([true, true, false, false]);
});

test('a code that left the view is reported again', () => {
  const debouncer = createScanDebouncer();
  debouncer.registerFrame('A', 0);
  expect(debouncer.registerFrame('A', 1500)).toBe(true);
});

test.each([
  ['is still in view', 61_000, false],
  ['returns to the view', 63_000, true],
])('after a pause, a code that %s at %i ms gives %s', (_, time, expected) => {
  const debouncer = createScanDebouncer();
  debouncer.registerFrame('A', 0);
  debouncer.pause(100);
  debouncer.resume(60_000);
  expect(debouncer.registerFrame('A', time)).toBe(expected);
});

test('a code that left the view before a pause is reported after it', () => {
  const debouncer = createScanDebouncer();
  debouncer.registerFrame('A', 0);
  debouncer.pause(5000);
  debouncer.resume(6000);
  expect(debouncer.registerFrame('A', 6100)).toBe(true);
});
