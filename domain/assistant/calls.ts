import { z } from 'zod';
import { callId, defineCall, lineNumber } from '../contract';
import { customerUid, draftSchema } from '../support/calls';
import { MESSAGE_REASONS } from '../support/thread';
import { answerSchema } from './answer';

const CHAT_REASONS = [...MESSAGE_REASONS, 'chat_ended', 'id_conflict'] as const;

/** A `chatId` not used before starts a chat. */
export const askAssistant = defineCall({
  name: 'askAssistant',
  access: 'customer',
  input: draftSchema.extend({
    chatId: callId,
    line: lineNumber,
    handOff: z.boolean().nullish(),
  }),
  output: z.object({
    /** Null once the chat is with the agents. */
    answer: answerSchema.nullable(),
  }),
  reasons: [...CHAT_REASONS, 'not_your_line'],
});

export const leaveChat = defineCall({
  name: 'leaveChat',
  access: 'customer',
  input: z.object({ chatId: callId }),
  output: z.object({}),
  reasons: ['not_found'],
});

export const answerChat = defineCall({
  name: 'answerChat',
  access: 'agent',
  input: draftSchema.extend({ uid: customerUid, chatId: callId }),
  output: z.object({}),
  reasons: [...CHAT_REASONS, 'not_found'],
});

export const endChat = defineCall({
  ...leaveChat,
  name: 'endChat',
  access: 'agent',
  input: leaveChat.input.extend({ uid: customerUid }),
});
