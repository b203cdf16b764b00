import { z } from 'zod';
import {
  byField,
  contactSchema,
  editedAtOf,
  type Contact,
  type ContactChange,
} from './contact';
import { contactsPolicy } from './policy';

export const queuedEditSchema = z.object({
  contact: contactSchema,
  /** The correction of the device's clock that dated it. */
  offsetMs: z.number(),
  /** Just after the server's version that it was made on, which it must beat. */
  earliestMs: z.number(),
});
export type QueuedEdit = z.infer<typeof queuedEditSchema>;

/** The date of a field that an edit only carries along: it beats nothing. */
const UNTOUCHED = 0;

export interface ServerClock {
  nowMs: number;
  /** The server's time less the device's. Zero until it has been measured. */
  offsetMs: number;
}

/** Dates a change so that it beats every version that this device has seen. */
export function queueEdit(
  { untouched = [], ...change }: ContactChange,
  seen: { synced?: Contact; queued?: Contact },
  { nowMs, offsetMs }: ServerClock,
): QueuedEdit {
  const after = (version?: Contact) => (version?.updatedAt ?? 0) + 1;
  const earliestMs = after(seen.synced);
  const updatedAt = Math.max(nowMs, earliestMs, after(seen.queued));
  const { queued } = seen;
  const editedAt = byField(field => {
    const earlierAt = queued ? editedAtOf(queued, field) : UNTOUCHED;
    return untouched.includes(field) ? earlierAt : updatedAt;
  });
  return { contact: { ...change, updatedAt, editedAt }, offsetMs, earliestMs };
}

/**
 * Corrects an edit's date once the clock has just been measured, if it was
 * dated with no measure or lies in the future. Any other date stands: the
 * device's clock may have been put right since the edit.
 */
export function redate(
  edit: QueuedEdit,
  { nowMs, offsetMs }: ServerClock,
): QueuedEdit {
  const { contact, earliestMs } = edit;
  const isAhead = contact.updatedAt > nowMs + contactsPolicy.clockSlackMs;
  if (edit.offsetMs !== 0 && !isAhead) {
    return edit;
  }
  const corrected = (atMs: number) =>
    atMs === UNTOUCHED
      ? atMs
      : Math.max(earliestMs, Math.min(atMs - edit.offsetMs + offsetMs, nowMs));
  const updatedAt = corrected(contact.updatedAt);
  const editedAt = byField(field => corrected(editedAtOf(contact, field)));
  return { contact: { ...contact, updatedAt, editedAt }, offsetMs, earliestMs };
}
