import fc from 'fast-check';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/time';

const between = (min: number, max: number) => fc.integer({ min, max });
const sometimes = (arbitrary: fc.Arbitrary<number>) =>
  fc.option(arbitrary, { freq: 2 });

const step = (weight: number, kind: string, fields = {}) => ({
  weight,
  arbitrary: fc.record({
    kind: fc.constant(kind),
    /** They choose the lines, or the earlier transfer or call. */
    picks: fc.tuple(fc.nat(), fc.nat(), fc.nat()),
    ...fields,
  }),
});

/** Mostly minutes pass, so that undo windows are hit and daily limits are reached. */
const anyStep = (longWaits: number) =>
  fc.oneof(
    step(220, 'send', { gb: between(1, 3) }),
    step(220, 'request', { gb: between(1, 4) }),
    step(80, 'accept', { gb: sometimes(between(1, 3)) }),
    step(30, 'decline'),
    step(30, 'cancel'),
    step(80, 'undo'),
    step(80, 'repeat'),
    step(20, 'limits', {
      edit: fc.record({
        reserveGB: sometimes(between(1, 6)),
        cycleCapGB: sometimes(between(5, 200)),
        takesRequests: between(0, 7).map(Boolean),
      }),
    }),
    step(100, 'use', { mb: between(1, 400) }),
    step(12, 'package', {
      dataMB: between(300, 4000),
      validityDays: between(1, 7),
    }),
    step(2, 'trial'),
    step(120, 'wait', { ms: between(1, 4 * MINUTE_MS) }),
    step(longWaits, 'wait', { ms: between(HOUR_MS, 2 * DAY_MS + HOUR_MS) }),
  );

export const seededSteps = ({ seed, steps, longWaits = 4 }) =>
  fc.sample(anyStep(longWaits), { seed, numRuns: steps, unbiased: true });
