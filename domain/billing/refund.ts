import { z } from 'zod';

export const refundSchema = z.object({
  /** The payment's id, when it is a payment that goes back. */
  id: z.string(),
  number: z.string(),
  amountCents: z.number().int(),
  cause: z.enum(['paid_twice', 'bill_void', 'balance_left']),
  createdAtMs: z.number(),
});
/** Money that the carrier owes a customer, and pays outside the app. */
export type Refund = z.infer<typeof refundSchema>;
