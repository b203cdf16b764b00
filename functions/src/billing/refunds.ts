import { randomUUID } from 'node:crypto';
import { refunds } from '@domain/billing/collections';
import type { BillPurchase, Payment } from '@domain/billing/payment';
import type { Refund } from '@domain/billing/refund';
import type { Line } from '@domain/line/product';
import { refundDue } from '@domain/link/events';
import type { Tx } from '../core/transact';
import { putEvent } from '../link/putEvent';
import { billTopUps } from './billTopUps';

export function recordRefund(tx: Tx, uid: string, refund: Refund) {
  if (refund.amountCents > 0) {
    tx.put(refunds(uid).doc(refund.id), refund);
    putEvent(tx, refundDue(refund));
  }
}

/** Records that the holder is due the balance that they leave. The caller empties the line in the same commit. */
export const refundBalance = (tx: Tx, line: Line) =>
  recordRefund(tx, line.owner.uid, {
    id: randomUUID(),
    number: line.number,
    amountCents: line.balanceCents,
    cause: 'balance_left',
    createdAtMs: line.asOfMs,
  });

interface Surplus {
  uid: string;
  payment: Payment;
  target: BillPurchase;
  cause: Refund['cause'];
}

/**
 * Gives back a payment whose bill was not owed after all, less the top-ups
 * that it paid for and that still wait. Gives the payment, for the caller to write.
 */
export async function refundPayment(
  tx: Tx,
  { uid, payment, target, cause }: Surplus,
  nowMs: number,
): Promise<Payment> {
  const { id } = payment;
  const { line: number, productType, topUpIds = [] } = target;
  const keptCents = await billTopUps(
    tx,
    { uid, number, productType, paymentId: id },
    ({ paymentId }) => topUpIds.includes(paymentId),
    nowMs,
  );
  const amountCents = payment.amountCents - keptCents;
  recordRefund(tx, uid, { id, number, amountCents, cause, createdAtMs: nowMs });
  return amountCents > 0
    ? { ...payment, refund: { amountCents, cause } }
    : payment;
}
