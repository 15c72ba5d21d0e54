import type { Request } from 'firebase-functions/https';
import { parseJoinCode } from '../../../src/domain/groups/invitation';
import { LANGUAGES, type Language } from '../../../src/domain/language';
import type { ColorScheme } from '../../../src/theme/colors';

const MAX_TEXT_SCALE = 2;

export interface PageOptions {
  language: Language;
  /** Null follows the browser's preference. */
  colorScheme: ColorScheme | null;
  textScale: number;
  /** Only the invitation page shows it. */
  joinCode: string | null;
}

function findLanguage(code: unknown): Language | undefined {
  return LANGUAGES.find((language) => language === code);
}

function hasOnlyStringValues(query: Request['query']): query is Record<string, string> {
  return Object.values(query).every((value) => typeof value === 'string');
}

/**
 * Reads the optional `lang`, `theme`, `scale` and `code` parameters, and ignores an invalid value.
 * Returns null when a parameter is an array or an object, as in `scale[key]=1`.
 */
export function parsePageOptions(request: Request): PageOptions | null {
  const { query } = request;
  if (!hasOnlyStringValues(query)) return null;

  const { lang, theme, scale, code } = query;
  const textScale = Number(scale);
  return {
    language: findLanguage(lang) ?? findLanguage(request.acceptsLanguages(...LANGUAGES)) ?? 'ja',
    colorScheme: theme === 'dark' || theme === 'light' ? theme : null,
    textScale: textScale >= 1 && textScale <= MAX_TEXT_SCALE ? textScale : 1,
    joinCode: code === undefined ? null : parseJoinCode(code),
  };
}
