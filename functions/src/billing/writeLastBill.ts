import type { Line } from '@domain/line/product';
import type { Tx } from '../core/transact';
import { billClosedCycles } from './billClosedCycles';
import { billStrandedTopUps } from './billTopUps';

/**
 * Bills the holder of a line that has ended or turned prepaid: every cycle in
 * `line.unbilled`, and the top-ups that still wait. Gives the line with nothing
 * unbilled, for the caller to write.
 */
export async function writeLastBill(tx: Tx, line: Line) {
  const { owner, number, type: productType, asOfMs } = line;
  const billed = await billClosedCycles(tx, line, { isLast: true });
  // Some are left if the carrier has already billed the period.
  await billStrandedTopUps(tx, { uid: owner.uid, number, productType }, asOfMs);
  return billed;
}
