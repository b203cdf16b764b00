import { parsePhone } from '@domain/identity/phone';
import { lines } from '@domain/line/collections';
import { inService, type Line } from '@domain/line/product';
import type { TransferRole } from '@domain/line/sharing';
import { refuse, succeed } from '@domain/result';
import { pairAt, pairOf } from '@domain/share/change';
import type { Other } from '@domain/share/limits';
import { withNumberChecked } from '@domain/share/numberChecks';
import type { Context } from '../core/handle';
import type { Tx } from '../core/transact';
import { ownLine, putLine } from '../line/lineStore';

export interface Parties {
  /** The caller's. */
  role: TransferRole;
  line: string;
  otherNumber: string;
}

export const lineDocsOf = ({ line, otherNumber }: Parties) =>
  [lines().doc(line), lines().doc(otherNumber)] as const;

/**
 * The caller's line and the one they named. The look-up counts even if the call
 * is then refused, except by `checkOwn`: that tells nothing of the other line.
 */
export async function lookUpLines<Reason extends string>(
  tx: Tx,
  parties: Parties,
  context: Context,
  checkOwn: (own: Line, other: Other) => Reason | null,
) {
  const { role, otherNumber: number } = parties;
  const [stored, named] = await tx.read(...lineDocsOf(parties));
  const line = ownLine(stored, context);
  if (!line) {
    return refuse('not_your_line');
  }
  const other = inService(named);
  const isInAccount = other?.owner.uid === line.owner.uid;
  const reason = checkOwn(line, { number, isInAccount });
  if (reason) {
    return refuse(reason);
  }
  const counted = isInAccount
    ? line
    : withNumberChecked(line, number, tx.settings.sharing);
  if (!counted) {
    return refuse('rate_limited');
  }
  const own = counted === line ? line : putLine(tx, counted);
  return other
    ? succeed({ pair: pairAt(pairOf(role, own, other), context.nowMs) })
    : refuse('not_a_customer');
}

/** The same, for the other number as the caller typed it. */
export async function lookUpTyped<Reason extends string>(
  tx: Tx,
  { role, line, typed }: Omit<Parties, 'otherNumber'> & { typed: string },
  context: Context,
  checkOwn: (own: Line, other: Other) => Reason | null,
) {
  const phone = parsePhone(typed);
  return phone.ok
    ? lookUpLines(
        tx,
        { role, line, otherNumber: phone.number },
        context,
        checkOwn,
      )
    : phone;
}
