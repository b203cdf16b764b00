import { periodOf, withCycleBill } from '@domain/billing/billBook';
import type { Line } from '@domain/line/product';
import type { Tx } from '../core/transact';
import { openBillBook } from './openBillBook';
import { ownBillId } from './ownBillId';

/** Writes a bill for each of a line's closed cycles, and gives the line without them. */
export async function billClosedCycles(
  tx: Tx,
  line: Line,
  { isLast = false } = {},
): Promise<Line> {
  const { number, type: productType, unbilled } = line;
  const { uid } = line.owner;
  const wanted = unbilled.map(cycle => ({
    id: ownBillId(cycle.startsOn, uid, number, cycle.renewsOn),
    cycle,
    ...periodOf(cycle),
  }));
  if (wanted.length > 0) {
    const opened = await openBillBook(tx, { uid, number, wanted });
    opened.save(
      wanted.reduce(
        (book, { id, cycle }) =>
          withCycleBill(book, { id, number, productType }, cycle, {
            isLast: isLast && cycle === unbilled.at(-1),
          }),
        opened.book,
      ),
    );
  }
  return { ...line, unbilled: [] };
}
