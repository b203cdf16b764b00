import { z } from 'zod';
import { collection } from '../collection';

const shiftSchema = z.object({
  /** The end of the run that it belongs to. */
  untilMs: z.number(),
  /** The last document that earlier shifts took, and its due time if it has one. */
  after: z
    .object({ path: z.string(), dueAtMs: z.number().nullable() })
    .nullable(),
});
export type Shift = z.infer<typeof shiftSchema>;

/** By job: where its next slice begins. Writing one starts an instance on it. */
export const shifts = () => collection('shifts', shiftSchema);
