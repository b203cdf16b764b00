import { parsePhone } from '@domain/identity/phone';
import { lines } from '@domain/line/collections';
import type { Line } from '@domain/line/product';
import { refuse, succeed, type Result } from '@domain/result';
import * as calls from '@domain/share/calls';
import type { Change, Pair } from '@domain/share/change';
import { checkAsking, checkGiving } from '@domain/share/limits';
import { request } from '@domain/share/request';
import { send } from '@domain/share/send';
import type { TransferRole } from '@domain/line/sharing';
import type { Transfer } from '@domain/share/transfer';
import { handle, type Context } from '../core/handle';
import { transact } from '../core/transact';
import { once } from '../once/once';
import { commitChange, copyDocOf } from './commitChange';
import { lookUpLines } from './lookUpLines';

interface Start {
  id: string;
  line: string;
  role: TransferRole;
  other: string;
  gb: number;
}

/** A new send or request: one batched read and one commit. */
const startTransfer = <
  Reason extends string,
  Decision extends Result<{ change: Change }, string>,
>(
  { id, line, role, other, gb }: Start,
  context: Context,
  checkOwn: (own: Line, otherNumber: string, gb: number) => Reason | null,
  decide: (pair: Pair) => Decision,
) =>
  transact(async tx => {
    const phone = parsePhone(other);
    if (!phone.ok) {
      return phone;
    }
    const terms = [role, line, phone.number, gb];
    const call = once<Transfer>(id, 'transfer', terms, context);
    const [earlier] = await tx.read(
      call.doc,
      lines().doc(line),
      lines().doc(phone.number),
    );
    if (earlier) {
      const transfer = await call.replay(tx, earlier);
      return transfer ? succeed({ transfer }) : refuse('id_conflict');
    }
    const found = await lookUpLines(
      tx,
      role,
      line,
      phone.number,
      context,
      own => checkOwn(own, phone.number, gb),
    );
    if (!found.ok) {
      return found;
    }
    const decision = decide(found.pair);
    if (!decision.ok) {
      return decision as Extract<Decision, { ok: false }>;
    }
    const ownSide = decision.change[role];
    commitChange(tx, decision.change);
    call.record(tx, copyDocOf(ownSide));
    return succeed({ transfer: ownSide.transfer });
  });

export const sendGb = handle(calls.sendGb, (input, context) =>
  startTransfer(
    { ...input, role: 'giver', other: input.to },
    context,
    checkGiving,
    pair => send(pair, input),
  ),
);

export const requestGb = handle(calls.requestGb, (input, context) =>
  startTransfer(
    { ...input, role: 'receiver', other: input.from },
    context,
    checkAsking,
    pair => request(pair, input),
  ),
);
