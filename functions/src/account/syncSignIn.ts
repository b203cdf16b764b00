import { setTimeout as sleep } from 'node:timers/promises';
import type { Person } from '@domain/account/collections';
import { authPhoneOf } from '@domain/identity/login';
import { SECOND_MS } from '@domain/time';
import { auth } from '../core/admin';
import { currentSignIn, ignoring } from './authUser';

/** A cutoff can be a second ahead, and would end a session that began before it. */
async function outlastCutoff(cutoffMs: number) {
  const aheadMs = cutoffMs - Date.now();
  if (aheadMs > 0) {
    await sleep(Math.min(aheadMs, SECOND_MS));
  }
}

/** Anyone can register a number through Firebase's public API; the carrier's records come first. */
async function releasePhone(phoneNumber: string, rightfulUid: string) {
  const holder = await auth()
    .getUserByPhoneNumber(phoneNumber)
    .catch(ignoring('user-not-found'));
  if (holder && holder.uid !== rightfulUid) {
    await auth().updateUser(holder.uid, { phoneNumber: null });
  }
}

/**
 * Makes the Firebase Auth user match the person, creating it if need be. It
 * runs at each sign-in, so imports need no Auth call for a new customer.
 */
export async function syncSignIn(
  uid: string,
  { mobile, alias, erasedAtMs, sessionsFromMs }: Person,
) {
  await outlastCutoff(sessionsFromMs);
  const existing = await currentSignIn(uid, erasedAtMs);
  if (!existing) {
    await auth()
      .createUser({ uid, email: alias })
      .catch(ignoring('uid-already-exists', 'email-already-exists'));
  }
  if (existing?.customClaims?.role !== 'customer') {
    await auth().setCustomUserClaims(uid, { role: 'customer' });
  }
  const phoneNumber = mobile ? authPhoneOf(mobile) : null;
  if ((existing?.phoneNumber ?? null) !== phoneNumber) {
    if (phoneNumber) {
      await releasePhone(phoneNumber, uid);
    }
    await auth().updateUser(uid, { phoneNumber });
  }
}
