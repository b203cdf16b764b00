import * as calls from '@domain/billing/calls';
import { payments } from '@domain/billing/collections';
import { refuse, succeed } from '@domain/result';
import { handle } from '../core/handle';
import { transact } from '../core/transact';
import { advancePayment } from './advancePayment';

export const checkPayment = handle(
  calls.checkPayment,
  async ({ id }, { caller: { uid }, nowMs }) => {
    const [payment] = await transact(tx => tx.read(payments(uid).doc(id)));
    return payment
      ? succeed({ payment: await advancePayment(uid, payment, nowMs) })
      : refuse('not_found');
  },
);
