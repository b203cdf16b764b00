import { withImportedBill, type ImportOutcome } from '@domain/billing/billBook';
import {
  billBookDocs,
  openBillBook,
} from '../../functions/src/billing/openBillBook';
import { Tx } from '../../functions/src/core/transact';
import { commitInBatches } from '../batches';
import { refuseProblems } from '../csv/problems';
import { groupBy } from '../groupBy';
import { printNote } from '../output';
import { tally } from '../tally';
import { readBills, type BillRow } from './readBills';

const WRITES_PER_BILL = 5;

type RowResult = ImportOutcome & { row: number };

/** One customer's rows. Their products share a ledger, so they take turns. */
async function putBills(tx: Tx, customerRows: BillRow[]) {
  const results: RowResult[] = [];
  for (const [number, rows] of groupBy(customerRows, r => r.bill.number)) {
    const opened = await openBillBook(
      tx,
      { uid: rows[0].uid, number },
      rows.map(({ bill }) => bill),
    );
    let { book } = opened;
    for (const { row, bill } of rows) {
      const { book: next, ...result } = withImportedBill(book, bill);
      book = next;
      results.push({ row, ...result });
    }
    opened.save(book);
  }
  return results;
}

async function putBatch(tx: Tx, customers: BillRow[][]) {
  // One round trip for the batch; each customer's first read is then answered by `tx`.
  await tx.read(
    ...customers
      .flat()
      .flatMap(({ uid, bill }) => billBookDocs(uid, bill.number)),
  );
  return Promise.all(customers.map(rows => putBills(tx, rows)));
}

const writesOf = (rows: BillRow[]) => rows.length * WRITES_PER_BILL;

/** What the import would do for each customer, in a `Tx` that is never committed. */
const rehearse = (customers: BillRow[][]) =>
  commitInBatches(customers, {
    progress: "customers' bills checked",
    writesOf,
    work: (_, batch) => putBatch(new Tx(), batch),
  });

const clashOf = (result: RowResult) =>
  result.outcome === 'clash'
    ? {
        row: result.row,
        column: 'period_start',
        cause: `is in the period of bill ${result.other.id}, and a product has one bill a period`,
      }
    : [];

const changesNothing = (results: RowResult[] = []) =>
  results.every(({ outcome }) => outcome === 'unchanged');

export async function importBills(text: string) {
  const { billRows, problems } = await readBills(text);
  const customers = [...groupBy(billRows, ({ uid }) => uid).values()];
  const rehearsed = await rehearse(customers);
  refuseProblems([...problems, ...rehearsed.flat().flatMap(clashOf)]);

  const changing = customers.filter((_, at) => !changesNothing(rehearsed[at]));
  const committed = await commitInBatches(changing, {
    progress: "customers' bills imported",
    writesOf,
    work: putBatch,
  });
  const results = [...rehearsed.filter(changesNothing), ...committed].flat();
  for (const result of results) {
    if ('other' in result) {
      const { id, status } = result.other;
      printNote(
        `row ${result.row}: not imported, because the period's bill ${id} is ${status}`,
      );
    }
  }
  return tally(
    ['added', 'updated', 'unchanged', 'skipped'],
    results.map(result => ('other' in result ? 'skipped' : result.outcome)),
  );
}
