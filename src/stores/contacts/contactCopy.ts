import { z } from 'zod';
import {
  contactSchema,
  mergeContacts,
  type Contact,
} from '@domain/contacts/contact';
import { createStored } from '../storedState';

// Android cannot read back a stored value over 2 MB, and an edit rewrites only its own shard.
const SHARD_COUNT = 16;

const shardSchema = z.object({
  contacts: z.array(contactSchema),
  /** Every write up to this `syncedAt` is in. Each shard has its own, so one that failed to save is read again. */
  syncedToMs: z.number().nullable(),
});

const shards = Array.from({ length: SHARD_COUNT }, (_, index) =>
  createStored('copy', `contacts/${index}`, shardSchema, {
    contacts: [],
    syncedToMs: null,
  }),
);

const shardIndexOf = (id: string) =>
  [...id].reduce((sum, char) => sum + char.charCodeAt(0), 0) % SHARD_COUNT;

/** The device's copy of the contacts that the server has confirmed. */
export const contactCopy = {
  all: () => shards.flatMap(shard => shard.getState().contacts),

  find: (id: string) =>
    shards[shardIndexOf(id)]?.getState().contacts.find(c => c.id === id),

  /** Null until the first sync has finished. */
  syncedToMs() {
    const marks = shards.map(shard => shard.getState().syncedToMs);
    return marks.every(mark => mark !== null) ? Math.min(...marks) : null;
  },

  merge(versions: readonly Contact[], syncedToMs?: number) {
    const arrivals = shards.map((): Contact[] => []);
    for (const version of versions) {
      arrivals[shardIndexOf(version.id)]?.push(version);
    }
    shards.forEach((shard, index) => {
      const before = shard.getState();
      const arrived = arrivals[index] ?? [];
      const mark = syncedToMs ?? before.syncedToMs;
      if (arrived.length > 0 || mark !== before.syncedToMs) {
        shard.save({
          contacts: mergeContacts(before.contacts, arrived),
          syncedToMs: mark,
        });
      }
    });
  },

  subscribe(listener: () => void) {
    const stops = shards.map(shard => shard.subscribe(listener));
    return () => stops.forEach(stop => stop());
  },
};
