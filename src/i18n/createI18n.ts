import { createInstance, type i18n as I18n } from 'i18next';
import type { Language } from '../domain/language';
import { en } from './en';
import { ja } from './ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ja };
  }
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  // With inline resources, initialisation completes synchronously.
  void i18n.init({
    lng: language,
    fallbackLng: 'ja',
    resources: { ja: { translation: ja }, en: { translation: en } },
    initAsync: false,
    // Text components do not parse markup. Code that builds HTML escapes its own values.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
