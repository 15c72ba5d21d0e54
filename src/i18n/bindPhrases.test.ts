import { bindPhrases, WORD_JOINER } from './bindPhrases';

const FONT_SIZE = 16;

function showJoiners(text) {
  return bindPhrases(text, FONT_SIZE).replaceAll(WORD_JOINER, '-').replaceAll('\u00a0', '_');
}

it.each([
  ['今日のポイント', '今-日-のポ-イ-ン-ト'],
  ['ランキングのしくみ', 'ラ-ン-キ-ン-グ-のし-く-み'],
  ['あと 781 pt', 'あ-と 781_pt'],
  ['8,000歩', '8,000-歩'],
])('binds the phrases of %s as %s', (text, expected) => {
  expect(showJoiners(text)).toBe(expected);
});

it('lets a long phrase wrap between its words at a large font size', () => {
  expect(bindPhrases('お越しください。', 32).replaceAll(WORD_JOINER, '-')).toBe(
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
  expect(bindPhrases(text, FONT_SIZE)).toBe(text);
});
