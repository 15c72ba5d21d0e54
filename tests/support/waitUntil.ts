import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;
const TIMEOUT_MS = 30_000;

/** Repeats `assertion` until it passes. For tests that do not load React Native. */
export async function waitUntil(assertion: () => unknown) {
  const deadline = performance.now() + TIMEOUT_MS;
  while (performance.now() < deadline) {
    try {
      return await assertion();
    } catch {
      await sleep(POLL_INTERVAL_MS);
    }
  }
  return assertion();
}
