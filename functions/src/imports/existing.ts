import pMap from 'p-map';
import { firestore } from '../core/admin';
import { split } from './split';

const READS_PER_BATCH = 300;
const CONCURRENCY = 4;

/** Those of `ids` that have a document in the collection. It fetches no fields. */
export async function existing({ path }: { path: string }, ids: string[]) {
  const db = firestore();
  const found = await pMap(
    split(new Set(ids), READS_PER_BATCH),
    batch =>
      db.getAll(...batch.map(id => db.doc(`${path}/${id}`)), { fieldMask: [] }),
    { concurrency: CONCURRENCY },
  );
  return new Set(found.flat().flatMap(({ exists, id }) => (exists ? id : [])));
}
