import { isDeepStrictEqual } from 'node:util';
import { partsAt } from '@domain/line/allowance';
import { cycleOn, cyclePart } from '@domain/line/cycle';
import { newLine } from '@domain/line/newLine';
import { isPrepaid, type Line, type Plan } from '@domain/line/product';
import { addDays, dayOf, dayOfMonth, type Day } from '@domain/time';
import type { ProductRow } from './readProducts';

const SHORTEST_CYCLE_DAYS = 28;

const planOf = (row: ProductRow): Plan => ({
  name: row.plan,
  priceCents: row.price,
  dataMB: row.data_mb ?? 0,
  minutes: row.minutes ?? 0,
  sms: row.sms ?? 0,
});

export const openedLine = (
  row: ProductRow,
  owner: Line['owner'],
  nowMs: number,
) =>
  newLine(
    {
      number: row.number,
      type: row.type,
      status: row.status ?? 'active',
      plan: planOf(row),
      balanceCents: row.balance ?? 0,
      owner,
    },
    dayOfMonth(row.cycle_start),
    nowMs,
  );

/** The current cycle runs on to a new day of the month. Cut short, it would be billed in full. */
function withCycleStart(line: Line, start: Day, nowMs: number): Line {
  // 28 February is a start of a cycle on the 31st, too.
  if (cycleOn(start, line.cycle.anchorDay).startsOn === start) {
    return line;
  }
  const today = dayOf(nowMs);
  const soonestEnd = addDays(line.cycle.startsOn, SHORTEST_CYCLE_DAYS - 1);
  const { anchorDay, renewsOn } = cycleOn(
    today > soonestEnd ? today : soonestEnd,
    dayOfMonth(start),
  );
  const cycle = { ...line.cycle, anchorDay, renewsOn };
  const parts = line.parts.map(part =>
    part.kind === 'plan' || part.kind === 'trial'
      ? cyclePart(part.kind, part.remainingMB, cycle)
      : part,
  );
  return { ...line, cycle, parts: partsAt(parts, nowMs) };
}

/** A line (as of `nowMs`) that stays with its owner. Its balance and allowance are kept. */
export function revisedLine(line: Line, row: ProductRow, nowMs: number): Line {
  // The cycle that began as prepaid has been paid for already.
  const plan =
    isPrepaid(line) && !isPrepaid(row)
      ? { ...line.plan, priceCents: 0 }
      : line.plan;
  return {
    ...withCycleStart(line, row.cycle_start, nowMs),
    type: row.type,
    status: row.status ?? line.status,
    plan,
    nextPlan: isDeepStrictEqual(planOf(row), plan) ? null : planOf(row),
  };
}
