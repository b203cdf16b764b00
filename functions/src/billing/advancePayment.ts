import { payments } from '@domain/billing/collections';
import {
  paymentAfter,
  type ChargeState,
  type Payment,
} from '@domain/billing/payment';
import { SECOND_MS } from '@domain/time';
import { logFailure } from '../core/logFailure';
import { transact } from '../core/transact';
import { withinMs } from '../core/withinMs';
import { currentGateway } from './gateway/currentGateway';
import type { FundingSource } from './gateway/PaymentGateway';
import { putPayment, targetDocOf } from './putPayment';

/** A gateway that hangs counts as one that is down, so deadlines still pass. */
const ANSWER_LIMIT_MS = 12 * SECOND_MS;

const recordAnswer = (
  uid: string,
  known: Payment,
  answer: ChargeState | null,
  nowMs: number,
) =>
  transact(async tx => {
    const doc = payments(uid).doc(known.id);
    const [before = known] = await tx.read(doc, targetDocOf(uid, known));
    const after = paymentAfter(before, answer, nowMs);
    if (after.status !== before.status) {
      return putPayment(tx, uid, after, nowMs);
    }
    if (after !== before) {
      tx.put(doc, after);
    }
    return after;
  });

/**
 * Takes a payment as far as the gateway's answers allow. Each answer is
 * committed before the next step, so anybody can resume after a crash, and any
 * number can at once. Only the call that created the payment has a `source`.
 */
export async function advancePayment(
  uid: string,
  from: Payment,
  nowMs: number,
  source?: FundingSource,
) {
  const gateway = currentGateway();
  const { id, amountCents } = from;
  let payment = from;

  async function record(asked: Promise<ChargeState | null> | undefined) {
    const answer =
      asked &&
      (await withinMs(ANSWER_LIMIT_MS, asked).catch(error =>
        logFailure('gateway', error),
      ));
    payment = await recordAnswer(uid, payment, answer ?? null, nowMs);
  }

  if (payment.status === 'created') {
    await record(
      source
        ? gateway?.authorise(id, amountCents, source)
        : gateway?.lookUp(id),
    );
  }
  if (payment.status === 'authorised') {
    await record(gateway?.capture(id));
  }
  if (payment.status === 'failed' && payment.awaitsGateway) {
    await record(gateway?.void(id));
  }
  return payment;
}
