import { z } from 'zod';
import { sharingSchema, sharingSecretsSchema } from './sharing';
import { partSchema } from './allowance';

export const PRODUCT_TYPES = [
  'mobile_postpaid',
  'mobile_prepaid',
  'fibre',
  'broadband',
  'landline',
] as const;
export type ProductType = (typeof PRODUCT_TYPES)[number];

const count = z.number().int();

const planSchema = z.object({
  name: z.string(),
  priceCents: count,
  dataMB: count,
  minutes: count,
  sms: count,
});
export type Plan = z.infer<typeof planSchema>;

/** A line or home service as its owner sees it. Read it through `lineAt`. */
export const productSchema = z.object({
  number: z.string(),
  type: z.enum(PRODUCT_TYPES),
  status: z.enum(['active', 'suspended']),
  plan: planSchema,
  /** Replaces `plan` at the next renewal. */
  nextPlan: planSchema.nullable(),
  cycle: z.object({
    /** The day of the month on which cycles start, where the month has it. */
    anchorDay: count,
    startsOn: z.string(),
    renewsOn: z.string(),
    /** Usage that the allowance covered. */
    usedMB: count,
    overageMB: count,
    usedMinutes: count,
    usedSms: count,
    sentMB: count,
    receivedMB: count,
  }),
  parts: z.array(partSchema),
  balanceCents: count,
  /** Data used on each of the last days, for the forecast. */
  recentMB: z.record(count),
  /** Null until the free trial is started. */
  trial: z
    .object({
      startedAtMs: z.number(),
      monthsUsed: count,
      status: z.enum(['active', 'ended']),
    })
    .nullable(),
  /** Closed cycles whose bill scheduled work has yet to write. */
  unbilled: z.array(
    z.object({ startsOn: z.string(), renewsOn: z.string(), plan: planSchema }),
  ),
  sharing: sharingSchema,
});
export type Product = z.infer<typeof productSchema>;

/** The server's record of a product: everything that a send must check. */
export const lineSchema = productSchema.merge(sharingSecretsSchema).extend({
  owner: z.object({
    uid: z.string(),
    initials: z.string(),
    sessionsFromMs: z.number(),
  }),
  /** Set when the number came from another customer: the day, and what they had used on it. */
  handover: z
    .object({
      day: z.string(),
      used: z.object({ dataMB: count, minutes: count, sms: count }),
    })
    .optional(),
  /** When scheduled work next has something to write down. */
  dueAtMs: z.number(),
});
export type Line = z.infer<typeof lineSchema>;

type Typed = Pick<Product, 'type'>;

export const isPrepaid = ({ type }: Typed) => type === 'mobile_prepaid';

export const isMobile = ({ type }: Typed) =>
  type === 'mobile_prepaid' || type === 'mobile_postpaid';
