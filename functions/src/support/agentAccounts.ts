import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { refuse, succeed } from '@domain/result';
import { agents } from '@domain/support/collections';
import { tidy } from '@domain/text';
import { ignoring } from '../account/authUser';
import { auth, firestore } from '../core/admin';

const grants = () => firestore().collection(agents().path);

const addressOf = (typed: string) => tidy(typed).toLowerCase();

/** By our own record: an agent can change the address that Firebase Auth holds. */
async function findAgent(email: string) {
  const { docs } = await grants().where('email', '==', email).limit(1).get();
  return docs[0]?.id;
}

/**
 * Creates an agent, or finishes creating one. An address that somebody else
 * registered is refused, since they would hold its password.
 */
export async function grantAgent(typedEmail: string, password?: string) {
  const email = addressOf(typedEmail);
  if (!z.string().email().safeParse(email).success) {
    return refuse('invalid_email');
  }
  const uid = (await findAgent(email)) ?? randomUUID();
  const holder = await auth()
    .getUserByEmail(email)
    .catch(ignoring('user-not-found'));
  if (holder && holder.uid !== uid) {
    return refuse('email_taken');
  }
  await grants().doc(uid).set({ email });
  await auth().createUser({ uid }).catch(ignoring('uid-already-exists'));
  await auth().updateUser(uid, { email, password });
  await auth().setCustomUserClaims(uid, { role: 'agent' });
  return succeed({ uid, email });
}

export async function revokeAgent(typedEmail: string) {
  const uid = await findAgent(addressOf(typedEmail));
  if (!uid) {
    return refuse('not_an_agent');
  }
  // The grant goes last, so that a run that fails half way can be repeated.
  await auth().deleteUser(uid).catch(ignoring('user-not-found'));
  await grants().doc(uid).delete();
  return succeed({});
}
