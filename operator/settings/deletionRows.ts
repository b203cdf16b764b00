import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { deletions } from '@domain/settings/collections';
import { deletionSchema } from '@domain/settings/deletion';
import { startOfDayMs, type Day } from '@domain/time';
import { firestore } from '../../functions/src/core/admin';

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
  const docs = firestore()
    .collection(deletions().path)
    .where('requestedAtMs', '>=', since ? startOfDayMs(since) : 0)
    .orderBy('requestedAtMs')
    .stream() as AsyncIterable<unknown>;
  for await (const doc of docs) {
    const { id, dni, numbers, requestedAtMs, finishedAtMs } =
      deletionSchema.parse((doc as QueryDocumentSnapshot).data());
    yield {
      id,
      dni,
      numbers: numbers.join(' '),
      requested_at: instant(requestedAtMs),
      finished_at: finishedAtMs === null ? null : instant(finishedAtMs),
    };
  }
}
