import { calculateValueAxis } from './valueAxis';

it.each([
  [[64.2], [65, 64]],
  [
    [64, 64, 64],
    [65, 64, 63],
  ],
  [
    [85, 135],
    [140, 120, 100, 80],
  ],
  [
    [20, 300],
    [400, 300, 200, 100, 0],
  ],
])('encloses %j in the ticks %j', (values, expected) => {
  expect(calculateValueAxis(values).ticks).toEqual(expected);
});
