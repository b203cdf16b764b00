import { z } from 'zod';
import { roleSchema, standingGiftSchema } from '../line/sharing';

export const giftPartSchema = z.object({
  dataMB: z.number(),
  expiresAtMs: z.number(),
});
export type GiftPart = z.infer<typeof giftPartSchema>;

/** One party's copy of a send or a request. */
export const transferSchema = z.object({
  id: z.string(),
  kind: z.enum(['send', 'request']),
  status: z.enum([
    'done',
    'undone',
    'pending',
    'accepted',
    'declined',
    'cancelled',
    'expired',
  ]),
  /** What moved or, until a request is accepted, what it asks for. */
  amountGB: z.number(),
  requestedGB: z.number().nullable(),
  createdAtMs: z.number(),
  /** When it last took a step. */
  changedAtMs: z.number(),
  /** A request's deadline. */
  expiresAtMs: z.number().nullable(),
  undoUntilMs: z.number().nullable(),
  /** The data that moved, by how long the receiver can use it. */
  gift: z.array(giftPartSchema),
  /** The undo closed early, because the receiver no longer held all of the gift. */
  undoLost: z.literal(true).optional(),
  /** When the carrier's network had the gift: null until then, and absent with no link. */
  usableAtMs: z.number().nullish(),
  /** A standing gift made it. */
  standing: standingGiftSchema.shape.when.optional(),
  /** What the receiver gave back at `changedAtMs`. The status stays as it was. */
  returned: z.object({ dataMB: z.number(), givenAtMs: z.number() }).optional(),

  line: z.string(),
  role: roleSchema,
  otherNumber: z.string(),
  otherInitials: z.string(),
  /** The history filters that list this copy. */
  filters: z.array(z.enum(['sent', 'received', 'requests'])),
});
export type Transfer = z.infer<typeof transferSchema>;
export type HistoryFilter = Transfer['filters'][number];

/** A request is expired from its deadline on, whether or not that was written down. */
export function transferAt(transfer: Transfer, nowMs: number): Transfer {
  const { status, expiresAtMs } = transfer;
  return status === 'pending' && expiresAtMs !== null && expiresAtMs <= nowMs
    ? { ...transfer, status: 'expired', changedAtMs: expiresAtMs }
    : transfer;
}

export const undoIsOpen = (transfer: Transfer, nowMs: number) =>
  transfer.role === 'giver' &&
  transfer.status === 'done' &&
  !transfer.returned &&
  nowMs < (transfer.undoUntilMs ?? 0);
