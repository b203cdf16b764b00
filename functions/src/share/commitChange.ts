import { viewersOf } from '@domain/account/access';
import type { Change } from '@domain/share/change';
import { transfers } from '@domain/share/collections';
import type { Tx } from '../core/transact';
import { putLine } from '../line/lineStore';

type Side = Change['giver'];

export const copyDocOf = ({ line, transfer }: Side) =>
  transfers(line.owner.uid).copy(transfer.id, transfer.role);

const copyDocsOf = ({ line, transfer }: Side) =>
  viewersOf(line, transfer.createdAtMs).map(uid =>
    transfers(uid).copy(transfer.id, transfer.role),
  );

/** Writes both lines and everybody's copy of the transfer. Gives the change as it was written. */
export function commitChange(tx: Tx, { giver, receiver }: Change): Change {
  const awaitsCarrier =
    tx.settings.linked &&
    receiver.line.books.unwritten.some(({ kind }) => kind === 'gift_received');
  const write = (side: Side, waiting = [] as ReturnType<typeof copyDocsOf>) => {
    const transfer = awaitsCarrier
      ? { ...side.transfer, usableAtMs: null }
      : side.transfer;
    copyDocsOf(side).forEach(doc => tx.put(doc, transfer));
    return { line: putLine(tx, side.line, waiting), transfer };
  };
  return {
    // First, since somebody waits for this side's event, and the emulator fires a commit's triggers in turn.
    receiver: write(
      receiver,
      awaitsCarrier ? [giver, receiver].flatMap(copyDocsOf) : [],
    ),
    giver: write(giver),
  };
}
