import type { Bill } from '@domain/billing/bill';
import { payments } from '@domain/billing/collections';
import { purchaseOf } from '@domain/billing/payment';
import type { Tx } from '../core/transact';
import { refundPayment } from './refunds';

interface Undoing {
  uid: string;
  /** As it stood while it was paid. */
  bill: Bill;
  how: 'reversed' | 'void';
}

/** Writes what a paid bill's reversal or voiding means for its payment, if that was made in the app. */
export async function undoPayment(
  tx: Tx,
  { uid, bill, how }: Undoing,
  nowMs: number,
) {
  if (!bill.paymentId) {
    return;
  }
  const doc = payments(uid).doc(bill.paymentId);
  const [payment] = await tx.read(doc);
  if (payment) {
    const target = purchaseOf(bill);
    const undone =
      how === 'reversed'
        ? { ...payment, reversedAtMs: nowMs }
        : await refundPayment(
            tx,
            { uid, payment, target, cause: 'bill_void' },
            nowMs,
          );
    tx.put(doc, { ...undone, changedAtMs: nowMs });
  }
}
