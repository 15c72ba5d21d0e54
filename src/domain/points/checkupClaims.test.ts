import {
  CANCER_CHECKUP,
  createRecordOn,
  DENTAL_CHECKUP,
} from '../../../tests/support/records/testRecords';
import { getDayStart } from '../dates';
import { toDeletedRecord } from '../records/healthRecord';
import { assignClaims, findClaimedKind } from './checkupClaims';

const DATES = { today: '2027-04-02', firstEntryDate: '2026-10-01' };
const CHECKUP = createRecordOn('2027-03-20', DENTAL_CHECKUP);
const CLAIM = { refId: 'checkup', awardedOn: '2027-03-22', remainingPoints: 8 };
const STORED_CLAIMS = { '2026_dental': CLAIM };

function createNewClaim(refId) {
  return { refId, awardedOn: '2027-04-02', remainingPoints: 50 };
}

it.each([
  ['2026-09-30', {}],
  ['2026-10-01', { '2026_dental': createNewClaim('checkup') }],
  ['2027-04-02', { '2027_dental': createNewClaim('checkup') }],
  ['2027-04-03', {}],
])('assigns a check-up dated %s the claims %j', (date, expected) => {
  expect(assignClaims({}, [createRecordOn(date, DENTAL_CHECKUP)], DATES)).toEqual(expected);
});

it.each([
  ['2027-03-31', STORED_CLAIMS],
  ['2027-04-01', { ...STORED_CLAIMS, '2027_dental': createNewClaim('second') }],
])('assigns a kind once per fiscal year when a second check-up is dated %s', (date, expected) => {
  const second = createRecordOn(date, { ...DENTAL_CHECKUP, id: 'second' });
  expect(assignClaims(STORED_CLAIMS, [second], DATES)).toEqual(expected);
});

it('assigns a kind to its earliest check-up', () => {
  const earlier = createRecordOn('2027-03-01', { ...DENTAL_CHECKUP, id: 'earlier' });
  expect(assignClaims({}, [CHECKUP, earlier], DATES)).toEqual({
    '2026_dental': createNewClaim('earlier'),
  });
});

it.each([
  ['the day of the award', '2027-03-22', {}],
  ['a later day', '2027-03-23', STORED_CLAIMS],
  ['a clock that is a year behind', '2026-04-02', STORED_CLAIMS],
])('decides a deletion on %s', (_, deletedOn, expected) => {
  const deleted = toDeletedRecord(CHECKUP, getDayStart(deletedOn));
  expect(assignClaims(STORED_CLAIMS, [deleted], DATES)).toEqual(expected);
});

describe('an edit of the kind', () => {
  const EDITED = { ...CHECKUP, ...CANCER_CHECKUP };

  it('moves the claim with its remaining points', () => {
    expect(assignClaims(STORED_CLAIMS, [EDITED], DATES)).toEqual({ '2026_cancer': CLAIM });
  });

  it('releases the claim when the new kind is already claimed', () => {
    const otherClaims = { '2026_cancer': { ...CLAIM, refId: 'other' } };
    expect(assignClaims({ ...STORED_CLAIMS, ...otherClaims }, [EDITED], DATES)).toEqual(
      otherClaims,
    );
  });
});

it.each([
  ['checkup', 'dental'],
  ['other', undefined],
])('findClaimedKind of record %s is %s', (recordId, expected) => {
  expect(findClaimedKind(STORED_CLAIMS, recordId)).toBe(expected);
});
