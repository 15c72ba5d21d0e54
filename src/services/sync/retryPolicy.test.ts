import { applyFailedAttempt, getRetryDelayMs, isDue } from './retryPolicy';

const NEW_STATE = {
  syncState: 'pending',
  failureReason: null,
  failedAttemptCount: 0,
  nextAttemptAt: 0,
};
const ATTEMPT = { failureReason: 'unreachable', isConnected: true, now: 0 };

describe('applyFailedAttempt', () => {
  it.each([
    [0, 60_000],
    [1, 300_000],
    [2, 1_800_000],
  ])('after %d earlier failures, retries in %d ms', (failedAttemptCount, nextAttemptAt) => {
    expect(applyFailedAttempt({ ...NEW_STATE, failedAttemptCount }, ATTEMPT)).toMatchObject({
      syncState: 'pending',
      nextAttemptAt,
    });
  });

  it('keeps an entry pending when its third retry fails offline', () => {
    const state = { ...NEW_STATE, failedAttemptCount: 3 };
    expect(applyFailedAttempt(state, { ...ATTEMPT, isConnected: false }).syncState).toBe('pending');
  });

  it('does not count an attempt made before nextAttemptAt', () => {
    const state = { ...NEW_STATE, failedAttemptCount: 1, nextAttemptAt: 60_000 };
    expect(applyFailedAttempt(state, ATTEMPT)).toEqual(state);
  });
});

describe('getRetryDelayMs', () => {
  it('returns null when every entry has failed', () => {
    expect(getRetryDelayMs([{ ...NEW_STATE, syncState: 'failed' }], 0)).toBeNull();
  });

  it('returns one minute for an entry that is still due', () => {
    expect(getRetryDelayMs([NEW_STATE], 5000)).toBe(60_000);
  });
});

it.each([
  [0, true],
  [1, false],
  [1_800_000, false],
  [1_800_001, true],
])('a pending entry whose nextAttemptAt is in %d ms is due: %s', (nextAttemptAt, expected) => {
  expect(isDue({ ...NEW_STATE, nextAttemptAt }, 0)).toBe(expected);
});
