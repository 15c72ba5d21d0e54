import { rankEntries } from '../../../src/domain/rankings/rankEntries';
import { findOwnRank, paginateRows } from './rankingPages';

function getTargetId(rowIndex) {
  return String(rowIndex).padStart(3, '0');
}

function findNextHigher(rowIndex, getAverage) {
  const entries = Array.from({ length: 300 }, (_, index) => ({
    targetId: getTargetId(index),
    label: null,
    avgSteps: getAverage(index),
  }));
  const page = paginateRows(rankEntries(entries), 'run')[Math.floor(rowIndex / 100)];
  return findOwnRank(page, getTargetId(rowIndex)).nextHigher;
}

describe('nextHigher', () => {
  it.each([
    [0, null],
    [1, { rank: 1, avgSteps: 1000 }],
    [100, { rank: 100, avgSteps: 901 }],
  ])('of row %i is %j', (rowIndex, expected) => {
    expect(findNextHigher(rowIndex, (index) => 1000 - index)).toEqual(expected);
  });

  it('skips a tie that spans three pages', () => {
    const getAverage = (index) => (index < 2 ? 900 : 500);
    expect(findNextHigher(250, getAverage)).toEqual({ rank: 1, avgSteps: 900 });
  });

  it('is null for a shared rank 1 on a later page', () => {
    expect(findNextHigher(150, () => 500)).toBeNull();
  });
});
