import type { Doc } from '@domain/collection';
import { lines } from '@domain/line/collections';
import { pairOf } from '@domain/share/change';
import { transfers } from '@domain/share/collections';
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

/** Ends a request that neither party ended: expired if its time is up, otherwise cancelled. */
async function closeRequest(tx: Tx, doc: Doc<Transfer>, nowMs: number) {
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
      : (['cancelled', nowMs] as const);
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

/**
 * Cancels a line's open requests, both ways, when it leaves its owner or the
 * account is deleted. Read the line from `tx` again afterwards.
 */
export async function cancelOpenRequests(
  tx: Tx,
  number: string,
  nowMs: number,
) {
  const [line] = await tx.read(lines().doc(number));
  if (line) {
    for (const { id, role } of line.sharing.openRequests) {
      await closeRequest(tx, transfers(line.owner.uid).copy(id, role), nowMs);
    }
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
