import { createRecordOn, DENTAL_CHECKUP, WEIGHT } from '../../tests/support/records/testRecords';
import { explainDay } from './explainDay';

const TODAY = '2027-01-08';
const CONTEXT = { today: TODAY, signUpDate: '2026-10-10', claims: {} };

function listLines({ date = TODAY, steps = null, record, entries = [], claims = {} }) {
  const records = record ? [createRecordOn(date, record)] : [];
  const day = { date, steps: steps && { date, source: 'health', ...steps }, records, entries };
  return explainDay(day, { ...CONTEXT, claims }).map(({ points, text }) => `${points} ${text}`);
}

function createEntry(reason, points, refId = reason) {
  return { reason, points, refId };
}

function createClaims(refId) {
  return { '2026_dental': { refId, awardedOn: TODAY, remainingPoints: 20 } };
}

it.each([
  ['0 no steps received', {}],
  ['0 no steps received', { steps: { steps: 0, source: 'manual' } }],
  ['0 4,999 steps: below 5,000', { steps: { steps: 4999 } }],
  ['0 9,000 steps: typed steps earn no points', { steps: { steps: 9000, source: 'manual' } }],
  ['10 9,000 steps', { steps: { steps: 9000 }, entries: [createEntry('steps', 10)] }],
  [
    '5 9,000 steps: not counted yet; the next sync adds the points',
    { steps: { steps: 9000 }, entries: [createEntry('steps', 5)] },
  ],
  ['0 9,000 steps: not synced within 30 days', { date: '2026-12-08', steps: { steps: 9000 } }],
  [
    '0 9,000 steps: more than 6 days before sign-up',
    { date: '2026-10-03', steps: { steps: 9000 } },
  ],
  ['2 weight record', { record: WEIGHT, entries: [createEntry('weight', 2)] }],
  [
    '0 weight record: another record has earned for this day',
    { record: WEIGHT, entries: [createEntry('weight', 2, 'other')] },
  ],
  [
    '0 weight record: the daily cap of 30 was reached',
    { record: WEIGHT, entries: [createEntry('checkup', 30)] },
  ],
  ['0 weight record: dated before sign-up', { date: '2026-10-09', record: WEIGHT }],
  ['0 weight record: deleted', { record: { ...WEIGHT, deleted: true } }],
  [
    '30 check-up: 50 pt in instalments from 2027-01-08, 20 still to come',
    {
      record: DENTAL_CHECKUP,
      entries: [createEntry('checkup', 30)],
      claims: createClaims('checkup'),
    },
  ],
  [
    '0 check-up: its kind has already earned in this fiscal year',
    { record: DENTAL_CHECKUP, claims: createClaims('other') },
  ],
  ['0 check-up: not counted yet; the next sync adds the points', { record: DENTAL_CHECKUP }],
  ['0 check-up: more than 30 days before sign-up', { date: '2026-09-09', record: DENTAL_CHECKUP }],
  ['12 check-up: an instalment for another date', { entries: [createEntry('checkup', 12)] }],
  [
    '-5 adjustment: 二重付与',
    { entries: [{ ...createEntry('adjustment', -5), title: '二重付与' }] },
  ],
])('explains "%s" (%#)', (expected, day) => {
  expect(listLines(day)).toContain(expected);
});
