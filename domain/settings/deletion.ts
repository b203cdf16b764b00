import { z } from 'zod';
import { sessionCutoffMs } from '../account/session';
import type { Line } from '../line/product';
import { withSharing } from '../share/change';
import { newSharing } from '../line/sharing';

export const deletionSchema = z.object({
  id: z.string(),
  uid: z.string(),
  dni: z.string(),
  numbers: z.array(z.string()),
  requestedAtMs: z.number(),
  /** Sessions and data from before it go; whatever is later is the customer's fresh start. */
  cutoffMs: z.number(),
  /** When contacts and chats are to be erased. Null once they are. */
  dueAtMs: z.number().nullable(),
  finishedAtMs: z.number().nullable(),
});
export type Deletion = z.infer<typeof deletionSchema>;

export function newDeletion(
  account: Pick<Deletion, 'uid' | 'dni' | 'numbers'>,
  nowMs: number,
): Deletion {
  const cutoffMs = sessionCutoffMs(nowMs);
  return {
    ...account,
    id: `${account.uid}-${cutoffMs}`,
    requestedAtMs: nowMs,
    cutoffMs,
    dueAtMs: cutoffMs,
    finishedAtMs: null,
  };
}

/** The line with no member, and its name and settings forgotten. The carrier's daily counts stay. */
export function lineAfterDeletion(line: Line): Line {
  const { settings } = newSharing(line.sharing.today.day).sharing;
  return { ...withSharing(line, { settings }), name: null, member: null };
}
