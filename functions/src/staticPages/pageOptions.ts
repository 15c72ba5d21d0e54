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

/** Reads the optional `lang`, `theme`, `scale` and `code` parameters. An invalid value is ignored. */
export function parsePageOptions(request: Request): PageOptions {
  const { lang, theme, scale, code } = request.query;
  const textScale = typeof scale === 'string' ? Number(scale) : 1;
  return {
    language: findLanguage(lang) ?? findLanguage(request.acceptsLanguages(...LANGUAGES)) ?? 'ja',
    colorScheme: theme === 'dark' || theme === 'light' ? theme : null,
    textScale: textScale >= 1 && textScale <= MAX_TEXT_SCALE ? textScale : 1,
    joinCode: typeof code === 'string' ? parseJoinCode(code) : null,
  };
}
