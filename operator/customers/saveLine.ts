import { isDeepStrictEqual } from 'node:util';
import { users } from '@domain/account/collections';
import { lines, products } from '@domain/line/collections';
import { lineAt } from '@domain/line/lineAt';
import type { Line } from '@domain/line/product';
import { dayOf } from '@domain/time';
import { billClosedCycles } from '../../functions/src/billing/rollOverCycles';
import type { Tx } from '../../functions/src/core/transact';
import { putLine } from '../../functions/src/line/lineStore';
import { cancelOpenRequests } from '../../functions/src/share/closeRequests';
import { openedLine, revisedLine } from './lineFromRow';
import type { ProductRow } from './readProducts';
import { handoverOn, monthDocOf } from './usageHistory';

/** Takes a line from its owner, who keeps its bills and history. */
async function takeFromOwner(tx: Tx, line: Line, nowMs: number) {
  await billClosedCycles(tx, lineAt(line, nowMs));
  await cancelOpenRequests(tx, line.number, nowMs);
  tx.remove(products(line.owner.uid).doc(line.number));
  const today = dayOf(nowMs);
  const [month] = await tx.read(monthDocOf(line, today));
  return handoverOn(today, line, month);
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
  if (!stored) {
    await giveToOwner(tx, openedLine(row, owner, nowMs), nowMs);
    return 'created';
  }
  if (stored.owner.uid !== owner.uid) {
    const handover = await takeFromOwner(tx, stored, nowMs);
    await giveToOwner(
      tx,
      { ...openedLine(row, owner, nowMs), handover },
      nowMs,
    );
    return 'moved';
  }
  const line = lineAt(stored, nowMs);
  const revised = revisedLine(line, row, nowMs);
  if (isDeepStrictEqual(revised, line)) {
    return 'unchanged';
  }
  putLine(tx, revised);
  return 'updated';
}
