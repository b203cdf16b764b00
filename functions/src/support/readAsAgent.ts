import type { Doc } from '@domain/collection';
import { refuse, succeed } from '@domain/result';
import { agents } from '@domain/support/collections';
import type { Context } from '../core/handle';
import type { Tx } from '../core/transact';

/**
 * The first read of every agent's call. A revoked agent's token keeps its role
 * for up to an hour, so the same round trip checks that the grant still stands.
 */
export async function readAsAgent<const Docs extends readonly Doc<unknown>[]>(
  tx: Tx,
  { caller }: Context,
  ...wanted: Docs
) {
  const [grant] = await tx.read(agents().doc(caller.uid), ...wanted);
  return grant
    ? succeed({ docs: await tx.read(...wanted) })
    : refuse('not_signed_in');
}
