import { z } from 'zod';
import { callId, defineCall, lineNumber, typedNumber } from '../contract';
import { PHONE_REASONS } from '../identity/phone';
import { SENDS_TO, standingGiftSchema } from '../line/sharing';
import { sharePolicy } from './policy';
import { giftPartSchema, transferSchema } from './transfer';

const gb = z.number().int().min(1).safe();
const ownLimitGB = gb.max(sharePolicy.largestOwnLimitGB).nullable();
const withTransfer = z.object({ transfer: transferSchema });

const PAIR_REASONS = [
  'not_your_line',
  'not_a_customer',
  'not_a_mobile_line',
  'same_line',
  'line_suspended',
  'sharing_unavailable',
] as const;

const GIVING_REASONS = [
  'not_enough_data',
  'own_limit',
  'daily_limit',
  'recipient_full',
] as const;

export const previewGbSend = defineCall({
  name: 'previewGbSend',
  access: 'customer',
  harmless: true,
  input: z.object({ line: lineNumber, to: typedNumber, gb }),
  output: z.object({
    to: z.string(),
    initials: z.string(),
    gift: z.array(giftPartSchema),
    keptMB: z.number(),
    daysOfDataLeft: z.number().nullable(),
    daysToRenewal: z.number(),
    runsOut: z.boolean(),
    giftExpiresSoon: z.boolean(),
    sendsLeftToday: z.number(),
  }),
  reasons: [...PHONE_REASONS, ...PAIR_REASONS, ...GIVING_REASONS],
});

export const sendGb = defineCall({
  name: 'sendGb',
  access: 'customer',
  input: previewGbSend.input.extend({ id: callId }),
  output: withTransfer,
  reasons: [...previewGbSend.reasons, 'id_conflict'],
});

export const previewGbRequest = defineCall({
  name: 'previewGbRequest',
  access: 'customer',
  harmless: true,
  input: z.object({ line: lineNumber, from: typedNumber, gb }),
  output: z.object({ from: z.string(), initials: z.string() }),
  reasons: [
    ...PHONE_REASONS,
    ...PAIR_REASONS,
    'daily_limit',
    'too_many_open_requests',
    'already_requested',
    'requests_not_accepted',
    'recently_declined',
    'unlimited_line',
    'recipient_full',
  ],
});

export const requestGb = defineCall({
  name: 'requestGb',
  access: 'customer',
  harmless: true,
  input: previewGbRequest.input.extend({ id: callId }),
  output: withTransfer,
  reasons: [...previewGbRequest.reasons, 'id_conflict'],
});

export const answerGbRequest = defineCall({
  name: 'answerGbRequest',
  access: 'customer',
  input: z.object({
    id: callId,
    answer: z.enum(['accept', 'decline']),
    gb: gb.nullish(),
  }),
  output: withTransfer,
  reasons: [
    ...PAIR_REASONS,
    ...GIVING_REASONS,
    'not_found',
    'request_expired',
    'already_settled',
  ],
});

export const cancelGbRequest = defineCall({
  name: 'cancelGbRequest',
  access: 'customer',
  harmless: true,
  input: z.object({ id: callId }),
  output: withTransfer,
  reasons: ['not_found', 'not_your_line', 'request_expired', 'already_settled'],
});

export const undoGbSend = defineCall({
  name: 'undoGbSend',
  access: 'customer',
  input: z.object({ id: callId }),
  output: withTransfer,
  reasons: ['not_found', 'not_your_line', 'undo_unavailable'],
});

/** Gives back what is left of a gift. Safe to repeat. */
export const returnGbGift = defineCall({
  name: 'returnGbGift',
  access: 'customer',
  input: z.object({ id: callId }),
  output: withTransfer,
  reasons: [...PAIR_REASONS, 'not_found', 'nothing_to_return', 'sender_gone'],
});

/** Under an id that the line already has, it changes the amounts. So it is safe to repeat. */
export const setStandingGift = defineCall({
  name: 'setStandingGift',
  access: 'holder',
  input: sendGb.input.extend({
    gb: gb.max(sharePolicy.largestOwnLimitGB),
    when: standingGiftSchema.shape.when,
    timesACycle: gb.max(sharePolicy.mostTimesACycle).nullish(),
  }),
  output: z.object({ standingGift: standingGiftSchema }),
  reasons: [
    ...PHONE_REASONS,
    ...PAIR_REASONS,
    'own_limit',
    'recipient_full',
    'not_in_account',
    'already_standing',
    'too_many_standing_gifts',
    'id_conflict',
  ],
});

/** Safe to repeat: one that is not there has ended. */
export const endStandingGift = defineCall({
  name: 'endStandingGift',
  access: 'holder',
  harmless: true,
  input: z.object({ id: callId }),
  output: z.object({}),
  reasons: [],
});

/** Changes only the fields given; null turns a limit off. */
export const setGbLimits = defineCall({
  name: 'setGbLimits',
  access: 'customer',
  input: z.object({
    line: lineNumber,
    reserveGB: ownLimitGB.optional(),
    cycleCapGB: ownLimitGB.optional(),
    sendsTo: z.enum(SENDS_TO).optional(),
    takesRequests: z.boolean().optional(),
    block: typedNumber.optional(),
    unblock: typedNumber.optional(),
  }),
  holderOnly: ({ reserveGB, cycleCapGB, sendsTo }) =>
    [reserveGB, cycleCapGB, sendsTo].some(limit => limit !== undefined),
  output: z.object({}),
  reasons: [
    ...PHONE_REASONS,
    'not_your_line',
    'not_a_mobile_line',
    'too_many_blocked',
  ],
});
