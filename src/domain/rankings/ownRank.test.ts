import { findAdjacentPageIndex, findOwnRank, selectNearbyRows } from './ownRank';
import { paginateRows, rankEntries } from './rankEntries';

const ROW_COUNT = 300;

function getTargetId(rowIndex) {
  return String(rowIndex).padStart(3, '0');
}

function createPages(getAverage = (rowIndex) => 1000 - rowIndex) {
  const entries = Array.from({ length: ROW_COUNT }, (_, rowIndex) => ({
    targetId: getTargetId(rowIndex),
    label: null,
    avgSteps: getAverage(rowIndex),
  }));
  return paginateRows(rankEntries(entries), 'run');
}

function findNextHigher(pages, rowIndex) {
  return findOwnRank({}, pages[Math.floor(rowIndex / 100)], getTargetId(rowIndex)).nextHigher;
}

describe('nextHigher', () => {
  it.each([
    [0, null],
    [1, { rank: 1, avgSteps: 1000 }],
    [100, { rank: 100, avgSteps: 901 }],
  ])('of row %i is %j', (rowIndex, expected) => {
    expect(findNextHigher(createPages(), rowIndex)).toEqual(expected);
  });

  it('skips a tie that spans three pages', () => {
    const pages = createPages((rowIndex) => (rowIndex < 2 ? 900 : 500));
    expect(findNextHigher(pages, 250)).toEqual({ rank: 1, avgSteps: 900 });
  });

  it('is null for a shared rank 1 on a later page', () => {
    const pages = createPages(() => 500);
    expect(findNextHigher(pages, 150)).toBeNull();
  });
});

it.each([
  [0, null],
  [95, null],
  [96, 1],
  [103, 0],
  [104, null],
  [299, null],
])('the adjacent page of row %i is %p', (rowIndex, expectedPageIndex) => {
  const page = createPages()[Math.floor(rowIndex / 100)];
  expect(findAdjacentPageIndex(page, getTargetId(rowIndex), ROW_COUNT)).toBe(expectedPageIndex);
});

it.each([
  [1, [1, 2, 3, 4, 5, 6]],
  [100, [97, 98, 99, 100, 101, 102, 103, 104, 105]],
])('the rows near row %i have ranks %j', (rowIndex, expectedRanks) => {
  const [firstPage, secondPage] = createPages();
  const rows = selectNearbyRows([secondPage, firstPage], getTargetId(rowIndex));
  expect(rows.map(({ rank }) => rank)).toEqual(expectedRanks);
});

it('returns one higher row when precedingRowCount is 1', () => {
  const rows = selectNearbyRows(createPages(), getTargetId(49), 1);
  expect(rows.map(({ rank }) => rank)).toEqual([49, 50, 51, 52, 53, 54]);
});
