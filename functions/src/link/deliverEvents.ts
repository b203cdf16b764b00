import { createHash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { z } from 'zod';
import {
  EVENT_SHARDS,
  events,
  LAST_ERROR_DOC,
  WEBHOOK_DOC,
  type QueuedEvent,
  type Webhook,
} from '@domain/link/collections';
import { linkPolicy } from '@domain/link/policy';
import { SECOND_MS } from '@domain/time';
import { firestore } from '../core/admin';
import { defineJob } from '../core/job';
import { logFailure } from '../core/logFailure';
import { RUNTIME } from '../core/runtime';
import { transact, Tx } from '../core/transact';
import { postEvent } from './postEvent';

// Only a line's oldest pending event is ever sent, and only by whoever holds its lease.

/** In an outage every attempt fails, and one document takes about a write a second. */
const ERROR_NOTED_EVERY_MS = 5 * SECOND_MS;
/** Then the line waits for the next run, well before its instance is stopped. */
const LONGEST_TURN_MS = 240 * SECOND_MS;

const PAGE_SIZE = 25;
const FAILED_PRECONDITION = 9;

interface Line {
  number: string;
  webhook: Webhook;
  clock(): number;
}

const readWebhook = async () => (await new Tx().read(WEBHOOK_DOC))[0];

async function oldestPending(number: string, most: number) {
  const pending = firestore()
    .collection(events(number).path)
    .where('pending', '==', true);
  return (await pending.limit(most).get()).docs;
}

/** False if another sender changed it first. */
const reschedule = (
  { ref, updateTime }: QueryDocumentSnapshot,
  dueAtMs: number,
) =>
  ref.update({ dueAtMs }, { lastUpdateTime: updateTime }).then(
    () => true,
    error =>
      error.code === FAILED_PRECONDITION ? false : Promise.reject(error),
  );

const usable = z.object({ usableAtMs: z.number() });

function noteDelivery(
  tx: Tx,
  { number, clock }: Line,
  id: string,
  event: QueuedEvent,
) {
  const deliveredAtMs = clock();
  tx.put(events(number).doc(id), {
    ...event,
    pending: false,
    dueAtMs: null,
    deliveredAtMs,
    waiting: [],
  });
  for (const path of event.waiting) {
    tx.patch({ path, schema: usable }, { usableAtMs: deliveredAtMs });
  }
}

async function noteFailure(
  tx: Tx,
  { number, clock }: Line,
  id: string,
  cause: string,
) {
  const atMs = clock();
  const doc = events(number).doc(id);
  const [event, last] = await tx.read(doc, LAST_ERROR_DOC);
  if (event?.pending) {
    const { firstRetryMs, longestRetryMs } = linkPolicy;
    const waitMs = Math.min(firstRetryMs * 4 ** event.attempts, longestRetryMs);
    tx.put(doc, {
      ...event,
      attempts: event.attempts + 1,
      dueAtMs: atMs + waitMs,
    });
  }
  if (atMs - (last?.atMs ?? 0) >= ERROR_NOTED_EVERY_MS) {
    tx.patch(LAST_ERROR_DOC, { atMs, number, cause });
  }
}

/** Sends an event whose lease the caller holds. True if the carrier took it. */
async function send(line: Line, stored: QueryDocumentSnapshot) {
  const event = stored.data() as QueuedEvent;
  const hash = createHash('sha256').update(stored.ref.path).digest('hex');
  const cause = await postEvent(
    line.webhook,
    `evt_${hash.slice(0, 32)}`,
    event.body,
  );
  await transact(async tx =>
    cause
      ? noteFailure(tx, line, stored.id, cause)
      : noteDelivery(tx, line, stored.id, event),
  );
  return !cause;
}

/** Sends a line's events in order, until one is not due or is not taken. False in that last case. */
async function sendDue(line: Line) {
  const { number, clock } = line;
  const untilMs = Date.now() + LONGEST_TURN_MS;
  let page: QueryDocumentSnapshot[] = [];
  while (Date.now() < untilMs) {
    const isFresh = page.length === 0;
    page = isFresh ? await oldestPending(number, PAGE_SIZE) : page;
    const next = page.shift();
    if (
      next &&
      next.get('dueAtMs') <= clock() &&
      (await reschedule(next, clock() + linkPolicy.leaseMs))
    ) {
      if (!(await send(line, next))) {
        return false;
      }
    } else if (isFresh) {
      break;
    } else {
      // Its trigger may have given it up since the page was read.
      page = [];
    }
  }
  return true;
}

/** For the trigger of an event that was just queued, which has its lease. */
export async function deliverQueued(
  number: string,
  queued: QueryDocumentSnapshot,
) {
  const [webhook, [oldest]] = await Promise.all([
    readWebhook(),
    oldestPending(number, 1),
  ]);
  if (!webhook || !oldest) {
    return;
  }
  const line = { number, webhook, clock: Date.now };
  const isNext =
    oldest.id === queued.id && oldest.updateTime.isEqual(oldest.createTime);
  if (!isNext) {
    // Whoever sends the one before it may now take it too.
    await reschedule(queued, 0);
  }
  const wentWell =
    (!isNext || (await send(line, oldest))) && (await sendDue(line));
  if (!wentWell) {
    // A hiccup must not leave a gift waiting for the schedule.
    await sleep(linkPolicy.firstRetryMs);
    await sendDue(line);
  }
}

export const eventQueued = onDocumentCreated(
  {
    ...RUNTIME,
    document: events('{number}').doc('{id}').path,
    timeoutSeconds: 540,
  },
  ({ params, data }) =>
    // What fails stays due for `deliverEvents`.
    deliverQueued(params.number!, data!).catch(error =>
      logFailure('eventQueued', error),
    ),
);

const working = new Set<string>();

/** Retries, and whatever a trigger or a sender that was killed left behind. */
export const deliverEvents = defineJob({
  among: () =>
    firestore().collectionGroup('events').where('shard', 'in', EVENT_SHARDS),
  dueFrom: 'dueAtMs',
  visitLimitMs: LONGEST_TURN_MS + linkPolicy.leaseMs,
  async visit(ref, nowMs) {
    const number = ref.parent.parent!.id;
    // A line's other due events add nothing to the visit that is under way.
    if (!working.has(number)) {
      const clock = () => Math.max(nowMs, Date.now());
      const sending = readWebhook().then(
        webhook => webhook && sendDue({ number, webhook, clock }),
      );
      working.add(number);
      await sending.finally(() => working.delete(number));
    }
  },
});
