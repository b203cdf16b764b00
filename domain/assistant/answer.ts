import { z } from 'zod';
import { isPastDue, totalCents, type Bill } from '../billing/bill';
import { totalMB } from '../line/allowance';
import { forecastOf } from '../line/forecast';
import { metersOf, type Meter } from '../line/meters';
import type { Product } from '../line/product';
import { productRefSchema } from '../support/thread';

const meterSchema: z.ZodType<Meter> = z.object({
  kind: z.enum(['data', 'minutes', 'sms']),
  used: z.number(),
  limit: z.object({ remaining: z.number(), total: z.number() }).nullable(),
});

const daysSchema = z.object({ from: z.string(), to: z.string() });

/** Topics whose answer is the same for everyone. */
export const GUIDES = [
  'phoneSetup',
  'movements',
  'stores',
  'coverage',
  'devices',
  'password',
  'lostPhone',
  'cases',
  'greeting',
  'thanks',
  'unknown',
  'agent',
] as const;

/** The facts of an answer. Each reader, customer or agent, sees them in their own language. */
export const answerSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('usage'),
    product: productRefSchema,
    meters: z.array(meterSchema),
    renewsOn: z.string(),
  }),
  z.object({
    kind: z.literal('forecast'),
    product: productRefSchema,
    remainingMB: z.number(),
    /** Null with no usage to estimate from. */
    days: z.number().nullable(),
    renewsOn: z.string(),
    runsOutFirst: z.boolean(),
  }),
  z.object({
    kind: z.literal('balance'),
    product: productRefSchema,
    balanceCents: z.number(),
    /** "Saldo" also means what is owed. */
    overdueCents: z.number().optional(),
  }),
  z.object({
    kind: z.literal('usedIn'),
    product: productRefSchema,
    days: daysSchema,
    /** Of those days, how many the network has reported. */
    reportedDays: z.number(),
    used: z.array(meterSchema),
  }),
  z.object({
    kind: z.literal('plan'),
    product: productRefSchema,
    name: z.string(),
    /** Null where it has no limit, or no data. */
    dataMB: z.number().nullable(),
    priceCents: z.number(),
    renewsOn: z.string(),
  }),
  z.object({
    kind: z.literal('outOfData'),
    product: productRefSchema,
    remainingMB: z.number(),
  }),
  z.object({
    kind: z.literal('suspended'),
    product: productRefSchema,
    overdueCents: z.number(),
  }),
  z.object({
    kind: z.literal('paid'),
    /** Null for the latest payment. */
    days: daysSchema.nullable(),
    amountCents: z.number(),
    lastAtMs: z.number().nullable(),
  }),
  z.object({
    kind: z.literal('nextBill'),
    amountCents: z.number(),
    closesOn: z.string(),
  }),
  z.object({
    kind: z.literal('bill'),
    count: z.number(),
    amountCents: z.number(),
    /** The unpaid bill that falls due first. */
    first: z.object({
      id: z.string(),
      dueOn: z.string(),
      overdue: z.boolean(),
    }),
  }),
  z.object({
    kind: z.enum([
      'nothingDue',
      'paymentPending',
      ...GUIDES,
      'cannotTell',
      'whichProduct',
      'holderOnly',
      'noBills',
      'notSuspended',
      'share',
      'requestGb',
      'undoSend',
      'shareHistory',
      'expiry',
      'trial',
      'seeBills',
      'benefits',
      'topUp',
      'packages',
      'needsMobile',
      'newCase',
      'handedOff',
    ]),
  }),
]);
export type Answer = z.infer<typeof answerSchema>;

export const usageAnswer = (product: Product): Answer => ({
  kind: 'usage',
  product: productRefSchema.parse(product),
  meters: metersOf(product),
  renewsOn: product.cycle.renewsOn,
});

export function forecastAnswer(product: Product, nowMs: number): Answer {
  const remainingMB = totalMB(product.parts);
  const forecast = forecastOf(product, remainingMB, nowMs);
  return {
    kind: 'forecast',
    product: productRefSchema.parse(product),
    remainingMB,
    days: forecast.daysOfDataLeft,
    renewsOn: product.cycle.renewsOn,
    runsOutFirst: forecast.runsOut,
  };
}

export const offersAgent = ({ kind }: Answer) =>
  kind === 'unknown' || kind === 'agent' || kind === 'cannotTell';

export const balanceAnswer = (
  product: Product,
  overdueCents: number,
): Answer => ({
  kind: 'balance',
  product: productRefSchema.parse(product),
  balanceCents: product.balanceCents,
  overdueCents,
});

export function billAnswer(openBills: readonly Bill[], nowMs: number): Answer {
  const unpaid = openBills
    .filter(bill => bill.status === 'unpaid')
    .sort((a, b) => a.dueOn.localeCompare(b.dueOn));
  const [first] = unpaid;
  if (!first) {
    return { kind: openBills.length > 0 ? 'paymentPending' : 'nothingDue' };
  }
  return {
    kind: 'bill',
    count: unpaid.length,
    amountCents: totalCents(unpaid),
    first: {
      id: first.id,
      dueOn: first.dueOn,
      overdue: isPastDue(first, nowMs),
    },
  };
}

export function planAnswer(product: Product): Answer {
  const { plan, cycle } = product;
  return {
    kind: 'plan',
    product: productRefSchema.parse(product),
    name: plan.name,
    dataMB: plan.dataMB || null,
    priceCents: plan.priceCents,
    renewsOn: cycle.renewsOn,
  };
}
