import { bindPhrases, WORD_JOINER } from './bindPhrases';

const LINE_WIDTH_EM = 12;

function showJoiners(text) {
  return bindPhrases(text, LINE_WIDTH_EM).replaceAll(WORD_JOINER, '-').replaceAll('\u00a0', '_');
}

it.each([
  ['今日のポイント', '今-日-のポ-イ-ン-ト'],
  ['ランキングのしくみ', 'ラ-ン-キ-ン-グ-のし-く-み'],
  ['あと 781 pt', 'あ-と 781_pt'],
  ['8,000歩', '8,000-歩'],
])('binds the phrases of %s as %s', (text, expected) => {
  expect(showJoiners(text)).toBe(expected);
});

it('lets a phrase that is wider than the line wrap between its words', () => {
  expect(bindPhrases('お越しください。', 6).replaceAll(WORD_JOINER, '-')).toBe(
    'お-越-しく-だ-さ-い-。',
  );
});

it.each([
  ['Latin text', 'Morning Walkers 2027'],
  ['an emoji sequence', '👩‍👩‍👧'],
  ['a kanji with a variation selector', '葛\u{e0100}'],
  ['a kana with a combining mark', 'か\u3099'],
  ['prose of 121 characters', 'あ'.repeat(121)],
])('leaves %s unchanged', (_, text) => {
  expect(bindPhrases(text, LINE_WIDTH_EM)).toBe(text);
});
