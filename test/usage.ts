import { usageMonths, type Usage } from '@domain/line/collections';
import { NO_USAGE } from '@domain/line/usage';
import { addMonths, dayOf } from '@domain/time';
import { transact } from '../functions/src/core/transact';

/** A month of a line's history, all used on its first day. */
export const seedUsageMonth = (
  { uid, number }: { uid: string; number: string },
  monthsAgo: number,
  used: Partial<Usage>,
) =>
  transact(async tx => {
    const day = addMonths(dayOf(Date.now()), -monthsAgo, 1);
    const month = day.slice(0, 7);
    tx.put(usageMonths(uid).doc(`${number}_${month}`), {
      number,
      month,
      days: { [day]: { ...NO_USAGE, ...used } },
      peaks: {},
    });
  });
