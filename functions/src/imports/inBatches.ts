import pMap from 'p-map';
import { groupBy } from '@domain/groupBy';
import { refused, type Verdict } from '@domain/imports/verdict';
import { BusyError, transact, Tx } from '../core/transact';
import type { Run } from './Import';
import { split } from './split';

const WRITES_PER_BATCH = 200;
/** A company may hold more lines than fit in a commit. */
const MOST_IN_A_GROUP = 200;
const CONCURRENCY = 4;

export const BUSY = refused(
  'busy',
  'number',
  'kept changing while it was imported',
);

export type Group<R> = [R, ...R[]];

export interface Batching<R, Outcome extends string> {
  /** Records with one key keep their order, in groups that are committed whole. */
  keyOf(record: R): string;
  /** About how many documents a group writes. */
  writesOf(group: Group<R>): number;
  /** A verdict on each record of each group. A refused record must leave nothing in `tx`. */
  work(tx: Tx, groups: Group<R>[]): Promise<Verdict<Outcome>[][]>;
}

/** Commits records in batches, safely beside customers' calls, and gives their verdicts in order. */
export async function inBatches<R, Outcome extends string>(
  records: readonly R[],
  { isRehearsal }: Pick<Run, 'isRehearsal'>,
  { keyOf, writesOf, work }: Batching<R, Outcome>,
): Promise<Verdict<Outcome>[]> {
  async function commitAlone(group: Group<R>) {
    try {
      return await transact(tx => work(tx, [group]));
    } catch (error) {
      if (error instanceof BusyError) {
        return [group.map(() => BUSY)];
      }
      throw error;
    }
  }

  /** A batch that loses a race is halved, so that a busy line holds up only itself. */
  async function commit(batch: Group<R>[]): Promise<Verdict<Outcome>[][]> {
    if (batch[0] && batch.length === 1) {
      return commitAlone(batch[0]);
    }
    const tx = new Tx();
    const verdicts = await work(tx, batch);
    if (await tx.commit()) {
      return verdicts;
    }
    const halves = split(batch, Math.ceil(batch.length / 2));
    return (await Promise.all(halves.map(commit))).flat();
  }

  const verdicts: Verdict<Outcome>[] = [];
  let queues = [
    ...groupBy([...records.keys()], at => keyOf(records[at]!)).values(),
  ];
  while (queues.length > 0) {
    const places = queues.map(queue => queue.splice(0, MOST_IN_A_GROUP));
    const groups = places.map(own => own.map(at => records[at]) as Group<R>);
    const decided = await pMap(
      split(groups, WRITES_PER_BATCH, writesOf),
      batch => (isRehearsal ? work(new Tx(), batch) : commit(batch)),
      { concurrency: CONCURRENCY },
    );
    const inOrder = decided.flat(2);
    places.flat().forEach((place, at) => (verdicts[place] = inOrder[at]!));
    queues = queues.filter(queue => queue.length > 0);
  }
  return verdicts;
}
