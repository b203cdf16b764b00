import { chats } from '@domain/assistant/collections';
import type { Doc } from '@domain/collection';
import { refuse, succeed } from '@domain/result';
import * as calls from '@domain/support/calls';
import { cases } from '@domain/support/collections';
import type { Thread } from '@domain/support/thread';
import { readAsCustomer } from '../account/readAsCustomer';
import { handle } from '../core/handle';
import { transact } from '../core/transact';

export const markThreadRead = handle(
  calls.markThreadRead,
  ({ kind, id, unreadAtMs }, context) =>
    transact(async tx => {
      const threads = kind === 'case' ? cases : chats;
      const doc: Doc<Thread> = threads(context.caller.uid).doc(id);
      const found = await readAsCustomer(tx, context, doc);
      if (!found.ok) {
        return found;
      }
      const [thread] = found.docs;
      if (thread?.unreadAtMs === unreadAtMs) {
        tx.put(doc, { ...thread, unreadAtMs: null });
      }
      return thread ? succeed({}) : refuse('not_found');
    }),
);
