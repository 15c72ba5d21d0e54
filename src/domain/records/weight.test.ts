import { parseJapanTime } from '../../../tests/support/parseJapanTime';
import { createTestRecord } from '../../../tests/support/records/testRecords';
import { listRecordDays } from './recordDays';
import { formatWeightChange, hasAdultBmiRange, summarizeWeights } from './weight';

function summarizeWeightsByTime(weightsByTime) {
  const records = Object.entries(weightsByTime).map(([dayTime, weightKg]) =>
    createTestRecord(parseJapanTime(`2027-01-${dayTime}`), { type: 'weight', weightKg }),
  );
  return summarizeWeights(listRecordDays(records));
}

it('compares the first weights of the first and the last day', () => {
  const weights = { '01T07:00': 64, '01T21:00': 65.2, '08T07:00': 63.8, '08T21:00': 64.5 };
  expect(summarizeWeightsByTime(weights).changeKg).toBe(-0.2);
});

it('rounds 64.25 half up before it subtracts 64.2', () => {
  expect(summarizeWeightsByTime({ '01T07:00': 64.2, '02T07:00': 64.25 })).toMatchObject({
    latest: { weightKg: 64.3 },
    changeKg: 0.1,
  });
});

it('has no change when every weight is on one day', () => {
  expect(summarizeWeightsByTime({ '01T07:00': 64, '01T21:00': 65 }).changeKg).toBeNull();
});

it.each([
  [0, '±0.0'],
  [1, '+1.0'],
  [-0.6, '−0.6'],
])('formats a change of %d as %s', (changeKg, expected) => {
  expect(formatWeightChange(changeKg)).toBe(expected);
});

it.each([
  [2017, false],
  [2009, false],
  [2008, true],
])('in 2027, the adult BMI range applies to birth year %i: %s', (birthYear, expected) => {
  expect(hasAdultBmiRange(birthYear, '2027-01-08')).toBe(expected);
});
