import { isDeepStrictEqual } from 'node:util';
import { journal, movements } from '@domain/books/collections';
import type { Entry } from '@domain/books/entry';
import { isSummedByDay, movementOf, seqId } from '@domain/books/movement';
import { lines, products } from '@domain/line/collections';
import { lineAt, nextChangeMs } from '@domain/line/lineAt';
import { writtenTotalsOf } from '@domain/line/post';
import { inService, productSchema, type Line } from '@domain/line/product';
import { startOfDayMs } from '@domain/time';
import { firestore } from '../core/admin';
import { sessionIsOpen, type Context } from '../core/handle';
import type { Tx } from '../core/transact';

/** The line as of now, if the caller owns it and their session is still open. */
export function ownLine(stored: Line | undefined, { caller, nowMs }: Context) {
  const line = inService(stored);
  return line?.owner.uid === caller.uid && sessionIsOpen(line.owner, caller)
    ? lineAt(line, nowMs)
    : null;
}

function putEntry(tx: Tx, entry: Entry) {
  tx.put(journal(entry.number).doc(seqId(entry.seq)), entry);
  const movement = movementOf(entry);
  const doc = movements(entry.uid).doc(movement.id);
  if (isSummedByDay(movement)) {
    tx.addTo(doc, 'dataMB', movement);
  } else {
    tx.put(doc, movement);
  }
}

function dueAtMsOf(line: Line) {
  const [unbilled] = line.unbilled;
  const dueAtMs = unbilled
    ? startOfDayMs(unbilled.renewsOn)
    : nextChangeMs(line);
  return Number.isFinite(dueAtMs) ? dueAtMs : null;
}

/**
 * The one function that writes lines: with their new journal entries, and the
 * owner's copy. To change the line further, go on from the one that it gives.
 */
export function putLine(tx: Tx, changed: Line): Line {
  const doc = lines().doc(changed.number);
  if (
    !isDeepStrictEqual(writtenTotalsOf(changed), writtenTotalsOf(tx.known(doc)))
  ) {
    throw new Error("A line's data or balance changed with no journal entry");
  }
  for (const entry of changed.books.unwritten) {
    putEntry(tx, { ...entry, recordedAtMs: changed.asOfMs });
  }
  const line = {
    ...changed,
    books: { ...changed.books, unwritten: [] },
    dueAtMs: dueAtMsOf(changed),
  };
  tx.put(doc, line);

  const copyDoc = products(line.owner.uid).doc(line.number);
  if (inService(line)) {
    // Parsing drops the server's fields.
    tx.put(copyDoc, productSchema.parse(line));
  } else {
    tx.remove(copyDoc);
  }
  return line;
}

export async function readOwnedLines(tx: Tx, uid: string) {
  const owned = await firestore().collection(products(uid).path).select().get();
  const stored = await tx.read(...owned.docs.map(({ id }) => lines().doc(id)));
  return stored.flatMap(line => (line?.owner.uid === uid ? line : []));
}
