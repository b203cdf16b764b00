import { isDeepStrictEqual } from 'node:util';
import { viewersOf } from '@domain/account/access';
import { journal } from '@domain/books/collections';
import { seqId } from '@domain/books/movement';
import { lines, products } from '@domain/line/collections';
import { lineAt, nextChangeMs } from '@domain/line/lineAt';
import { writtenTotalsOf } from '@domain/line/post';
import { inService, type Line } from '@domain/line/product';
import { startOfDayMs } from '@domain/time';
import { firestore } from '../core/admin';
import type { Context } from '../core/handle';
import type { Tx } from '../core/transact';
import { putCopies, putMovement } from './putCopies';

/**
 * The line as of now, if the caller is its holder or its member.
 *
 * @param aboutMs When the thing that the call is about began: a member has no say in what is from before their time.
 */
export function ownLine(
  stored: Line | undefined,
  { caller, nowMs }: Context,
  aboutMs?: number,
) {
  const line = inService(stored);
  return line && viewersOf(line, aboutMs).includes(caller.uid)
    ? lineAt(line, nowMs)
    : null;
}

function dueAtMsOf(line: Line) {
  const [unbilled] = line.unbilled;
  const dueAtMs = unbilled
    ? startOfDayMs(unbilled.renewsOn)
    : nextChangeMs(line);
  return Number.isFinite(dueAtMs) ? dueAtMs : null;
}

/**
 * The one function that writes lines: with their new journal entries, and its
 * people's copies. To change the line further, go on from the one that it gives.
 */
export function putLine(tx: Tx, changed: Line): Line {
  const doc = lines().doc(changed.number);
  const before = tx.known(doc);
  if (!isDeepStrictEqual(writtenTotalsOf(changed), writtenTotalsOf(before))) {
    throw new Error("A line's data or balance changed with no journal entry");
  }
  for (const unwritten of changed.books.unwritten) {
    const entry = { ...unwritten, recordedAtMs: changed.asOfMs };
    tx.put(journal(entry.number).doc(seqId(entry.seq)), entry);
    putMovement(tx, changed, entry);
  }
  const line = {
    ...changed,
    books: { ...changed.books, unwritten: [] },
    dueAtMs: dueAtMsOf(changed),
  };
  tx.put(doc, line);
  putCopies(tx, line, before);
  return line;
}

export async function readOwnedLines(tx: Tx, uid: string) {
  const owned = await firestore().collection(products(uid).path).select().get();
  const stored = await tx.read(...owned.docs.map(({ id }) => lines().doc(id)));
  return stored.flatMap(line => (line?.owner.uid === uid ? line : []));
}
