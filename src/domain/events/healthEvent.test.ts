import { requiresApplication } from './healthEvent';

it.each([
  ['前日までに電話でお申し込みください', true],
  ['事前申込は不要です', false],
  ['なし（直接会場にお越しください）', false],
  ['', false],
  [undefined, false],
])('requiresApplication returns for the applicationText %j %s', (applicationText, expected) => {
  expect(requiresApplication({ applicationText })).toBe(expected);
});
