import {
  LONGEST_PERIOD_DAYS,
  type BillBook,
  type Period,
} from '@domain/billing/billBook';
import {
  billOwners,
  bills,
  charges,
  EMPTY_LEDGER,
  LEDGER_ID,
} from '@domain/billing/collections';
import { products } from '@domain/line/collections';
import { isPrepaid } from '@domain/line/product';
import { addDays } from '@domain/time';
import { firestore } from '../core/admin';
import type { Tx } from '../core/transact';

/** The ids of a product's bills that could overlap any of the periods. */
async function idsAround(uid: string, number: string, periods: Period[]) {
  const days = periods.flatMap(p => [p.periodStart, p.periodEnd]);
  const first = days.reduce((a, b) => (a < b ? a : b));
  const last = days.reduce((a, b) => (a > b ? a : b));
  const { docs } = await firestore()
    .collection(bills(uid).path)
    .where('number', '==', number)
    .where('periodEnd', '>=', first)
    .where('periodEnd', '<=', addDays(last, LONGEST_PERIOD_DAYS))
    .select()
    .get();
  return docs.map(({ id }) => id);
}

/** Reads what decides whether one product can have these bills. `save` writes the book that results. */
export async function openBillBook(
  tx: Tx,
  { uid, number }: { uid: string; number: string },
  wanted: (Period & { id: string })[],
) {
  // A query guards nothing, so the ledger is read before it and written after.
  const ledgerDoc = charges(uid).doc(LEDGER_ID);
  const [ledger = EMPTY_LEDGER] = await tx.read(ledgerDoc);
  const ids = new Set([
    ...wanted.map(({ id }) => id),
    ...(await idsAround(uid, number, wanted)),
  ]);
  const otherLines = new Set(ledger.waiting.map(({ line }) => line));
  otherLines.delete(number);
  const [found, others] = await Promise.all([
    tx.read(...[...ids].map(bills(uid).doc)),
    tx.read(...[...otherLines].map(products(uid).doc)),
  ]);
  const book: BillBook = {
    bills: found.filter(bill => bill !== undefined),
    waiting: ledger.waiting,
    billedElsewhere: others.flatMap(other =>
      other && !isPrepaid(other) ? other.number : [],
    ),
  };

  function save({ bills: after, waiting }: BillBook) {
    const issued = after.filter(bill => !book.bills.includes(bill));
    for (const { id } of book.bills.filter(bill => !after.includes(bill))) {
      tx.remove(bills(uid).doc(id));
    }
    for (const bill of issued) {
      tx.put(bills(uid).doc(bill.id), bill);
      tx.put(billOwners().doc(bill.id), { uid, number });
    }
    if (issued.length > 0) {
      const billsIssued = ledger.billsIssued + issued.length;
      tx.put(ledgerDoc, { waiting, billsIssued });
    }
  }

  return { book, save };
}
