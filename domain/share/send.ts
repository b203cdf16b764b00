import { totalMB } from '../line/allowance';
import { shareData, sharedUnder, unshareData } from '../line/holdings';
import { refuse } from '../result';
import { MB_PER_GB } from '../units';
import { changed, repeated, type Pair } from './change';
import { moveData, tally } from './moveData';
import { undoIsOpen, type Transfer } from './transfer';

export function send(pair: Pair, { id, gb }: { id: string; gb: number }) {
  const moved = moveData(pair, { id, gb, undoable: true });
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
  });
}

/** `transfer` is the giver's copy. The receiver shares the gift back, so usage reported later is owed. */
export function undo({ giver, receiver }: Pair, transfer: Transfer) {
  if (transfer.status === 'undone') {
    return repeated;
  }
  const { id, createdAtMs, amountGB } = transfer;
  const mb = amountGB * MB_PER_GB;
  const cause = { kind: 'gift_undone', ref: id } as const;
  const emptied = shareData(
    receiver,
    { ...cause, otherNumber: giver.number },
    mb,
    id,
  );
  const isWhole = [emptied.taken, sharedUnder(giver, id)].every(
    parts => totalMB(parts) === mb,
  );
  if (!undoIsOpen(transfer, giver.asOfMs) || !isWhole) {
    return refuse('undo_unavailable');
  }
  const refilled = unshareData(giver, {
    ...cause,
    otherNumber: receiver.number,
  });
  return changed(
    {
      giver: tally(refilled, 'sentMB', -mb, createdAtMs),
      receiver: tally(emptied.line, 'receivedMB', -mb, createdAtMs),
    },
    { ...transfer, status: 'undone', changedAtMs: giver.asOfMs },
  );
}
