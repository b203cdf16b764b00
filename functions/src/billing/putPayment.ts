import { accountOf } from '@domain/account/access';
import { bills, payments } from '@domain/billing/collections';
import { abandoned, type Payment } from '@domain/billing/payment';
import { lines } from '@domain/line/collections';
import { withTopUp } from '@domain/line/holdings';
import { lineAt } from '@domain/line/lineAt';
import { inService } from '@domain/line/product';
import type { Tx } from '../core/transact';
import { putLine } from '../line/lineStore';
import { deliverPackage } from '../plan/deliverPackage';
import { applyToBill } from './applyToBill';

/** What `putPayment` may read, for the caller's batched read. */
export const targetDocOf = (uid: string, { target }: Payment) =>
  target.kind === 'bill'
    ? bills(uid).doc(target.billId)
    : lines().doc(target.line);

/** Gives the payment as it must be written. */
async function applyToTarget(
  tx: Tx,
  uid: string,
  payment: Payment,
  nowMs: number,
) {
  const { id, target, amountCents, status } = payment;
  if (target.kind === 'bill') {
    return applyToBill(tx, { uid, payment, target }, nowMs);
  }
  if (status === 'succeeded') {
    const [stored] = await tx.read(lines().doc(target.line));
    if (stored?.owner.uid !== accountOf(uid) || !inService(stored)) {
      return abandoned(payment, 'undeliverable');
    }
    const line = lineAt(stored, nowMs);
    if (target.kind === 'topup') {
      putLine(tx, withTopUp(line, id, amountCents));
    } else {
      const { pack } = target;
      deliverPackage(tx, line, { id, pack, paidWith: 'payment' });
    }
  }
  return payment;
}

/** Writes a payment that has just reached its status, with what that does to its bill or line. */
export async function putPayment(
  tx: Tx,
  uid: string,
  reached: Payment,
  nowMs: number,
) {
  const applied = await applyToTarget(tx, uid, reached, nowMs);
  const payment: Payment = { ...applied, changedAtMs: nowMs };
  tx.put(payments(uid).doc(payment.id), payment);
  return payment;
}
