import { randomBytes } from 'node:crypto';
import type { Query } from 'firebase-admin/firestore';
import { SETTINGS_DOC } from '@domain/carrier/collections';
import {
  EVENT_SHARDS,
  LAST_ERROR_DOC,
  WEBHOOK_DOC,
} from '@domain/link/collections';
import { refuse, succeed } from '@domain/result';
import { isoMoment, SECOND_MS } from '@domain/time';
import { firestore, onEmulator } from '../core/admin';
import { forEachDoc } from '../core/forEachDoc';
import { transact, Tx } from '../core/transact';

const LOOPBACK = ['127.0.0.1', 'localhost', '[::1]'];

function isAllowed(typed: string) {
  const url = URL.parse(typed);
  return (
    url &&
    !url.username &&
    !url.password &&
    (url.protocol === 'https:' ||
      (url.protocol === 'http:' &&
        onEmulator() &&
        LOOPBACK.includes(url.hostname)))
  );
}

/** Starts events. Setting it again keeps the secret, so that a receiver can move. */
export async function setWebhook(url: string) {
  if (!isAllowed(url)) {
    return refuse('not_https');
  }
  return transact(async tx => {
    const [earlier] = await tx.read(WEBHOOK_DOC);
    const secret =
      earlier?.secret ?? `whsec_${randomBytes(32).toString('base64')}`;
    tx.put(WEBHOOK_DOC, { url, secret });
    tx.patch(SETTINGS_DOC, { linked: true });
    return succeed({ secret });
  });
}

/** No more events are stored. Those that wait are sent once a webhook is set again. */
export const removeWebhook = () =>
  transact(async tx => {
    tx.remove(WEBHOOK_DOC);
    tx.remove(LAST_ERROR_DOC);
    tx.patch(SETTINGS_DOC, { linked: false });
  });

const eventsThatAre = (pending: boolean): Query =>
  firestore()
    .collectionGroup('events')
    .where('pending', '==', pending)
    .where('shard', 'in', EVENT_SHARDS)
    .orderBy('recordedAtMs');

export async function webhookStatus(nowMs: number) {
  const [[webhook, error], backlog, oldest] = await Promise.all([
    new Tx().read(WEBHOOK_DOC, LAST_ERROR_DOC),
    eventsThatAre(true).count().get(),
    eventsThatAre(true).limit(1).get(),
  ]);
  const sinceMs: number | undefined = oldest.docs[0]?.get('recordedAtMs');
  return {
    url: webhook?.url ?? null,
    backlog: backlog.data().count,
    oldestAgeSeconds: sinceMs
      ? Math.max(0, Math.round((nowMs - sinceMs) / SECOND_MS))
      : null,
    lastError: error
      ? { at: isoMoment(error.atMs), number: error.number, cause: error.cause }
      : null,
  };
}

/** Queues again, under their ids, the delivered events from that time on. Gives their number. */
export async function replayEvents(sinceMs: number, nowMs: number) {
  const delivered = eventsThatAre(false).where('recordedAtMs', '>=', sinceMs);
  // One at a time and the oldest first, so that a sender never finds a line's later event alone.
  return forEachDoc(
    delivered,
    ({ ref }) =>
      ref.update({
        pending: true,
        dueAtMs: nowMs,
        attempts: 0,
        deliveredAtMs: null,
        deleteAt: null,
      }),
    { concurrency: 1 },
  );
}
