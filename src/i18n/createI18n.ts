import { createInstance, type i18n as I18n } from 'i18next';
import type { Language } from '../domain/settings';
import { getMessages, type Messages } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { en: { translation: getMessages('en') }, de: { translation: getMessages('de') } },
    initAsync: false,
    // React Native renders text, not HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
