import { people } from '@domain/account/collections';
import type { Doc } from '@domain/collection';
import { refuse, succeed } from '@domain/result';
import type { Context } from '../core/handle';
import type { Tx } from '../core/transact';

/** Reads documents together with the caller's own. */
export async function readAsCustomer<
  const Docs extends readonly Doc<unknown>[],
>(tx: Tx, { caller }: Context, ...wanted: Docs) {
  const [user] = await tx.read(people().doc(caller.uid), ...wanted);
  return user
    ? succeed({ user, docs: await tx.read(...wanted) })
    : refuse('not_signed_in');
}
