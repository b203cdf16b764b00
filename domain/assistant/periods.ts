import { cycleOn } from '../line/cycle';
import { meterKindsOf } from '../line/meters';
import type { UsageMonth } from '../line/collections';
import type { Product } from '../line/product';
import { sumOf } from '../sum';
import { productRefSchema } from '../support/thread';
import { addDays, addMonths, type Day } from '../time';
import type { Answer } from './answer';
import type { Days, Period, Question } from './question';

const monthOf = (day: Day, monthsAway: number): Days => ({
  from: addMonths(day, monthsAway, 1),
  to: addDays(addMonths(day, monthsAway + 1, 1), -1),
});

/** The days that a question about payments means, or null for the latest payment. */
export function paymentDaysOf(
  period: Exclude<Period, 'future' | 'unclear'> | null,
  today: Day,
) {
  if (period === 'thisMonth' || period === 'previous') {
    return monthOf(today, period === 'previous' ? -1 : 0);
  }
  return period === 'latest' ? null : period;
}

export function previousCycle({ cycle }: Product): Days {
  const to = addDays(cycle.startsOn, -1);
  return { from: cycleOn(to, cycle.anchorDay).startsOn, to };
}

const MEASURE_OF = { data: 'dataMB', minutes: 'minutes', sms: 'sms' } as const;

export function usedInAnswer(
  product: Product,
  days: Days,
  months: readonly UsageMonth[],
  measure: Question['measure'],
): Answer {
  const reported = months
    .flatMap(month => Object.entries(month.days))
    .filter(([day]) => day >= days.from && day <= days.to);
  const kinds = meterKindsOf(product);
  return {
    kind: 'usedIn',
    product: productRefSchema.parse(product),
    days,
    reportedDays: reported.length,
    used: (measure && kinds.includes(measure) ? [measure] : kinds).map(
      kind => ({
        kind,
        used: sumOf(reported, ([, used]) => used[MEASURE_OF[kind]]),
        limit: null,
      }),
    ),
  };
}
