import { z } from 'zod';
import { dayOf, type Day } from '../time';

/** Data moves from the giver to the receiver. In a request, the receiver asks. */
export const roleSchema = z.enum(['giver', 'receiver']);
export type TransferRole = z.infer<typeof roleSchema>;

export const SENDS_TO = ['anyone', 'account', 'nobody'] as const;

export const standingGiftSchema = z.object({
  id: z.string(),
  line: z.string(),
  to: z.string(),
  gb: z.number(),
  when: z.enum(['each_cycle', 'when_low']),
  timesACycle: z.number(),
  /** In the latest cycle in which it ran: the sender's for `each_cycle`, the recipient's for `when_low`. */
  runs: z.object({ cycle: z.string(), count: z.number() }),
  /** A `when_low` run that was stopped is tried again on this day. */
  retryOn: z.string().nullable(),
  /** Why the latest run did not happen. Only the sender's copy says. */
  stopped: z.object({ reason: z.string(), atMs: z.number() }).nullable(),
});
export type StandingGift = z.infer<typeof standingGiftSchema>;

/** What Share GB keeps on a line and shows to its owner. */
export const sharingSchema = z.object({
  settings: z.object({
    reserveGB: z.number().nullable(),
    cycleCapGB: z.number().nullable(),
    sendsTo: z.enum(SENDS_TO),
    takesRequests: z.boolean(),
    blocked: z.array(z.string()),
    /** Those of `blocked` that the member chose, and so may lift. */
    blockedByMember: z.array(z.string()),
  }),
  /** The carrier has stopped this line's sharing. */
  barred: z.boolean(),
  /** From this line and to it. */
  standingGifts: z.array(standingGiftSchema),
  /** Whom this line may not ask again yet. */
  declinedBy: z.array(z.object({ number: z.string(), untilMs: z.number() })),
  today: z.object({ day: z.string(), sends: z.number(), requests: z.number() }),
  openRequests: z.array(
    z.object({
      id: z.string(),
      role: roleSchema,
      otherNumber: z.string(),
      otherInitials: z.string(),
      amountGB: z.number(),
      expiresAtMs: z.number(),
    }),
  ),
});
export type Sharing = z.infer<typeof sharingSchema>;
export type OpenRequest = Sharing['openRequests'][number];

/** What Share GB keeps on a line for the server alone. */
export const sharingSecretsSchema = z.object({
  checked: z.object({ day: z.string(), numbers: z.array(z.string()) }),
  /** The latest numbers of each kind, for whom there is room when strangers have filled the line. */
  partners: z.object({
    gaveTo: z.array(z.string()),
    gotFrom: z.array(z.string()),
  }),
});

export const newSharing = (
  day: Day,
): { sharing: Sharing } & z.infer<typeof sharingSecretsSchema> => ({
  sharing: {
    settings: {
      reserveGB: null,
      cycleCapGB: null,
      sendsTo: 'anyone',
      takesRequests: true,
      blocked: [],
      blockedByMember: [],
    },
    barred: false,
    standingGifts: [],
    declinedBy: [],
    today: { day, sends: 0, requests: 0 },
    openRequests: [],
  },
  checked: { day, numbers: [] },
  partners: { gaveTo: [], gotFrom: [] },
});

export function sharingAt(sharing: Sharing, nowMs: number): Sharing {
  const day = dayOf(nowMs);
  return {
    ...sharing,
    today:
      sharing.today.day === day
        ? sharing.today
        : { day, sends: 0, requests: 0 },
    openRequests: sharing.openRequests.filter(
      request => request.expiresAtMs > nowMs,
    ),
    declinedBy: sharing.declinedBy.filter(({ untilMs }) => untilMs > nowMs),
  };
}
