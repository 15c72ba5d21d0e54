import {
  CANCER_CHECKUP,
  createDiet,
  createTestRecord,
  DENTAL_CHECKUP,
  WEIGHT,
} from '../../../tests/support/records/testRecords';
import { DAY_MS } from '../dates';
import { toDeletedRecord } from '../records/healthRecord';
import { calculatePointLoss } from './recordPoints';

const AWARD_TIME = Date.parse('2027-01-08T23:59+09:00');
const NEXT_DAY_TIME = Date.parse('2027-01-09T00:00+09:00');
const AWARD = { refId: 'first', date: '2027-01-08', awardedOn: '2027-01-08' };
const CONTEXT = { entries: [], claims: {}, signUpDate: '2026-12-01', today: '2027-01-09' };

function createRecord(id, fields) {
  return createTestRecord(AWARD_TIME, { id, ...fields });
}

describe('deleting a diet record that earned 2 points', () => {
  const record = createRecord('first', createDiet('vegetables', 'breakfast'));
  const entries = [{ ...AWARD, reason: 'diet', points: 2, dietItems: record.dietItems }];

  it.each([
    [AWARD_TIME, 2],
    [NEXT_DAY_TIME, 0],
  ])('at %d removes %d', (now, expected) => {
    const context = { ...CONTEXT, entries, records: [record] };
    expect(calculatePointLoss(toDeletedRecord(record, now), context)).toBe(expected);
  });

  it('keeps the point of an item that another record has', () => {
    const records = [record, createRecord('second', createDiet('breakfast'))];
    expect(
      calculatePointLoss(toDeletedRecord(record, AWARD_TIME), { ...CONTEXT, entries, records }),
    ).toBe(1);
  });
});

describe('a weight that earned 2 points', () => {
  const record = createRecord('first', WEIGHT);
  const entries = [{ ...AWARD, reason: 'weight', points: 2 }];

  it('loses them on a later day when its date was changed offline before the deletion', () => {
    const movedRecord = { ...record, recordedAt: AWARD_TIME - DAY_MS };
    const context = { ...CONTEXT, entries, records: [movedRecord] };
    expect(calculatePointLoss(toDeletedRecord(movedRecord, NEXT_DAY_TIME), context)).toBe(2);
  });

  it('is deleted offline, and deleting the second weight then removes them', () => {
    const secondRecord = createRecord('second', WEIGHT);
    const context = {
      ...CONTEXT,
      entries,
      records: [toDeletedRecord(record, AWARD_TIME), secondRecord],
    };
    expect(calculatePointLoss(toDeletedRecord(secondRecord, AWARD_TIME), context)).toBe(2);
  });
});

describe('a partly paid dental check-up', () => {
  const record = createRecord('first', DENTAL_CHECKUP);
  const claims = {
    '2026_dental': { ...AWARD, remainingPoints: 20 },
    '2026_cancer': { ...AWARD, refId: 'second', remainingPoints: 0 },
  };
  const context = { ...CONTEXT, claims, records: [record, createRecord('second', CANCER_CHECKUP)] };

  it.each([
    [AWARD_TIME, 50],
    [NEXT_DAY_TIME, 0],
  ])('that is deleted at %d loses %d', (now, expected) => {
    expect(calculatePointLoss(toDeletedRecord(record, now), context)).toBe(expected);
  });

  it.each([
    ['cancer', 50],
    ['specific', 0],
    ['dental', 0],
  ])('that is saved as %s loses %d', (checkupKind, expected) => {
    expect(calculatePointLoss({ ...record, checkupKind }, context)).toBe(expected);
  });
});
