import { setTimeout as sleep } from 'node:timers/promises';
import {
  FieldValue,
  GrpcStatus,
  type DocumentSnapshot,
} from 'firebase-admin/firestore';
import type { Doc } from '@domain/collection';
import { firestore } from './admin';

const MOST_ATTEMPTS = 14;
const FIRST_BACKOFF_MS = 15;
const LONGEST_BACKOFF_MS = 800;

const LOST_RACE: unknown[] = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

/** Every attempt lost a race. Nothing was written. */
export class BusyError extends Error {}

type Values<Docs> = {
  [K in keyof Docs]: Docs[K] extends Doc<infer T> ? T | undefined : never;
};

/**
 * Reads take no locks. The commit succeeds only if every document that was
 * both read and written is unchanged, so write what a decision depends on.
 * A write that changes nothing is checked too, but makes no other commit fail.
 */
export class Tx {
  private readonly seen = new Map<string, DocumentSnapshot>();
  private readonly writes = new Map<string, object | null>();
  private readEarlier: DocumentSnapshot[] = [];

  /** One round trip for whatever has not been read yet. Sees this attempt's own writes. */
  async read<const Docs extends readonly Doc<unknown>[]>(...docs: Docs) {
    const db = firestore();
    const unseen = [...new Set(docs.map(doc => doc.path))].filter(
      path => !this.seen.has(path) && !this.writes.has(path),
    );
    if (unseen.length > 0) {
      this.readEarlier = [...this.seen.values()];
      for (const snapshot of await db.getAll(...unseen.map(p => db.doc(p)))) {
        this.seen.set(snapshot.ref.path, snapshot);
      }
    }
    return docs.map(({ path }) =>
      this.writes.has(path)
        ? (this.writes.get(path) ?? undefined)
        : this.seen.get(path)?.data(),
    ) as Values<Docs>;
  }

  /** Replaces the whole document. */
  put<T extends object>(doc: Doc<T>, value: NoInfer<T>) {
    this.writes.set(doc.path, value);
  }

  remove(doc: Doc<unknown>) {
    this.writes.set(doc.path, null);
  }

  /** True if a commit fell between this attempt's reads, so that they may show no single moment. */
  async sawTornState(): Promise<boolean> {
    const earlier = this.readEarlier;
    if (earlier.length === 0) {
      return false;
    }
    const now = await firestore().getAll(...earlier.map(({ ref }) => ref));
    return now.some(
      ({ updateTime }, index) =>
        updateTime?.valueOf() !== earlier[index]?.updateTime?.valueOf(),
    );
  }

  /** False if another commit came first. */
  async commit(): Promise<boolean> {
    if (this.writes.size === 0) {
      return true;
    }
    try {
      await this.toBatch().commit();
      return true;
    } catch (error) {
      if (LOST_RACE.includes((error as { code?: unknown }).code)) {
        return false;
      }
      throw error;
    }
  }

  private toBatch() {
    const db = firestore();
    const batch = db.batch();
    for (const [path, value] of this.writes) {
      const ref = db.doc(path);
      const before = this.seen.get(path);
      const lastUpdateTime = before?.updateTime;
      if (!value) {
        batch.delete(ref, lastUpdateTime && { lastUpdateTime });
      } else if (!before) {
        batch.set(ref, value);
      } else if (!lastUpdateTime) {
        batch.create(ref, value);
      } else {
        // Only `update` takes a precondition, and it keeps fields it is not given.
        const dropped = Object.keys(before.data() ?? {}).map(field => [
          field,
          FieldValue.delete(),
        ]);
        const fields = { ...Object.fromEntries(dropped), ...value };
        batch.update(ref, fields, { lastUpdateTime });
      }
    }
    return batch;
  }
}

/**
 * Runs `work` and commits all that it wrote, starting over if it lost a race.
 * `work` must have no effect outside `tx`. Firestore's own transactions lock
 * what they read, which makes racing calls wait for each other.
 */
export async function transact<R>(work: (tx: Tx) => Promise<R>): Promise<R> {
  for (let attempt = 0; attempt < MOST_ATTEMPTS; attempt++) {
    const tx = new Tx();
    const result = await work(tx);
    // A refusal writes little or nothing, so no precondition would catch a wrong one.
    const refused = (result as { ok?: boolean } | undefined)?.ok === false;
    if (!(refused && (await tx.sawTornState())) && (await tx.commit())) {
      return result;
    }
    const backoffMs = FIRST_BACKOFF_MS * 2 ** attempt;
    await sleep(Math.random() * Math.min(backoffMs, LONGEST_BACKOFF_MS));
  }
  throw new BusyError('Too much contention');
}
