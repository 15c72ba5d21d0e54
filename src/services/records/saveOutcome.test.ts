import {
  BLOOD_PRESSURE,
  createDiet,
  createTestRecord,
  DENTAL_CHECKUP,
  WEIGHT,
} from '../../../tests/support/records/testRecords';
import { DAY_MS } from '../../domain/dates';
import { getSaveOutcome } from './saveOutcome';

const TODAY = '2027-01-08';
const NOW = Date.parse('2027-01-08T07:00+09:00');
const EMPTY_CONTEXT = {
  records: [],
  entries: [],
  claims: {},
  signUpDate: '2027-01-01',
  today: TODAY,
};

function createRecord(fields, dayOffset = 0) {
  return createTestRecord(NOW + dayOffset * DAY_MS, fields);
}

function createEntry({ id, type }, points) {
  return { refId: id, reason: type, points, date: TODAY, awardedOn: TODAY };
}

const reading = createRecord(BLOOD_PRESSURE);
const checkup = createRecord(DENTAL_CHECKUP);
const PAID_READING = { records: [reading], entries: [createEntry(reading, 3)] };
const CAPPED_DAY = {
  records: [checkup],
  entries: [createEntry(checkup, 30)],
  claims: { '2026_dental': { refId: checkup.id, awardedOn: TODAY, remainingPoints: 20 } },
};

/** `awardedPoints` holds the entries and claims that the upload changed. */
function getOutcome(records, queuedEntries, storedData, awardedPoints = {}) {
  const before = { ...EMPTY_CONTEXT, ...storedData };
  return getSaveOutcome(records, queuedEntries, { before, after: { ...before, ...awardedPoints } });
}

it.each([
  ['two first readings', 'pendingPoints', [reading, createRecord(BLOOD_PRESSURE)], {}],
  ['a first check-up', 'pendingPoints', [checkup], {}],
  [
    'a new diet item',
    'pendingPoints',
    [createRecord(createDiet('breakfast'))],
    { records: [createRecord(createDiet('lessSalt'))] },
  ],
  ['an edit', 'pending', [{ ...reading, systolic: 130 }], PAID_READING],
  ['a second reading', 'pending', [createRecord(BLOOD_PRESSURE)], PAID_READING],
  [
    'a reading after a pending one',
    'pending',
    [createRecord(BLOOD_PRESSURE)],
    { records: [reading] },
  ],
  ['a reading at the cap', 'pending', [reading], CAPPED_DAY],
  ['a claimed kind of check-up', 'pending', [createRecord(DENTAL_CHECKUP)], CAPPED_DAY],
  ['a weight from before sign-up', 'pending', [createRecord(WEIGHT, -8)], {}],
])('offline, %s has the status %s', (_, status, records, storedData) => {
  expect(getOutcome(records, [{ syncState: 'pending' }], storedData)).toEqual({ status });
});

it.each([
  ['an edit', 'saved', [{ ...reading, systolic: 130 }], PAID_READING],
  ['a second reading', 'alreadyEarned', [createRecord(BLOOD_PRESSURE)], PAID_READING],
  ['two readings at the cap', 'capReached', [reading, createRecord(BLOOD_PRESSURE)], CAPPED_DAY],
  ['a claimed kind of check-up', 'checkupClaimed', [createRecord(DENTAL_CHECKUP)], CAPPED_DAY],
  ['a weight from before sign-up', 'beforeSignUp', [createRecord(WEIGHT, -8)], {}],
  ['a weight that is 31 days old', 'dateOutOfRange', [createRecord(WEIGHT, -31)], {}],
  ['records with different causes', 'saved', [reading, createRecord(DENTAL_CHECKUP)], CAPPED_DAY],
])('uploaded without points, %s has the status %s', (_, status, records, storedData) => {
  expect(getOutcome(records, [], storedData)).toEqual({ status });
});

it('sums the points of all saved records', () => {
  const weight = createRecord(WEIGHT);
  const entries = [createEntry(reading, 3), createEntry(weight, 2)];
  expect(getOutcome([reading, weight], [], {}, { entries })).toMatchObject({
    status: 'earned',
    points: 5,
  });
});

it('separates the paid and deferred points of a check-up', () => {
  expect(getOutcome([checkup], [], {}, CAPPED_DAY)).toEqual({
    status: 'earnedInPart',
    points: 30,
    deferredPoints: 20,
  });
});

it('reports the points that an edit removed', () => {
  expect(getOutcome([reading], [], PAID_READING, { entries: [] })).toEqual({
    status: 'reduced',
    points: 3,
  });
});
