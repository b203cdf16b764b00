import { bills, payments } from '@domain/billing/collections';
import { abandoned, type Payment } from '@domain/billing/payment';
import { lines } from '@domain/line/collections';
import { lineAt } from '@domain/line/lineAt';
import type { Tx } from '../core/transact';
import { putLine } from '../line/lineStore';
import { deliverPackage } from '../plan/deliverPackage';

const BILL_STATUS = {
  created: 'pending',
  authorised: 'pending',
  succeeded: 'paid',
  failed: 'unpaid',
} as const;

/** What `putPayment` may read, for the caller's batched read. */
export const targetDocOf = (uid: string, { target }: Payment) =>
  target.kind === 'bill'
    ? bills(uid).doc(target.billId)
    : lines().doc(target.line);

/** False if the line has left the customer since they paid. */
async function applyToTarget(
  tx: Tx,
  uid: string,
  { id, target, amountCents, status }: Payment,
  nowMs: number,
) {
  if (target.kind === 'bill') {
    const doc = bills(uid).doc(target.billId);
    const [bill] = await tx.read(doc);
    const paymentId = status === 'failed' ? null : id;
    if (bill && bill.status !== BILL_STATUS[status]) {
      tx.put(doc, { ...bill, status: BILL_STATUS[status], paymentId });
    }
  } else if (status === 'succeeded') {
    const [stored] = await tx.read(lines().doc(target.line));
    if (stored?.owner.uid !== uid) {
      return false;
    }
    const line = lineAt(stored, nowMs);
    if (target.kind === 'topup') {
      putLine(tx, { ...line, balanceCents: line.balanceCents + amountCents });
    } else {
      const { pack } = target;
      deliverPackage(tx, { id, line, pack, paidWith: 'payment' }, nowMs);
    }
  }
  return true;
}

/** Writes a payment that has just reached its status, with what that does to its bill or line. */
export async function putPayment(
  tx: Tx,
  uid: string,
  reached: Payment,
  nowMs: number,
) {
  const applied = await applyToTarget(tx, uid, reached, nowMs);
  const payment: Payment = {
    ...(applied ? reached : abandoned(reached, 'undeliverable')),
    changedAtMs: nowMs,
  };
  tx.put(payments(uid).doc(payment.id), payment);
  return payment;
}
