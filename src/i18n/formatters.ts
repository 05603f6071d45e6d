import { format } from 'date-fns/format';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { isToday } from 'date-fns/isToday';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import type { UsageAmount } from '../domain/recordFields';
import type { Language } from '../domain/settings';

export interface Formatters {
  language: Language;
  /** BCP 47 tag. */
  locale: string;
  formatNumber(value: number, maximumFractionDigits?: number): string;
  /** "680.5 g" */
  formatGrams(weightG: number): string;
  /** "681 g", for lists. Keeps the fraction below 10 g, so that a remainder never reads as 0. */
  formatWholeGrams(weightG: number): string;
  /** "14.6 kg" */
  formatKilograms(weightG: number): string;
  /** Grams below 1 kg, otherwise kilograms. */
  formatWeight(weightG: number): string;
  /** An amount as it was typed: "12.25 g" or "3,400 mm". */
  formatAmount(amount: UsageAmount): string;
  /** "227 m" */
  formatLength(lengthMm: number): string;
  formatPercent(fraction: number): string;
  formatPrice(price: number, currency: string | null): string;
  formatDate(timestamp: number): string;
  formatDateTime(timestamp: number): string;
  /** The time alone today, with the date on other days. */
  formatMoment(timestamp: number): string;
  /** "2 hours ago" within the last week, otherwise the date. */
  formatRecency(timestamp: number): string;
}

const LOCALES = {
  en: { dateLocale: enGB, datePattern: 'd MMM yyyy', justNow: 'Just now' },
  de: { dateLocale: de, datePattern: 'd. MMM yyyy', justNow: 'Gerade eben' },
};

const MINUTE_MS = 60_000;
const WEEK_MS = 7 * 24 * 60 * MINUTE_MS;
const CURRENCY_CODE = /^[A-Za-z]{3}$/;

function createFormatters(language: Language): Formatters {
  const { dateLocale, datePattern, justNow } = LOCALES[language];
  const locale = dateLocale.code;

  // Constructing an Intl.NumberFormat is slow on Hermes, so each is built once.
  const numberFormats = new Map<string, Intl.NumberFormat>();
  function formatWithOptions(value: number, options: Intl.NumberFormatOptions): string {
    const key = JSON.stringify(options);
    const numberFormat = numberFormats.get(key) ?? new Intl.NumberFormat(locale, options);
    numberFormats.set(key, numberFormat);
    return numberFormat.format(value);
  }

  const formatNumber = (value: number, maximumFractionDigits = 2): string =>
    formatWithOptions(value, { maximumFractionDigits });
  const formatGrams = (weightG: number): string =>
    `${formatNumber(weightG, Math.abs(weightG) < 1 ? 2 : 1)}\u00A0g`;
  const formatWholeGrams = (weightG: number): string =>
    formatGrams(weightG < 10 ? weightG : Math.round(weightG));
  const formatKilograms = (weightG: number): string => {
    const options = { minimumFractionDigits: 1, maximumFractionDigits: weightG < 1000 ? 2 : 1 };
    return `${formatWithOptions(weightG / 1000, options)}\u00A0kg`;
  };
  const formatDate = (timestamp: number): string =>
    format(timestamp, datePattern, { locale: dateLocale });
  const formatTime = (timestamp: number): string => format(timestamp, 'HH:mm');
  const formatDateTime = (timestamp: number): string =>
    `${formatDate(timestamp)}, ${formatTime(timestamp)}`;

  return {
    language,
    locale,
    formatNumber,
    formatGrams,
    formatWholeGrams,
    formatKilograms,
    formatDate,
    formatDateTime,
    formatWeight: (weightG) =>
      weightG < 1000 ? formatWholeGrams(weightG) : formatKilograms(weightG),
    formatAmount: ({ value, unit }) => `${formatNumber(value, 3)}\u00A0${unit}`,
    formatLength: (lengthMm) =>
      `${formatNumber(lengthMm / 1000, lengthMm < 10_000 ? 1 : 0)}\u00A0m`,
    formatPercent: (fraction) => formatWithOptions(fraction, { style: 'percent' }),
    formatPrice: (price, currency) =>
      currency !== null && CURRENCY_CODE.test(currency)
        ? formatWithOptions(price, { style: 'currency', currency })
        : formatWithOptions(price, { minimumFractionDigits: 2, maximumFractionDigits: 2 }),
    formatMoment: (timestamp) =>
      isToday(timestamp) ? formatTime(timestamp) : formatDateTime(timestamp),
    formatRecency(timestamp) {
      const ageMs = Date.now() - timestamp;
      if (Math.abs(ageMs) < MINUTE_MS) return justNow;
      if (ageMs < 0 || ageMs >= WEEK_MS) return formatDate(timestamp);
      return formatDistanceToNowStrict(timestamp, { locale: dateLocale, addSuffix: true });
    },
  };
}

export const FORMATTERS: Record<Language, Formatters> = {
  en: createFormatters('en'),
  de: createFormatters('de'),
};
