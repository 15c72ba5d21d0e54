import { bindPhrases, WORD_JOINER } from './bindPhrases';

function showJoiners(text) {
  return bindPhrases(text).replaceAll(WORD_JOINER, '-').replaceAll('\u00a0', '_');
}

it.each([
  ['今日のポイント', '今-日-のポ-イ-ン-ト'],
  ['ランキングのしくみ', 'ラ-ン-キ-ン-グ-のし-く-み'],
  ['あと 781 pt', 'あ-と 781_pt'],
  ['お越しください。', 'お-越-しく-だ-さ-い-。'],
  ['萩城下町ウォーク', '萩-城-下-町ウ-ォ-ー-ク'],
  ['チェックしました', 'チ-ェ-ッ-クし-ま-し-た'],
  ['できませんでした', 'で-き-ま-せ-んで-し-た'],
  ['9日〜20日', '9-日-〜20-日'],
  ['健診・検診', '健-診-・検-診'],
  ['プライバシーポリシー', 'プ-ラ-イ-バ-シ-ーポ-リ-シ-ー'],
  ['8,000歩', '8,000-歩'],
])('binds the phrases of %s as %s', (text, expected) => {
  expect(showJoiners(text)).toBe(expected);
});

it.each([
  ['Latin text', 'Morning Walkers 2027'],
  ['an emoji sequence', '👩‍👩‍👧'],
  ['a kanji with a variation selector', '葛\u{e0100}'],
  ['a kana with a combining mark', 'か\u3099'],
  ['prose of 121 characters', 'あ'.repeat(121)],
])('leaves %s unchanged', (_, text) => {
  expect(bindPhrases(text)).toBe(text);
});
