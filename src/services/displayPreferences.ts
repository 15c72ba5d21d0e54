import type { Language } from '../domain/language';

export const THEME_PREFERENCES = ['dark', 'light', 'system'] as const;
type ThemePreference = (typeof THEME_PREFERENCES)[number];

export interface DisplayPreferences {
  theme: ThemePreference;
  language: Language;
  /** Multiplies the system font scale. */
  textScale: number;
}

export function getDefaultPreferences(deviceLanguageCode: string | null): DisplayPreferences {
  const isJapanese = deviceLanguageCode === null || deviceLanguageCode === 'ja';
  return { theme: 'dark', language: isJapanese ? 'ja' : 'en', textScale: 1 };
}
