import { z } from 'zod';
import { collection } from '../collection';
import { PRODUCT_TYPES } from '../line/product';

export const catalogueId = z.string().regex(/^[A-Za-z0-9][\w-]{0,63}$/);

export const PACKAGE_LINE_TYPES = [
  'mobile_prepaid',
  'mobile_postpaid',
] as const;

const packageSchema = z.object({
  id: z.string(),
  name: z.string(),
  dataMB: z.number().int(),
  validityDays: z.number().int(),
  priceCents: z.number().int(),
  lineTypes: z.array(z.enum(PACKAGE_LINE_TYPES)),
});
export type Package = z.infer<typeof packageSchema>;

/** Public. */
export const packages = () => collection('packages', packageSchema);

const benefitSchema = z.object({
  id: z.string(),
  title: z.string(),
  description: z.string().nullable(),
  /** The same for everyone. Without one, each customer redeems a code of their own. */
  code: z.string().nullable(),
  /** The last day on which it can be used, or null while it has no end. */
  validUntil: z.string().nullable(),
});
export type Benefit = z.infer<typeof benefitSchema>;

/** Customers read them. */
export const benefits = () => collection('benefits', benefitSchema);

const grantSchema = z.object({
  /** The id of the call or payment that made it. */
  id: z.string(),
  line: z.string(),
  createdAtMs: z.number(),
  endsAtMs: z.number(),
  /** For the trial, what each of its months grants. */
  dataMB: z.number().int(),
  priceCents: z.number().int(),
});

export const activationSchema = z.discriminatedUnion('kind', [
  grantSchema.extend({ kind: z.literal('trial') }),
  grantSchema.extend({ kind: z.literal('renewal') }),
  grantSchema.extend({
    kind: z.literal('package'),
    packageId: z.string(),
    name: z.string(),
    paidWith: z.enum(['balance', 'payment']),
  }),
]);
export type Activation = z.infer<typeof activationSchema>;

/** Every package activated, trial started and prepaid plan renewed by hand. */
export const activations = (uid: string) =>
  collection(`users/${uid}/activations`, activationSchema);

export const redemptionSchema = z.object({
  benefitId: z.string(),
  code: z.string(),
  createdAtMs: z.number(),
});
export type Redemption = z.infer<typeof redemptionSchema>;

/** By benefit, so that a customer can hold only one of each. */
export const redemptions = (uid: string) =>
  collection(`users/${uid}/redemptions`, redemptionSchema);

const formerProductSchema = z.object({
  number: z.string(),
  type: z.enum(PRODUCT_TYPES),
  planName: z.string(),
  endedAtMs: z.number(),
});
export type FormerProduct = z.infer<typeof formerProductSchema>;

/** By number: what was cancelled or handed over, so that its holder can still find their history of it. */
export const formerProducts = (uid: string) =>
  collection(`users/${uid}/formerProducts`, formerProductSchema);
