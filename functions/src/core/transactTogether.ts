import { AsyncResource } from 'node:async_hooks';
import pMap from 'p-map';
import type { Doc } from '@domain/collection';
import { sessionChecks } from './sessionCheck';
import { transact, type Tx } from './transact';

const MOST_IN_A_COMMIT = 50;

interface Turn {
  reads: readonly Doc<unknown>[];
  work(tx: Tx): Promise<unknown>;
  alone(): Promise<unknown>;
  settle(result: unknown): void;
}

/** By key, those who wait while a commit for it is under way. */
const queues = new Map<string, Turn[]>();

async function takeTogether(turns: Turn[]) {
  try {
    const results = await transact(async tx => {
      await tx.read(...turns.flatMap(turn => turn.reads));
      return pMap(turns, turn => turn.work(tx), { concurrency: 1 });
    });
    turns.forEach((turn, at) => turn.settle(results[at]));
  } catch {
    // One caller's ended session, or any other failure, must not be the others'.
    for (const turn of turns) {
      await takeAlone(turn);
    }
  }
}

async function takeAlone(turn: Turn) {
  const result = turn.alone();
  turn.settle(result);
  await result.catch(() => {});
}

async function drain(key: string, queue: Turn[]) {
  while (queue.length > 0) {
    const turns = queue.splice(0, MOST_IN_A_COMMIT);
    await (turns.length > 1 ? takeTogether(turns) : takeAlone(turns[0]!));
  }
  queues.delete(key);
}

/**
 * `transact` for calls that all write one document. Racing, all but one would
 * start over; instead those that arrive during a commit share the next one.
 *
 * @param reads What `work` reads first. It must be safe to repeat after a commit whose reply was lost.
 */
export function transactTogether<R>(
  key: string,
  reads: readonly Doc<unknown>[],
  work: (tx: Tx) => Promise<R>,
) {
  const session = sessionChecks.getStore();
  return new Promise<R>(settle => {
    // Bound, so that each is checked against its own caller's session.
    const turn: Turn = {
      reads: session ? [session.doc, ...reads] : reads,
      work: AsyncResource.bind(work),
      alone: AsyncResource.bind(() => transact(work)),
      settle,
    };
    const waiting = queues.get(key);
    if (waiting) {
      waiting.push(turn);
    } else {
      const queue = [turn];
      queues.set(key, queue);
      sessionChecks.run(undefined, () => drain(key, queue));
    }
  });
}
