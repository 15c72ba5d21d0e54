import { createI18n } from './createI18n';
import { formatEventRange } from './eventSchedule';
import { Formatter } from './Formatter';

const { t } = createI18n('ja');

it.each([
  ['08T09:00', '08T12:00', '9:00〜12:00'],
  ['08T09:00', '08T23:59:59.999', '9:00〜'],
  ['08T00:00', '08T23:59:59.999', '終日'],
  ['08T00:00', '09T00:00', '終日'],
  ['08T09:00', '10T17:00', '1月8日〜1月10日'],
])('formats an event from January %s to %s as %s', (start, end, expected) => {
  const [startsAt, endsAt] = [start, end].map((time) => Date.parse(`2027-01-${time}+09:00`));
  expect(formatEventRange({ startsAt, endsAt }, new Formatter('ja', t, '2027-01-08'), t)).toBe(
    expected,
  );
});
