import { z } from 'zod';
import { PRODUCT_TYPES } from '../line/product';
import { packages } from '../plan/collections';
import { billSchema, type Bill } from './bill';
import { billingPolicy } from './policy';
import { refundSchema } from './refund';

export const chargeStateSchema = z.enum([
  'pending',
  'authorised',
  'captured',
  'voided',
  'declined',
  'insufficient_funds',
]);
/** Where a charge stands at the gateway. */
export type ChargeState = z.infer<typeof chargeStateSchema>;

/** What was bought, with all that its receipt and its delivery need. */
const purchaseSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('bill'),
    line: z.string(),
    productType: z.enum(PRODUCT_TYPES),
    billId: z.string(),
    dates: billSchema
      .pick({ periodStart: true, periodEnd: true, dueOn: true })
      .optional(),
    /** The next-bill top-ups that the bill carried. */
    topUpIds: z.array(z.string()).optional(),
  }),
  z.object({ kind: z.literal('topup'), line: z.string() }),
  z.object({
    kind: z.literal('package'),
    line: z.string(),
    packageId: z.string(),
    /** As it was sold: the catalogue can change while a payment is pending. */
    pack: packages().schema,
  }),
]);
export type Purchase = z.infer<typeof purchaseSchema>;
export type BillPurchase = Extract<Purchase, { kind: 'bill' }>;

export const purchaseOf = (bill: Bill): BillPurchase => ({
  kind: 'bill',
  line: bill.number,
  productType: bill.productType,
  billId: bill.id,
  dates: {
    periodStart: bill.periodStart,
    periodEnd: bill.periodEnd,
    dueOn: bill.dueOn,
  },
  topUpIds: bill.topUps.map(({ paymentId }) => paymentId),
});

export const paymentSchema = z.object({
  id: z.string(),
  target: purchaseSchema,
  amountCents: z.number().int(),
  method: z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('card'), brand: z.string(), last4: z.string() }),
    z.object({ kind: z.literal('wallet') }),
    z.object({ kind: z.literal('next_bill') }),
  ]),
  status: z.enum(['created', 'authorised', 'succeeded', 'failed']),
  /** Why it failed. */
  cause: z
    .enum(['declined', 'insufficient_funds', 'timed_out', 'undeliverable'])
    .nullable(),
  /** The gateway has yet to answer, or to void a failed payment's charge. */
  awaitsGateway: z.boolean(),
  /** Set when it succeeded and the carrier later reported a chargeback. */
  reversedAtMs: z.number().optional(),
  /** Set when it succeeded and its bill was not owed after all. */
  refund: refundSchema.pick({ amountCents: true, cause: true }).optional(),
  createdAtMs: z.number(),
  changedAtMs: z.number(),
});
export type Payment = z.infer<typeof paymentSchema>;
export type MethodKind = Payment['method']['kind'];

export const PENDING_STATUSES: Payment['status'][] = ['created', 'authorised'];

export const isPending = ({ status }: Payment) =>
  PENDING_STATUSES.includes(status);

/** A payment that we gave up on. Whatever the gateway holds for it must be voided. */
export const abandoned = (
  payment: Payment,
  cause: 'timed_out' | 'undeliverable',
): Payment => ({ ...payment, status: 'failed', cause, awaitsGateway: true });

/**
 * A payment after the gateway's answer (null if it gave none): the same object
 * if nothing changes. Racing callers bring stale answers, so it only moves forward.
 */
export function paymentAfter(
  payment: Payment,
  answer: ChargeState | null,
  nowMs: number,
): Payment {
  const { status, awaitsGateway, createdAtMs } = payment;
  const settled = { ...payment, awaitsGateway: false };
  const ended = status === 'succeeded' || status === 'failed';
  switch (answer) {
    case 'declined':
    case 'insufficient_funds':
    case 'voided':
      if (ended) {
        return awaitsGateway ? settled : payment;
      }
      return {
        ...settled,
        status: 'failed',
        cause: answer === 'voided' ? 'timed_out' : answer,
      };
    case 'authorised':
    case 'captured':
      if (status === 'created') {
        return { ...payment, status: 'authorised' };
      }
      return !ended && answer === 'captured'
        ? { ...settled, status: 'succeeded' }
        : payment;
    case 'pending':
    case null:
      return !ended && nowMs >= createdAtMs + billingPolicy.deadlineMs[status]
        ? abandoned(payment, 'timed_out')
        : payment;
  }
}

/** A bill once a payment for it has reached its status. Null if the carrier has since settled or voided it. */
export function billAfter(bill: Bill, payment: Payment): Bill | null {
  const { id, status, amountCents } = payment;
  const isOwed = bill.status === 'unpaid' && bill.amountCents === amountCents;
  if (bill.paymentId !== id && !isOwed) {
    return null;
  }
  return status === 'failed'
    ? { ...bill, status: 'unpaid', paymentId: null }
    : {
        ...bill,
        status: isPending(payment) ? 'pending' : 'paid',
        paymentId: id,
      };
}
