import {
  BLOOD_PRESSURE,
  createDiet,
  createRecordOn,
  WEIGHT,
} from '../../../tests/support/records/testRecords';
import { getDayStart } from '../dates';
import { toDeletedRecord } from '../records/healthRecord';
import { createPointEntry } from './pointEntry';
import { settleDays } from './settlement';

const TODAY = '2027-01-08';
const YESTERDAY = '2027-01-07';

function createEntry(date, reason, points, fields = {}) {
  const refId = reason === 'steps' ? null : reason;
  return createPointEntry({
    userId: 'user',
    date,
    reason,
    refId,
    points,
    awardedOn: date,
    ...fields,
  });
}

function createSteps(steps, source = 'health') {
  return { steps, source };
}

function createClaims(awardedOn, remainingPoints) {
  return { '2026_dental': { refId: 'checkup', awardedOn, remainingPoints } };
}

function runSettlement(days, { claims = {}, signUpDate = '2026-01-01' } = {}) {
  const storedDays = days.map((day) => ({
    date: TODAY,
    steps: null,
    records: [],
    entries: [],
    ...day,
  }));
  return settleDays(storedDays, claims, { userId: 'user', today: TODAY, signUpDate });
}

/** Returns the points of one settled day by `refId`, or by `reason` for an entry without one. */
function settleDay(day, options = {}) {
  const { entries } = runSettlement([day], options);
  return Object.fromEntries(entries.map(({ refId, reason, points }) => [refId ?? reason, points]));
}

describe('steps', () => {
  it.each([
    [4999, 'health', {}],
    [5000, 'health', { steps: 5 }],
    [7999, 'health', { steps: 5 }],
    [8000, 'health', { steps: 10 }],
    [100_001, 'health', { steps: 10 }],
    [9000, 'manual', {}],
  ])('%d from source %s earn %j', (steps, source, expected) => {
    expect(settleDay({ steps: createSteps(steps, source) })).toEqual(expected);
  });

  it.each([
    [5, 8000],
    [10, 100],
  ])('with %d stored points earn 10 after a change to %d', (storedPoints, steps) => {
    const entries = [createEntry(TODAY, 'steps', storedPoints)];
    expect(settleDay({ steps: createSteps(steps), entries })).toEqual({ steps: 10 });
  });
});

describe('records', () => {
  it.each([
    [WEIGHT, { weight: 2 }],
    [BLOOD_PRESSURE, { bp: 3 }],
  ])('%j earn once a day', (fields, expected) => {
    const records = [
      createRecordOn(TODAY, fields),
      createRecordOn(TODAY, { ...fields, id: 'second' }),
    ];
    expect(settleDay({ records })).toEqual(expected);
  });

  it('earn for each distinct diet item of the day', () => {
    const records = [
      createRecordOn(TODAY, createDiet('vegetables')),
      createRecordOn(TODAY, { ...createDiet('vegetables', 'breakfast'), id: 'second' }),
    ];
    expect(settleDay({ records })).toEqual({ diet: 1, second: 1 });
  });
});

describe('the earning range', () => {
  it.each([
    ['2026-12-08', '2026-01-01', {}],
    ['2026-12-09', '2026-01-01', { steps: 10, weight: 2 }],
    ['2027-01-01', TODAY, {}],
    ['2027-01-02', TODAY, { steps: 10 }],
    [YESTERDAY, TODAY, { steps: 10 }],
    [TODAY, TODAY, { steps: 10, weight: 2 }],
  ])('pays %s with signUpDate %s as %j', (date, signUpDate, expected) => {
    const day = { date, steps: createSteps(8000), records: [createRecordOn(date, WEIGHT)] };
    expect(settleDay(day, { signUpDate })).toEqual(expected);
  });

  it.each([
    ['before signUpDate', '2026-12-20', TODAY],
    ['older than 30 days', '2026-11-01', '2026-01-01'],
  ])('keeps the stored entries of a date %s, and adds none', (_, date, signUpDate) => {
    const day = {
      date,
      steps: createSteps(8000),
      records: [createRecordOn(date, WEIGHT), createRecordOn(date, BLOOD_PRESSURE)],
      entries: [createEntry(date, 'steps', 5), createEntry(date, 'weight', 2)],
    };
    expect(settleDay(day, { signUpDate })).toEqual({ steps: 5, weight: 2 });
  });
});

it.each([
  ['event', 100],
  ['adjustment', -20],
  ['unknownReason', 40],
])('preserves an entry with reason %s and %d points outside the cap', (reason, points) => {
  const day = { entries: [createEntry(TODAY, reason, points)] };
  expect(settleDay(day, { claims: createClaims(TODAY, 50) })).toEqual({
    [reason]: points,
    checkup: 30,
  });
});

describe('a deletion', () => {
  it.each([
    ['2026-01-08', { weight: 2 }],
    ['2027-01-02', { weight: 2 }],
    ['2027-01-03', {}],
    ['2027-01-05', {}],
    ['2027-01-06', { weight: 2 }],
  ])(
    'on %s, of a record dated 3 January and paid on 5 January, leaves %j',
    (deletedOn, expected) => {
      const date = '2027-01-03';
      const records = [toDeletedRecord(createRecordOn(date, WEIGHT), getDayStart(deletedOn))];
      const entries = [createEntry(date, 'weight', 2, { awardedOn: '2027-01-05' })];
      expect(settleDay({ date, records, entries })).toEqual(expected);
    },
  );

  it('on the same day passes the points to a second record', () => {
    const records = [
      toDeletedRecord(createRecordOn(TODAY, WEIGHT), getDayStart(TODAY)),
      createRecordOn(TODAY, { ...WEIGHT, id: 'second' }),
    ];
    expect(settleDay({ records, entries: [createEntry(TODAY, 'weight', 2)] })).toEqual({
      second: 2,
    });
  });

  it('on a later day does not let the same diet item earn again', () => {
    const diet = createDiet('vegetables');
    const records = [
      toDeletedRecord(createRecordOn(YESTERDAY, diet), getDayStart(TODAY)),
      createRecordOn(YESTERDAY, { ...diet, id: 'second' }),
    ];
    const entries = [createEntry(YESTERDAY, 'diet', 1, { dietItems: ['vegetables'] })];
    expect(settleDay({ date: YESTERDAY, records, entries })).toEqual({ diet: 1 });
  });
});

describe('an edit', () => {
  it.each([YESTERDAY, '2026-11-01'])(
    'that moves a record away from %s removes its entry',
    (date) => {
      expect(settleDay({ date, entries: [createEntry(date, 'weight', 2)] })).toEqual({});
    },
  );

  it('of the diet items changes the points on a later day', () => {
    const records = [createRecordOn(YESTERDAY, createDiet('lessSalt'))];
    const entries = [createEntry(YESTERDAY, 'diet', 2, { dietItems: ['vegetables', 'breakfast'] })];
    expect(settleDay({ date: YESTERDAY, records, entries })).toEqual({ diet: 1 });
  });
});

describe('a check-up claim', () => {
  const PAID_TODAY = [createEntry(TODAY, 'checkup', 30)];

  it.each([
    [TODAY, 50, { checkup: 30 }],
    [YESTERDAY, 20, { checkup: 12 }],
    ['2027-01-01', 8, { checkup: 8 }],
    ['2027-01-01', 0, {}],
  ])('awarded on %s with %d remaining points pays %j today', (awardedOn, points, expected) => {
    expect(settleDay({}, { claims: createClaims(awardedOn, points) })).toEqual(expected);
  });

  it('pays nothing for an earlier day without a sync', () => {
    expect(settleDay({ date: YESTERDAY }, { claims: createClaims('2027-01-01', 20) })).toEqual({});
  });

  it('limits deferred points to 12 per day across claims', () => {
    const claims = {
      ...createClaims('2027-01-01', 8),
      '2026_cancer': { refId: 'second', awardedOn: YESTERDAY, remainingPoints: 50 },
    };
    expect(settleDay({}, { claims })).toEqual({ checkup: 8, second: 4 });
  });

  it('that has filled the cap leaves 0 for a later record', () => {
    const day = { records: [createRecordOn(TODAY, WEIGHT)], entries: PAID_TODAY };
    expect(settleDay(day, { claims: createClaims(TODAY, 20) })).toEqual({ checkup: 30 });
  });

  it('is paid after a record of the same settlement', () => {
    const day = { records: [createRecordOn(TODAY, WEIGHT)] };
    expect(settleDay(day, { claims: createClaims(TODAY, 50) })).toEqual({ weight: 2, checkup: 28 });
  });

  it('is displaced by later steps', () => {
    const day = { steps: createSteps(8000), entries: PAID_TODAY };
    expect(settleDay(day, { claims: createClaims(TODAY, 20) })).toEqual({ steps: 10, checkup: 20 });
  });

  it('defers the points that steps displace on an earlier day', () => {
    const yesterday = {
      date: YESTERDAY,
      steps: createSteps(8000),
      entries: [createEntry(YESTERDAY, 'checkup', 30)],
    };
    const { claims } = runSettlement([yesterday, {}], { claims: createClaims(YESTERDAY, 20) });
    expect(claims).toEqual(createClaims(YESTERDAY, 18));
  });

  it('that is released lets a record added at the cap earn', () => {
    const day = { records: [createRecordOn(TODAY, WEIGHT)], entries: PAID_TODAY };
    expect(settleDay(day)).toEqual({ weight: 2 });
  });
});
