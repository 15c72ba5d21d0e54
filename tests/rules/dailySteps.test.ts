import { serverTimestamp } from 'firebase/firestore/lite';
import { addDays, toDateKey } from '../../src/domain/dates';
import { calculateDailySteps } from '../../src/domain/steps/dailySteps';
import { manualStepsSchema } from '../../src/domain/steps/manualSteps';
import { isSetAllowed, seedUser } from '../support/rules';

function isWriteAllowed({ actor = 'owner', date = '2025-01-08', fields = {} }) {
  const reading = { date, steps: 8200, source: 'health', ...fields };
  const day = calculateDailySteps(reading, { heightCm: 170, weightKg: null });
  const data = { ...day, userId: 'owner', uploadedAt: serverTimestamp(), ...fields };
  return isSetAllowed(actor, `users/owner/dailySteps/${date}`, data);
}

it.each([
  ['owner', true],
  ['otherUser', false],
  ['signedOut', false],
])('a write by %s is allowed: %s', async (actor, expected) => {
  expect(await isWriteAllowed({ actor })).toBe(expected);
});

it('denies a write with an outdated tokenVersion', async () => {
  await seedUser('owner', { tokenVersion: 1 });
  expect(await isWriteAllowed({})).toBe(false);
});

it('allows a flagged health value above 100,000', async () => {
  expect(await isWriteAllowed({ fields: { steps: 100_001 } })).toBe(true);
});

it.each([
  ['2024-02-29', true],
  ['2025-01-31', true],
  ['2025-02-29', false],
  ['2025-02-31', false],
  ['2025-04-31', false],
  ['2025-01-00', false],
  ['2025-13-01', false],
  ['1899-12-31', false],
  ['today', false],
])('a write for %s is allowed: %s', async (date, expected) => {
  expect(await isWriteAllowed({ date })).toBe(expected);
});

it.each([
  [1, 8200, true],
  [3, 8200, false],
  [3, 0, true],
])('a day %d days ahead with %d steps is allowed: %s', async (dayOffset, steps, expected) => {
  const date = addDays(toDateKey(Date.now()), dayOffset);
  expect(await isWriteAllowed({ date, fields: { steps, source: 'manual' } })).toBe(expected);
});

it.each([
  { steps: 100_001, exceedsStepLimit: false },
  { steps: 100_000, exceedsStepLimit: true },
  { date: '2025-01-09' },
  { userId: 'otherUser' },
  { source: 'watch' },
  { kcal: '300' },
  { uploadedAt: new Date(0) },
  { points: 10 },
])('denies %j', async (fields) => {
  expect(await isWriteAllowed({ fields })).toBe(false);
});

describe.each([
  [-1, false],
  [0, true],
  [100_000, true],
  [100_001, false],
  [1.5, false],
])('%d manual steps are valid: %s', (steps, expected) => {
  it('in the rules', async () => {
    expect(await isWriteAllowed({ fields: { steps, source: 'manual' } })).toBe(expected);
  });

  it('in the schema', () => {
    expect(manualStepsSchema.isValidSync({ steps })).toBe(expected);
  });
});
