import { findInvitationCode, parseJoinCode } from './invitation';

it.each([
  ['sanpoint://join?code=W4RK8N2P', 'W4RK8N2P'],
  ['https://pref.example/serveStaticPage/join?code=w4rk-8n2p', 'W4RK8N2P'],
  ['https://pref.example/serveStaticPage/join/?lang=en&code=W4RK8N2P&scale=1', 'W4RK8N2P'],
  ['歩きませんか？\nhttps://pref.example/join?code=W4RK8N2P\n参加コード', 'W4RK8N2P'],
  ['sanpoint://join?code=W4RK', null],
  ['sanpoint://join?code=W4RK8N2PX', null],
  ['sanpoint://join?postcode=W4RK8N2P', null],
  ['https://pref.example/privacy?code=W4RK8N2P', null],
  ['W4RK8N2P', null],
])('findInvitationCode(%j) returns %j', (text, expected) => {
  expect(findInvitationCode(text)).toBe(expected);
});

it.each([
  ['ｗ４ｒｋ ８ｎ２ｐ', 'W4RK8N2P'],
  ['<b>AB</b', null],
  ['', null],
])('parseJoinCode(%j) returns %j', (text, expected) => {
  expect(parseJoinCode(text)).toBe(expected);
});
