import { isDeepStrictEqual } from 'node:util';
import { lines, type Usage } from '@domain/line/collections';
import { lineAt } from '@domain/line/lineAt';
import type { Line } from '@domain/line/product';
import { NO_USAGE, withUsage } from '@domain/line/usage';
import { dayOf } from '@domain/time';
import type { Tx } from '../../functions/src/core/transact';
import { putLine } from '../../functions/src/line/lineStore';
import { commitInBatches, lookUp } from '../batches';
import { countCell, dayCell, numberCell, orEmpty } from '../csv/cells';
import { refuseProblems } from '../csv/problems';
import { readCsv, type RowOf } from '../csv/readCsv';
import { withoutRepeats } from '../csv/withoutRepeats';
import { groupBy } from '../groupBy';
import { tally } from '../tally';
import {
  emptyMonth,
  monthDocOf,
  monthOf,
  peakOn,
  usedByEarlierOwners,
  withDay,
} from './usageHistory';

const COLUMNS = {
  number: numberCell,
  date: dayCell,
  data_mb: orEmpty(countCell),
  minutes: orEmpty(countCell),
  sms: orEmpty(countCell),
};
type UsageRow = RowOf<typeof COLUMNS>;

const OUTCOMES = ['recorded', 'unchanged', 'beforeHandover'] as const;
type Outcome = (typeof OUTCOMES)[number];

/** The owner's totals for a row's day. An empty cell keeps what was reported before. */
function totalsOf(row: UsageRow, line: Line, before = NO_USAGE): Usage {
  const earlier = usedByEarlierOwners(row.date, line);
  const own = (key: keyof Usage, total: number | null) =>
    total === null ? before[key] : Math.max(0, total - earlier[key]);
  return {
    dataMB: own('dataMB', row.data_mb),
    minutes: own('minutes', row.minutes),
    sms: own('sms', row.sms),
  };
}

async function readUsage(text: string, nowMs: number) {
  const { rows, problems } = withoutRepeats(
    readCsv(text, COLUMNS),
    ({ number, date }) => `number ${number} and date ${date}`,
  );
  const byNumber = groupBy(rows, ({ number }) => number);
  const known = await lookUp(lines(), byNumber.keys(), () => true);
  const today = dayOf(nowMs);
  for (const { row, number, date } of rows) {
    if (!known.has(number)) {
      const cause = `"${number}" is not a product: import products first`;
      problems.push({ row, column: 'number', cause });
    }
    if (date > today) {
      const cause = `${date} is in the future: today is ${today} in Buenos Aires`;
      problems.push({ row, column: 'date', cause });
    }
  }
  refuseProblems(problems);
  return [...byNumber];
}

async function saveUsage(
  tx: Tx,
  stored: Line,
  rows: UsageRow[],
  nowMs: number,
) {
  const before = lineAt(stored, nowMs);
  let line = before;
  const outcomes: Outcome[] = [];
  for (const row of rows) {
    const day = row.date;
    const doc = monthDocOf(line, day);
    const [month = emptyMonth(line, day)] = await tx.read(doc);
    const totals = totalsOf(row, line, month.days[day]);
    if (line.handover && day < line.handover.day) {
      outcomes.push('beforeHandover');
    } else if (isDeepStrictEqual(totals, month.days[day])) {
      outcomes.push('unchanged');
    } else {
      line = withUsage(line, { day, totals, peak: peakOn(day, month) }, nowMs);
      tx.put(doc, withDay(month, day, totals));
      outcomes.push('recorded');
    }
  }
  if (!isDeepStrictEqual(line, before)) {
    putLine(tx, line);
  }
  return outcomes;
}

/** Loads a file of daily totals, and counts what became of its rows. */
export async function importUsage(text: string, nowMs: number) {
  async function work(tx: Tx, batch: [string, UsageRow[]][]) {
    const stored = await tx.read(...batch.map(([id]) => lines().doc(id)));
    const found = batch.flatMap(([, rows], index) =>
      stored[index] ? [{ line: stored[index], rows }] : [],
    );
    // One round trip for the batch; each row's read is then answered by `tx`.
    await tx.read(
      ...found.flatMap(({ line, rows }) =>
        rows.map(({ date }) => monthDocOf(line, date)),
      ),
    );
    const outcomes = await Promise.all(
      found.map(({ line, rows }) => saveUsage(tx, line, rows, nowMs)),
    );
    return outcomes.flat();
  }

  return tally(
    OUTCOMES,
    await commitInBatches(await readUsage(text, nowMs), {
      progress: 'lines imported',
      writesOf: ([, rows]) => 2 + groupBy(rows, row => monthOf(row.date)).size,
      work,
    }),
  );
}
