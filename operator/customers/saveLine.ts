import { isDeepStrictEqual } from 'node:util';
import { users } from '@domain/account/collections';
import { lines } from '@domain/line/collections';
import { closeLine } from '@domain/line/closeLine';
import { newLine } from '@domain/line/newLine';
import { reviseLine } from '@domain/line/reviseLine';
import { lineAt } from '@domain/line/lineAt';
import type { Line } from '@domain/line/product';
import { billClosedCycles } from '../../functions/src/billing/rollOverCycles';
import type { Tx } from '../../functions/src/core/transact';
import { putLine } from '../../functions/src/line/lineStore';
import { cancelOpenRequests } from '../../functions/src/share/closeRequests';
import { termsOf } from './lineFromRow';
import type { ProductRow } from './readProducts';

/** Takes a line from its owner, who keeps its bills and history. */
async function takeFromOwner(tx: Tx, line: Line, nowMs: number) {
  await cancelOpenRequests(tx, line.number, nowMs);
  const current = lineAt(tx.known(lines().doc(line.number)) ?? line, nowMs);
  return putLine(tx, await billClosedCycles(tx, closeLine(current)));
}

/** Changes the account, so that its deletion and its gaining a line cannot miss each other. */
async function giveToOwner(tx: Tx, line: Line, nowMs: number) {
  const doc = users().doc(line.owner.uid);
  const [user] = await tx.read(doc);
  if (user) {
    tx.put(doc, { ...user, gainedLineAtMs: nowMs });
  }
  putLine(tx, line);
}

export async function saveLine(
  tx: Tx,
  row: ProductRow,
  owner: Line['owner'],
  nowMs: number,
) {
  const [stored] = await tx.read(lines().doc(row.number));
  const opening = {
    number: row.number,
    owner,
    balanceCents: row.balance ?? 0,
    status: 'active' as const,
    ...termsOf(row),
  };
  if (!stored) {
    await giveToOwner(tx, newLine(opening, nowMs), nowMs);
    return 'created';
  }
  if (stored.owner.uid !== owner.uid) {
    const closed = await takeFromOwner(tx, stored, nowMs);
    await giveToOwner(tx, newLine(opening, nowMs, closed), nowMs);
    return 'moved';
  }
  const line = lineAt(stored, nowMs);
  const revised = reviseLine(line, termsOf(row));
  if (isDeepStrictEqual(revised, line)) {
    return 'unchanged';
  }
  putLine(tx, revised);
  return 'updated';
}
