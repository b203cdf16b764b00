import { z } from 'zod';
import { PRODUCT_TYPES } from '../line/product';
import { dayOf } from '../time';
import { billingPolicy } from './policy';

export const billId = z.string().regex(/^[A-Za-z0-9][\w .-]{0,63}$/);

export const topUpChargeSchema = z.object({
  paymentId: z.string(),
  line: z.string(),
  amountCents: z.number().int(),
  atMs: z.number(),
});
/** A top-up that was charged to the next bill. */
export type TopUpCharge = z.infer<typeof topUpChargeSchema>;

export const billSchema = z.object({
  id: z.string(),
  number: z.string(),
  productType: z.enum(PRODUCT_TYPES),
  source: z.enum(['cycle', 'import']),
  periodStart: z.string(),
  /** The period's last day. */
  periodEnd: z.string(),
  dueOn: z.string(),
  /** An imported bill does not say which plan it is for. */
  planName: z.string().nullable(),
  serviceCents: z.number().int(),
  topUps: z.array(topUpChargeSchema),
  /** The service and the top-ups, IVA included. */
  amountCents: z.number().int(),
  /** Read it through `billStatusAt`. */
  status: z.enum(['unpaid', 'pending', 'paid', 'credit', 'void']),
  /** The payment under way, or the one that paid it. Null if it was paid elsewhere. */
  paymentId: z.string().nullable(),
  /** The carrier's latest word is that a payment for it came back. */
  reversed: z.boolean().optional(),
});
export type Bill = z.infer<typeof billSchema>;
export type BillStatus = Bill['status'] | 'overdue';

export const OPEN_BILL_STATUSES: Bill['status'][] = ['unpaid', 'pending'];

/** Still true while a late payment is pending, since that may yet fail. */
export const isPastDue = (bill: Bill, nowMs: number) =>
  OPEN_BILL_STATUSES.includes(bill.status) && bill.dueOn < dayOf(nowMs);

export const billStatusAt = (bill: Bill, nowMs: number): BillStatus =>
  bill.status === 'unpaid' && isPastDue(bill, nowMs) ? 'overdue' : bill.status;

export const totalCents = (things: readonly { amountCents: number }[]) =>
  things.reduce((sum, thing) => sum + thing.amountCents, 0);

export function ivaIncludedCents({ amountCents }: Pick<Bill, 'amountCents'>) {
  const { ivaPercent } = billingPolicy;
  return Math.round((amountCents * ivaPercent) / (100 + ivaPercent));
}

export const pdfNameOf = ({ id }: Pick<Bill, 'id'>) =>
  `factura-${id.replace(/\W/g, '-')}.pdf`;
