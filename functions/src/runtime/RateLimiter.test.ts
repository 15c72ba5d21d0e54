import { DAY_MS, SECOND_MS } from '../../../src/domain/dates';
import { RateLimiter } from './RateLimiter';

let limiter: RateLimiter;

beforeEach(() => {
  limiter = new RateLimiter();
});

it.each([
  [25, 5055],
  [335, 377],
  [2000, 63],
])('at one call a second for a day, allows a cost of %d %d times', (cost, expected) => {
  let allowedCount = 0;
  for (let now = 0; now < DAY_MS; now += SECOND_MS) {
    if (limiter.tryConsumeTokens('user', cost, now)) allowedCount += 1;
  }
  expect(allowedCount).toBe(expected);
});

it('limits each user separately', () => {
  limiter.tryConsumeTokens('other', 40_000, 0);
  expect(limiter.tryConsumeTokens('user', 25, 0)).toBe(true);
});

it('removes no tokens when now moves backwards', () => {
  limiter.tryConsumeTokens('user', 25, 100 * DAY_MS);
  expect(limiter.tryConsumeTokens('user', 25, 0)).toBe(true);
});

it('keeps the bucket of a looping user while 20,000 other users call', () => {
  limiter.tryConsumeTokens('user', 40_000, 0);
  const results = Array.from({ length: 20_000 }, (_, index) => {
    limiter.tryConsumeTokens(`other-${index}`, 25, 0);
    return limiter.tryConsumeTokens('user', 25, 0);
  });
  expect(new Set(results)).toEqual(new Set([false]));
});
