import { isDeepStrictEqual } from 'node:util';
import { viewersOf } from '@domain/account/access';
import { journal } from '@domain/books/collections';
import type { Entry } from '@domain/books/entry';
import { seqId } from '@domain/books/movement';
import type { Doc } from '@domain/collection';
import { lines, products } from '@domain/line/collections';
import { lineAt, nextChangeMs } from '@domain/line/lineAt';
import { writtenTotalsOf } from '@domain/line/post';
import { inService, type Line } from '@domain/line/product';
import { activates, eventOf } from '@domain/link/events';
import { giftRuns } from '@domain/share/collections';
import { nextRunMs } from '@domain/share/standingRuns';
import { startOfDayMs } from '@domain/time';
import { firestore } from '../core/admin';
import type { Context } from '../core/handle';
import type { Tx } from '../core/transact';
import { putEvent } from '../link/putEvent';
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

function putGiftRun(tx: Tx, line: Line, before: Line | undefined) {
  const doc = giftRuns().doc(line.number);
  const dueAtMs = nextRunMs(line);
  if (dueAtMs === (before ? nextRunMs(before) : null)) {
    return;
  }
  if (dueAtMs === null) {
    tx.remove(doc);
  } else {
    tx.put(doc, { dueAtMs });
  }
}

function putEntry(tx: Tx, line: Line, entry: Entry, waiting: Doc<object>[]) {
  tx.put(journal(entry.number).doc(seqId(entry.seq)), entry);
  const event = eventOf(entry);
  const awaitsCarrier = !!event && activates(entry) && tx.settings.linked;
  const rows = putMovement(tx, line, entry, awaitsCarrier);
  if (event) {
    const others = entry.kind === 'gift_received' ? waiting : [];
    putEvent(tx, event, awaitsCarrier ? [...rows, ...others] : []);
  }
}

/**
 * The one function that writes lines: with their new journal entries, their
 * events, and their people's copies. To change the line further, go on from the
 * one that it gives.
 *
 * @param waiting What gets its `usableAtMs` once the carrier has the gift that the line just received.
 */
export function putLine(
  tx: Tx,
  changed: Line,
  waiting: Doc<object>[] = [],
): Line {
  const doc = lines().doc(changed.number);
  const before = tx.known(doc);
  if (!isDeepStrictEqual(writtenTotalsOf(changed), writtenTotalsOf(before))) {
    throw new Error("A line's data or balance changed with no journal entry");
  }
  for (const unwritten of changed.books.unwritten) {
    putEntry(
      tx,
      changed,
      { recordedAtMs: changed.asOfMs, ...unwritten },
      waiting,
    );
  }
  const line = {
    ...changed,
    books: { ...changed.books, unwritten: [] },
    dueAtMs: dueAtMsOf(changed),
  };
  tx.put(doc, line);
  putCopies(tx, line, before);
  putGiftRun(tx, line, before);
  return line;
}

export async function readOwnedLines(tx: Tx, uid: string) {
  const owned = await firestore().collection(products(uid).path).select().get();
  const stored = await tx.read(...owned.docs.map(({ id }) => lines().doc(id)));
  return stored.flatMap(line => (line?.owner.uid === uid ? line : []));
}
