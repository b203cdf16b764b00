import { totalMB } from '../line/allowance';
import { withParts } from '../line/lineAt';
import { refuse } from '../result';
import { changed, repeated, type Pair } from './change';
import { moveData, tally } from './moveData';
import { undoIsOpen, type Transfer } from './transfer';

export function send(
  pair: Pair,
  { id, gb }: { id: string; gb: number },
  nowMs: number,
) {
  const moved = moveData(pair, { gb, undoId: id }, nowMs);
  if (!moved.ok) {
    return moved;
  }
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

/** `transfer` is the giver's copy. */
export function undo(
  { giver, receiver }: Pair,
  transfer: Transfer,
  nowMs: number,
) {
  if (transfer.status === 'undone') {
    return repeated;
  }
  const { id, createdAtMs } = transfer;
  const sent = giver.undoable.find(entry => entry.id === id);
  const otherParts = receiver.parts.filter(part => part.undo?.id !== id);
  const heldMB = totalMB(receiver.parts) - totalMB(otherParts);
  if (!undoIsOpen(transfer, nowMs) || !sent || heldMB !== totalMB(sent.parts)) {
    return refuse('undo_unavailable');
  }
  const undoable = giver.undoable.filter(entry => entry !== sent);
  const refilled = withParts({ ...giver, undoable }, sent.parts, nowMs);
  const emptied = { ...receiver, parts: otherParts };
  return changed(
    {
      giver: tally(refilled, 'sentMB', -heldMB, createdAtMs),
      receiver: tally(emptied, 'receivedMB', -heldMB, createdAtMs),
    },
    { ...transfer, status: 'undone', changedAtMs: nowMs },
  );
}
