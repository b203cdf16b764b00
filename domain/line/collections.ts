import { z } from 'zod';
import { collection } from '../collection';
import { lineFormat, productFormat } from './formats';
import { lineSchema, productSchema, usageSchema } from './product';

/** By number. Server only, and written only by `putLine`. */
export const lines = () => collection('lines', lineSchema, lineFormat);

/** By number: the owner's copy of each line, written in the same commit. */
export const products = (uid: string) =>
  collection(`users/${uid}/products`, productSchema, productFormat);

const usageDaySchema = usageSchema.extend({
  /** The data to the byte, while sessions have added to it since the day's last total. */
  bytes: z.number().optional(),
  /** For each measure, the time up to which a total has spoken for the day. */
  totalToMs: usageSchema.partial().optional(),
});
export type UsageDay = z.infer<typeof usageDaySchema>;

const usageMonthSchema = z.object({
  number: z.string(),
  /** `YYYY-MM` */
  month: z.string(),
  days: z.record(usageDaySchema),
  /** What format 1 charged for days that were later corrected downwards. */
  peaks: z.record(usageSchema).optional(),
});
export type UsageMonth = z.infer<typeof usageMonthSchema>;

/** By `{number}_{month}`. */
export const usageMonths = (uid: string) =>
  collection(`users/${uid}/usage`, usageMonthSchema);
