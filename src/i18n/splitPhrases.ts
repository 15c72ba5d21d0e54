// The package root adds a DOM library and three other languages, 1 MB in all. From version 0.7
// BudouX exports nothing else, so package.json pins 0.6.
import { model as jaModel } from 'budoux/dist/data/models/ja';
import { Parser } from 'budoux/dist/parser';

const HIRAGANA = '[ぁ-ん]';
const KATAKANA = '[ァ-ヺー]';
const KANJI = '[\\u4e00-\\u9fff々]';

/** Patterns for words that must stay whole. A test finds those of the translations that BudouX splits. */
const UNBREAKABLE_WORDS = [
  'さんポイント|さんぽ|やまぐち|ちょうちん|おすすめ|しくみ|QRコード',
  'おはよう|こんにちは|あと|まま|できるだけ|もう一度|その[日他]',
  'さが[すせ]|ふりかえ|問い合わせ|引き継|切り替|置き換|測り忘れ',
  'にして|について|につき|における|によ[りるっ]|として|がいない',
];
const NUMBER_AND_UNIT = '[\\d,.:]*\\d\\u00a0?(?:か月|.)';
const UNBREAKABLE_TEXT = new RegExp([NUMBER_AND_UNIT, ...UNBREAKABLE_WORDS].join('|'), 'g');
/** BudouX splits some nouns, such as 方法 and バージョン. */
const SAME_SCRIPT_PAIR = new RegExp(`${KANJI}{2}|${KATAKANA}{2}`);

/** In order of preference. Hermes has no `Intl.Segmenter`, and a dictionary takes megabytes. */
const WORD_BOUNDARIES = [
  // 健診・|検診
  '(?<=[・〜：、）」])(?![ぁ-ん・〜：、。）」])|(?=[（「])',
  // 確認して|ください
  '(?=ください|いただ|でした|かもしれ|ありま)|(?<=たり)(?![がのをに])|(?<=なく)(?=な[りるっ])',
  // 引き継ぎ|コード
  `(?<=(?:${HIRAGANA}|${KANJI}){2})(?=${KATAKANA}{2})`,
  // いきいき|健康体操
  `(?<=${KATAKANA}{2}|${HIRAGANA}{2})(?<![おご])(?=${KANJI}{2})`,
  // 2027年|3月31日
  `(?<=${HIRAGANA}|${KATAKANA}|${KANJI})(?<![第約翌月])(?=\\d)`,
  // チェックイン|できます
  `(?<=${KATAKANA}{2}|${KANJI}{2})(?=でき|され|する|し[たてなま]|済み|減り)`,
  // 有効期限|まで, 残って|います
  '(?=です|から|まで|だけ|ため|ように|あと|など|以[上下内])|(?<=が)(?=ない)|(?<=て)(?=いま[すせ]|おく)',
  // プライバシー|ポリシー
  '(?=ポリシー|アドレス|コネクト|ウォーク|センター|クラブ|カード|コード|アプリ)',
  // 健康|体操
  `(?<=(?<!${KANJI})(?:${KANJI}{2})+)(?=(?:${KANJI}{2})+(?!${KANJI}))`,
  // ニックネーム|と, トレッキング|部
  `(?<=${KATAKANA}{2}|[）」])(?=${HIRAGANA}|${KANJI})`,
].map((source) => new RegExp(source, 'g'));

const parser = new Parser(jaModel);

/** Counts a Latin character as half as wide as a Japanese one. */
function estimateWidthEm(text: string): number {
  return (text.length + text.replace(/[ -\u00ff]/g, '').length) / 2;
}

function splitAtIndexes(text: string, indexes: number[]): string[] {
  const matches = [...text.matchAll(UNBREAKABLE_TEXT)];
  const boundaries = indexes.filter(
    (index) =>
      index > 1 &&
      index < text.length &&
      !matches.some((match) => index > match.index && index < match.index + match[0].length),
  );
  return [0, ...boundaries].map((start, index) => text.slice(start, boundaries[index]));
}

/** Splits Japanese `text` into phrases, and a phrase that is wider than `maxWidthEm` into words. */
export function splitPhrases(text: string, maxWidthEm: number): string[] {
  const phraseIndexes = parser
    .parseBoundaries(text)
    .filter((index) => !SAME_SCRIPT_PAIR.test(text.slice(index - 1, index + 1)));
  let phrases = splitAtIndexes(text, phraseIndexes);
  for (const boundary of WORD_BOUNDARIES) {
    phrases = phrases.flatMap((phrase) => {
      if (estimateWidthEm(phrase) <= maxWidthEm) return phrase;
      const indexes = [...phrase.matchAll(boundary)].map(({ index }) => index);
      return splitAtIndexes(phrase, indexes);
    });
  }
  return phrases;
}
