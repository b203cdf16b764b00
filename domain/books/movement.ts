import { z } from 'zod';
import { fieldsOf } from '../fieldsOf';
import { groupBy } from '../groupBy';
import { dayOf } from '../time';
import { changeSchema, type Entry } from './entry';

/** A row of Movements: one entry of the journal, or a day's sum of like ones. */
export const movementSchema = changeSchema.extend({
  id: z.string(),
  number: z.string(),
  /** Of its latest entry. It orders rows of one moment. */
  seq: z.number().int(),
  /** When the carrier's network had it: null until then, and absent with no link. */
  usableAtMs: z.number().nullish(),
  /** On what the carrier must apply or book: when it last changed. It is indexed by the day, since a growing time would cap writes. */
  forCarrier: z.object({ day: z.string(), atMs: z.number() }).optional(),
});
export type Movement = z.infer<typeof movementSchema>;

/** Ids that sort as the numbers do. */
export const seqId = (seq: number) => String(seq).padStart(10, '0');

/** A live session makes these every few minutes. */
export const isSummedByDay = ({ kind }: Pick<Entry, 'kind'>) =>
  kind === 'usage' || kind === 'correction' || kind === 'overage';

/** What the carrier has not itself reported, and cannot tell from a transfer, payment or activation. */
const isForCarrier = ({ kind, ref, balanceCents, unpaid, goodwill }: Entry) =>
  kind === 'overage' ||
  (kind === 'renewal' && !ref && (unpaid || balanceCents < 0)) ||
  (kind === 'closing' && balanceCents > 0) ||
  goodwill;

const changeIn = fieldsOf(changeSchema);

export function movementOf(entry: Entry): Movement {
  const { number, seq, atMs, recordedAtMs, kind, cycleStartsOn = '' } = entry;
  const isSum = isSummedByDay(entry);
  return {
    id: isSum
      ? `${number}-${dayOf(atMs)}-${kind}${cycleStartsOn}`
      : `${number}_${seqId(seq)}`,
    number,
    seq,
    ...changeIn(entry),
    ref: isSum ? null : entry.ref,
    ...(isForCarrier(entry) && {
      forCarrier: { day: dayOf(recordedAtMs), atMs: recordedAtMs },
    }),
  };
}

/** A list for each day, the latest first, with a cause before what offsets it. A sum that came to nothing is left out. */
export function byDay(movements: readonly Movement[]) {
  const rows = movements
    .filter(movement => movement.dataMB !== 0 || !isSummedByDay(movement))
    .sort((a, b) => b.atMs - a.atMs || a.seq - b.seq);
  return [...groupBy(rows, ({ atMs }) => dayOf(atMs)).values()];
}
export type DayOfMovements = ReturnType<typeof byDay>[number];
