import { lines } from '@domain/line/collections';
import { lineAt } from '@domain/line/lineAt';
import type { Line } from '@domain/line/product';
import { refuse, succeed } from '@domain/result';
import { withNumberChecked } from '@domain/share/numberChecks';
import type { Context } from '../core/handle';
import type { Tx } from '../core/transact';
import { ownLine } from '../line/lineStore';

/**
 * The caller's line and the one they named. The look-up counts even if the call
 * is then refused, except by `checkOwn`: that tells nothing of the other line.
 */
export async function lookUpLines<Reason extends string>(
  tx: Tx,
  ownNumber: string,
  otherNumber: string,
  context: Context,
  checkOwn: (own: Line) => Reason | null,
) {
  const ownDoc = lines().doc(ownNumber);
  const [stored, other] = await tx.read(ownDoc, lines().doc(otherNumber));
  const line = ownLine(stored, context);
  if (!stored || !line) {
    return refuse('not_your_line');
  }
  const reason = checkOwn(line);
  if (reason) {
    return refuse(reason);
  }
  const own = withNumberChecked(line, otherNumber);
  if (!own) {
    return refuse('rate_limited');
  }
  if (own !== line) {
    tx.put(ownDoc, { ...stored, checked: own.checked });
  }
  return other
    ? succeed({ own, other: lineAt(other, context.nowMs) })
    : refuse('not_a_customer');
}
