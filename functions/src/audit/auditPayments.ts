import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import pMap from 'p-map';
import type { Bill } from '@domain/billing/bill';
import {
  bills,
  charges,
  LEDGER_ID,
  payments,
  refunds,
} from '@domain/billing/collections';
import type { Payment } from '@domain/billing/payment';
import { firestore } from '../core/admin';
import { parentOf, streamOf } from '../core/streamOf';
import { Tx } from '../core/transact';

const AT_ONCE = 50;

/** A top-up or a package is matched with its line's journal. These are the two other things that a payment does. */
async function differenceOf(uid: string, id: string, billId: string) {
  const [payment, bill, ledger, refund] = await new Tx().read(
    payments(uid).doc(id),
    bills(uid).doc(billId),
    charges(uid).doc(LEDGER_ID),
    refunds(uid).doc(id),
  );
  if (payment!.target.kind === 'bill') {
    const isPaid =
      bill?.status === 'paid' &&
      bill.paymentId === id &&
      bill.amountCents === payment!.amountCents;
    const isAccountedFor =
      isPaid ||
      refund ||
      payment!.reversedAtMs ||
      (await billsOf(uid)).some(
        one => one.paymentId === id && one.status === 'paid',
      );
    return isAccountedFor
      ? null
      : `paid for bill ${billId}, which does not show it`;
  }
  const times = [
    ...(ledger?.waiting ?? []),
    ...(await billsOf(uid)).flatMap(one => one.topUps),
  ].filter(
    topUp =>
      topUp.paymentId === id && topUp.amountCents === payment!.amountCents,
  ).length;
  return times === 1
    ? null
    : `was charged to the next bill, and is billed or waiting ${times} times`;
}

async function billsOf(uid: string) {
  const { docs } = await firestore().collection(bills(uid).path).get();
  return docs
    .map(doc => doc.data() as Bill)
    .filter(bill => bill.status !== 'void');
}

async function check(doc: QueryDocumentSnapshot) {
  const { id, status, target, method } = doc.data() as Payment;
  if (
    status !== 'succeeded' ||
    (target.kind !== 'bill' && method.kind !== 'next_bill')
  ) {
    return [];
  }
  const look = () =>
    differenceOf(
      parentOf(doc),
      id,
      target.kind === 'bill' ? target.billId : id,
    );
  // A bill may have been written between the reads.
  const difference = (await look()) && (await look());
  return difference ? [`Payment ${id} of ${target.line} ${difference}.`] : [];
}

/** Gives each payment in turn, with its differences. */
export async function* auditPayments() {
  const docs: QueryDocumentSnapshot[] = [];
  for await (const doc of streamOf(firestore().collectionGroup('payments'))) {
    if (docs.push(doc) === AT_ONCE) {
      yield* await pMap(docs.splice(0), check);
    }
  }
  yield* await pMap(docs, check);
}
