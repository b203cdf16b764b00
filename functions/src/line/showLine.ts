import { users } from '@domain/account/collections';
import { billStatusAt } from '@domain/billing/bill';
import { bills, refunds } from '@domain/billing/collections';
import { fromStored, type Collection } from '@domain/collection';
import { totalMB } from '@domain/line/allowance';
import { lines } from '@domain/line/collections';
import { planStateOf } from '@domain/line/cycle';
import { lineAt } from '@domain/line/lineAt';
import { isUnlimited, MEASURES, productOf } from '@domain/line/product';
import type { ShownLine } from '@domain/link/api';
import { firestore } from '../core/admin';
import { Tx } from '../core/transact';

async function ofNumber<T>(all: Collection<T>, number: string) {
  const { docs } = await firestore()
    .collection(all.path)
    .where('number', '==', number)
    .get();
  return docs.map(doc => fromStored(all, doc.data()));
}

/** For the carrier: a product as it stands at `nowMs`, with its holder and their bills for it. Null if there is none. */
export async function showLine(
  number: string,
  nowMs: number,
): Promise<ShownLine | null> {
  const tx = new Tx();
  const [stored] = await tx.read(lines().doc(number));
  if (!stored) {
    return null;
  }
  const line = lineAt(stored, nowMs);
  const { uid } = line.owner;
  const [[user], ownBills, refundsDue] = await Promise.all([
    tx.read(users().doc(uid)),
    ofNumber(bills(uid), number),
    ofNumber(refunds(uid), number),
  ]);
  return {
    holder: user && { dni: user.dni, name: user.name, mobile: user.mobile },
    remainingMB: totalMB(line.parts),
    unlimited: MEASURES.filter(measure => isUnlimited(line, measure)),
    planState: planStateOf(line),
    seq: line.books.seq,
    ...productOf(line),
    bills: ownBills
      .sort((a, b) => b.periodStart.localeCompare(a.periodStart))
      .map(bill => ({
        id: bill.id,
        status: billStatusAt(bill, nowMs),
        amountCents: bill.amountCents,
        periodStart: bill.periodStart,
        periodEnd: bill.periodEnd,
        dueOn: bill.dueOn,
      })),
    refundsDue,
  };
}
