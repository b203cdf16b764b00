import type { SharingRules } from '@domain/carrier/settings';
import { parsePhone } from '@domain/identity/phone';
import type { Line } from '@domain/line/product';
import type { TransferRole } from '@domain/line/sharing';
import { refuse, succeed, type Result } from '@domain/result';
import * as calls from '@domain/share/calls';
import type { Change, Pair } from '@domain/share/change';
import { checkAsking, checkGiving, type Other } from '@domain/share/limits';
import { request } from '@domain/share/request';
import { send } from '@domain/share/send';
import type { Transfer } from '@domain/share/transfer';
import { handle, type Context } from '../core/handle';
import { transactTogether } from '../core/transactTogether';
import { once } from '../once/once';
import { commitChange, copyDocOf } from './commitChange';
import { lineDocsOf, lookUpLines } from './lookUpLines';

interface Start {
  id: string;
  line: string;
  role: TransferRole;
  other: string;
  gb: number;
}

/** A new send or request: one batched read and one commit. */
async function startTransfer<
  Reason extends string,
  Decision extends Result<{ change: Change }, string>,
>(
  transact: typeof transactTogether,
  { id, line, role, other, gb }: Start,
  context: Context,
  checkOwn: (
    own: Line,
    other: Other,
    gb: number,
    rules: SharingRules,
  ) => Reason | null,
  decide: (
    pair: Pair,
    terms: { id: string; gb: number },
    rules: SharingRules,
  ) => Decision,
) {
  const phone = parsePhone(other);
  if (!phone.ok) {
    return phone;
  }
  const parties = { role, line, otherNumber: phone.number };
  const call = once<Transfer>(
    id,
    'transfer',
    [role, line, phone.number, gb],
    context,
  );
  const reads = [call.doc, ...lineDocsOf(parties)] as const;

  return transact(phone.number, reads, async tx => {
    const [earlier] = await tx.read(...reads);
    if (earlier) {
      const transfer = await call.replay(tx, earlier);
      return transfer ? succeed({ transfer }) : refuse('id_conflict');
    }
    const rules = tx.settings.sharing;
    const found = await lookUpLines(tx, parties, context, (own, named) =>
      checkOwn(own, named, gb, rules),
    );
    if (!found.ok) {
      return found;
    }
    const decision = decide(found.pair, { id, gb }, rules);
    if (!decision.ok) {
      return decision as Extract<Decision, { ok: false }>;
    }
    const change = commitChange(tx, decision.change);
    // Ids are forgotten in time, and must not then overwrite the other party's history.
    Object.values(change).forEach(side => tx.requireNew(copyDocOf(side)));
    call.record(tx, copyDocOf(change[role]));
    return succeed({ transfer: change[role].transfer });
  });
}

/** `sendGb` on some way of committing. The benchmark compares ours with Firestore's. */
export const sendingBy = (transact: typeof transactTogether) =>
  handle(calls.sendGb, (input, context) =>
    startTransfer(
      transact,
      { role: 'giver', other: input.to, ...input },
      context,
      checkGiving,
      send,
    ),
  );

export const sendGb = sendingBy(transactTogether);

export const requestGb = handle(calls.requestGb, (input, context) =>
  startTransfer(
    transactTogether,
    { role: 'receiver', other: input.from, ...input },
    context,
    checkAsking,
    request,
  ),
);
