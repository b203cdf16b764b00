import { newSharing } from './sharing';
import { dayOf, startOfDayMs } from '../time';
import { partsAt } from './allowance';
import { cycleOn, cyclePart } from './cycle';
import type { Line } from './product';

type Opening = Pick<
  Line,
  'number' | 'type' | 'status' | 'plan' | 'balanceCents' | 'owner'
>;

/** A line with no past, holding the whole allowance of its current cycle. */
export function newLine(
  opening: Opening,
  anchorDay: number,
  nowMs: number,
): Line {
  const today = dayOf(nowMs);
  const cycle = cycleOn(today, anchorDay);
  return {
    ...opening,
    nextPlan: null,
    cycle,
    parts: partsAt([cyclePart('plan', opening.plan.dataMB, cycle)], nowMs),
    recentMB: {},
    trial: null,
    unbilled: [],
    dueAtMs: startOfDayMs(cycle.renewsOn),
    ...newSharing(today),
  };
}
