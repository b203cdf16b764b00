import {
  addDays,
  dayOf,
  dayOfMonth,
  laterDay,
  startOfDayMs,
  type Day,
} from '../time';
import { handedOverOn } from './closeLine';
import { billedUntil, cycleOn, planStateOf } from './cycle';
import { editingGrants } from './holdings';
import { firstCycle, type Opening } from './newLine';
import { post, TIME_PASSES } from './post';
import { isPrepaid, MEASURES, type Line, type Plan } from './product';
import { grantPlan, startFirstCycle } from './renewal';

const SHORTEST_CYCLE_DAYS = 28;

/** The line on another cycle, with the data that lasted until its renewal lasting until that one's. */
function onCycle(line: Line, cycle: Line['cycle']): Line {
  const edit = editingGrants(grant =>
    (grant.kind === 'plan' || grant.kind === 'trial') &&
    grant.expiresAtMs > line.asOfMs
      ? { ...grant, expiresAtMs: startOfDayMs(cycle.renewsOn) }
      : grant,
  );
  return post({ ...line, cycle }, TIME_PASSES, { edit });
}

function withFirstCycle(upcoming: Line, start: Day): Line {
  const today = dayOf(upcoming.asOfMs);
  const cycle = firstCycle(start, today);
  const line = { ...onCycle(upcoming, cycle), billedFrom: cycle.renewsOn };
  return start > today
    ? line
    : startFirstCycle(
        isPrepaid(line)
          ? line
          : {
              ...line,
              billedFrom: laterDay(cycle.startsOn, handedOverOn(line) ?? ''),
            },
        { kind: 'renewal' },
      );
}

/** The current cycle runs on to a new day of the month. Cut short, it would be billed in full. */
function withCycleStart(line: Line, start: Day): Line {
  const { cycle } = line;
  if (planStateOf(line) === 'upcoming') {
    return start === cycle.renewsOn ? line : withFirstCycle(line, start);
  }
  // 28 February is a start of a cycle on the 31st, too.
  if (cycleOn(start, cycle.anchorDay).startsOn === start) {
    return line;
  }
  const { anchorDay, renewsOn } = cycleOn(
    laterDay(
      dayOf(line.asOfMs),
      addDays(cycle.startsOn, SHORTEST_CYCLE_DAYS - 1),
    ),
    dayOfMonth(start),
  );
  return onCycle(line, { ...cycle, anchorDay, renewsOn });
}

function withType(line: Line, type: Line['type']): Line {
  const today = dayOf(line.asOfMs);
  if (isPrepaid(line) === isPrepaid({ type })) {
    return { ...line, type };
  }
  if (isPrepaid({ type })) {
    return { ...billedUntil(line, addDays(today, 1)), type };
  }
  const billed = {
    ...line,
    type,
    billedFrom: laterDay(line.billedFrom, today),
  };
  return planStateOf(line) === 'unpaid'
    ? grantPlan(billed, { kind: 'renewal' }, today)
    : billed;
}

const termsOf = (plan: Plan) =>
  JSON.stringify([
    plan.name,
    plan.priceCents,
    MEASURES.map(measure => plan.unlimited?.includes(measure) || plan[measure]),
  ]);

/** A plan that has started changes at the next renewal. */
const withPlan = (line: Line, plan: Plan): Line =>
  planStateOf(line) === 'upcoming'
    ? { ...line, plan }
    : { ...line, nextPlan: termsOf(plan) === termsOf(line.plan) ? null : plan };

/**
 * A line that stays with its holder on the carrier's new terms. Its balance and
 * data are kept. One that turns prepaid has its days so far left in `unbilled`.
 */
export const reviseLine = (
  line: Line,
  {
    type,
    plan,
    status,
    cycleStart,
  }: Pick<Opening, 'type' | 'plan' | 'cycleStart'> &
    Partial<Pick<Opening, 'status'>>,
): Line => ({
  ...withCycleStart(withType(withPlan(line, plan), type), cycleStart),
  status: status ?? line.status,
});
