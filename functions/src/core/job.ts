import {
  FieldPath,
  type DocumentReference,
  type Query,
} from 'firebase-admin/firestore';
import pMap from 'p-map';
import type { Shift } from '@domain/schedule/collections';
import { SECOND_MS } from '@domain/time';
import { firestore } from './admin';
import { withinMs } from './withinMs';

const DEFAULTS = {
  /** How many documents one instance takes. */
  sliceSize: 5000,
  concurrency: 50,
  /** After this a visit counts as failed, and its turn goes to the next document. */
  visitLimitMs: 30 * SECOND_MS,
};

interface JobSpec extends Partial<typeof DEFAULTS> {
  among(): Query;
  /** The field with the time from which a document is due. Without one, all are. */
  dueFrom?: string;
  /** Reads the document again, since it may have changed. Safe to repeat, and to run twice at once. */
  visit(ref: DocumentReference, nowMs: number): Promise<unknown>;
}

type Cursor = Shift['after'];

interface Slice {
  after: Cursor;
  /** No visit begins once the real clock has passed this. */
  untilMs?: number;
  /** Is told where the next slice begins, before this one is worked. */
  handOn(after: Cursor): unknown;
}

function dueQuery({ among, dueFrom }: JobSpec, nowMs: number, after: Cursor) {
  const due = dueFrom
    ? among().where(dueFrom, '<=', nowMs).orderBy(dueFrom).select(dueFrom)
    : among().select();
  if (!after) {
    return due;
  }
  const last = firestore().doc(after.path);
  return due
    .orderBy(FieldPath.documentId())
    .startAfter(...(dueFrom ? [after.dueAtMs, last] : [last]));
}

/**
 * Scheduled work on the documents that are due, the oldest first. One that
 * fails or hangs holds up no other, and stays due for the next run.
 *
 * Called with a time, the job does everything in this process. It gives how
 * many documents it visited, or at the end throws the first failure.
 */
export function defineJob(spec: JobSpec) {
  const { visit, sliceSize, concurrency, visitLimitMs } = {
    ...DEFAULTS,
    ...spec,
  };

  async function workSlice(
    nowMs: number,
    { after, untilMs = Infinity, handOn }: Slice,
  ) {
    const { docs } = await dueQuery(spec, nowMs, after).limit(sliceSize).get();
    const last = docs[sliceSize - 1];
    if (last) {
      const dueAtMs = spec.dueFrom ? last.get(spec.dueFrom) : null;
      await handOn({ path: last.ref.path, dueAtMs });
    }
    const failures: unknown[] = [];
    let visited = 0;
    await pMap(
      docs,
      async ({ ref }) => {
        if (Date.now() >= untilMs) {
          return;
        }
        visited++;
        try {
          await withinMs(visitLimitMs, visit(ref, nowMs));
        } catch (error) {
          failures.push(error);
        }
      },
      { concurrency },
    );
    return { visited, failures };
  }

  async function workAll(nowMs: number) {
    const starts: Cursor[] = [null];
    const handOn = (after: Cursor) => starts.push(after);
    const slices = [];
    for (const after of starts) {
      slices.push(await workSlice(nowMs, { after, handOn }));
    }
    const failures = slices.flatMap(slice => slice.failures);
    if (failures.length > 0) {
      throw failures[0];
    }
    return slices.reduce((sum, { visited }) => sum + visited, 0);
  }

  return Object.assign(workAll, { workSlice });
}
export type Job = ReturnType<typeof defineJob>;
