import { logins, users } from '@domain/account/collections';
import { auth } from '../core/admin';
import type { Tx } from '../core/transact';
import { ignoring } from './authUser';
import { endSessions } from './endSessions';

/** The part of a release that is in our own records. */
export async function forgetMobile(tx: Tx, mobile: string, uid: string) {
  const [user, login] = await tx.read(users().doc(uid), logins().doc(mobile));
  if (user?.mobile === mobile) {
    tx.put(users().doc(uid), { ...user, mobile: null });
  }
  if (login?.uid === uid) {
    tx.remove(logins().doc(mobile));
  }
}

/** Stops a mobile from getting an account's codes, and signs out whoever may have used one. */
export async function releaseMobile(
  mobile: string,
  uid: string,
  nowMs: number,
) {
  // Firebase's own phone sign-in never asks our records.
  const unlinkPhone = () =>
    auth()
      .updateUser(uid, { phoneNumber: null })
      .catch(ignoring('user-not-found'));
  // First, because a rerun after a crash would no longer see a mobile to release.
  await unlinkPhone();
  // A session may have begun since a long import did.
  const untilMs = Math.max(nowMs, Date.now());
  await endSessions(uid, untilMs, tx => forgetMobile(tx, mobile, uid));
  // Again, because a sign-in in between would have linked it back.
  await unlinkPhone();
}
