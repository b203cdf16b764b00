import type { Change } from '@domain/share/change';
import { transfers } from '@domain/share/collections';
import type { Tx } from '../core/transact';
import { putLine } from '../line/lineStore';

export const copyDocOf = ({ line, transfer }: Change['giver']) =>
  transfers(line.owner.uid).copy(transfer.id, transfer.role);

export function commitChange(tx: Tx, change: Change) {
  for (const side of Object.values(change)) {
    putLine(tx, side.line);
    tx.put(copyDocOf(side), side.transfer);
  }
}
