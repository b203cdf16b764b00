import { customAlphabet } from 'nanoid';
import { z } from 'zod';
import type { Contract, InputOf, ReplyOf } from '@domain/contract';
import { settleCall } from '@domain/once/calls';
import { CALLS_KEPT_MS } from '@domain/once/collections';
import { parseTolerantly } from '@domain/parseTolerantly';
import { refuse, succeed, type Refusal } from '@domain/result';
import { READABLE_ALPHABET } from '@domain/text';
import { SECOND_MS } from '@domain/time';
import { call } from './connection';
import { useSession } from './session';
import { createStored } from './storedState';

const LONGEST_WAIT_MS = 8 * SECOND_MS;

// Customers read an id's start aloud as a reference.
export const newCallId = customAlphabet(READABLE_ALPHABET, 24);

const pendingCallSchema = z.object({
  id: z.string(),
  name: z.string(),
  atMs: z.number().optional(),
  /** `done` and `voided` are news from before a restart, kept until they are seen. */
  state: z.enum(['sending', 'unsure', 'done', 'voided']),
});
export type PendingCall = z.infer<typeof pendingCallSchema>;

/** Only ids are stored, never a call's fields. */
export const usePendingCalls = createStored(
  'outbox',
  'calls',
  z.object({ calls: z.array(pendingCallSchema) }),
  { calls: [] },
);

export const isUnsettled = ({ state }: PendingCall) =>
  state === 'sending' || state === 'unsure';

const replace = (id: string, ...next: PendingCall[]) =>
  usePendingCalls.save(({ calls }) => ({
    calls: [...calls.filter(other => other.id !== id), ...next],
  }));

const track = (pending: PendingCall) => replace(pending.id, pending);

export const forgetCall = (id: string) => replace(id);

/** Tells whether the session that is open now has ended since. */
function watchSession() {
  const watch = {
    ended: false,
    stop: useSession.subscribe((session, before) => {
      watch.ended ||= session.uid !== before.uid;
    }),
  };
  return watch;
}

/** Asks until the server says what became of a call. Null if the session ends first. */
async function settle(pending: PendingCall, session: { ended: boolean }) {
  for (let waitMs = SECOND_MS; !session.ended; waitMs *= 2) {
    await track({ ...pending, state: 'unsure' });
    const reply = await call(settleCall, { id: pending.id });
    if (reply.ok) {
      return session.ended ? null : reply;
    }
    await new Promise<void>(wake =>
      setTimeout(wake, Math.min(waitMs, LONGEST_WAIT_MS)),
    );
  }
  return null;
}

export type OnceInput<C extends Contract> = Omit<InputOf<C>, 'id'>;
export type OnceReply<C extends Contract> =
  | ReplyOf<C>
  | Refusal<'not_sent' | 'not_confirmed' | 'storage_full' | 'not_signed_in'>;

/**
 * Makes a call that must happen at most once, and resolves only when its
 * outcome is certain. The id is on disk before the call leaves.
 */
export async function callOnce<C extends Contract>(
  contract: C,
  input: OnceInput<C>,
): Promise<OnceReply<C>> {
  const id = newCallId();
  const pending: PendingCall = {
    id,
    name: contract.name,
    atMs: Date.now(),
    state: 'sending',
  };
  const session = watchSession();
  try {
    if (!(await track(pending))) {
      return refuse('storage_full');
    }
    const reply = await call<Contract>(contract, { ...input, id });
    if (reply.ok || reply.reason !== 'unreachable') {
      return reply as ReplyOf<C>;
    }
    const settled = await settle(pending, session);
    if (settled?.outcome === 'done') {
      return succeed(parseTolerantly(contract.output, settled));
    }
    return refuse(settled ? 'not_sent' : 'not_signed_in');
  } finally {
    session.stop();
    if (!session.ended) {
      forgetCall(id);
    }
  }
}

/** At the start of a session: finds out what became of the calls that were under way. */
export async function settleLeftoverCalls() {
  const session = watchSession();
  const leftovers = usePendingCalls.getState().calls.filter(isUnsettled);
  await Promise.all(
    leftovers.map(async pending => {
      // The server has forgotten it, and would say that it never arrived.
      if (Date.now() - (pending.atMs ?? Infinity) > CALLS_KEPT_MS) {
        return forgetCall(pending.id);
      }
      const settled = await settle(pending, session);
      if (settled) {
        await track({ ...pending, state: settled.outcome });
      }
    }),
  );
  session.stop();
}
