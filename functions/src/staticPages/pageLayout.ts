import escapeHtml from 'escape-html';
import type { Language } from '../../../src/domain/language';
import type { PageOptions } from './pageOptions';
import { renderStylesheet } from './stylesheet';

export const APP_NAMES: Record<Language, string> = { ja: 'さんポイント', en: 'Sanpoint' };
const LANGUAGE_NAMES: Record<Language, string> = { ja: '日本語', en: 'English' };

function renderLanguageLink({ language, colorScheme, textScale, joinCode }: PageOptions): string {
  const otherLanguage = language === 'ja' ? 'en' : 'ja';
  const query = new URLSearchParams({ lang: otherLanguage, scale: String(textScale) });
  if (colorScheme !== null) query.set('theme', colorScheme);
  if (joinCode !== null) query.set('code', joinCode);
  const href = escapeHtml(`?${query}`);
  return `<a href="${href}" lang="${otherLanguage}">${LANGUAGE_NAMES[otherLanguage]}</a>`;
}

/** The caller escapes any variable text in `contentHtml`. */
export function renderLayout(options: PageOptions, title: string, contentHtml: string): string {
  return `<!doctype html>
<html lang="${options.language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)} | ${APP_NAMES[options.language]}</title>
<style>${renderStylesheet(options)}</style>
</head>
<body>
<main>${contentHtml}</main>
<footer>${renderLanguageLink(options)}</footer>
</body>
</html>`;
}
