import { MINUTE_MS, SECOND_MS } from '../time';

export const contactsPolicy = {
  mostContacts: 10_000,
  mostUnsentEdits: 2000,
  // firestore.rules repeats both lengths.
  nameLength: 80,
  phoneLength: 32,
  /** An edit dated further ahead is dated again. The rules deny one five minutes ahead. */
  clockSlackMs: MINUTE_MS,
  /** Firestore stamps a write before it commits, so one can show up this long after its `syncedAt`. */
  commitLagMs: 30 * SECOND_MS,
} as const;
