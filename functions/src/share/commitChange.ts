import { viewersOf } from '@domain/account/access';
import type { Change } from '@domain/share/change';
import { transfers } from '@domain/share/collections';
import type { Tx } from '../core/transact';
import { putLine } from '../line/lineStore';

export const copyDocOf = ({ line, transfer }: Change['giver']) =>
  transfers(line.owner.uid).copy(transfer.id, transfer.role);

export function commitChange(tx: Tx, change: Change) {
  for (const { line, transfer } of Object.values(change)) {
    putLine(tx, line);
    for (const uid of viewersOf(line, transfer.createdAtMs)) {
      tx.put(transfers(uid).copy(transfer.id, transfer.role), transfer);
    }
  }
}
