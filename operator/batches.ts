import pMap from 'p-map';
import type { Collection } from '@domain/collection';
import { BusyError, transact, type Tx } from '../functions/src/core/transact';
import { OperatorError } from './OperatorError';
import { trackProgress } from './output';

const READS_PER_BATCH = 300;
// A customer's call on any line of a batch makes the whole batch start over.
const WRITES_PER_BATCH = 200;
const CONCURRENCY = 4;

function split<T>(
  items: Iterable<T>,
  most: number,
  sizeOf: (item: T) => number,
) {
  const batches: T[][] = [];
  let room = 0;
  for (const item of items) {
    if (sizeOf(item) > room) {
      batches.push([]);
      room = most;
    }
    batches.at(-1)?.push(item);
    room -= sizeOf(item);
  }
  return batches;
}

/** Reads many documents and keeps one fact of each that exists, by id. */
export async function lookUp<T, Fact>(
  collection: Collection<T>,
  ids: Iterable<string>,
  factOf: (stored: T) => Fact,
) {
  const wanted = new Set(ids);
  const facts = new Map<string, Fact>();
  const advance = trackProgress(`${collection.path} checked`, wanted.size);
  await pMap(
    split(wanted, READS_PER_BATCH, () => 1),
    async batch => {
      const stored = await transact(tx =>
        tx.read(...batch.map(collection.doc)),
      );
      batch.forEach((id, index) => {
        if (stored[index]) {
          facts.set(id, factOf(stored[index]));
        }
      });
      advance(batch.length);
    },
    { concurrency: CONCURRENCY },
  );
  return facts;
}

interface Batching<T, R> {
  /** What the progress lines count. */
  progress: string;
  writesOf(item: T): number;
  work(tx: Tx, batch: T[]): Promise<R[]>;
}

/** Commits each batch of items whole, safely beside customers' calls, and gives what `work` gave. */
export async function commitInBatches<T, R>(
  items: T[],
  { progress, writesOf, work }: Batching<T, R>,
): Promise<R[]> {
  const advance = trackProgress(progress, items.length);
  try {
    const results = await pMap(
      split(items, WRITES_PER_BATCH, writesOf),
      async batch => {
        const result = await transact(tx => work(tx, batch));
        advance(batch.length);
        return result;
      },
      { concurrency: CONCURRENCY },
    );
    return results.flat();
  } catch (error) {
    throw error instanceof BusyError
      ? new OperatorError(
          'The import stopped part-way because a line kept changing. Import the same file again to finish.',
        )
      : error;
  }
}
