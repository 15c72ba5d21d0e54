import { calculateDailySteps } from './dailySteps';

function calculateDay(steps, weightKg = null) {
  return calculateDailySteps(
    { date: '2027-01-08', steps, source: 'health' },
    { heightCm: 170, weightKg },
  );
}

it('uses a stride of 76.5 cm when heightCm is 170', () => {
  expect(calculateDay(10_000).distanceKm).toBeCloseTo(7.65);
});

it.each([
  [null, 481.95],
  [80, 642.6],
])('calculates kcal of 10,000 steps when weightKg is %s', (weightKg, expected) => {
  expect(calculateDay(10_000, weightKg).kcal).toBeCloseTo(expected);
});

it('estimates 0.061 yen per step', () => {
  expect(calculateDay(8200).yenSaved).toBeCloseTo(500.2);
});

it.each([
  [100_000, false],
  [100_001, true],
])('exceedsStepLimit at %d steps is %s', (steps, expected) => {
  expect(calculateDay(steps).exceedsStepLimit).toBe(expected);
});
