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

/** The Auth user, unless it dates from before the account's deletion: that one is removed. */
export async function currentSignIn(uid: string, erasedAtMs = 0) {
  const found = await auth().getUser(uid).catch(ignoring('user-not-found'));
  if (found && Date.parse(found.metadata.creationTime) < erasedAtMs) {
    await auth().deleteUser(uid).catch(ignoring('user-not-found'));
    return null;
  }
  return found;
}
