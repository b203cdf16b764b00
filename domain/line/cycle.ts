import { addMonths, startOfDayMs, type Day } from '../time';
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
    usedMB: 0,
    overageMB: 0,
    usedMinutes: 0,
    usedSms: 0,
    sentMB: 0,
    receivedMB: 0,
  };
}

/** Data that lasts until the cycle renews. */
export const cyclePart = (
  kind: 'plan' | 'trial',
  remainingMB: number,
  cycle: Cycle,
): Part => ({ kind, remainingMB, expiresAtMs: startOfDayMs(cycle.renewsOn) });

function nextTrialMonth(trial: Product['trial']): Product['trial'] {
  if (trial?.status !== 'active') {
    return trial;
  }
  const monthsUsed = trial.monthsUsed + 1;
  const status = monthsUsed < trialPolicy.months ? 'active' : 'ended';
  return { ...trial, monthsUsed, status };
}

/** The line at the start of its next cycle. */
export function renew<L extends Product>(line: L): L {
  const { startsOn, renewsOn, anchorDay } = line.cycle;
  const cycle = cycleOn(renewsOn, anchorDay);
  const plan = line.nextPlan ?? line.plan;
  const trial = nextTrialMonth(line.trial);
  const parts = [...line.parts, cyclePart('plan', plan.dataMB, cycle)];
  if (trial?.status === 'active') {
    parts.push(cyclePart('trial', trialPolicy.dataMB, cycle));
  }
  const unbilled = isPrepaid(line)
    ? line.unbilled
    : [...line.unbilled, { startsOn, renewsOn, plan: line.plan }];
  return { ...line, cycle, plan, nextPlan: null, trial, parts, unbilled };
}
