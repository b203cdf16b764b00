import { z } from 'zod';
import { dayOf, type Day } from '../time';

/** Data moves from the giver to the receiver. In a request, the receiver asks. */
export const roleSchema = z.enum(['giver', 'receiver']);
export type TransferRole = z.infer<typeof roleSchema>;

/** What Share GB keeps on a line and shows to its owner. */
export const sharingSchema = z.object({
  settings: z.object({
    reserveGB: z.number().nullable(),
    cycleCapGB: z.number().nullable(),
    takesRequests: z.boolean(),
    blocked: z.array(z.string()),
  }),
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
});

export const newSharing = (
  day: Day,
): { sharing: Sharing } & z.infer<typeof sharingSecretsSchema> => ({
  sharing: {
    settings: {
      reserveGB: null,
      cycleCapGB: null,
      takesRequests: true,
      blocked: [],
    },
    today: { day, sends: 0, requests: 0 },
    openRequests: [],
  },
  checked: { day, numbers: [] },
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
  };
}
