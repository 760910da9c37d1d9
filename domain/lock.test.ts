import { waitLeft } from './lock';
import { DAY, HOUR, SECOND } from './time';

test.each([
  [4, 0],
  [5, 30 * SECOND],
  [6, 60 * SECOND],
  [50, HOUR]
])('%i wrong tries cause a lockout of %i ms', (wrongTries, expectedMs) => {
  expect(waitLeft({ wrongTries, lastTryAt: 0 }, 0)).toBe(expectedMs);
});

test('setting the clock back does not increase the remaining lockout', () => {
  expect(waitLeft({ wrongTries: 5, lastTryAt: DAY }, 0)).toBe(30 * SECOND);
});
