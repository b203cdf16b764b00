import { createHash } from 'node:crypto';
import { periodOf, withCycleBill } from '@domain/billing/billBook';
import { lines } from '@domain/line/collections';
import { lineAt } from '@domain/line/lineAt';
import type { Line } from '@domain/line/product';
import type { Day } from '@domain/time';
import { firestore } from '../core/admin';
import { forEachDoc } from '../core/forEachDoc';
import { transact, type Tx } from '../core/transact';
import { putLine } from '../line/lineStore';
import { openBillBook } from './openBillBook';

/** Ids appear in links and so in logs, where a phone number must not. */
function cycleBillId({ owner, number }: Line, startsOn: Day) {
  const digest = createHash('sha256').update(`${owner.uid} ${number}`);
  const product = digest.digest('hex').slice(0, 12).toUpperCase();
  return `${startsOn.replaceAll('-', '')}-${product}`;
}

/** Writes a bill for each of a line's closed cycles, and gives the line without them. */
export async function billClosedCycles(tx: Tx, line: Line): Promise<Line> {
  const { owner, number, type: productType } = line;
  const wanted = line.unbilled.map(cycle => ({
    id: cycleBillId(line, cycle.startsOn),
    cycle,
    ...periodOf(cycle),
  }));
  if (wanted.length > 0) {
    const opened = await openBillBook(tx, { uid: owner.uid, number }, wanted);
    opened.save(
      wanted.reduce(
        (book, { id, cycle }) =>
          withCycleBill(book, { id, number, productType }, cycle),
        opened.book,
      ),
    );
  }
  return { ...line, unbilled: [] };
}

/** Writes down the renewals that `lineAt` already tells every reader, and bills them. */
export const rollOverCycles = (nowMs: number) =>
  forEachDoc(
    firestore().collection(lines().path).where('dueAtMs', '<=', nowMs),
    ({ id }) =>
      transact(async tx => {
        const [stored] = await tx.read(lines().doc(id));
        if (stored && stored.dueAtMs <= nowMs) {
          putLine(tx, await billClosedCycles(tx, lineAt(stored, nowMs)));
        }
      }),
  );
