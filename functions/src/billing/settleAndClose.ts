import { closeLine } from '@domain/line/closeLine';
import type { Line } from '@domain/line/product';
import { formerProducts } from '@domain/plan/collections';
import type { Tx } from '../core/transact';
import { refundBalance } from './refunds';
import { writeLastBill } from './writeLastBill';

/**
 * Ends a holder's time with a line, for a cancellation or a handover: bills what
 * is unbilled and refunds the balance. Gives the closed line, for the caller to write.
 */
export function settleAndClose(tx: Tx, line: Line) {
  const { owner, number, type, plan, asOfMs } = line;
  tx.put(formerProducts(owner.uid).doc(number), {
    number,
    type,
    planName: plan.name,
    endedAtMs: asOfMs,
  });
  refundBalance(tx, line);
  return writeLastBill(tx, closeLine(line));
}
