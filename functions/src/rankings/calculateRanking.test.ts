import { getPeriod } from '../../../src/domain/periods';
import { parseJapanTime } from '../../../tests/support/parseJapanTime';
import {
  createGroup,
  createPopulation,
  createResident,
} from '../../../tests/support/rankings/testPopulation';
import { calculateRanking } from './calculateRanking';
import { getPopulationAtEnd } from './population';

// On Friday 8 January, 5 days of the week and 8 of the month have elapsed.
const TODAY = '2027-01-08';
const WEEK = getPeriod('week', TODAY);

function createResidentWithSteps(id, weekSteps, fields = {}) {
  return createResident(id, { 'week_2027-01-04': weekSteps }, fields);
}

function calculateRows(scope, residents, groups = []) {
  return calculateRanking(createPopulation(residents, groups), { scope, period: WEEK }, TODAY).rows;
}

describe('individual ranking', () => {
  it('divides the total by the elapsed days and rounds it', () => {
    expect(calculateRows('individual', [createResidentWithSteps('haru', 10_003)])).toEqual([
      { targetId: 'haru', label: 'haru', avgSteps: 2001, rank: 1 },
    ]);
  });

  it('omits a resident without ranked steps', () => {
    expect(calculateRows('individual', [createResidentWithSteps('haru', 0)])).toEqual([]);
  });

  it('gives equal rounded averages the same rank', () => {
    const residents = [5001, 5000, 4000].map((steps) =>
      createResidentWithSteps(`id${steps}`, steps),
    );
    expect(calculateRows('individual', residents).map(({ rank }) => rank)).toEqual([1, 1, 3]);
  });

  it('puts an unnamed row last among equal averages', () => {
    const residents = [
      createResidentWithSteps('a', 500, { label: null }),
      createResidentWithSteps('b', 500),
    ];
    expect(calculateRows('individual', residents).map(({ label }) => label)).toEqual(['b', null]);
  });
});

describe('group ranking', () => {
  const residents = [createResidentWithSteps('haru', 15_000, { groupId: 'club' })];

  it('averages over all members, including those who never synced', () => {
    expect(calculateRows('group', residents, [createGroup('club')])).toEqual([
      { targetId: 'club', label: 'club', avgSteps: 1000, rank: 1 },
    ]);
  });

  it('divides by countedMemberCount', () => {
    const group = createGroup('club', { countedMemberCount: 2 });
    expect(calculateRows('group', residents, [group])).toMatchObject([{ avgSteps: 1500 }]);
  });

  it.each([{ memberCount: 2 }, { isExcluded: true }, { countedMemberCount: 0 }])(
    'omits a group with %j',
    (fields) => {
      expect(calculateRows('group', residents, [createGroup('club', fields)])).toEqual([]);
    },
  );
});

describe('municipality ranking', () => {
  it('counts a resident who synced without steps', () => {
    const residents = [createResidentWithSteps('haru', 10_000), createResidentWithSteps('mika', 0)];
    expect(calculateRows('municipality', residents)).toEqual([
      { targetId: '35204', label: '萩市', avgSteps: 1000, rank: 1 },
    ]);
  });

  it('ignores a resident who last synced before the period', () => {
    const residents = [
      createResidentWithSteps('haru', 10_000),
      createResident('mika', { 'week_2026-12-28': 500 }),
    ];
    expect(calculateRows('municipality', residents)).toMatchObject([{ avgSteps: 2000 }]);
  });
});

it.each([
  [9, {}],
  [10, { f_50: 5000 }],
])('the cohort averages of %i women in their fifties are %j', (womanCount, expectedAverages) => {
  const stepTotals = { 'month_2027-01-01': 40_000 };
  const population = createPopulation([
    ...Array.from({ length: womanCount }, (_, index) => createResident(`id${index}`, stepTotals)),
    createResident('man', stepTotals, { sex: 'm' }),
    createResident('withoutSteps', { 'month_2027-01-01': 0 }),
  ]);
  const key = { scope: 'individual', period: getPeriod('month', TODAY) };
  expect(calculateRanking(population, key, TODAY).cohortAverages).toEqual(expectedAverages);
});

describe('an ended week', () => {
  function calculateEndedRows(scope, residents, roster = []) {
    const population = createPopulation(residents, [createGroup('club')], ['excluded']);
    const pastPopulation = getPopulationAtEnd(population, WEEK, new Map([['club', roster]]));
    return calculateRanking(pastPopulation, { scope, period: WEEK }, '2027-01-12').rows;
  }

  it.each([
    ['2027-01-10T23:59', 1],
    ['2027-01-11T00:00', 0],
  ])('with an account created at %s has %i rows', (dateTime, expectedRowCount) => {
    const resident = createResidentWithSteps('haru', 7000, { createdAt: parseJapanTime(dateTime) });
    expect(calculateEndedRows('individual', [resident])).toHaveLength(expectedRowCount);
  });

  it('uses the municipality that is stored for the period', () => {
    const municipalityIdsByPeriod = { 'week_2027-01-04': '35210' };
    const resident = createResidentWithSteps('haru', 7000, { municipalityIdsByPeriod });
    expect(calculateEndedRows('municipality', [resident])).toMatchObject([{ label: '光市' }]);
  });

  it.each([
    [['haru', 'mika', 'sho'], [1000]],
    [['haru', 'mika', 'excluded'], [1500]],
    [['haru', 'mika', null], [1500]],
    [['haru', 'mika'], []],
  ])('with the roster %j has the group averages %j', (roster, expectedAverages) => {
    const rows = calculateEndedRows('group', [createResidentWithSteps('haru', 21_000)], roster);
    expect(rows.map(({ avgSteps }) => avgSteps)).toEqual(expectedAverages);
  });
});
