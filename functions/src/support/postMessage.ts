import type { Doc } from '@domain/collection';
import { refuse, succeed, type Result } from '@domain/result';
import type { Draft } from '@domain/support/calls';
import {
  checkMessage,
  messageSchema,
  type Message,
  type Thread,
  type Written,
} from '@domain/support/thread';
import { readAsCustomer } from '../account/readAsCustomer';
import type { Context } from '../core/handle';
import { countUse, rateWindowDoc } from '../core/rateLimit';
import { transact, type Tx } from '../core/transact';
import { readAsAgent } from './readAsAgent';
import { supportLimit } from './supportLimit';

/** For what a customer and an agent can both do to a thread. */
export const readAsCaller = <const Docs extends readonly Doc<unknown>[]>(
  tx: Tx,
  context: Context,
  ...wanted: Docs
) =>
  context.caller.role === 'agent'
    ? readAsAgent(tx, context, ...wanted)
    : readAsCustomer(tx, context, ...wanted);

/** True if the message already stored under this id is this very one, sent again. */
export function isRepeat(stored: unknown, { sender, text }: Written) {
  const earlier = messageSchema.safeParse(stored).data;
  return earlier?.sender === sender && earlier.text === text;
}

interface Posting<T extends Thread, Reason extends string> {
  threadDoc: Doc<T>;
  messageDoc: Doc<object>;
  write(
    thread: T,
    written: Written,
    nowMs: number,
  ): Result<{ thread: T; message: Message }, Reason>;
}

/** Adds the caller's message to a case or a chat. Their role, never their word, names the sender. */
export async function postMessage<T extends Thread, Reason extends string>(
  { id, text }: Draft,
  { threadDoc, messageDoc, write }: Posting<T, Reason>,
  context: Context,
) {
  const checked = checkMessage(text);
  if (!checked.ok) {
    return checked;
  }
  const sender = context.caller.role === 'agent' ? 'agent' : 'user';
  const written: Written = { id, sender, text: checked.text };

  const limits =
    sender === 'user' ? [supportLimit('messages', context.caller.uid)] : [];
  return transact(async tx => {
    const found = await readAsCaller(
      tx,
      context,
      threadDoc,
      messageDoc,
      ...limits.map(rateWindowDoc),
    );
    if (!found.ok) {
      return found;
    }
    const [thread, earlier] = found.docs;
    if (!thread) {
      return refuse('not_found');
    }
    if (earlier) {
      return isRepeat(earlier, written) ? succeed({}) : refuse('id_conflict');
    }
    const posted = write(thread, written, context.nowMs);
    if (!posted.ok) {
      return posted;
    }
    if (!(await countUse(tx, limits, context.nowMs))) {
      return refuse('rate_limited');
    }
    const by = sender === 'agent' && { agentUid: context.caller.uid };
    tx.put(threadDoc, { ...posted.thread, ...by });
    tx.put(messageDoc, posted.message);
    return succeed({});
  });
}
