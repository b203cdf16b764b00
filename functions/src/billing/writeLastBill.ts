import type { Line } from '@domain/line/product';
import type { Tx } from '../core/transact';
import { billClosedCycles } from './billClosedCycles';
import { billStrandedTopUps } from './billTopUps';

/**
 * Bills the holder of a line that is about to change hands, end or turn
 * prepaid: every cycle in `line.unbilled`, and the top-ups that still wait.
 * Gives the line with nothing unbilled, for the caller to write.
 */
export async function writeLastBill(tx: Tx, line: Line, nowMs: number) {
  const { owner, number, type: productType } = line;
  const billed = await billClosedCycles(tx, line, { isLast: true });
  // Some are left if the carrier has already billed the period.
  await billStrandedTopUps(tx, { uid: owner.uid, number, productType }, nowMs);
  return billed;
}
