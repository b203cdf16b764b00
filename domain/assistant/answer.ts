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
      'share',
      'topUp',
      'packages',
      'needsMobile',
      'phoneSetup',
      'newCase',
      'greeting',
      'thanks',
      'unknown',
      'agent',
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

export const balanceAnswer = (product: Product): Answer => ({
  kind: 'balance',
  product: productRefSchema.parse(product),
  balanceCents: product.balanceCents,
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
