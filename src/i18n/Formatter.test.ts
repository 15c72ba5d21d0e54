import { createI18n } from './createI18n';
import { Formatter } from './Formatter';

it.each([
  ['ja', '2026-12-18', '2026年12月5日〜12月18日'],
  ['ja', '2027-02-03', '2026年12月5日〜2027年2月3日'],
  ['en', '2026-12-18', '5 Dec – 18 Dec 2026'],
  ['en', '2027-02-03', '5 Dec 2026 – 3 Feb 2027'],
] as const)('formats a range in %s from 2026-12-05 to %s as %s', (language, endDate, expected) => {
  const formatter = new Formatter(language, createI18n(language).t, '2027-03-01');
  expect(formatter.formatDateRangeWithYear({ startDate: '2026-12-05', endDate })).toBe(expected);
});
