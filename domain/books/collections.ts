import { z } from 'zod';
import { collection } from '../collection';
import { entrySchema } from './entry';
import { movementSchema } from './movement';

/** By `seqId`: every change to a number, whoever held it. Append-only, and server only. */
export const journal = (number: string) =>
  collection(`lines/${number}/journal`, entrySchema);

/** A customer's own part of their lines' journals, written in the same commit. */
export const movements = (uid: string) =>
  collection(`users/${uid}/movements`, movementSchema);

const lateUsageSchema = z.object({
  id: z.string(),
  number: z.string(),
  uid: z.string(),
  day: z.string(),
  /** Negative for a lower total. */
  dataMB: z.number().int(),
  recordedAtMs: z.number(),
  /** The same to the day, which an index can follow. */
  recordedOn: z.string(),
});
export type LateUsage = z.infer<typeof lateUsageSchema>;

/** Usage that was reported too late to be charged, for the carrier to price. Server only. */
export const lateUsage = () => collection('lateUsage', lateUsageSchema);
