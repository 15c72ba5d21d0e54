import { isNameAllowed } from './publicNames';

it.each([
  'はる',
  'よしね',
  'Yamashita',
  'Essex Walkers',
  'grape',
  '10000歩の会',
  '2026-2027 総務課',
  'ちんすこう',
  '👨‍👩‍👧家族',
  '<b>x</b>',
  '子育て支援交流会',
  '子育て支援 交流会',
  '岩国基地外周ウォーク',
  'まだ死ねない会',
  '必死ねこ',
  'カロリーを相殺する会',
  'いきちがい',
  'ユニセックス',
  'キッチンポット',
])('allows %p', (name) => {
  expect(isNameAllowed(name)).toBe(true);
});

it.each([
  '死ね',
  '死 ね',
  'ｷﾁｶﾞｲ',
  'ＦＵＣＫ',
  'f.u.c.k',
  'fu\u200bck',
  '死\ufe0fね',
  'fu\u3164ck',
  'おまえ死ね',
  '援交 募集',
  's.h.i.t',
  'oh shit',
  'ab\u202ecd',
  '\u200b\u200b',
  'さんポイント運営',
  'spam.com',
  'https://a',
  '090-1234-5678',
  '０９０１２３４５６７８',
])('rejects %p', (name) => {
  expect(isNameAllowed(name)).toBe(false);
});
