import { getHealthReadRange, shouldReplaceSteps } from './stepImport';

const DATE = '2027-01-31';

function createReading(source, steps) {
  return { date: DATE, source, steps };
}

it.each([
  [null, '2027-01-25'],
  ['2027-01-30', '2027-01-25'],
  ['2027-01-26', '2027-01-25'],
  ['2027-01-25', '2027-01-24'],
  ['2027-01-21', '2027-01-20'],
  ['2026-11-01', '2027-01-02'],
])('after a last read on %s, reads from %s', (lastReadDate, startDate) => {
  expect(getHealthReadRange(DATE, lastReadDate)).toEqual({ startDate, endDate: DATE });
});

it.each([
  ['health', 8200, 'health', 9000, true],
  ['health', 8200, 'health', 7000, true],
  ['health', 8200, 'health', 8200, false],
  ['health', 8200, 'health', 0, false],
  ['health', 8200, 'manual', 9000, false],
  ['manual', 8200, 'health', 50, true],
  ['manual', 8200, 'manual', 0, true],
])(
  'stored %s %d is replaced by %s %d: %s',
  (storedSource, storedSteps, source, steps, expected) => {
    const stored = createReading(storedSource, storedSteps);
    expect(shouldReplaceSteps(stored, createReading(source, steps), null)).toBe(expected);
  },
);

it.each([
  ['2027-01-31', 100, false],
  ['2027-01-31', 9000, true],
  ['2027-01-30', 100, true],
])('after a restore on %s, 8,200 is replaced by %d: %s', (restoredOn, steps, expected) => {
  const stored = createReading('health', 8200);
  expect(shouldReplaceSteps(stored, createReading('health', steps), restoredOn)).toBe(expected);
});
