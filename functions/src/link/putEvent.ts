import { randomInt } from 'node:crypto';
import type { Doc } from '@domain/collection';
import { EVENT_SHARDS, events } from '@domain/link/collections';
import type { CarrierEvent } from '@domain/link/events';
import { linkPolicy } from '@domain/link/policy';
import type { Tx } from '../core/transact';

/** Queues an event in the commit that causes it, if a webhook is set. */
export function putEvent(
  tx: Tx,
  { number, key, recordedAtMs, body }: CarrierEvent,
  waiting: Doc<object>[] = [],
) {
  if (tx.settings.linked) {
    tx.put(events(number).doc(`${recordedAtMs}_${key}`), {
      body: JSON.stringify(body),
      recordedAtMs,
      shard: randomInt(EVENT_SHARDS.length),
      pending: true,
      // Its own trigger has it first, and so need not write before sending.
      dueAtMs: Date.now() + linkPolicy.leaseMs,
      attempts: 0,
      deliveredAtMs: null,
      waiting: waiting.map(({ path }) => path),
    });
  }
}
