import type { SpoolSortOrder } from './spoolSort';

export const LANGUAGES = ['en', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const DEFAULT_LOW_THRESHOLD_G = 200;

export interface Settings {
  theme: ThemePreference;
  language: Language;
  lowThresholdG: number;
  demoMode: boolean;
  spoolSort: SpoolSortOrder;
}

/** Returns the first supported entry of `languageCodes`, or English. */
export function selectLanguage(languageCodes: string[]): Language {
  const isSupported = (code: string): code is Language => LANGUAGES.includes(code as Language);
  return languageCodes.find(isSupported) ?? 'en';
}
