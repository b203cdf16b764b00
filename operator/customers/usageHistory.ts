import { isDeepStrictEqual } from 'node:util';
import {
  usageMonths,
  type Usage,
  type UsageMonth,
} from '@domain/line/collections';
import type { Line } from '@domain/line/product';
import { NO_USAGE } from '@domain/line/usage';
import type { Day } from '@domain/time';

const combine = (
  a: Usage,
  b: Usage,
  by: (a: number, b: number) => number,
): Usage => ({
  dataMB: by(a.dataMB, b.dataMB),
  minutes: by(a.minutes, b.minutes),
  sms: by(a.sms, b.sms),
});

export const monthOf = (day: Day) => day.slice(0, 7);

export const monthDocOf = ({ owner, number }: Line, day: Day) =>
  usageMonths(owner.uid).doc(`${number}_${monthOf(day)}`);

export const emptyMonth = ({ number }: Line, day: Day): UsageMonth => ({
  number,
  month: monthOf(day),
  days: {},
  peaks: {},
});

/** The highest totals yet seen for a day. */
export const peakOn = (day: Day, month: UsageMonth | undefined) =>
  month?.peaks[day] ?? month?.days[day] ?? NO_USAGE;

export function withDay(month: UsageMonth, day: Day, totals: Usage) {
  const peak = combine(peakOn(day, month), totals, Math.max);
  const peaks = { ...month.peaks, [day]: peak };
  if (isDeepStrictEqual(peak, totals)) {
    delete peaks[day];
  }
  return { ...month, days: { ...month.days, [day]: totals }, peaks };
}

export const usedByEarlierOwners = (day: Day, { handover }: Line) =>
  handover?.day === day ? handover.used : NO_USAGE;

export const handoverOn = (
  day: Day,
  line: Line,
  month: UsageMonth | undefined,
): Line['handover'] => ({
  day,
  used: combine(
    usedByEarlierOwners(day, line),
    peakOn(day, month),
    (earlier, own) => earlier + own,
  ),
});
