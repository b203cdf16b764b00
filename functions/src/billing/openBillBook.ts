import { isDeepStrictEqual } from 'node:util';
import {
  getsBills,
  type BillBook,
  type Period,
} from '@domain/billing/billBook';
import {
  billOwners,
  billPeriods,
  bills,
  charges,
  EMPTY_LEDGER,
  LEDGER_ID,
} from '@domain/billing/collections';
import { products } from '@domain/line/collections';
import type { Tx } from '../core/transact';

/** One customer's product, and the bills that it may get. */
interface Enquiry {
  uid: string;
  number: string;
  wanted: (Period & { id: string })[];
}

const indexDocs = ({ uid, number }: Enquiry) =>
  [charges(uid).doc(LEDGER_ID), billPeriods(uid).doc(number)] as const;

const overlap = (a: Period, b: Period) =>
  a.periodStart <= b.periodEnd && b.periodStart <= a.periodEnd;

async function readIndex(tx: Tx, enquiry: Enquiry) {
  const { uid, number, wanted } = enquiry;
  const [{ waiting } = EMPTY_LEDGER, periods] = await tx.read(
    ...indexDocs(enquiry),
  );
  const taken = periods?.taken ?? [];
  const nearby = taken.filter(one => wanted.some(bill => overlap(bill, one)));
  const ids = new Set([...nearby, ...wanted].map(({ id }) => id));
  const otherLines = new Set(waiting.map(({ line }) => line));
  otherLines.delete(number);
  return {
    waiting,
    taken,
    billDocs: [...ids].map(bills(uid).doc),
    productDocs: [...otherLines].map(products(uid).doc),
  };
}

/** Reads in two round trips all that `openBillBook` will need for each of these. */
export async function readBillBooks(tx: Tx, enquiries: Enquiry[]) {
  await tx.read(...enquiries.flatMap(indexDocs));
  const indexes = await Promise.all(enquiries.map(one => readIndex(tx, one)));
  await tx.read(
    ...indexes.flatMap(index => [...index.billDocs, ...index.productDocs]),
  );
}

/** Reads what decides whether one product can have these bills. `save` writes the book that results. */
export async function openBillBook(tx: Tx, enquiry: Enquiry) {
  const { uid, number } = enquiry;
  const [ledgerDoc, periodsDoc] = indexDocs(enquiry);
  const index = await readIndex(tx, enquiry);
  const [found, others] = await Promise.all([
    tx.read(...index.billDocs),
    tx.read(...index.productDocs),
  ]);
  const book: BillBook = {
    bills: found.filter(bill => bill !== undefined),
    waiting: index.waiting,
    billedElsewhere: others.flatMap(other =>
      other && getsBills(other) ? other.number : [],
    ),
  };

  function save({ bills: after, waiting }: BillBook) {
    const taken = new Map(index.taken.map(period => [period.id, period]));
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
    }
    if (!isDeepStrictEqual(waiting, book.waiting)) {
      tx.put(ledgerDoc, { waiting });
    }
  }

  return { book, save };
}
