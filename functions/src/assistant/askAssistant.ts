import { offersAgent, type Answer } from '@domain/assistant/answer';
import * as calls from '@domain/assistant/calls';
import {
  answerIdOf,
  appendAnswer,
  isErased,
  newChat,
  writeInChat,
} from '@domain/assistant/chat';
import { chatMessages, chats } from '@domain/assistant/collections';
import { readQuestion } from '@domain/assistant/reading/readQuestion';
import { products } from '@domain/line/collections';
import { productAt } from '@domain/line/lineAt';
import { refuse, succeed } from '@domain/result';
import { about, checkMessage, type Written } from '@domain/support/thread';
import { dayOf } from '@domain/time';
import { readAsCustomer } from '../account/readAsCustomer';
import { handle } from '../core/handle';
import { countUse, rateWindowDoc } from '../core/rateLimit';
import { transact } from '../core/transact';
import { isRepeat } from '../support/postMessage';
import { supportLimit } from '../support/supportLimit';
import { answerTo } from './answerTo';

export const askAssistant = handle(
  calls.askAssistant,
  async ({ id, chatId, line, text, handOff }, context) => {
    const { caller, nowMs } = context;
    const { uid } = caller;
    const checked = checkMessage(text);
    if (!checked.ok) {
      return checked;
    }
    const limit = supportLimit(handOff ? 'handOffs' : 'messages', uid);
    const question: Written = { id, sender: 'user', text: checked.text };
    const chatDoc = chats(uid).doc(chatId);
    const questionDoc = chatMessages(uid, chatId).doc(id);
    const answerDoc = chatMessages(uid, chatId).doc(answerIdOf(id));

    return transact(async tx => {
      const found = await readAsCustomer(
        tx,
        context,
        products(uid).doc(line),
        chatDoc,
        questionDoc,
        answerDoc,
        rateWindowDoc(limit),
      );
      if (!found.ok) {
        return found;
      }
      const [storedProduct, storedChat, asked, answered] = found.docs;
      if (storedChat && isErased(storedChat, found.user)) {
        return refuse('chat_ended');
      }
      if (asked) {
        const answer = answered?.sender === 'bot' ? answered.answer : null;
        return isRepeat(asked, question)
          ? succeed({ answer })
          : refuse('id_conflict');
      }
      if (!storedProduct) {
        return refuse('not_your_line');
      }
      const product = productAt(storedProduct, nowMs);
      const customerName = found.user.name;
      const chat =
        storedChat ??
        newChat({ id: chatId, uid, customerName, product }, nowMs);
      const posted = writeInChat(chat, question, nowMs);
      if (!posted.ok) {
        return posted;
      }
      if (!(await countUse(tx, [limit], nowMs))) {
        return refuse('rate_limited');
      }
      tx.put(questionDoc, posted.message);
      if (chat.handedOff) {
        tx.put(chatDoc, posted.thread);
        return succeed({ answer: null });
      }
      const read = readQuestion(
        question.text,
        dayOf(nowMs),
        chat.last?.question,
      );
      const saidYes =
        !handOff && read.topic === 'yes' && chat.last?.offeredAgent;
      const handsOff =
        handOff ||
        (saidYes &&
          (await countUse(tx, [supportLimit('handOffs', uid)], nowMs)));
      const answer: Answer = handsOff
        ? { kind: 'handedOff' }
        : await answerTo(read, product, context);
      const last = { question: read, offeredAgent: offersAgent(answer) };
      const current = { ...posted.thread, ...about(product), last };
      const { thread, message } = appendAnswer(current, id, answer, nowMs);
      tx.put(chatDoc, thread);
      tx.put(answerDoc, message);
      return succeed({ answer });
    });
  },
);
