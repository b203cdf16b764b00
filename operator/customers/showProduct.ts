import { users } from '@domain/account/collections';
import { billStatusAt, type Bill } from '@domain/billing/bill';
import { bills } from '@domain/billing/collections';
import { totalMB } from '@domain/line/allowance';
import { lines } from '@domain/line/collections';
import { lineAt } from '@domain/line/lineAt';
import { productSchema, type Line } from '@domain/line/product';
import { firestore } from '../../functions/src/core/admin';
import { transact } from '../../functions/src/core/transact';
import { OperatorError } from '../OperatorError';

async function billsOf({ owner, number }: Line, nowMs: number) {
  const { docs } = await firestore()
    .collection(bills(owner.uid).path)
    .where('number', '==', number)
    .get();
  return docs
    .map(doc => doc.data() as Bill)
    .sort((a, b) => b.periodStart.localeCompare(a.periodStart))
    .map(bill => ({
      id: bill.id,
      status: billStatusAt(bill, nowMs),
      amountCents: bill.amountCents,
      periodStart: bill.periodStart,
      periodEnd: bill.periodEnd,
      dueOn: bill.dueOn,
    }));
}

/** A product as it stands at `nowMs`, with its holder and their bills for it. */
export const showProduct = (number: string, nowMs: number) =>
  transact(async tx => {
    const [stored] = await tx.read(lines().doc(number));
    if (!stored) {
      throw new OperatorError(`No product has the number ${number}.`);
    }
    const line = lineAt(stored, nowMs);
    const [user] = await tx.read(users().doc(line.owner.uid));
    return {
      holder: user && { dni: user.dni, name: user.name, mobile: user.mobile },
      remainingMB: totalMB(line.parts),
      ...productSchema.parse(line),
      bills: await billsOf(line, nowMs),
    };
  });
