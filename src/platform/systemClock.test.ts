import { systemClock } from './systemClock';

jest.useFakeTimers();

it.each([
  [0, 999],
  [1, 1000],
])('fires a 1000 ms timer %i times after %i ms', (expectedCount, elapsedMs) => {
  const callback = jest.fn();
  systemClock.setTimer(callback, 1000);

  jest.advanceTimersByTime(elapsedMs);

  expect(callback).toHaveBeenCalledTimes(expectedCount);
});

it('does not fire a cancelled timer', () => {
  const callback = jest.fn();
  const cancelTimer = systemClock.setTimer(callback, 1000);

  cancelTimer();
  jest.runAllTimers();

  expect(callback).not.toHaveBeenCalled();
});

it.each([
  [-540, 540],
  [600, -600],
  [0, 0],
])('converts a getTimezoneOffset() of %i to a UTC offset of %i', (timezoneOffset, expected) => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValueOnce(timezoneOffset);

  expect(systemClock.getUtcOffsetMinutes(0)).toBe(expected);
});
