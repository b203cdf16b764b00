import { memberAt, memberOf } from '@domain/account/access';
import { people } from '@domain/account/collections';
import { NO_SESSIONS } from '@domain/account/session';
import { movements } from '@domain/books/collections';
import type { Entry } from '@domain/books/entry';
import { isSummedByDay, movementOf } from '@domain/books/movement';
import { namedLines } from '@domain/family/collections';
import { productSince } from '@domain/family/memberCopies';
import { formatPhone } from '@domain/identity/phone';
import { products } from '@domain/line/collections';
import {
  inService,
  isMobile,
  productOf,
  type Line,
} from '@domain/line/product';
import type { Tx } from '../core/transact';

/** Gives the rows that it wrote. */
export function putMovement(
  tx: Tx,
  line: Line,
  entry: Entry,
  awaitsCarrier: boolean,
) {
  const row = movementOf(entry);
  const movement = awaitsCarrier ? { usableAtMs: null, ...row } : row;
  const member = entry.uid === line.owner.uid && memberAt(line, entry.atMs);
  const uids = member ? [entry.uid, member.uid] : [entry.uid];
  const docs = uids.map(uid => movements(uid).doc(movement.id));
  for (const doc of docs) {
    if (isSummedByDay(movement)) {
      tx.addTo(doc, 'dataMB', movement);
    } else {
      tx.put(doc, movement);
    }
  }
  return docs;
}

const isListed = (line: Line | undefined) =>
  line !== undefined && Boolean(inService(line)) && isMobile(line);

export function putNamedLine(tx: Tx, line: Line, before?: Line) {
  const { number, name, owner } = line;
  const doc = namedLines(owner.uid).doc(number);
  if (isListed(line) && !(isListed(before) && before?.name === name)) {
    tx.put(doc, { number, name });
  } else if (isListed(before) && !isListed(line)) {
    tx.remove(doc);
  }
}

export const memberNameOf = ({ name, number }: Line) =>
  name ?? formatPhone(number);

/** However a line lost its member, their sessions end in the same commit. */
function followMember(tx: Tx, line: Line, before: Line | undefined) {
  const uid = memberOf(before)?.uid;
  if (uid && uid !== memberOf(line)?.uid) {
    tx.patch(people().doc(uid), { name: '', sessionsFromMs: NO_SESSIONS });
    tx.remove(products(uid).doc(line.number));
  } else if (uid && line.name !== before?.name) {
    tx.patch(people().doc(uid), { name: memberNameOf(line) });
  }
}

/** Keeps what the holder and the members read in step with a line. */
export function putCopies(tx: Tx, line: Line, before: Line | undefined) {
  const copyFor = (uid: string) => products(uid).doc(line.number);
  const product = productOf(line);
  const member = memberOf(line);
  if (inService(line)) {
    tx.put(copyFor(line.owner.uid), product);
  } else {
    tx.remove(copyFor(line.owner.uid));
  }
  if (member) {
    tx.put(copyFor(member.uid), productSince(member.sinceMs, product));
  }
  putNamedLine(tx, line, before);
  followMember(tx, line, before);
}
