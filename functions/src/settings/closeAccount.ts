import { users } from '@domain/account/collections';
import { lines } from '@domain/line/collections';
import { deletions } from '@domain/settings/collections';
import {
  lineAfter,
  newDeletion,
  type Deletion,
} from '@domain/settings/deletion';
import { readAsCustomer } from '../account/readAsCustomer';
import type { Context } from '../core/handle';
import { transact, type Tx } from '../core/transact';
import { putLine, readOwnedLines } from '../line/lineStore';
import { cancelOpenRequests } from '../share/closeRequests';

async function closeLine(tx: Tx, number: string, deletion: Deletion) {
  await cancelOpenRequests(tx, number, deletion.requestedAtMs);
  const [line] = await tx.read(lines().doc(number));
  if (line) {
    putLine(tx, lineAfter(deletion, line));
  }
}

/**
 * In one commit: records the request, ends every session, cancels open GB
 * requests and resets the lines' settings. Null if the caller's session is over.
 */
export const closeAccount = (context: Context) =>
  transact(async tx => {
    const found = await readAsCustomer(tx, context);
    if (!found.ok) {
      return null;
    }
    const { user } = found;
    const { uid } = context.caller;
    const numbers = (await readOwnedLines(tx, uid)).map(line => line.number);
    const deletion = newDeletion(
      { uid, dni: user.dni, numbers },
      context.nowMs,
    );
    for (const number of numbers) {
      await closeLine(tx, number, deletion);
    }
    tx.put(deletions().doc(deletion.id), deletion);
    tx.put(users().doc(uid), {
      ...user,
      sessionsFromMs: deletion.cutoffMs,
      erasedAtMs: deletion.cutoffMs,
    });
    return deletion;
  });
