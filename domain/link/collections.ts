import { z } from 'zod';
import { collection, expiring } from '../collection';
import { linkPolicy } from './policy';

// All of these are server only.

/** By the key's SHA-256. */
export const apiKeys = () =>
  collection(
    'apiKeys',
    z.object({ name: z.string(), createdAtMs: z.number() }),
  );

const webhookSchema = z.object({ url: z.string(), secret: z.string() });
export type Webhook = z.infer<typeof webhookSchema>;

export const webhooks = () => collection('webhooks', webhookSchema);
export const WEBHOOK_DOC = webhooks().doc('carrier');

export const webhookErrors = () =>
  collection(
    'webhookErrors',
    z.object({ atMs: z.number(), number: z.string(), cause: z.string() }),
  );
export const LAST_ERROR_DOC = webhookErrors().doc('last');

/** An index on a time that only grows takes 500 writes a second, so this goes before each. */
export const EVENT_SHARDS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9];

const queuedEventSchema = z.object({
  /** The JSON that is sent, the same on every attempt. */
  body: z.string(),
  recordedAtMs: z.number(),
  shard: z.number(),
  pending: z.boolean(),
  /** From when any sender may take it. Null once it is delivered. */
  dueAtMs: z.number().nullable(),
  attempts: z.number(),
  deliveredAtMs: z.number().nullable(),
  /** The documents that read "activating" until then. */
  waiting: z.array(z.string()),
});
export type QueuedEvent = z.infer<typeof queuedEventSchema>;

/** Ids sort in the order of sending. */
export const events = (number: string) =>
  expiring(
    collection(`lines/${number}/events`, queuedEventSchema),
    ({ deliveredAtMs }) =>
      deliveredAtMs && deliveredAtMs + linkPolicy.eventsKeptMs,
  );

const counterSchema = z.object({
  toMs: z.number(),
  bytes: z.number(),
  minutes: z.number(),
  sms: z.number(),
});
export type SessionCounter = z.infer<typeof counterSchema>;

/** By a hash of the session's id: the totals that it has been charged for. */
export const sessionCounters = (number: string) =>
  expiring(
    collection(`lines/${number}/sessions`, counterSchema),
    ({ toMs }) => toMs + linkPolicy.countersKeptMs,
  );
