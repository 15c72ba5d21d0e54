import { getDayStart } from '../../domain/dates';
import { hasExpiringPoints } from './hasExpiringPoints';

const TODAY = '2027-01-31';

it.each([
  [{ date: '2027-01-10', source: 'health', steps: 8000 }, false],
  [{ date: '2027-01-09', source: 'health', steps: 8000 }, true],
  [{ date: '2027-01-09', source: 'health', steps: 4999 }, false],
  [{ date: '2027-01-09', source: 'manual', steps: 8000 }, false],
])('on 31 January, the unsent day %j has expiring points: %s', (value, expected) => {
  expect(hasExpiringPoints([{ kind: 'steps', value }], TODAY)).toBe(expected);
});

it.each([
  [{ type: 'weight', deleted: false }, true],
  [{ type: 'weight', deleted: true }, false],
  [{ type: 'checkup', deleted: false }, false],
])('an unsent 22-day-old record with %j has expiring points: %s', (fields, expected) => {
  const value = { ...fields, recordedAt: getDayStart('2027-01-09') };
  expect(hasExpiringPoints([{ kind: 'record', value }], TODAY)).toBe(expected);
});
