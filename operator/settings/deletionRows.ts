import { deletions } from '@domain/settings/collections';
import { deletionSchema } from '@domain/settings/deletion';
import { startOfDayMs, type Day } from '@domain/time';
import { firestore } from '../../functions/src/core/admin';
import { streamOf } from '../../functions/src/core/streamOf';

export const DELETION_COLUMNS = [
  'id',
  'dni',
  'numbers',
  'requested_at',
  'finished_at',
] as const;

const instant = (atMs: number) => new Date(atMs).toISOString();

/** Account deletion requests, oldest first. */
export async function* deletionRows(since?: Day) {
  const query = firestore()
    .collection(deletions().path)
    .where('requestedAtMs', '>=', since ? startOfDayMs(since) : 0)
    .orderBy('requestedAtMs');
  for await (const doc of streamOf(query)) {
    const { id, dni, numbers, requestedAtMs, finishedAtMs } =
      deletionSchema.parse(doc.data());
    yield {
      id,
      dni,
      numbers: numbers.join(' '),
      requested_at: instant(requestedAtMs),
      finished_at: finishedAtMs === null ? null : instant(finishedAtMs),
    };
  }
}
