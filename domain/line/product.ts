import { z } from 'zod';
import type { Entry } from '../books/entry';
import type { Ledger } from '../books/ledger';
import { fieldsOf } from '../fieldsOf';
import { partSchema } from './allowance';
import { sharingSchema, sharingSecretsSchema } from './sharing';

export const PRODUCT_TYPES = [
  'mobile_postpaid',
  'mobile_prepaid',
  'fibre',
  'broadband',
  'landline',
] as const;
export type ProductType = (typeof PRODUCT_TYPES)[number];

export const MEASURES = ['dataMB', 'minutes', 'sms'] as const;
export type Measure = (typeof MEASURES)[number];

const count = z.number().int();

export const usageSchema = z.object({
  dataMB: count,
  minutes: count,
  sms: count,
});
export type Usage = z.infer<typeof usageSchema>;

const planSchema = usageSchema.extend({
  name: z.string(),
  priceCents: count,
  /** What a mobile plan does not limit. Its amount is then 0. Read it through `isUnlimited`. */
  unlimited: z.array(z.enum(MEASURES)).optional(),
});
export type Plan = z.infer<typeof planSchema>;

/** A line or home service as its owner sees it. Read it through `productAt`. */
export const productSchema = z.object({
  number: z.string(),
  type: z.enum(PRODUCT_TYPES),
  /** What the account calls it. */
  name: z.string().nullable(),
  /** The last person to have been given its own sign-in. Read it through `memberOf`. */
  member: z
    .object({
      uid: z.string(),
      sinceMs: z.number(),
      endedAtMs: z.number().nullable(),
    })
    .nullable(),
  /** Its owner has no copy of a cancelled line. */
  status: z.enum(['active', 'suspended', 'cancelled']),
  /** The line's own time, which never runs backwards. Whatever is done to it happens then. */
  asOfMs: z.number(),
  plan: planSchema,
  /** Replaces `plan` at the next renewal. */
  nextPlan: planSchema.nullable(),
  cycle: z.object({
    /** The day of the month on which cycles start, where the month has it. */
    anchorDay: count,
    startsOn: z.string(),
    renewsOn: z.string(),
    /** The first day with the plan's allowance. Read it through `planStateOf`. */
    planFrom: z.string().nullable(),
    /** Usage that is not overage. */
    usedMB: count,
    overageMB: count,
    usedMinutes: count,
    usedSms: count,
    sentMB: count,
    receivedMB: count,
    /** The parts of those two that stayed within the account. */
    sentWithinMB: count,
    receivedWithinMB: count,
  }),
  /** What can be used now, in spending order. */
  parts: z.array(partSchema),
  /** Data that was used and then shared too. It comes out of the next that the line gets. */
  owedMB: count,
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
  /** The first day that this holder has neither paid nor been charged for. */
  billedFrom: z.string(),
  /** Cycles, or parts of one, whose bill is yet to be written. The price is that of those days. */
  unbilled: z.array(
    z.object({ startsOn: z.string(), renewsOn: z.string(), plan: planSchema }),
  ),
  sharing: sharingSchema,
});
export type Product = z.infer<typeof productSchema>;

/** Changed only through `post`. */
export interface Books {
  /** One for each holder that the number has had. The last is the present one's. */
  ledgers: Ledger[];
  /** The journal's last entry, written or not. */
  seq: number;
  /** The entries that `putLine` is to write. */
  unwritten: Omit<Entry, 'recordedAtMs'>[];
}

export type Booked = Product & { books: Books };

/** The server's record of a product: everything that a send must check. Read it through `lineAt`. */
export const lineSchema = productSchema.merge(sharingSecretsSchema).extend({
  owner: z.object({ uid: z.string(), initials: z.string() }),
  books: z.custom<Books>(),
  /** All that format 1 kept of a number's earlier holders: their last day, and what they used on it. */
  handover: z.object({ day: z.string(), used: usageSchema }).optional(),
  /** When scheduled work next has something to write down. Null once it is cancelled and billed. */
  dueAtMs: z.number().nullable(),
});
export type Line = z.infer<typeof lineSchema>;

/** A line without the server's fields. */
export const productOf = fieldsOf(productSchema);

type Typed = Pick<Product, 'type'>;

export const isPrepaid = ({ type }: Typed) => type === 'mobile_prepaid';

export const isMobile = ({ type }: Typed) =>
  type === 'mobile_prepaid' || type === 'mobile_postpaid';

/** A home plan of 0 has no limit. */
export const isUnlimited = (
  product: Pick<Product, 'type' | 'plan'>,
  measure: Measure,
) =>
  Boolean(product.plan.unlimited?.includes(measure)) ||
  (!isMobile(product) && product.plan[measure] === 0);

/** The line, unless the number has no product or its product has ended. */
export const inService = <P extends Pick<Product, 'status'>>(
  line: P | undefined,
) => (line?.status === 'cancelled' ? undefined : line);
