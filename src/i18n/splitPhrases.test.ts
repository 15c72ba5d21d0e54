import { ja } from './ja';
import { splitPhrases } from './splitPhrases';

const WIDE_LINE_EM = 20;
const NARROW_LINE_EM = 5;

const wordSegmenter = new Intl.Segmenter('ja', { granularity: 'word' });

function listTexts(translations) {
  if (typeof translations === 'string') return [translations.replace(/\u2060?\{\{.*?\}\}/g, '12')];
  return Object.values(translations).flatMap(listTexts);
}

/** Returns the phrases of `text` that start inside a word of ICU's dictionary. */
function listPhrasesInsideWords(text) {
  const words = wordSegmenter.segment(text);
  return splitPhrases(text, WIDE_LINE_EM).filter((_, index, phrases) => {
    const startIndex = phrases.slice(0, index).join('').length;
    return startIndex > 0 && words.containing(startIndex).index !== startIndex;
  });
}

it.each([
  '今日の|ポイント',
  'ランキングの|しくみ',
  '会場に|お越しください。',
  'いきいき健康体操',
  '申込方法',
  '2か月間の|記録',
])('splits a wide line as %s', (expected) => {
  expect(splitPhrases(expected.replaceAll('|', ''), WIDE_LINE_EM).join('|')).toBe(expected);
});

it.each([
  '血圧・|体重・|食事',
  'お越し|ください。',
  '萩城下町|ウォーク',
  'いきいき|健康体操',
  '2027年|3月31日|まで',
  '最大|30ポイント',
  'チェック|しました',
  '有効期限|までは',
  'プライバシー|ポリシー',
  '総合|保健|会館',
  'ニックネーム|と',
])('splits a narrow line as %s', (expected) => {
  expect(splitPhrases(expected.replaceAll('|', ''), NARROW_LINE_EM).join('|')).toBe(expected);
});

it('splits no word of the translations', () => {
  expect(listTexts(ja).flatMap(listPhrasesInsideWords)).toEqual([]);
});
