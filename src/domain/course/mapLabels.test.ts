import { positionLabel } from './mapLabels';

const LABEL_SIZE = { width: 60, height: 20 };
const MAP_WIDTH = 300;

const createSquare = (x, y) => ({ x, y, width: 10, height: 10 });

it.each([
  ['above a free target', 100, [], { x: 100, y: 85 }],
  ['inside the left edge', 5, [], { x: 30, y: 85 }],
  [
    'on the right of a target with an obstacle above',
    100,
    [createSquare(100, 80)],
    { x: 135, y: 100 },
  ],
  [
    'on the left of such a target at the right edge',
    290,
    [createSquare(290, 80), createSquare(290, 100)],
    { x: 255, y: 100 },
  ],
])('positions a label %s', (_, targetX, obstacles, expected) => {
  expect(positionLabel(LABEL_SIZE, createSquare(targetX, 100), obstacles, MAP_WIDTH)).toMatchObject(
    expected,
  );
});
