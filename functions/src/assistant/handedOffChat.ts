import * as calls from '@domain/assistant/calls';
import { writeInChat } from '@domain/assistant/chat';
import { chatMessages, chats } from '@domain/assistant/collections';
import { refuse, succeed } from '@domain/result';
import { handle, type Context } from '../core/handle';
import { transact } from '../core/transact';
import { postMessage, readAsCaller } from '../support/postMessage';

export const answerChat = handle(
  calls.answerChat,
  ({ uid, chatId, ...draft }, context) =>
    postMessage(
      draft,
      {
        threadDoc: chats(uid).doc(chatId),
        messageDoc: chatMessages(uid, chatId).doc(draft.id),
        write: (chat, written, nowMs) =>
          chat.handedOff
            ? writeInChat(chat, written, nowMs)
            : refuse('not_found'),
      },
      context,
    ),
);

const endHandOff = (uid: string, chatId: string, context: Context) =>
  transact(async tx => {
    const doc = chats(uid).doc(chatId);
    const found = await readAsCaller(tx, context, doc);
    if (!found.ok) {
      return found;
    }
    const [chat] = found.docs;
    if (!chat?.handedOff) {
      return refuse('not_found');
    }
    tx.put(doc, { ...chat, status: 'ended' });
    return succeed({});
  });

export const leaveChat = handle(calls.leaveChat, ({ chatId }, context) =>
  endHandOff(context.caller.uid, chatId, context),
);

export const endChat = handle(calls.endChat, ({ uid, chatId }, context) =>
  endHandOff(uid, chatId, context),
);
