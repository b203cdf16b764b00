import pMap from 'p-map';
import type { Collection } from '@domain/collection';
import { Tx } from '../core/transact';
import { split } from './split';

const READS_PER_BATCH = 300;
const CONCURRENCY = 4;

/** Reads many documents and keeps one fact of each that exists, by id. */
export async function lookUp<T, Fact>(
  collection: Collection<T>,
  ids: Iterable<string>,
  factOf: (stored: T) => Fact,
) {
  const facts = new Map<string, Fact>();
  await pMap(
    split(new Set(ids), READS_PER_BATCH),
    async batch => {
      const stored = await new Tx().read(...batch.map(collection.doc));
      batch.forEach((id, index) => {
        if (stored[index]) {
          facts.set(id, factOf(stored[index]));
        }
      });
    },
    { concurrency: CONCURRENCY },
  );
  return facts;
}
