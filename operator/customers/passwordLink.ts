import { findAccount } from '../../functions/src/account/startSignIn';
import { syncSignIn } from '../../functions/src/account/syncSignIn';
import { auth } from '../../functions/src/core/admin';
import { OperatorError } from '../OperatorError';

/** A DNI's account, with the Firebase Auth user that an import leaves for the first sign-in to make. */
export async function accountForSignIn(dni: string) {
  const account = await findAccount(dni);
  if (!account) {
    throw new OperatorError(`No customer has the DNI ${dni}.`);
  }
  await syncSignIn(account.uid, account.user);
  return account;
}

export async function passwordLink(dni: string) {
  const { user } = await accountForSignIn(dni);
  return auth().generatePasswordResetLink(user.alias);
}
