import { z } from 'zod';
import { contactSchema, type Contact, type ContactChange } from './contact';
import { contactsPolicy } from './policy';

export const queuedEditSchema = z.object({
  contact: contactSchema,
  /** The correction of the device's clock that dated it. */
  offsetMs: z.number(),
  /** Just after the server's version that it was made on, which it must beat. */
  earliestMs: z.number(),
});
export type QueuedEdit = z.infer<typeof queuedEditSchema>;

export interface ServerClock {
  nowMs: number;
  /** The server's time less the device's. Zero until it has been measured. */
  offsetMs: number;
}

/** Dates a change so that it beats every version that this device has seen. */
export function queueEdit(
  change: ContactChange,
  seen: { synced?: Contact; queued?: Contact },
  { nowMs, offsetMs }: ServerClock,
): QueuedEdit {
  const after = (version?: Contact) => (version?.updatedAt ?? 0) + 1;
  const earliestMs = after(seen.synced);
  const updatedAt = Math.max(nowMs, earliestMs, after(seen.queued));
  return { contact: { ...change, updatedAt }, offsetMs, earliestMs };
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
  const correctedMs = contact.updatedAt - edit.offsetMs + offsetMs;
  const updatedAt = Math.max(earliestMs, Math.min(correctedMs, nowMs));
  return { contact: { ...contact, updatedAt }, offsetMs, earliestMs };
}
