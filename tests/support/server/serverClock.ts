import type { Clock } from '../../../src/platform/PlatformServices';

let serverClock: Clock | null = null;

afterEach(() => {
  serverClock = null;
});

/** Until the test ends, in-process callables take `now` from `clock`. The rules use the real time. */
export function setServerClock(clock: Clock) {
  serverClock = clock;
}

export function getServerTime() {
  return serverClock?.getTime() ?? Date.now();
}
