import { addDays, dayOf, type Day } from '../time';
import { take } from './allowance';
import type { Usage } from './collections';
import { FORECAST_DAYS } from './forecast';
import type { Product } from './product';

export const NO_USAGE: Usage = { dataMB: 0, minutes: 0, sms: 0 };

export interface DayReport {
  day: Day;
  totals: Usage;
  /** The highest totals reported for that day before. Only the excess is charged. */
  peak: Usage;
}

/** A line (as of `nowMs`) after the network reports one day's totals. */
export function withUsage<L extends Product>(
  line: L,
  { day, totals, peak }: DayReport,
  nowMs: number,
): L {
  const oldest = addDays(dayOf(nowMs), -FORECAST_DAYS);
  const recentMB = Object.fromEntries(
    Object.entries({ ...line.recentMB, [day]: totals.dataMB }).filter(
      ([usedOn]) => usedOn >= oldest,
    ),
  );
  const { cycle } = line;
  if (day < cycle.startsOn) {
    return { ...line, recentMB };
  }
  const excess = (key: keyof Usage) => Math.max(0, totals[key] - peak[key]);
  const { left, shortMB } = take(line.parts, excess('dataMB'));
  return {
    ...line,
    recentMB,
    parts: left,
    cycle: {
      ...cycle,
      usedMB: cycle.usedMB + excess('dataMB') - shortMB,
      overageMB: cycle.overageMB + shortMB,
      usedMinutes: cycle.usedMinutes + excess('minutes'),
      usedSms: cycle.usedSms + excess('sms'),
    },
  };
}
