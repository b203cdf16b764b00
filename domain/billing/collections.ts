import { z } from 'zod';
import { collection } from '../collection';
import { billSchema, topUpChargeSchema } from './bill';
import { chargeStateSchema, paymentSchema } from './payment';
import { refundSchema } from './refund';

export const bills = (uid: string) =>
  collection(`users/${uid}/bills`, billSchema);

/** By the id of the call that made them. */
export const payments = (uid: string) =>
  collection(`users/${uid}/payments`, paymentSchema);

export const refunds = (uid: string) =>
  collection(`users/${uid}/refunds`, refundSchema);

const ledgerSchema = z.object({
  /** Next-bill top-ups that no bill carries yet. */
  waiting: z.array(topUpChargeSchema),
});
export type Ledger = z.infer<typeof ledgerSchema>;

export const LEDGER_ID = 'ledger';
export const EMPTY_LEDGER: Ledger = { waiting: [] };

/** One document, `LEDGER_ID`. */
export const charges = (uid: string) =>
  collection(`users/${uid}/charges`, ledgerSchema);

/** By number: a product's bills, so that two writers cannot both find a period free. Server only. */
export const billPeriods = (uid: string) =>
  collection(
    `users/${uid}/billPeriods`,
    z.object({
      taken: z.array(
        billSchema.pick({ id: true, periodStart: true, periodEnd: true }),
      ),
    }),
  );

/** By bill: it stays with this customer when the number moves on. Server only. */
export const billOwners = () =>
  collection('billOwners', z.object({ uid: z.string(), number: z.string() }));

/** By payment: the sandbox gateway's own record. Server only. */
export const sandboxCharges = () =>
  collection(
    'sandboxCharges',
    z.object({ state: chargeStateSchema, amountCents: z.number().int() }),
  );

/** By purpose, each made on first use. Server only. */
export const signingKeys = () =>
  collection('signingKeys', z.object({ key: z.string() }));
