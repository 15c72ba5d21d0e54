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
  'oh shit',
  'さんポイント運営',
  'spam.com',
  'https://a',
  '090-1234-5678',
  '０９０１２３４５６７８',
])('rejects %p', (name) => {
  expect(isNameAllowed(name)).toBe(false);
});
