import { people } from '@domain/account/collections';
import { setLineAccess } from '../functions/src';
import { syncSignIn } from '../functions/src/account/syncSignIn';
import { auth } from '../functions/src/core/admin';
import type { Context } from '../functions/src/core/handle';
import { PASSWORD, readDoc, readLine, type Customer } from './customers';

/** Gives one of a holder's lines a member, who can sign in with its number, by code or with `PASSWORD`. */
export async function seedMember(
  holder: Customer,
  {
    line = holder.numbers[1]!,
    name = 'Tomás',
    samePerson = false,
    nowMs = holder.at().nowMs,
  } = {},
) {
  const reply = await setLineAccess.invoke(
    { line, name, ownSignIn: true, samePerson },
    holder.at(nowMs),
  );
  if (!reply.ok) {
    throw new Error(reply.reason);
  }
  const { uid } = (await readLine(line)).member!;
  const person = await readDoc(people().doc(uid));
  await syncSignIn(uid, person);
  await auth().updateUser(uid, { password: PASSWORD });
  const signedInAtMs = Math.max(nowMs, person.sessionsFromMs);
  return {
    ...person,
    uid,
    numbers: [line],
    number: line,
    at: (atMs = nowMs): Context => ({
      caller: { uid, role: 'customer', signedInAtMs },
      address: uid,
      nowMs: atMs,
    }),
  };
}
