import { z } from 'zod';
import { collection } from '../collection';
import { lineSchema, productSchema } from './product';

/** By number. Server only. */
export const lines = () => collection('lines', lineSchema);

/** By number: the owner's copy of each line, written in the same commit. */
export const products = (uid: string) =>
  collection(`users/${uid}/products`, productSchema);

const usageSchema = z.object({
  dataMB: z.number(),
  minutes: z.number(),
  sms: z.number(),
});
export type Usage = z.infer<typeof usageSchema>;

const usageMonthSchema = z.object({
  number: z.string(),
  /** `YYYY-MM` */
  month: z.string(),
  /** Each day's latest totals. */
  days: z.record(usageSchema),
  /** The highest totals seen, for days that were later corrected downwards. */
  peaks: z.record(usageSchema),
});
export type UsageMonth = z.infer<typeof usageMonthSchema>;

/** By `{number}_{month}`. */
export const usageMonths = (uid: string) =>
  collection(`users/${uid}/usage`, usageMonthSchema);
