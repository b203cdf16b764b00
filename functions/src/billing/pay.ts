import * as calls from '@domain/billing/calls';
import { cleanCard } from '@domain/billing/card';
import { succeed } from '@domain/result';
import { handle } from '../core/handle';
import { logFailure } from '../core/logFailure';
import { transact } from '../core/transact';
import { advancePayment } from './advancePayment';
import { createPayment } from './createPayment';

export const pay = handle(calls.pay, async (order, context) => {
  const { caller, nowMs } = context;
  const { method } = order;
  const created = await transact(tx => createPayment(tx, order, context));
  if (!created.ok) {
    return created;
  }
  let { payment } = created;
  if (created.isNew && method.kind !== 'next_bill') {
    const source =
      method.kind === 'card' ? { ...method, ...cleanCard(method) } : method;
    try {
      payment = await advancePayment(caller.uid, payment, nowMs, source);
    } catch (error) {
      // Money may have moved, and a refusal would invite paying again: it stays pending.
      logFailure('pay', error);
    }
  }
  return succeed({ payment });
});
