import { lines } from '@domain/line/collections';
import { inService, type Line } from '@domain/line/product';
import type { TransferRole } from '@domain/line/sharing';
import { refuse, succeed } from '@domain/result';
import { pairAt, pairOf } from '@domain/share/change';
import { withNumberChecked } from '@domain/share/numberChecks';
import type { Context } from '../core/handle';
import type { Tx } from '../core/transact';
import { ownLine, putLine } from '../line/lineStore';

/**
 * The caller's line and the one they named. The look-up counts even if the call
 * is then refused, except by `checkOwn`: that tells nothing of the other line.
 */
export async function lookUpLines<Reason extends string>(
  tx: Tx,
  role: TransferRole,
  ownNumber: string,
  otherNumber: string,
  context: Context,
  checkOwn: (own: Line) => Reason | null,
) {
  const [stored, named] = await tx.read(
    lines().doc(ownNumber),
    lines().doc(otherNumber),
  );
  const line = ownLine(stored, context);
  if (!line) {
    return refuse('not_your_line');
  }
  const reason = checkOwn(line);
  if (reason) {
    return refuse(reason);
  }
  const counted = withNumberChecked(line, otherNumber);
  if (!counted) {
    return refuse('rate_limited');
  }
  const own = counted === line ? line : putLine(tx, counted);
  const other = inService(named);
  return other
    ? succeed({ pair: pairAt(pairOf(role, own, other), context.nowMs) })
    : refuse('not_a_customer');
}
