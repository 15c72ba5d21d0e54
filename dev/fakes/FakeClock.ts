import type { EpochMs } from '../../src/domain/dates';
import type { Clock } from '../../src/platform/PlatformServices';
import type { Unsubscribe } from '../../src/platform/Unsubscribe';

interface Timer {
  dueAt: EpochMs;
  callback: () => void;
}

/** A clock that changes only through `setTime` and `advanceTime`. */
export class FakeClock implements Clock {
  /** Japan time, unless a test assigns another offset. */
  utcOffsetMinutes = 540;
  private time: EpochMs = Date.now();
  private readonly timers = new Set<Timer>();

  getTime(): EpochMs {
    return this.time;
  }

  getUtcOffsetMinutes(): number {
    return this.utcOffsetMinutes;
  }

  setTimer(callback: () => void, delayMs: number): Unsubscribe {
    const timer = { dueAt: this.time + delayMs, callback };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  /** Fires no timer, like time that passes while the app is suspended. */
  setTime(time: EpochMs): void {
    this.time = time;
  }

  advanceTime(durationMs: number): void {
    this.time += durationMs;
    for (const timer of [...this.timers]) {
      if (timer.dueAt <= this.time && this.timers.delete(timer)) timer.callback();
    }
  }
}
