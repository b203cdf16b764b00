import { clockOffsetMs } from './clockOffset';

const SLOW_READING = { askedAtMs: 1000, answeredAtMs: 6000, serverMs: 61_000 };

test.each([
  ['a first reading counts from the reply', 0, 55_000],
  ['a slow reply does not spoil a good measure', 59_900, 59_900],
  ['a clock that was set forward is measured anew', 90_000, 55_000],
  ['a clock that was set back is measured anew', 10_000, 55_000],
])('%s', (_, knownMs, offsetMs) => {
  expect(clockOffsetMs(knownMs, SLOW_READING)).toBe(offsetMs);
});
