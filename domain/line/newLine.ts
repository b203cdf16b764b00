import { newLedger } from '../books/ledger';
import { dayOf, dayOfMonth, laterDay, type Day } from '../time';
import { cycleOn } from './cycle';
import { post } from './post';
import { isPrepaid, type Line, type Product } from './product';
import { startFirstCycle } from './renewal';
import { newSharing } from './sharing';

export type Opening = Pick<
  Line,
  'number' | 'type' | 'plan' | 'balanceCents' | 'owner'
> & {
  status: 'active' | 'suspended';
  /** The first day of any of its cycles. If that is yet to come, the line starts then. */
  cycleStart: Day;
};

/** The cycle under way today or, for a line that starts later, the wait for its first. */
export function firstCycle(cycleStart: Day, today: Day): Product['cycle'] {
  const cycle = cycleOn(today, dayOfMonth(cycleStart));
  return cycleStart > today
    ? { ...cycle, startsOn: today, renewsOn: cycleStart, planFrom: cycleStart }
    : cycle;
}

/**
 * A line that starts clean. If the number had a line, pass it as `closeLine`
 * left it: the journal goes on, and late usage still finds its holder.
 */
export function newLine(
  { cycleStart, balanceCents, ...opening }: Opening,
  nowMs: number,
  closed?: Line,
): Line {
  const asOfMs = Math.max(nowMs, closed?.asOfMs ?? 0);
  const today = dayOf(asOfMs);
  const cycle = firstCycle(cycleStart, today);
  const { ledgers = [], seq = 0, unwritten = [] } = closed?.books ?? {};
  const ledger = newLedger(opening.owner.uid, closed ? asOfMs : 0);
  const isUpcoming = cycleStart > today;
  const usedTrial = closed?.owner.uid === opening.owner.uid && closed.trial;
  const firstDay = closed ? laterDay(today, closed.billedFrom) : cycle.startsOn;
  const line: Line = {
    ...opening,
    ...newSharing(today),
    ...(closed?.handover && { handover: closed.handover }),
    name: null,
    member: null,
    asOfMs,
    nextPlan: null,
    cycle,
    parts: [],
    owedMB: 0,
    balanceCents: 0,
    recentMB: {},
    trial: usedTrial ? { ...usedTrial, status: 'ended' } : null,
    // A prepaid line's cycle under way was paid for before it came here.
    billedFrom: isUpcoming || isPrepaid(opening) ? cycle.renewsOn : firstDay,
    unbilled: [],
    dueAtMs: null,
    books: { ledgers: [...ledgers, ledger], seq, unwritten },
  };
  const cause = { kind: 'opening', balanceCents } as const;
  return isUpcoming ? post(line, cause) : startFirstCycle(line, cause);
}
