import { z } from 'zod';
import { collection } from '../collection';

const takenAdjustmentSchema = z.object({
  number: z.string(),
  date: z.string(),
  amountCents: z.number().int(),
  dataMB: z.number().int(),
  expires: z.string().nullable(),
});
export type TakenAdjustment = z.infer<typeof takenAdjustmentSchema>;

/** By a hash of the carrier's id, so that each counts once. Server only. */
export const adjustments = () =>
  collection('adjustments', takenAdjustmentSchema);
