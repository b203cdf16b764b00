import { z } from 'zod';
import { startSignIn } from '../account/calls';
import { defineCall, typedNumber } from '../contract';
import { PHONE_REASONS } from '../identity/phone';
import { ORDER_STATUSES, REJECTIONS } from './collections';
import { trackingSchema } from './order';
import { ORDER_FORM_REASONS, orderFormSchema } from './orderForm';
import { referenceSchema } from './reference';

const byReference = z.object({ id: referenceSchema });
const tracked = z.object({ order: trackingSchema });

export const orderSim = defineCall({
  name: 'orderSim',
  access: 'anyone',
  input: byReference.merge(orderFormSchema),
  output: tracked,
  reasons: [
    ...ORDER_FORM_REASONS,
    'already_ours',
    'porting_in_progress',
    'id_conflict',
  ],
});

export const findSimOrder = defineCall({
  name: 'findSimOrder',
  access: 'anyone',
  input: byReference,
  output: tracked,
  reasons: ['not_found'],
});

export const cancelSimOrder = defineCall({
  name: 'cancelSimOrder',
  access: 'anyone',
  input: byReference,
  output: tracked,
  reasons: ['not_found', 'order_moved_on'],
});

export const moveSimOrder = defineCall({
  name: 'moveSimOrder',
  access: 'agent',
  input: byReference
    .extend({
      status: z.enum(ORDER_STATUSES),
      cancelReason: z.enum(REJECTIONS).nullish(),
    })
    .refine(move => (move.status === 'cancelled') === !!move.cancelReason),
  output: tracked,
  reasons: ['not_found', 'order_moved_on'],
});

/** The reply is the same whatever was stored, so it tells nobody who is subscribed. */
/** To opt in a number that is not the signed-in caller's: call once for a code, and again with it. */
export const setOfferSubscription = defineCall({
  name: 'setOfferSubscription',
  access: 'anyone',
  input: startSignIn.input.pick({ recaptchaToken: true, locale: true }).extend({
    phone: typedNumber,
    optedIn: z.boolean(),
    proof: z
      .object({ sessionInfo: z.string().max(8192), code: z.string().max(16) })
      .nullish(),
  }),
  output: z.object({
    phone: z.string(),
    optedIn: z.boolean(),
    /** A code has been texted, and nothing has changed yet. */
    sessionInfo: z.string().optional(),
  }),
  reasons: [...PHONE_REASONS, 'check_failed', 'sign_in_refused', 'wrong_code'],
});
