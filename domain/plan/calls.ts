import { z } from 'zod';
import { callId, defineCall, lineNumber } from '../contract';
import { activationSchema, catalogueId, redemptionSchema } from './collections';

/** Pays from a prepaid balance. Postpaid lines buy packages through `pay`. */
export const activatePackage = defineCall({
  name: 'activatePackage',
  access: 'customer',
  input: z.object({
    id: callId,
    line: lineNumber,
    packageId: catalogueId,
    /** The price that the customer saw. */
    priceCents: z.number().int(),
  }),
  output: z.object({ activation: activationSchema }),
  reasons: [
    'not_your_line',
    'line_suspended',
    'package_unavailable',
    'too_many_packages',
    'price_changed',
    'payment_required',
    'not_enough_balance',
    'id_conflict',
  ],
});

export const activateTrial = defineCall({
  name: 'activateTrial',
  access: 'customer',
  input: z.object({ id: callId, line: lineNumber }),
  output: z.object({ activation: activationSchema }),
  reasons: [
    'not_your_line',
    'line_suspended',
    'not_a_mobile_line',
    'trial_used',
    'trial_unavailable',
    'id_conflict',
  ],
});

/** Pays from the balance for the days left of a prepaid plan that could not renew. */
export const renewPlan = defineCall({
  name: 'renewPlan',
  access: 'customer',
  input: z.object({ id: callId, line: lineNumber }),
  output: z.object({ activation: activationSchema }),
  reasons: [
    'not_your_line',
    'line_suspended',
    'plan_not_due',
    'not_enough_balance',
    'id_conflict',
  ],
});

/** Safe to repeat: it gives the same code again. */
export const redeemBenefit = defineCall({
  name: 'redeemBenefit',
  access: 'holder',
  input: z.object({ benefitId: catalogueId }),
  output: z.object({ redemption: redemptionSchema }),
  reasons: ['benefit_unavailable', 'benefit_expired'],
});
