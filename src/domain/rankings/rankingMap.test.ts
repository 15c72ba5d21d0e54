import { getShadeIndex, positionLabels } from './rankingMap';

const MAP = {
  width: 100,
  height: 100,
  pathsByMunicipalityId: {
    withIsland: 'M90 90 92 90 92 92ZM0 0 40 0 40 20 0 20Z',
    adjacent: 'M40 0 50 0 50 20 40 20Z',
    distant: 'M0 60 40 60 40 80 0 80Z',
  },
};

function createLabels(...municipalityIds) {
  return municipalityIds.map((municipalityId) => ({ municipalityId, text: municipalityId }));
}

it.each([
  [1, 19, 4],
  [5, 19, 3],
  [19, 19, 0],
  [1, 1, 4],
])('rank %i of %i has shade %i', (rank, rowCount, expectedIndex) => {
  expect(getShadeIndex(rank, rowCount)).toBe(expectedIndex);
});

it('puts a label on the centroid of the largest area', () => {
  expect(positionLabels(MAP, createLabels('withIsland'))).toMatchObject([{ x: 0.2, y: 0.1 }]);
});

it('omits a label that overlaps an earlier one or has no path', () => {
  const labels = positionLabels(MAP, createLabels('withIsland', 'adjacent', 'unknown', 'distant'));
  expect(labels.map(({ text }) => text)).toEqual(['withIsland', 'distant']);
});
