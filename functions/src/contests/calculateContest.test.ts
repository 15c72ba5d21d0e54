import { TEST_CONTEST } from '../../../tests/support/contests/testContest';
import {
  createGroup,
  createPopulation,
  createResident,
} from '../../../tests/support/rankings/testPopulation';
import { calculateContest } from './calculateContest';

const POPULATION = createPopulation(
  ['haru', 'mika'].map((id) => createResident(id, { contest_autumn: 122_000 })),
  [createGroup('a'), createGroup('b'), createGroup('excludedGroup', { isExcluded: true })],
  ['excluded'],
);

function calculateResult(rostersByGroupId, today = '2026-10-10') {
  const rosters = new Map(Object.entries(rostersByGroupId));
  return calculateContest(TEST_CONTEST, rosters, POPULATION, today);
}

it.each([
  [['haru'], []],
  [['haru', 'mika'], [12_200]],
  [['haru', 'neverSynced'], [6100]],
  [['haru', 'excluded'], [12_200]],
  [['haru', null], [12_200]],
  [['excluded', null], []],
  [['haru', 'mika', 'third', 'fourth'], []],
])('on day 10, the roster %j gives the team averages %j', (roster, expectedAverages) => {
  const { rows } = calculateResult({ a: roster });
  expect(rows.map(({ avgSteps }) => avgSteps)).toEqual(expectedAverages);
});

it('divides by the length of the contest after its end', () => {
  const { rows } = calculateResult({ a: ['haru', 'mika'] }, '2026-12-05');
  expect(rows).toMatchObject([{ avgSteps: 2000 }]);
});

it('gives teams with equal scores the same rank', () => {
  const { rows } = calculateResult({ a: ['haru', 'first'], b: ['mika', 'second'] });
  expect(rows.map(({ rank }) => rank)).toEqual([1, 1]);
});

it('omits an excluded group', () => {
  expect(calculateResult({ excludedGroup: ['haru', 'mika'] }).rows).toEqual([]);
});

it('ranks the counted members of a team without their names', () => {
  const { memberRowsByGroupId } = calculateResult({ a: ['neverSynced', 'haru', 'excluded'] });
  expect(memberRowsByGroupId.get('a')).toEqual([
    { targetId: 'haru', label: null, avgSteps: 12_200, rank: 1 },
    { targetId: 'neverSynced', label: null, avgSteps: 0, rank: 2 },
  ]);
});
