import type { Payment } from '@domain/billing/payment';
import { firestore } from '../core/admin';
import { forEachDoc } from '../core/forEachDoc';
import { advancePayment } from './advancePayment';

/** Asks the gateway about every payment that a time-out or a crash left unfinished. */
export const settlePayments = (nowMs: number) =>
  forEachDoc(
    firestore().collectionGroup('payments').where('awaitsGateway', '==', true),
    doc =>
      advancePayment(doc.ref.parent.parent!.id, doc.data() as Payment, nowMs),
  );
