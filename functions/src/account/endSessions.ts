import pMap from 'p-map';
import { people } from '@domain/account/collections';
import { sessionCutoffMs } from '@domain/account/session';
import { auth } from '../core/admin';
import { transact, type Tx } from '../core/transact';
import { ignoring } from './authUser';
import { peopleOf } from './peopleOf';

const CONCURRENCY = 10;

/**
 * Signs one person out on every device.
 *
 * @param cause The change that calls for it, which joins the same commit.
 */
export async function endSessions(
  uid: string,
  nowMs: number,
  cause?: (tx: Tx) => Promise<unknown>,
) {
  await transact(async tx => {
    await cause?.(tx);
    const doc = people().doc(uid);
    const [person] = await tx.read(doc);
    if (person) {
      const cutoffMs = Math.max(person.sessionsFromMs, sessionCutoffMs(nowMs));
      tx.put(doc, { ...person, sessionsFromMs: cutoffMs });
    }
  });
  // Firebase's own API never asks our records, and would let the old token set a password.
  await auth().revokeRefreshTokens(uid).catch(ignoring('user-not-found'));
}

/** Signs out an account's holder and all of its members. */
export async function endAccountSessions(holderUid: string, nowMs: number) {
  await pMap(await peopleOf(holderUid), uid => endSessions(uid, nowMs), {
    concurrency: CONCURRENCY,
  });
}
