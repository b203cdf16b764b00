import fc from 'fast-check';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/time';

const between = (min: number, max: number) => fc.integer({ min, max });
const sometimes = (arbitrary: fc.Arbitrary<number>) =>
  fc.option(arbitrary, { freq: 2 });
const mostly = (usual, rare) => fc.oneof({ weight: 9, arbitrary: usual }, rare);

const step = (weight: number, kind: string, fields = {}) => ({
  weight,
  arbitrary: fc.record({
    kind: fc.constant(kind),
    /** They choose the lines, or the earlier transfer, report or bill. */
    picks: fc.tuple(fc.nat(), fc.nat(), fc.nat()),
    ...fields,
  }),
});

/** Reports come late, in any order, twice and corrected. Some are too late to charge. */
const daysAgo = mostly(between(0, 4), between(5, 40));

const anyStep = (longWaits: number) =>
  fc.oneof(
    step(140, 'send', { gb: between(1, 3) }),
    step(90, 'request', { gb: between(1, 4) }),
    step(50, 'accept', { gb: sometimes(between(1, 3)) }),
    step(15, 'decline'),
    step(15, 'cancel'),
    step(60, 'undo'),
    step(40, 'giveBack'),
    step(40, 'repeat'),
    step(15, 'limits', {
      edit: fc.record({
        reserveGB: sometimes(between(1, 3)),
        cycleCapGB: sometimes(between(3, 40)),
        sendsTo: mostly(
          fc.constant('anyone'),
          fc.constantFrom('account', 'nobody'),
        ),
        takesRequests: between(0, 7).map(Boolean),
      }),
    }),
    step(25, 'standing', {
      gb: between(1, 2),
      when: fc.constantFrom('each_cycle', 'when_low'),
      timesACycle: between(1, 3),
    }),
    step(10, 'member', { ownSignIn: between(0, 3).map(Boolean) }),
    step(120, 'total', {
      daysAgo,
      dataMB: mostly(between(0, 2500), between(4000, 15_000)),
    }),
    step(80, 'session', {
      endedMsAgo: mostly(between(0, 6 * HOUR_MS), between(0, 3 * DAY_MS)),
      lastedMs: between(1, 30 * HOUR_MS),
      bytes: between(1, 2 ** 31 - 1),
    }),
    step(25, 'package', {
      dataMB: between(300, 4000),
      validityDays: between(1, 20),
      priceCents: between(1, 300_000),
    }),
    step(4, 'trial'),
    step(20, 'topUp', { pesos: between(500, 5000), onBill: fc.boolean() }),
    step(10, 'renewPlan'),
    step(15, 'adjust', {
      daysAgo: between(0, 5),
      amountCents: between(-300_000, 400_000),
    }),
    step(20, 'adjust', {
      daysAgo: between(0, 5),
      dataMB: between(-2000, 2000),
      lastsDays: between(0, 9),
    }),
    step(25, 'bill', {
      status: fc.constantFrom('paid', 'paid', 'reversed', 'unpaid', 'void'),
    }),
    step(6, 'handover', { balanceCents: between(0, 500_000) }),
    step(80, 'wait', { ms: between(1, 4 * MINUTE_MS) }),
    step(longWaits, 'wait', { ms: between(HOUR_MS, 7 * DAY_MS) }),
  );

/** With few long waits, undo windows are hit and daily limits are reached. With many, cycles renew. */
export const seededSteps = ({ seed, steps, longWaits }) =>
  fc.sample(anyStep(longWaits), { seed, numRuns: steps, unbiased: true });
