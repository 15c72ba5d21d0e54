import { calculateBloodPressureAverages, isVeryHighBloodPressure } from './bloodPressure';

function parseTime(time) {
  return Date.parse(`2027-01-08T${time}+09:00`);
}

it('counts an afternoon reading only in the overall average', () => {
  const readings = [
    { recordedAt: parseTime('07:00'), systolic: 140, diastolic: 90 },
    { recordedAt: parseTime('14:00'), systolic: 121, diastolic: 80 },
  ];
  expect(calculateBloodPressureAverages(readings)).toEqual({
    overall: { systolic: 131, diastolic: 85 },
    morning: { systolic: 140, diastolic: 90 },
    evening: null,
  });
});

it.each([
  [179, 119, false],
  [180, 80, true],
  [150, 120, true],
])('%d/%d is very high: %s', (systolic, diastolic, expected) => {
  expect(isVeryHighBloodPressure({ systolic, diastolic })).toBe(expected);
});
