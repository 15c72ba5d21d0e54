import type { Clock } from './PlatformServices';

export const systemClock: Clock = {
  getTime: () => Date.now(),
  // Negation would give -0 in UTC, which Firestore stores as a double and the rules refuse.
  getUtcOffsetMinutes: (time) => 0 - new Date(time).getTimezoneOffset(),
  setTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
