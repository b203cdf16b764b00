import { z } from 'zod';
import type { Payment, BillPurchase } from '../billing/payment';
import { refundSchema, type Refund } from '../billing/refund';
import { ENTRY_KINDS, type Entry } from '../books/entry';
import { seqId } from '../books/movement';
import type { Deletion } from '../settings/deletion';
import { isoMoment } from '../time';
import { changeFields, changeOf, momentSchema } from './entries';

/** The carrier told us of these itself. */
const REPORTED_KINDS: Entry['kind'][] = [
  'opening',
  'usage',
  'correction',
  'closing',
];

const bodyOf = <Type extends z.ZodTypeAny, Data extends z.ZodTypeAny>(
  type: Type,
  data: Data,
) => z.object({ type, timestamp: momentSchema, data });

const money = z.object({
  number: z.string(),
  ref: z.string(),
  amountCents: z.number().int(),
});

const LINE_TYPES = ENTRY_KINDS.filter(
  kind => !REPORTED_KINDS.includes(kind),
).map(kind => `line.${kind}`);

/** What a webhook is sent. It has no name or DNI. */
export const eventBodySchema = z.union([
  bodyOf(z.enum(LINE_TYPES as [string]), changeFields),
  bodyOf(z.literal('bill.paid'), money.extend({ billId: z.string() })),
  bodyOf(
    z.literal('refund.due'),
    money.extend({ cause: refundSchema.shape.cause }),
  ),
  bodyOf(
    z.literal('account.deletion_requested'),
    z.object({ ref: z.string(), numbers: z.array(z.string()) }),
  ),
]);
type Body = z.infer<typeof eventBodySchema>;

export interface CarrierEvent {
  /** The line in whose order it is sent. */
  number: string;
  /** Unique for that line. Those of one millisecond are sent in this order. */
  key: string;
  recordedAtMs: number;
  body: Body;
}

/** Null for what the carrier reported itself. */
export function eventOf(entry: Entry): CarrierEvent | null {
  const { kind, number, seq, atMs, recordedAtMs, goodwill } = entry;
  if (REPORTED_KINDS.includes(kind) || (kind === 'adjustment' && !goodwill)) {
    return null;
  }
  const body = {
    type: `line.${kind}`,
    timestamp: isoMoment(atMs),
    data: changeOf(entry),
  };
  return { number, key: seqId(seq), recordedAtMs, body };
}

/** Data that a customer got just now, and is waiting to use. */
export const activates = ({ kind, ref }: Entry) =>
  ref !== null &&
  (kind === 'gift_received' || kind === 'package' || kind === 'trial');

const eventAbout = (
  number: string,
  recordedAtMs: number,
  body: Pick<Body, 'type' | 'data'>,
): CarrierEvent => ({
  number,
  key: `${body.type.split('.')[0]}_${body.data.ref}`,
  recordedAtMs,
  body: { ...body, timestamp: isoMoment(recordedAtMs) } as Body,
});

export const billPaid = (
  { id: ref, amountCents }: Payment,
  { line: number, billId }: BillPurchase,
  nowMs: number,
) =>
  eventAbout(number, nowMs, {
    type: 'bill.paid',
    data: { number, ref, amountCents, billId },
  });

export const refundDue = ({
  id: ref,
  number,
  amountCents,
  cause,
  createdAtMs,
}: Refund) =>
  eventAbout(number, createdAtMs, {
    type: 'refund.due',
    data: { number, ref, amountCents, cause },
  });

export const deletionRequested = ({
  id: ref,
  numbers,
  requestedAtMs,
}: Deletion) =>
  eventAbout(numbers[0] ?? 'none', requestedAtMs, {
    type: 'account.deletion_requested',
    data: { ref, numbers },
  });
