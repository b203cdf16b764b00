import type { SharingRules } from '../carrier/settings';
import { totalMB } from '../line/allowance';
import { shareData, sharedUnder, unshareData } from '../line/holdings';
import { presentLedger } from '../line/post';
import { refuse } from '../result';
import { MB_PER_GB } from '../units';
import { withoutPartner } from './admission';
import { changed, repeated, type Pair } from './change';
import { moveData, tally } from './moveData';
import { undoIsOpen, type Transfer } from './transfer';

export function send(
  pair: Pair,
  { id, gb, standing }: { id: string; gb: number } & Pick<Transfer, 'standing'>,
  rules: SharingRules,
) {
  const moved = moveData(pair, { id, gb }, rules);
  if (!moved.ok) {
    return moved;
  }
  const nowMs = pair.giver.asOfMs;
  return changed(moved.pair, {
    id,
    kind: 'send',
    status: 'done',
    amountGB: gb,
    requestedGB: null,
    createdAtMs: nowMs,
    changedAtMs: nowMs,
    expiresAtMs: null,
    undoUntilMs: moved.undoUntilMs,
    gift: moved.gift,
    ...(standing && { standing }),
  });
}

/**
 * `transfer` is the giver's copy. The receiver shares the gift back, so usage
 * reported later is owed. A refusal may carry a change: that the undo has closed.
 */
export function undo(pair: Pair, transfer: Transfer) {
  const { giver, receiver } = pair;
  const nowMs = giver.asOfMs;
  if (transfer.status === 'undone') {
    return repeated;
  }
  if (!undoIsOpen(transfer, nowMs)) {
    return refuse('undo_unavailable');
  }
  const { id, createdAtMs, amountGB } = transfer;
  const mb = amountGB * MB_PER_GB;
  const cause = { kind: 'gift_undone', ref: id } as const;
  const emptied = shareData(
    receiver,
    { ...cause, otherNumber: giver.number },
    mb,
    grant => grant.ref === id,
  );
  const isWhole = [emptied.taken, sharedUnder(giver, id)].every(
    parts => totalMB(parts) === mb,
  );
  if (!isWhole) {
    // A number's next holder must get no copy.
    const isSameHolder = presentLedger(receiver).grants.some(
      ({ ref }) => ref === id,
    );
    const closed = { ...transfer, undoUntilMs: nowMs, undoLost: true as const };
    return {
      ...refuse('undo_unavailable'),
      change: isSameHolder ? changed(pair, closed).change : null,
    };
  }
  const restored = {
    giver: unshareData(giver, { ...cause, otherNumber: receiver.number }),
    receiver: withoutPartner(emptied.line, 'gotFrom', giver.number),
  };
  return changed(tally(restored, -mb, createdAtMs), {
    ...transfer,
    status: 'undone',
    changedAtMs: nowMs,
  });
}
