import type { Payment } from '@domain/billing/payment';
import { firestore } from '../core/admin';
import { defineJob } from '../core/job';
import { advancePayment } from './advancePayment';

/** Asks the gateway about every payment that a time-out or a crash left unfinished. */
export const settlePayments = defineJob({
  among: () =>
    firestore().collectionGroup('payments').where('awaitsGateway', '==', true),
  // Few enough that each has its turn, even if the gateway answers none.
  sliceSize: 250,
  async visit(ref, nowMs) {
    const payment = (await ref.get()).data() as Payment;
    await advancePayment(ref.parent.parent!.id, payment, nowMs);
  },
});
