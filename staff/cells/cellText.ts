import { normalizeText } from '../../src/domain/input';

const MAX_EXCERPT_LENGTH = 60;
/** Control characters other than a tab or line feed, zero-width spaces and byte-order marks. */
const INVISIBLE_CHARACTERS = /[^\P{Cc}\t\n]|[\u200b\u2060\ufeff]/gu;
/** The apostrophe with which a CSV export keeps text from being a formula. */
const FORMULA_ESCAPE = /^'(?=[=+\-@＝＋－＠])/;
/** Hand-kept sheets mark an empty cell with a dash. */
const DASHES_ONLY = /^[-\u2010-\u2015−－ーｰ─]+$/;

/** Returns the trimmed, visible text. Keeps character widths. */
export function cleanText(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').trim().replace(FORMULA_ESCAPE, '');
}

/** Returns '' for a cell that is empty or holds only dashes. */
export function cleanCellText(text: string): string {
  return cleanText(text).replace(DASHES_ONLY, '');
}

/** Texts that differ only in width, letter case or white space have the same key. */
export function toComparisonKey(text: string): string {
  return normalizeText(cleanCellText(text)).replace(/\s/g, '').replace(/〜/g, '~').toLowerCase();
}

/** Splits `A〜B` into its bounds, with half-width characters and single spaces. */
export function splitRange(text: string): string[] {
  return normalizeText(text)
    .replace(/\s+/g, ' ')
    .split(/[~〜]|から| [-–] /)
    .map((bound, index) => (index === 0 ? bound : bound.replace(/まで$/, '')).trim());
}

/** Returns the start of `text` on one line. */
export function toExcerpt(text: string): string {
  const characters = [...text.trim().replace(/\s+/g, ' ')];
  const ellipsis = characters.length > MAX_EXCERPT_LENGTH ? '…' : '';
  return characters.slice(0, MAX_EXCERPT_LENGTH).join('') + ellipsis;
}
