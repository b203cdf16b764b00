import { closeLine } from '@domain/line/closeLine';
import { lines } from '@domain/line/collections';
import { lineAt } from '@domain/line/lineAt';
import { formerProducts } from '@domain/plan/collections';
import { refundBalance } from '../billing/refunds';
import { writeLastBill } from '../billing/writeLastBill';
import type { Tx } from '../core/transact';
import { cutAllTies } from '../share/cutTies';
import { putLine } from './lineStore';

/**
 * Takes a line in service from its holder, for a handover or a cancellation, and
 * gives it closed. They get a last bill, and are due the balance that they leave.
 */
export async function leaveHolder(tx: Tx, number: string, nowMs: number) {
  await cutAllTies(tx, number, nowMs);
  const [stored] = await tx.read(lines().doc(number));
  const line = lineAt(stored!, nowMs);
  tx.put(formerProducts(line.owner.uid).doc(number), {
    number,
    type: line.type,
    planName: line.plan.name,
    endedAtMs: line.asOfMs,
  });
  refundBalance(tx, line);
  return putLine(tx, await writeLastBill(tx, closeLine(line)));
}
