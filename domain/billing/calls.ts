import { z } from 'zod';
import { callId, defineCall, lineNumber } from '../contract';
import { catalogueId } from '../plan/collections';
import { billId } from './bill';
import { cardSchema } from './card';
import { paymentSchema } from './payment';

export const pay = defineCall({
  name: 'pay',
  access: 'customer',
  input: z.object({
    id: callId,
    target: z.discriminatedUnion('kind', [
      z.object({ kind: z.literal('bill'), billId }),
      z.object({ kind: z.literal('topup'), line: lineNumber }),
      z.object({
        kind: z.literal('package'),
        line: lineNumber,
        packageId: catalogueId,
      }),
    ]),
    amountCents: z.number().int(),
    method: z.discriminatedUnion('kind', [
      cardSchema.extend({ kind: z.literal('card') }),
      z.object({ kind: z.literal('wallet') }),
      z.object({ kind: z.literal('next_bill') }),
    ]),
  }),
  holderOnly: ({ target, method }) =>
    target.kind === 'bill' || method.kind === 'next_bill',
  output: z.object({ payment: paymentSchema }),
  reasons: [
    'not_your_line',
    'amount_mismatch',
    'amount_out_of_range',
    'invalid_card',
    'already_paid',
    'not_owed',
    'payment_in_progress',
    'next_bill_unavailable',
    'package_unavailable',
    'too_many_packages',
    'line_suspended',
    'payments_unavailable',
    'not_found',
    'id_conflict',
  ],
});
export type Order = z.infer<typeof pay.input>;

/** Asks the gateway what became of a pending payment. It never charges again. */
export const checkPayment = defineCall({
  name: 'checkPayment',
  access: 'customer',
  harmless: true,
  input: z.object({ id: callId }),
  output: z.object({ payment: paymentSchema }),
  reasons: ['not_found'],
});

export const billPdfLink = defineCall({
  name: 'billPdfLink',
  access: 'holder',
  input: z.object({ billId }),
  output: z.object({
    /** Under the address at which the caller reaches the functions. */
    path: z.string(),
    expiresAtMs: z.number(),
  }),
  reasons: ['not_found'],
});
