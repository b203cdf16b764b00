import { z } from 'zod';
import { dayOf } from '../time';
import { changeSchema, type Entry } from './entry';

/** A row of Movements: one entry of the journal, or a day's sum of like ones. */
export const movementSchema = changeSchema.extend({
  id: z.string(),
  number: z.string(),
  /** Of its latest entry. It orders rows of one moment. */
  seq: z.number().int(),
});
export type Movement = z.infer<typeof movementSchema>;

/** Ids that sort as the numbers do. */
export const seqId = (seq: number) => String(seq).padStart(10, '0');

/** A live session makes these every few minutes. */
export const isSummedByDay = ({ kind }: Pick<Entry, 'kind'>) =>
  kind === 'usage' || kind === 'correction' || kind === 'overage';

export function movementOf(entry: Entry): Movement {
  const { number, seq, atMs, kind, cycleStartsOn = '' } = entry;
  return movementSchema.parse(
    isSummedByDay(entry)
      ? {
          ...entry,
          id: `${number}-${dayOf(atMs)}-${kind}${cycleStartsOn}`,
          ref: null,
        }
      : { ...entry, id: `${number}_${seqId(seq)}` },
  );
}
