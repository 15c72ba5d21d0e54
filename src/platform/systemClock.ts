import type { Clock } from './PlatformServices';

export const systemClock: Clock = {
  getTime: () => Date.now(),
  setTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
