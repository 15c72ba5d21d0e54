import { serverTimestamp } from 'firebase/firestore';
import { calculateDailySteps } from '../../src/domain/steps/dailySteps';
import { manualStepsSchema } from '../../src/domain/steps/manualSteps';
import { isSetAllowed, seedUser } from '../support/rules';

function isWriteAllowed({ actor = 'owner', date = '2027-01-08', fields = {} }) {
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

it('denies a document id that is not a date', async () => {
  expect(await isWriteAllowed({ date: '2027-13-01' })).toBe(false);
});

it.each([
  { steps: 100_001, exceedsStepLimit: false },
  { steps: 100_000, exceedsStepLimit: true },
  { date: '2027-01-09' },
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
