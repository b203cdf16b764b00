import type { Doc } from '@domain/collection';
import { callRecords, type CallRecord } from '@domain/once/collections';
import type { Tx } from '../core/transact';
import { readMade } from './readMade';

/**
 * Makes a call happen at most once under its id. Read `doc` in the handler's
 * batched read; if it exists answer with `replay`, otherwise `record` what was
 * made in the same commit.
 *
 * @param kind The reply's field that carries the thing, such as `transfer`.
 * @param terms What a repeat must agree on. It is stored: leave secrets out.
 */
export function once<T>(
  id: string,
  kind: string,
  terms: unknown[],
  { caller, nowMs }: { caller: { uid: string }; nowMs: number },
) {
  const doc = callRecords().doc(id);
  const termsText = JSON.stringify(terms);
  return {
    doc,
    /** The thing as it now stands, or null if the id is void or was used for something else. */
    replay: async (tx: Tx, { uid, made }: CallRecord) =>
      uid === caller.uid && made?.kind === kind && made.terms === termsText
        ? ((await readMade(tx, made, nowMs)) as T)
        : null,
    record(tx: Tx, made: Doc<T>) {
      // The thing outlasts this record.
      tx.requireNew(made);
      tx.put(doc, {
        uid: caller.uid,
        atMs: nowMs,
        made: { kind, path: made.path, terms: termsText },
      });
    },
  };
}
