import { type BillBook, type Period } from '@domain/billing/billBook';
import {
  billOwners,
  billPeriods,
  bills,
  charges,
  EMPTY_LEDGER,
  LEDGER_ID,
} from '@domain/billing/collections';
import { products } from '@domain/line/collections';
import { isPrepaid } from '@domain/line/product';
import type { Tx } from '../core/transact';

/** What `openBillBook` reads first, for a caller that batches its reads. */
export const billBookDocs = (uid: string, number: string) =>
  [charges(uid).doc(LEDGER_ID), billPeriods(uid).doc(number)] as const;

const overlap = (a: Period, b: Period) =>
  a.periodStart <= b.periodEnd && b.periodStart <= a.periodEnd;

/** Reads what decides whether one product can have these bills. `save` writes the book that results. */
export async function openBillBook(
  tx: Tx,
  { uid, number }: { uid: string; number: string },
  wanted: (Period & { id: string })[],
) {
  const [ledgerDoc, periodsDoc] = billBookDocs(uid, number);
  const [ledger = EMPTY_LEDGER, periods] = await tx.read(ledgerDoc, periodsDoc);
  const taken = new Map(periods?.taken.map(period => [period.id, period]));
  const nearby = [...taken.values()].filter(period =>
    wanted.some(bill => bill.id === period.id || overlap(bill, period)),
  );
  const otherLines = new Set(ledger.waiting.map(({ line }) => line));
  otherLines.delete(number);
  const [found, others] = await Promise.all([
    tx.read(...nearby.map(({ id }) => bills(uid).doc(id))),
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
      taken.delete(id);
    }
    for (const bill of issued) {
      const { id, periodStart, periodEnd } = bill;
      tx.put(bills(uid).doc(id), bill);
      tx.put(billOwners().doc(id), { uid, number });
      taken.set(id, { id, periodStart, periodEnd });
    }
    if (issued.length > 0) {
      tx.put(periodsDoc, { taken: [...taken.values()] });
      tx.put(ledgerDoc, { waiting });
    }
  }

  return { book, save };
}
