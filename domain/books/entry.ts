import { z } from 'zod';
import { sumOf } from '../sum';
import { dayOf } from '../time';
import type { Period } from './ledger';
import type { Standing } from './replay';

export const ENTRY_KINDS = [
  'opening',
  'renewal',
  'expiry',
  'usage',
  'gift_sent',
  'gift_received',
  'gift_undone',
  'package',
  'trial',
  'topup',
  'adjustment',
  'correction',
  'overage',
  'owed',
  'closing',
] as const;

export const datedDataSchema = z.object({
  dataMB: z.number(),
  expiresAtMs: z.number(),
});

/** One change to what a line holds. */
export const changeSchema = z.object({
  kind: z.enum(ENTRY_KINDS),
  /** When it happened. For usage and what follows from it, the last moment of its span. */
  atMs: z.number(),
  dataMB: z.number().int(),
  balanceCents: z.number().int(),
  /** The transfer, payment, call, adjustment, session or day behind it. */
  ref: z.string().nullable(),
  /** The data that came or went, by its expiry. */
  parts: z.array(datedDataSchema).optional(),
  /** The other line of a gift. */
  otherNumber: z.string().optional(),
  /** A gift on its way back to its sender. */
  returned: z.literal(true).optional(),
  /** A plan's or package's name, or the carrier's word on an adjustment. */
  note: z.string().optional(),
  /** Whether an `owed` entry is about running up the debt, or about ending it. A correction reverses either. */
  debt: z.enum(['incurred', 'settled']).optional(),
  /** A renewal at which a prepaid balance was short of the price. */
  unpaid: z.literal(true).optional(),
  /** An adjustment that an agent gave, and not one that the carrier reported. */
  goodwill: z.literal(true).optional(),
  /** The first day of the cycle that overage belongs to. */
  cycleStartsOn: z.string().optional(),
});
export type BookChange = z.infer<typeof changeSchema>;

export const entrySchema = changeSchema.extend({
  number: z.string(),
  seq: z.number().int(),
  /** Who held the line when it happened. */
  uid: z.string(),
  recordedAtMs: z.number(),
  /** The journal's sums, up to and including this entry. */
  remainingMB: z.number().int(),
  remainingCents: z.number().int(),
});
export type Entry = z.infer<typeof entrySchema>;

/** What a rule says of its change. The data is worked out from the books. */
export type Cause = Pick<BookChange, 'kind'> &
  Partial<Omit<BookChange, 'dataMB'>>;

type Offset = Cause & Pick<BookChange, 'dataMB'>;

const rise = (
  total: keyof Period & `${string}MB`,
  was: Period | undefined,
  now: Period,
) => now[total] - (was?.[total] ?? 0);

function offsetsBetween(before: Standing, after: Standing): Offset[] {
  const offsets: Offset[] = [
    { kind: 'expiry', dataMB: before.expiredMB - after.expiredMB },
  ];
  after.periods.forEach((period, index) => {
    const was = before.periods[index];
    offsets.push(
      { kind: 'adjustment', dataMB: rise('lapsedMB', was, period) },
      {
        kind: 'owed',
        dataMB: rise('incurredMB', was, period),
        debt: 'incurred',
      },
      {
        kind: 'overage',
        dataMB: rise('overageMB', was, period),
        cycleStartsOn: dayOf(period.fromMs),
      },
      {
        kind: 'owed',
        dataMB: -rise('settledMB', was, period),
        debt: 'settled',
      },
    );
  });
  return offsets;
}

/** Nothing is said of these unless they moved something. */
const QUIET_KINDS: Entry['kind'][] = ['expiry', 'usage', 'correction'];

/** The cause in full, then whatever offsets it, so that they add up to the change in what is held. */
export function changesBetween(
  before: Standing,
  after: Standing,
  cause: Cause & Pick<BookChange, 'atMs'>,
): BookChange[] {
  const ownKind = cause.kind === 'closing' ? 'expiry' : cause.kind;
  const offsets = offsetsBetween(before, after).filter(
    ({ kind, dataMB }) => dataMB !== 0 && kind !== ownKind,
  );
  const dataMB = after.heldMB - before.heldMB - sumOf(offsets, o => o.dataMB);
  const own =
    dataMB === 0 && QUIET_KINDS.includes(cause.kind)
      ? []
      : [{ dataMB, ...cause }];
  const { atMs, ref = null } = cause;
  return [...own, ...offsets].map(change => ({
    atMs,
    ref,
    balanceCents: 0,
    ...change,
  }));
}
