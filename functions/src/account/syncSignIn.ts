import type { User } from '@domain/account/collections';
import { authPhoneOf } from '@domain/identity/login';
import { auth } from '../core/admin';

/** For `.catch`: turns the given Auth errors into null. */
export const ignoring =
  (...codes: string[]) =>
  (error: { code?: string }) => {
    if (codes.some(code => error.code === `auth/${code}`)) {
      return null;
    }
    throw error;
  };

/** Anyone can register a number through Firebase's public API; the carrier's records come first. */
async function releasePhone(phoneNumber: string, rightfulUid: string) {
  const holder = await auth()
    .getUserByPhoneNumber(phoneNumber)
    .catch(ignoring('user-not-found'));
  if (holder && holder.uid !== rightfulUid) {
    await auth().updateUser(holder.uid, { phoneNumber: null });
  }
}

/** The Auth user, unless it dates from before the account's deletion: that one is removed. */
export async function currentSignIn(uid: string, erasedAtMs = 0) {
  const found = await auth().getUser(uid).catch(ignoring('user-not-found'));
  if (found && Date.parse(found.metadata.creationTime) < erasedAtMs) {
    await auth().deleteUser(uid).catch(ignoring('user-not-found'));
    return null;
  }
  return found;
}

/**
 * Makes the Firebase Auth user match the account, creating it if need be. It
 * runs at each sign-in, so imports need no Auth call for a new customer.
 */
export async function syncSignIn(
  uid: string,
  { mobile, alias, erasedAtMs }: User,
) {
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
