import * as calls from '@domain/account/calls';
import { people } from '@domain/account/collections';
import { signInPolicy } from '@domain/account/policy';
import { refuse, succeed } from '@domain/result';
import { auth } from '../core/admin';
import { handle } from '../core/handle';
import { transact } from '../core/transact';
import { endSessions } from './endSessions';

export const setPassword = handle(
  calls.setPassword,
  async ({ password }, { caller, nowMs }) => {
    const [person] = await transact(tx => tx.read(people().doc(caller.uid)));
    if (password.length < signInPolicy.passwordLength.min) {
      return refuse('weak_password');
    }
    if (nowMs - caller.signedInAtMs > signInPolicy.freshSignInMs) {
      return refuse('sign_in_again');
    }
    await auth().updateUser(caller.uid, { password });
    await endSessions(caller.uid, nowMs);
    return succeed({ alias: person!.alias });
  },
);
