import { z } from 'zod';
import { collection, expiring } from '../collection';
import { DAY_MS } from '../time';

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

/** After this the id still cannot make its thing again, but `settleCall` no longer knows it. */
export const CALLS_KEPT_MS = 400 * DAY_MS;

export const callRecords = () =>
  expiring(
    collection('calls', callRecordSchema),
    ({ atMs }) => atMs + CALLS_KEPT_MS,
  );
