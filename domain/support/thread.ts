import { z } from 'zod';
import { productSchema, type Product } from '../line/product';
import { refuse, succeed } from '../result';
import { tidy } from '../text';
import { supportPolicy } from './policy';

const PREVIEW_LENGTH = 80;

export const MESSAGE_REASONS = ['empty_message', 'message_too_long'] as const;

export const productRefSchema = productSchema.pick({
  number: true,
  type: true,
});
export type ProductRef = z.infer<typeof productRefSchema>;

/** What a case and a chat share. It holds what an agent's queue shows of the customer. */
export const threadSchema = z.object({
  id: z.string(),
  uid: z.string(),
  customerName: z.string(),
  product: productRefSchema,
  planName: z.string(),
  createdAtMs: z.number(),
  /** When it last changed. Queues go by it, so a customer who writes again while waiting does not move it. */
  updatedAtMs: z.number(),
  messageCount: z.number(),
  /** The start of the last thing that a person wrote. */
  preview: z.string(),
  /** The time and the start of the agents' last reply, for its notice. */
  agentRepliedAtMs: z.number().nullable(),
  agentPreview: z.string(),
  /** The uid of the agent who last worked on it. */
  agentUid: z.string().optional(),
  /** When the agents last did something that the customer has yet to see. */
  unreadAtMs: z.number().nullish(),
});
export type Thread = z.infer<typeof threadSchema>;

export const messageSchema = z.object({
  id: z.string(),
  /** Its place in the thread, from 0. Servers' clocks differ, so times cannot order it. */
  position: z.number(),
  atMs: z.number(),
  sender: z.enum(['user', 'agent']),
  text: z.string(),
});
export type Message = z.infer<typeof messageSchema>;
export type Written = Pick<Message, 'id' | 'sender' | 'text'>;

export function checkMessage(typed: string) {
  const text = typed.trim();
  if (text.length > supportPolicy.longestMessage) {
    return refuse('message_too_long');
  }
  return tidy(text) ? succeed({ text }) : refuse('empty_message');
}

export function previewOf(text: string) {
  const characters = [...tidy(text)];
  const cut = characters.length > PREVIEW_LENGTH ? '…' : '';
  return characters.slice(0, PREVIEW_LENGTH).join('') + cut;
}

export interface Opening extends Pick<Thread, 'id' | 'uid' | 'customerName'> {
  product: Product;
}

export const about = (product: Product) => ({
  product: productRefSchema.parse(product),
  planName: product.plan.name,
});

export const newThread = (
  { product, ...opening }: Opening,
  nowMs: number,
): Thread => ({
  ...opening,
  ...about(product),
  createdAtMs: nowMs,
  updatedAtMs: nowMs,
  messageCount: 0,
  preview: '',
  agentRepliedAtMs: null,
  agentPreview: '',
});

export const isAgentsTurn = ({ agentRepliedAtMs, updatedAtMs }: Thread) =>
  agentRepliedAtMs === null || agentRepliedAtMs < updatedAtMs;

/** Gives `content` the thread's next place. */
export const append = <T extends Thread, Content>(
  thread: T,
  content: Content,
  atMs: number,
) => ({
  thread: {
    ...thread,
    updatedAtMs: atMs,
    messageCount: thread.messageCount + 1,
  },
  message: { ...content, position: thread.messageCount, atMs },
});

/** @param queued The thread was already in the agents' queue. */
export function appendWritten<T extends Thread>(
  before: T,
  written: Written,
  atMs: number,
  queued: boolean,
) {
  const preview = previewOf(written.text);
  const { thread, message } = append({ ...before, preview }, written, atMs);
  const change =
    written.sender === 'agent'
      ? { agentRepliedAtMs: atMs, agentPreview: preview, unreadAtMs: atMs }
      : {
          updatedAtMs:
            queued && isAgentsTurn(before)
              ? before.updatedAtMs
              : // After the reply that it answers, whatever this server's clock says.
                Math.max(atMs, (before.agentRepliedAtMs ?? 0) + 1),
        };
  return { thread: { ...thread, ...change } as T, message };
}
