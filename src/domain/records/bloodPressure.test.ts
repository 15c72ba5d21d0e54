import {
  calculateAverageBloodPressure,
  calculateAveragePulse,
  getThreshold,
  isAtOrAboveThreshold,
  isVeryHighBloodPressure,
} from './bloodPressure';

it('rounds an average half up to whole mmHg', () => {
  const readings = [
    { systolic: 140, diastolic: 90 },
    { systolic: 121, diastolic: 80 },
  ];
  expect(calculateAverageBloodPressure(readings)).toEqual({ systolic: 131, diastolic: 85 });
});

it('excludes readings without a pulse from the average pulse', () => {
  expect(calculateAveragePulse([{ pulse: 60 }, { pulse: null }, { pulse: 70 }])).toBe(65);
});

it.each([
  [134, 84, null, false],
  [135, 84, null, true],
  [134, 85, null, true],
  [125, 70, { systolic: 125, diastolic: 75 }, true],
  [144, 89, { systolic: 145, diastolic: 90 }, false],
])(
  '%i/%i with the target %j is at or above the threshold: %s',
  (systolic, diastolic, target, expected) => {
    expect(isAtOrAboveThreshold({ systolic, diastolic }, getThreshold(target))).toBe(expected);
  },
);

it.each([
  [179, 119, false],
  [180, 80, true],
  [150, 120, true],
])('%d/%d is very high: %s', (systolic, diastolic, expected) => {
  expect(isVeryHighBloodPressure({ systolic, diastolic })).toBe(expected);
});
