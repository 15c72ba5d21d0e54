import { createHealthRecord } from '../records/healthRecord';
import { calculateDeletionLoss } from './recordPoints';

const AWARD_TIME = Date.parse('2027-01-08T23:59+09:00');
const NEXT_DAY_TIME = Date.parse('2027-01-09T00:00+09:00');
const AWARD = { refId: 'first', awardedOn: '2027-01-08' };

function createRecord(id, fields) {
  return createHealthRecord({ id, recordedAt: AWARD_TIME, ...fields }, AWARD_TIME);
}

describe('deleting a diet record that earned 2 points', () => {
  const dietItems = ['vegetables', 'breakfast'];
  const record = createRecord('first', { type: 'diet', dietItems });
  const dayEntries = [{ ...AWARD, reason: 'diet', points: 2, dietItems }];

  it.each([
    [AWARD_TIME, 2],
    [NEXT_DAY_TIME, 0],
  ])('at %d removes %d', (now, expected) => {
    const context = { dayRecords: [record], dayEntries, claims: {} };
    expect(calculateDeletionLoss(record, context, now)).toBe(expected);
  });

  it('keeps the point of an item that another record has', () => {
    const dayRecords = [record, createRecord('second', { type: 'diet', dietItems: ['breakfast'] })];
    expect(calculateDeletionLoss(record, { dayRecords, dayEntries, claims: {} }, AWARD_TIME)).toBe(
      1,
    );
  });
});

it.each([
  [AWARD_TIME, 50],
  [NEXT_DAY_TIME, 0],
])('deleting a partly paid check-up at %d removes %d', (now, expected) => {
  const record = createRecord('first', { type: 'checkup', checkupKind: 'dental' });
  const claims = { '2026_dental': { ...AWARD, remainingPoints: 20 } };
  expect(calculateDeletionLoss(record, { dayRecords: [record], dayEntries: [], claims }, now)).toBe(
    expected,
  );
});
