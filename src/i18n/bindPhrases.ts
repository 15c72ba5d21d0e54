import { splitPhrases } from './splitPhrases';

export const WORD_JOINER = '\u2060';
const NO_BREAK_SPACE = '\u00a0';
/** Longer text is prose, which Japanese typesetting breaks at any character. */
export const MAX_BOUND_TEXT_LENGTH = 120;

const JAPANESE = '[\\u3001-\\u3098\\u30a0-\\u30ff\\u4e00-\\u9fff\\uff01-\\uff5e]';
const JAPANESE_OR_ASCII = `(?:${JAPANESE}|[!-~])`;
/** Excludes combining marks, variation selectors and emoji, which a joiner would separate. */
const CHARACTER_BEFORE_BREAK = new RegExp(
  `${JAPANESE}(?=${JAPANESE_OR_ASCII})|[!-~](?=${JAPANESE})`,
  'g',
);
const SPACE_BEFORE_UNIT = /(\d) (?=(?:pt|km|kg|cm|kcal|mmHg)\b)/g;

/**
 * Inserts word joiners, so that Japanese `text` wraps between phrases. React Native has no style
 * for this. A phrase that is wider than `lineWidthEm` also wraps between its words.
 */
export function bindPhrases(text: string, lineWidthEm: number): string {
  if (text.length > MAX_BOUND_TEXT_LENGTH) return text;
  const textWithBoundUnits = text.replace(SPACE_BEFORE_UNIT, `$1${NO_BREAK_SPACE}`);
  return splitPhrases(textWithBoundUnits, lineWidthEm)
    .map((phrase) => phrase.replace(CHARACTER_BEFORE_BREAK, `$&${WORD_JOINER}`))
    .join('');
}
