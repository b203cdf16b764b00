import { bills } from '@domain/billing/collections';
import {
  billAfter,
  type BillPurchase,
  type Payment,
} from '@domain/billing/payment';
import { billPaid } from '@domain/link/events';
import type { Tx } from '../core/transact';
import { putEvent } from '../link/putEvent';
import { refundPayment } from './refunds';

/** Writes what a payment's new status does to its bill. Gives the payment, for the caller to write. */
export async function applyToBill(
  tx: Tx,
  {
    uid,
    payment,
    target,
  }: { uid: string; payment: Payment; target: BillPurchase },
  nowMs: number,
) {
  const doc = bills(uid).doc(target.billId);
  const [bill] = await tx.read(doc);
  const after = bill && billAfter(bill, payment);
  if (payment.status === 'succeeded') {
    putEvent(tx, billPaid(payment, target, nowMs));
  }
  if (after) {
    tx.put(doc, after);
  } else if (payment.status === 'succeeded') {
    const cause = bill?.status === 'void' ? 'bill_void' : 'paid_twice';
    return refundPayment(tx, { uid, payment, target, cause }, nowMs);
  }
  return payment;
}
