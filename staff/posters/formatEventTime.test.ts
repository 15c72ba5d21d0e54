import { parseJapanTime } from '../../tests/support/parseJapanTime';
import { formatEventTime } from './formatEventTime';

it.each([
  ['2027-04-03T09:00', '2027-04-03T12:30', '4月3日（土）9:00〜12:30'],
  ['2027-04-03T09:00', '2027-04-03T23:59', '4月3日（土）9:00〜'],
  ['2027-04-03T00:00', '2027-04-04T00:00', '4月3日（土）'],
  ['2027-04-03T00:00', '2027-05-05T23:59', '4月3日（土）〜5月5日（水）'],
  ['2027-04-03T09:00', '2027-04-04T15:00', '4月3日（土）9:00〜4月4日（日）15:00'],
])('formats %s to %s as %s', (start, end, expected) => {
  expect(formatEventTime({ startsAt: parseJapanTime(start), endsAt: parseJapanTime(end) })).toBe(
    expected,
  );
});
