import { randomUUID } from 'node:crypto';
import { totalCents, type Bill, type TopUpCharge } from '@domain/billing/bill';
import { topUpsBill } from '@domain/billing/billBook';
import {
  billOwners,
  bills,
  charges,
  EMPTY_LEDGER,
  LEDGER_ID,
} from '@domain/billing/collections';
import { dayOf } from '@domain/time';
import type { Tx } from '../core/transact';
import { openBillBook } from './openBillBook';
import { ownBillId } from './ownBillId';

type Billed = Pick<Bill, 'number' | 'productType'> & { uid: string };

/** Puts the waiting top-ups that `isDue` picks on a bill of their own, which takes up no period. Gives their total. */
export async function billTopUps(
  tx: Tx,
  { uid, ...heading }: Billed & Pick<Bill, 'paymentId'>,
  isDue: (topUp: TopUpCharge) => boolean,
  nowMs: number,
) {
  const ledgerDoc = charges(uid).doc(LEDGER_ID);
  const [{ waiting } = EMPTY_LEDGER] = await tx.read(ledgerDoc);
  const due = waiting.filter(isDue);
  if (due.length > 0) {
    const id = ownBillId(dayOf(nowMs), randomUUID());
    tx.put(bills(uid).doc(id), topUpsBill({ id, ...heading }, due, nowMs));
    tx.put(billOwners().doc(id), { uid, number: heading.number });
    tx.put(ledgerDoc, { waiting: waiting.filter(topUp => !isDue(topUp)) });
  }
  return totalCents(due);
}

/** For a product that gets no more bills: bills the top-ups that would wait for one for ever. */
export async function billStrandedTopUps(
  tx: Tx,
  product: Billed,
  nowMs: number,
) {
  const { book } = await openBillBook(tx, { ...product, wanted: [] });
  await billTopUps(
    tx,
    { ...product, paymentId: null },
    ({ line }) => !book.billedElsewhere.includes(line),
    nowMs,
  );
}
