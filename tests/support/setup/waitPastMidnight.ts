import { setTimeout as sleep } from 'node:timers/promises';
import { getNextDayStart, MINUTE_MS, SECOND_MS, toDateKey } from '../../../src/domain/dates';

/** Longer than any native test file or browser test takes. */
const MIN_REMAINING_MS = 5 * MINUTE_MS;

export const MIDNIGHT_WAIT_TIMEOUT_MS = MIN_REMAINING_MS + MINUTE_MS;

/**
 * Waits for the next day in Japan if less than `MIN_REMAINING_MS` of this one remains. The emulators
 * use the real clock, so their date would otherwise change during a test.
 */
export async function waitPastMidnight() {
  const now = Date.now();
  const remainingMs = getNextDayStart(toDateKey(now)) - now;
  if (remainingMs < MIN_REMAINING_MS) await sleep(remainingMs + SECOND_MS);
}
