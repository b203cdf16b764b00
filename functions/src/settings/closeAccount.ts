import { users } from '@domain/account/collections';
import { lines } from '@domain/line/collections';
import { deletionRequested } from '@domain/link/events';
import { deletions } from '@domain/settings/collections';
import { lineAfterDeletion, newDeletion } from '@domain/settings/deletion';
import type { Context } from '../core/handle';
import { transact, type Tx } from '../core/transact';
import { putLine, readOwnedLines } from '../line/lineStore';
import { putEvent } from '../link/putEvent';
import { cutAllTies } from '../share/cutTies';

async function resetLine(tx: Tx, number: string, nowMs: number) {
  await cutAllTies(tx, number, nowMs);
  const [line] = await tx.read(lines().doc(number));
  if (line) {
    putLine(tx, lineAfterDeletion(line));
  }
}

/**
 * In one commit: records the request, ends every session and membership,
 * ends open GB requests and standing gifts, and resets the lines' settings.
 */
export const closeAccount = (context: Context) =>
  transact(async tx => {
    const { uid } = context.caller;
    const user = (await tx.read(users().doc(uid)))[0]!;
    const numbers = (await readOwnedLines(tx, uid)).map(line => line.number);
    const deletion = newDeletion(
      { uid, dni: user.dni, numbers },
      context.nowMs,
    );
    for (const number of numbers) {
      await resetLine(tx, number, context.nowMs);
    }
    tx.put(deletions().doc(deletion.id), deletion);
    putEvent(tx, deletionRequested(deletion));
    tx.put(users().doc(uid), {
      ...user,
      sessionsFromMs: deletion.cutoffMs,
      erasedAtMs: deletion.cutoffMs,
    });
    return deletion;
  });
