import type { UsageMonth } from '../line/collections';
import type { Meter } from '../line/meters';
import { addMonths, dayOf, type Day } from '../time';

export const HISTORY_MONTHS = 6;

export interface MonthTotal {
  startsOn: Day;
  /** Null when the network reported nothing for the month. */
  total: number | null;
}

const sum = (values: number[]) => values.reduce((a, b) => a + b, 0);

/** The last calendar months, oldest first, ending with the one under way. */
export function monthTotals(
  reported: readonly UsageMonth[],
  kind: Meter['kind'],
  nowMs: number,
): MonthTotal[] {
  const field = kind === 'data' ? 'dataMB' : kind;
  return Array.from({ length: HISTORY_MONTHS }, (_, index) => {
    const startsOn = addMonths(dayOf(nowMs), index + 1 - HISTORY_MONTHS, 1);
    const days = reported.find(({ month }) => startsOn.startsWith(month))?.days;
    return {
      startsOn,
      total: days ? sum(Object.values(days).map(day => day[field])) : null,
    };
  });
}

/** Leaves out the month under way, which would drag it down. */
export function monthlyAverage(months: readonly MonthTotal[]) {
  const totals = months.slice(0, -1).flatMap(({ total }) => total ?? []);
  return totals.length > 0 ? Math.round(sum(totals) / totals.length) : null;
}
