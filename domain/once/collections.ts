import { z } from 'zod';
import { collection } from '../collection';

const callRecordSchema = z.object({
  uid: z.string(),
  atMs: z.number(),
  /** Null when `settleCall` voided the id before the call arrived. */
  made: z
    .object({
      /** The reply's field that carries the thing: `transfer`, `payment`… */
      kind: z.string(),
      path: z.string(),
      /** The call's name and fields, to tell a repeat from a clash. */
      terms: z.string(),
    })
    .nullable(),
});
export type CallRecord = z.infer<typeof callRecordSchema>;

export const callRecords = () => collection('calls', callRecordSchema);
