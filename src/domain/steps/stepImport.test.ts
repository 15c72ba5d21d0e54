import { getFullHealthReadRange, shouldReplaceSteps } from './stepImport';

const DATE = '2027-01-31';

function createReading(source, steps) {
  return { date: DATE, source, steps };
}

it.each([
  ['2027-02-10', '2027-01-25'],
  ['2027-01-31', '2027-01-25'],
  ['2027-01-12', '2027-01-06'],
  ['2027-01-08', '2027-01-02'],
  ['2026-11-01', '2027-01-02'],
])('after a sign-up on %s, the full read starts on %s', (signUpDate, startDate) => {
  expect(getFullHealthReadRange(DATE, signUpDate)).toEqual({ startDate, endDate: DATE });
});

it.each([
  ['health', 8200, 'health', 9000, true],
  ['health', 8200, 'health', 7000, true],
  ['health', 8200, 'health', 8200, false],
  ['health', 8200, 'health', 0, false],
  ['health', 8200, 'manual', 9000, false],
  ['manual', 8200, 'health', 50, true],
  ['manual', 8200, 'manual', 0, true],
  ['manual', 8200, 'manual', 8200, false],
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

it('replaces 10,000 typed steps with 8,200 measured ones on a restored day', () => {
  const stored = createReading('manual', 10_000);
  expect(shouldReplaceSteps(stored, createReading('health', 8200), DATE)).toBe(true);
});
