// The package root adds a DOM library and three other languages, 1 MB in all. From version 0.7
// BudouX exports nothing else, so package.json pins 0.6.
import { model as jaModel } from 'budoux/dist/data/models/ja';
import { Parser } from 'budoux/dist/parser';

export const WORD_JOINER = '\u2060';
const NO_BREAK_SPACE = '\u00a0';
/** Longer text is prose, which Japanese typesetting breaks at any character. */
const MAX_TEXT_LENGTH = 120;

const JAPANESE = '[\\u3001-\\u3098\\u30a0-\\u30ff\\u4e00-\\u9fff\\uff01-\\uff5e]';
const JAPANESE_OR_ASCII = `(?:${JAPANESE}|[!-~])`;
/** Excludes combining marks, variation selectors and emoji, which a joiner would separate. */
const CHARACTER_BEFORE_BREAK = new RegExp(
  `${JAPANESE}(?=${JAPANESE_OR_ASCII})|[!-~](?=${JAPANESE})`,
  'g',
);
const SPACE_BEFORE_UNIT = /(\d) (?=(?:pt|km|kg|cm|kcal|mmHg)\b)/g;
const NUMBER_AT_END = /\d[,.:\u00a0]?$/;
/** Words of this app that BudouX's model splits. */
const UNBREAKABLE_WORDS = /さんポイント|あと|しくみ|おすすめ|やまぐち|できるだけ|もう一度/g;
/** With large text, a phrase that ends in one of these is often wider than the line. */
const POLITE_ENDING = /(?=ください|いただ)|(?<=ません)(?=でした)|(?<=[ァ-ー]{4})(?=しま)/;
/** BudouX treats a compound name, such as 萩城下町ウォーキング, as one phrase. */
const KATAKANA_WORD_START = /(?<=[ぁ-ん\u4e00-\u9fff]{3})(?<!さん)(?=[ァ-ヶ][ァ-ー]{3})/;
const COMPOUND_PART_END = /(?<=・|プライバシー(?=ポリシー))/;
const END_DATE_START = /(?<=[日）]〜)/;

const parser = new Parser(jaModel);

export function splitPhrases(text: string): string[] {
  const words = [...text.matchAll(UNBREAKABLE_WORDS)];
  const boundaries = parser.parseBoundaries(text).filter((boundary) => {
    const isInWord = words.some(
      (word) => boundary > word.index && boundary < word.index + word[0].length,
    );
    return boundary > 1 && !isInWord && !NUMBER_AT_END.test(text.slice(0, boundary));
  });
  return [0, ...boundaries].map((start, index) => text.slice(start, boundaries[index]));
}

/**
 * Inserts word joiners, so that Japanese `text` wraps only between phrases. React Native has no
 * style for this. A phrase that is wider than its line still wraps.
 */
export function bindPhrases(text: string): string {
  if (text.length > MAX_TEXT_LENGTH) return text;
  return splitPhrases(text.replace(SPACE_BEFORE_UNIT, `$1${NO_BREAK_SPACE}`))
    .flatMap((phrase) => phrase.split(POLITE_ENDING))
    .flatMap((phrase) => phrase.split(KATAKANA_WORD_START))
    .flatMap((phrase) => phrase.split(COMPOUND_PART_END))
    .flatMap((phrase) => phrase.split(END_DATE_START))
    .map((phrase) => phrase.replace(CHARACTER_BEFORE_BREAK, `$&${WORD_JOINER}`))
    .join('');
}
