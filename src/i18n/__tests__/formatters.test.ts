import { FORMATTERS } from '../formatters';

const NOW = new Date(2027, 0, 10, 9, 41).getTime();
const HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

test.each([
  ['formatGrams', [1000], '1,000 g', '1.000 g'],
  ['formatGrams', [667.54], '667.5 g', '667,5 g'],
  ['formatGrams', [0.04], '0.04 g', '0,04 g'],
  ['formatKilograms', [14_640], '14.6 kg', '14,6 kg'],
  ['formatWeight', [640], '640 g', '640 g'],
  ['formatLength', [227_400], '227 m', '227 m'],
  ['formatPercent', [0.68], '68%', '68 %'],
  ['formatPrice', [24.9, 'EUR'], '€24.90', '24,90 €'],
  ['formatPrice', [24.9, 'not a code'], '24.90', '24,90'],
  ['formatMoment', [NOW - HOUR_MS], '08:41', '08:41'],
  ['formatMoment', [NOW - 24 * HOUR_MS], '9 Jan 2027, 09:41', '9. Jan. 2027, 09:41'],
  ['formatRecency', [NOW - 2 * HOUR_MS], '2 hours ago', 'vor 2 Stunden'],
  ['formatRecency', [NOW + 5000], 'Just now', 'Gerade eben'],
  ['formatRecency', [new Date(2026, 10, 3).getTime()], '3 Nov 2026', '3. Nov. 2026'],
])('%s(%j) gives %p and %p', (name, parameters, english, german) => {
  const results = ['en', 'de'].map((language) => FORMATTERS[language][name](...parameters));
  expect(results.map((text) => text.replaceAll('\u00A0', ' '))).toEqual([english, german]);
});
