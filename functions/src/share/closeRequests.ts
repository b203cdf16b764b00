import type { Doc } from '@domain/collection';
import { lines } from '@domain/line/collections';
import { pairOf } from '@domain/share/change';
import { dismiss } from '@domain/share/request';
import {
  transferAt,
  transferSchema,
  type Transfer,
} from '@domain/share/transfer';
import { firestore } from '../core/admin';
import { defineJob } from '../core/job';
import { transact, type Tx } from '../core/transact';
import { commitChange } from './commitChange';

/** Ends a request that nobody answered: as expired if its time is up. */
export async function closeRequest(
  tx: Tx,
  doc: Doc<Transfer>,
  nowMs: number,
  otherwise: 'cancelled' | 'declined' = 'cancelled',
) {
  const [copy] = await tx.read(doc);
  if (copy?.status !== 'pending') {
    return;
  }
  const current = transferAt(copy, nowMs);
  const [own, other] = await tx.read(
    lines().doc(copy.line),
    lines().doc(copy.otherNumber),
  );
  const [status, atMs] =
    current.status === 'expired'
      ? (['expired', current.changedAtMs] as const)
      : ([otherwise, nowMs] as const);
  const decision =
    own && other && dismiss(pairOf(copy.role, own, other), copy, status, atMs);
  if (decision?.ok && decision.change) {
    commitChange(tx, decision.change);
  } else {
    // A line that no longer lists the request may have a new owner, who must
    // get no copy. The other party's copy expires on its own turn.
    tx.put(doc, current);
  }
}

/** Writes down what `transferAt` already tells every reader. */
export const expireRequests = defineJob({
  among: () =>
    firestore().collectionGroup('transfers').where('status', '==', 'pending'),
  dueFrom: 'expiresAtMs',
  visit: ({ path }, nowMs) =>
    transact(tx => closeRequest(tx, { path, schema: transferSchema }, nowMs)),
});
