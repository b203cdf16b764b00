import { setTimeout as sleep } from 'node:timers/promises';
import {
  FieldValue,
  type DocumentSnapshot,
  type Firestore,
  type WriteBatch,
} from 'firebase-admin/firestore';
import { SETTINGS_DOC } from '@domain/carrier/collections';
import { fromStored, toStored, type Doc } from '@domain/collection';
import { firestore } from './admin';
import { judgeSession, sessionChecks } from './sessionCheck';
import { settingsIn } from './settingsIn';
import { updateFrom } from './updateFrom';

const MOST_ATTEMPTS = 14;
const FIRST_BACKOFF_MS = 15;
const LONGEST_BACKOFF_MS = 800;

/** gRPC's codes. Reading the library's own list would load all of gRPC. */
const LOST_RACE: unknown[] = Object.values({
  notFound: 5,
  alreadyExists: 6,
  failedPrecondition: 9,
  aborted: 10,
});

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
  /** Each document that was read or written, as this attempt now has it. */
  private readonly values = new Map<string, unknown>();
  private readonly writes = new Map<string, Doc<object>>();
  private readonly sums = new Map<
    string,
    { value: object; field: string; amount: number }
  >();
  private readonly patches = new Map<string, object>();
  private readEarlier: DocumentSnapshot[] = [];
  private readonly mustBeNew = new Set<string>();

  constructor(
    private readonly source: Pick<Firestore, 'getAll'> = firestore(),
  ) {}

  /** The carrier's. They join the first read, so a change takes effect at once and costs no round trip. */
  get settings() {
    const read = this.seen.get(SETTINGS_DOC.path);
    if (!read) {
      throw new Error('Settings are known only after a read');
    }
    return settingsIn(read);
  }

  /** One round trip for whatever has not been read yet. Sees this attempt's own writes. */
  async read<const Docs extends readonly Doc<unknown>[]>(...docs: Docs) {
    const db = firestore();
    const isNew = (path: string) =>
      !this.seen.has(path) && !this.writes.has(path);
    const check = sessionChecks.getStore();
    const session = check?.committed ? null : check;
    const wanted = session ? [session.doc, ...docs] : docs;
    if (wanted.some(doc => isNew(doc.path))) {
      const paths = new Set([SETTINGS_DOC, ...wanted].map(doc => doc.path));
      const unseen = [...paths].filter(isNew);
      this.readEarlier = [...this.seen.values()];
      const refs = unseen.map(path => db.doc(path));
      for (const snapshot of await this.source.getAll(...refs)) {
        // A read that ran beside this one may have brought it first.
        if (isNew(snapshot.ref.path)) {
          this.seen.set(snapshot.ref.path, snapshot);
        }
      }
    }
    if (session) {
      const stored = this.seen.get(session.doc.path)?.data();
      judgeSession(session, stored, this.settings);
    }
    return docs.map(doc => this.known(doc)) as Values<Docs>;
  }

  /** A document that this attempt has already read or written. */
  known<T>(doc: Doc<T>) {
    const stored = this.values.has(doc.path)
      ? null
      : this.seen.get(doc.path)?.data();
    if (stored) {
      this.values.set(doc.path, fromStored(doc, stored));
    }
    return this.values.get(doc.path) as T | undefined;
  }

  /** Replaces the whole document. */
  put<T extends object>(doc: Doc<T>, value: NoInfer<T>) {
    this.writes.set(doc.path, doc);
    this.values.set(doc.path, value);
  }

  /** Fails the commit if a document that is `put` without being read already exists. */
  requireNew({ path }: Doc<unknown>) {
    this.mustBeNew.add(path);
  }

  /** Writes a document without reading it, adding one field to what is stored there. */
  addTo<Field extends string, T extends Record<Field, number>>(
    doc: Doc<T>,
    field: Field,
    value: NoInfer<T>,
  ) {
    const amount = (this.sums.get(doc.path)?.amount ?? 0) + value[field];
    this.sums.set(doc.path, { value, field, amount });
  }

  /** Sets some fields of a document without reading it. This attempt's reads do not show them. */
  patch<T extends object>({ path }: Doc<T>, fields: Partial<NoInfer<T>>) {
    this.patches.set(path, { ...this.patches.get(path), ...fields });
  }

  remove(doc: Doc<object>) {
    this.writes.set(doc.path, doc);
    this.values.set(doc.path, undefined);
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
    if (this.writes.size + this.sums.size + this.patches.size === 0) {
      return true;
    }
    // An attempt that has read nothing has yet to check the session.
    await this.read();
    try {
      await this.writeInto(firestore().batch()).commit();
      const session = sessionChecks.getStore();
      if (session) {
        session.committed = true;
      }
      return true;
    } catch (error) {
      if (LOST_RACE.includes((error as { code?: unknown }).code)) {
        return false;
      }
      throw error;
    }
  }

  writeInto(batch: WriteBatch) {
    const db = firestore();
    for (const [path, { value, field, amount }] of this.sums) {
      const fields = { ...value, [field]: FieldValue.increment(amount) };
      batch.set(db.doc(path), fields, { merge: true });
    }
    for (const [path, doc] of this.writes) {
      const written = this.known(doc);
      const value = written && toStored(doc, written);
      const ref = db.doc(path);
      const before = this.seen.get(path);
      const lastUpdateTime = before?.updateTime;
      if (!value) {
        batch.delete(ref, lastUpdateTime && { lastUpdateTime });
      } else if (!before && !this.mustBeNew.has(path)) {
        batch.set(ref, value);
      } else if (!lastUpdateTime) {
        batch.create(ref, value);
      } else {
        // Only `update` takes a precondition.
        batch.update(ref, updateFrom(before!.data()!, value), {
          lastUpdateTime,
        });
      }
    }
    for (const [path, fields] of this.patches) {
      batch.set(db.doc(path), fields, { merge: true });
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
