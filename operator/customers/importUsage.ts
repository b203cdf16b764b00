import { lines } from '@domain/line/collections';
import { USAGE_OUTCOMES } from '@domain/line/usage';
import { dayOf } from '@domain/time';
import type { Tx } from '../../functions/src/core/transact';
import { recordUsage } from '../../functions/src/line/recordUsage';
import { commitInBatches, lookUp } from '../batches';
import { countCell, dayCell, numberCell, orEmpty } from '../csv/cells';
import { refuseProblems } from '../csv/problems';
import { readCsv, type RowOf } from '../csv/readCsv';
import { withoutRepeats } from '../csv/withoutRepeats';
import { groupBy } from '../groupBy';
import { tally } from '../tally';

const COLUMNS = {
  number: numberCell,
  date: dayCell,
  data_mb: orEmpty(countCell),
  minutes: orEmpty(countCell),
  sms: orEmpty(countCell),
};
type UsageRow = RowOf<typeof COLUMNS>;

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

const totalOf = (row: UsageRow) => ({
  day: row.date,
  dataMB: row.data_mb,
  minutes: row.minutes,
  sms: row.sms,
});

/** Loads a file of daily totals, and counts what became of its rows. */
export async function importUsage(text: string, nowMs: number) {
  async function work(tx: Tx, batch: [string, UsageRow[]][]) {
    const stored = await tx.read(...batch.map(([id]) => lines().doc(id)));
    const found = batch.flatMap(([, rows], index) =>
      stored[index]
        ? [{ line: stored[index], reports: rows.map(totalOf) }]
        : [],
    );
    return (await recordUsage(tx, found, nowMs)).flat();
  }

  return tally(
    USAGE_OUTCOMES,
    await commitInBatches(await readUsage(text, nowMs), {
      progress: 'lines imported',
      writesOf: ([, rows]) => 3 + 2 * rows.length,
      work,
    }),
  );
}
