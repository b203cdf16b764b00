import { z } from 'zod';
import type { Person } from '../account/collections';
import { refuse, succeed } from '../result';
import { supportPolicy } from '../support/policy';
import {
  append,
  appendWritten,
  messageSchema,
  newThread,
  threadSchema,
  type Opening,
  type Written,
} from '../support/thread';
import { answerSchema, type Answer } from './answer';
import type { Question } from './question';

export const chatSchema = threadSchema.extend({
  status: z.enum(['bot', 'waiting', 'with_agent', 'ended']),
  /** Lets agents read it, for good. What the customer asks after it ends is a new chat. */
  handedOff: z.boolean(),
  /** What the next message may add to, or say yes to. */
  last: z
    .object({ question: z.custom<Question>(), offeredAgent: z.boolean() })
    .optional(),
});
export type Chat = z.infer<typeof chatSchema>;

export const AGENT_CHAT_STATUSES: Chat['status'][] = ['waiting', 'with_agent'];

export const chatMessageSchema = z.discriminatedUnion('sender', [
  messageSchema,
  messageSchema
    .omit({ text: true })
    .extend({ sender: z.literal('bot'), answer: answerSchema }),
]);
export type ChatMessage = z.infer<typeof chatMessageSchema>;

export const newChat = (opening: Opening, nowMs: number): Chat => ({
  ...newThread(opening, nowMs),
  status: 'bot',
  handedOff: false,
});

export const isWithAgents = ({ status }: Chat) =>
  AGENT_CHAT_STATUSES.includes(status);

/** It went with a deleted account, and only waits for scheduled work to remove it. */
export const isErased = (chat: Chat, user?: Person | null) =>
  chat.createdAtMs < (user?.erasedAtMs ?? 0);

/** The chat that the Assistant opens on: one that agents have, or else a recent one. */
export const currentChat = (newestFirst: readonly Chat[], nowMs: number) =>
  newestFirst.find(isWithAgents) ??
  newestFirst
    .slice(0, 1)
    .find(chat => nowMs - chat.updatedAtMs < supportPolicy.chatIdleMs);

export function writeInChat(chat: Chat, written: Written, nowMs: number) {
  if (chat.status === 'ended') {
    return refuse('chat_ended');
  }
  const status = written.sender === 'agent' ? 'with_agent' : chat.status;
  return succeed(
    appendWritten<Chat>(
      { ...chat, status },
      written,
      nowMs,
      isWithAgents(chat),
    ),
  );
}

/** The dot keeps an answer's id apart from any that a sender can choose. */
export const answerIdOf = (questionId: string) => `${questionId}.answer`;

export const appendAnswer = (
  chat: Chat,
  questionId: string,
  answer: Answer,
  nowMs: number,
) =>
  append(
    answer.kind === 'handedOff'
      ? { ...chat, status: 'waiting' as const, handedOff: true }
      : chat,
    { id: answerIdOf(questionId), sender: 'bot' as const, answer },
    nowMs,
  );
