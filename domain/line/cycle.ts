import {
  addMonths,
  daysBetween,
  laterDay,
  startOfDayMs,
  type Day,
} from '../time';
import { MB_PER_GB } from '../units';
import type { Part } from './allowance';
import { isPrepaid, type Product } from './product';

type Cycle = Product['cycle'];

export const trialPolicy = { dataMB: 10 * MB_PER_GB, months: 3 } as const;

/** The unused cycle that contains `day`. */
export function cycleOn(day: Day, anchorDay: number): Cycle {
  const inThisMonth = addMonths(day, 0, anchorDay);
  const startsOn =
    inThisMonth <= day ? inThisMonth : addMonths(day, -1, anchorDay);
  return {
    anchorDay,
    startsOn,
    renewsOn: addMonths(startsOn, 1, anchorDay),
    planFrom: startsOn,
    usedMB: 0,
    overageMB: 0,
    usedMinutes: 0,
    usedSms: 0,
    sentMB: 0,
    receivedMB: 0,
    sentWithinMB: 0,
    receivedWithinMB: 0,
  };
}

/** `unpaid`: a prepaid balance was short at the renewal. `upcoming`: the first cycle starts on `renewsOn`. */
export function planStateOf({ cycle }: Pick<Product, 'cycle'>) {
  if (cycle.planFrom === null) {
    return 'unpaid';
  }
  return cycle.planFrom === cycle.renewsOn ? 'upcoming' : 'running';
}

/** The part of a cycle's amount that falls on the days from `from` up to, and not including, `until`. */
export const prorated = (
  amount: number,
  cycle: Cycle,
  from: Day,
  until = cycle.renewsOn,
) =>
  Math.round(
    (amount * daysBetween(from, until)) /
      daysBetween(cycle.startsOn, cycle.renewsOn),
  );

/** Data that lasts until the cycle renews. */
export const cyclePart = (
  kind: 'plan' | 'trial',
  remainingMB: number,
  cycle: Cycle,
): Part => ({ kind, remainingMB, expiresAtMs: startOfDayMs(cycle.renewsOn) });

/** Lists for billing the cycle's days before `until` that nobody has been charged for. */
export function billedUntil<P extends Product>(line: P, until: Day): P {
  const { cycle, plan } = line;
  const startsOn = laterDay(line.billedFrom, cycle.startsOn);
  if (isPrepaid(line) || startsOn >= until) {
    return line;
  }
  const priceCents = prorated(plan.priceCents, cycle, startsOn, until);
  return {
    ...line,
    billedFrom: until,
    unbilled: [
      ...line.unbilled,
      { startsOn, renewsOn: until, plan: { ...plan, priceCents } },
    ],
  };
}
