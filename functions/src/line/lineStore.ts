import { lines, products } from '@domain/line/collections';
import { lineAt } from '@domain/line/lineAt';
import { productSchema, type Line } from '@domain/line/product';
import { startOfDayMs } from '@domain/time';
import { firestore } from '../core/admin';
import { sessionIsOpen, type Context } from '../core/handle';
import type { Tx } from '../core/transact';

/** The line as of now, if the caller owns it and their session is still open. */
export const ownLine = (
  stored: Line | undefined,
  { caller, nowMs }: Context,
) =>
  stored?.owner.uid === caller.uid && sessionIsOpen(stored.owner, caller)
    ? lineAt(stored, nowMs)
    : null;

/** Writes a line together with its owner's copy. */
export function putLine(tx: Tx, line: Line) {
  const { renewsOn } = line.unbilled[0] ?? line.cycle;
  tx.put(lines().doc(line.number), {
    ...line,
    dueAtMs: startOfDayMs(renewsOn),
  });
  // Parsing drops the server's fields.
  tx.put(products(line.owner.uid).doc(line.number), productSchema.parse(line));
}

export async function readOwnedLines(tx: Tx, uid: string) {
  const owned = await firestore().collection(products(uid).path).select().get();
  const stored = await tx.read(...owned.docs.map(({ id }) => lines().doc(id)));
  return stored.flatMap(line => (line?.owner.uid === uid ? line : []));
}
