import { z } from 'zod';
import { callId, defineCall, lineNumber } from '../contract';
import { PHOTO_REASONS } from './photo';
import { AGENT_STATUSES, CASE_CATEGORIES, caseSchema } from './supportCase';
import { MESSAGE_REASONS } from './thread';

/** The sender chooses the id, so that sending again after a lost reply adds nothing. */
export const draftSchema = z.object({ id: callId, text: z.string() });
export type Draft = z.infer<typeof draftSchema>;

export const customerUid = z.string().regex(/^[\w-]{1,128}$/);

export const openCase = defineCall({
  name: 'openCase',
  access: 'customer',
  input: z.object({
    id: callId,
    line: lineNumber,
    category: z.enum(CASE_CATEGORIES),
    description: z.string(),
    transferId: callId.nullish(),
    photoBase64: z.string().nullish(),
  }),
  output: z.object({ supportCase: caseSchema }),
  reasons: [
    ...MESSAGE_REASONS,
    ...PHOTO_REASONS,
    'not_your_line',
    'not_found',
    'id_conflict',
  ],
});

export const replyToCase = defineCall({
  name: 'replyToCase',
  access: 'customer',
  input: draftSchema.extend({ caseId: callId }),
  output: z.object({}),
  reasons: [...MESSAGE_REASONS, 'not_found', 'case_closed', 'id_conflict'],
});

/** Clears the unread mark, unless something came after `unreadAtMs`. */
export const markThreadRead = defineCall({
  name: 'markThreadRead',
  access: 'customer',
  harmless: true,
  input: z.object({
    kind: z.enum(['case', 'chat']),
    id: callId,
    unreadAtMs: z.number(),
  }),
  output: z.object({}),
  reasons: ['not_found'],
});

export const answerCase = defineCall({
  ...replyToCase,
  name: 'answerCase',
  access: 'agent',
  input: replyToCase.input.extend({ uid: customerUid }),
});

export const setCaseStatus = defineCall({
  name: 'setCaseStatus',
  access: 'agent',
  input: z.object({
    uid: customerUid,
    caseId: callId,
    status: z.enum(AGENT_STATUSES),
  }),
  output: z.object({}),
  reasons: ['not_found', 'case_closed'],
});
