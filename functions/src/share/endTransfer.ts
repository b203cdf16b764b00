import { accountOf } from '@domain/account/access';
import { lines } from '@domain/line/collections';
import { refuse, succeed, type Result } from '@domain/result';
import * as calls from '@domain/share/calls';
import { pairAt, pairOf, type Change, type Pair } from '@domain/share/change';
import { transfers } from '@domain/share/collections';
import { giveBack } from '@domain/share/giveBack';
import { accept, dismiss } from '@domain/share/request';
import { undo } from '@domain/share/send';
import type { TransferRole } from '@domain/line/sharing';
import { transferAt, type Transfer } from '@domain/share/transfer';
import { handle, type Context } from '../core/handle';
import { transact, type Tx } from '../core/transact';
import { ownLine } from '../line/lineStore';
import { commitChange } from './commitChange';

/** A later step of a transfer, which only the party in `role` may take. */
const endTransfer = <
  Decision extends Result<object, string> & { change?: Change | null },
>(
  id: string,
  role: TransferRole,
  context: Context,
  decide: (
    pair: Pair,
    transfer: Transfer,
    tx: Tx,
  ) => Decision | Promise<Decision>,
) =>
  transact(async tx => {
    const [stored] = await tx.read(
      transfers(accountOf(context.caller.uid)).copy(id, role),
    );
    if (!stored) {
      return refuse('not_found');
    }
    const [storedOwn, storedOther] = await tx.read(
      lines().doc(stored.line),
      lines().doc(stored.otherNumber),
    );
    const own = ownLine(storedOwn, context, stored.createdAtMs);
    if (!own || !storedOther) {
      return refuse(own ? 'not_found' : 'not_your_line');
    }
    const pair = pairAt(pairOf(role, own, storedOther), context.nowMs);
    const transfer = transferAt(stored, pair.giver.asOfMs);
    const decision = await decide(pair, transfer, tx);
    const change = decision.change && commitChange(tx, decision.change);
    return decision.ok
      ? succeed({ transfer: change?.[role].transfer ?? transfer })
      : refuse(decision.reason as Extract<Decision, { ok: false }>['reason']);
  });

export const answerGbRequest = handle(
  calls.answerGbRequest,
  ({ id, answer, gb }, context) =>
    endTransfer(id, 'giver', context, (pair, transfer, tx) =>
      answer === 'accept'
        ? accept(pair, transfer, gb, tx.settings.sharing)
        : dismiss(pair, transfer, 'declined', pair.giver.asOfMs),
    ),
);

export const cancelGbRequest = handle(
  calls.cancelGbRequest,
  ({ id }, context) =>
    endTransfer(id, 'receiver', context, (pair, transfer) =>
      dismiss(pair, transfer, 'cancelled', pair.giver.asOfMs),
    ),
);

export const undoGbSend = handle(calls.undoGbSend, ({ id }, context) =>
  endTransfer(id, 'giver', context, undo),
);

export const returnGbGift = handle(calls.returnGbGift, ({ id }, context) =>
  endTransfer(id, 'receiver', context, async (pair, transfer, tx) => {
    const [given] = await tx.read(
      transfers(pair.giver.owner.uid).copy(id, 'giver'),
    );
    return giveBack(
      pair,
      transfer,
      { giverIsSame: Boolean(given) },
      tx.settings.sharing,
    );
  }),
);
