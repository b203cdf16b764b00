import { lines, usageMonths } from '@domain/line/collections';
import type { Usage } from '@domain/line/product';
import type { UsageReport } from '@domain/line/usage';
import { NO_USAGE } from '@domain/line/usageBook';
import { addMonths, dayOf } from '@domain/time';
import { BYTES_PER_MB } from '@domain/units';
import { transact } from '../functions/src/core/transact';
import { recordUsage } from '../functions/src/line/recordUsage';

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
    });
  });

/** The network reports usage of a stored line. Gives the outcome. */
export const reportUsage = (
  number: string,
  report: UsageReport,
  nowMs: number,
) =>
  transact(async tx => {
    const [line] = await tx.read(lines().doc(number));
    const outcomes = await recordUsage(
      tx,
      [{ line: line!, reports: [report] }],
      nowMs,
    );
    return outcomes.flat()[0];
  });

/** A stored line uses data in an instant, and the network reports it at once. */
export const spendData = (number: string, mb: number, nowMs = Date.now()) =>
  reportUsage(
    number,
    {
      id: 'session',
      fromMs: Infinity,
      toMs: Infinity,
      bytes: mb * BYTES_PER_MB,
    },
    nowMs,
  );
