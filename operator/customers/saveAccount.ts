import { isDeepStrictEqual } from 'node:util';
import { logins, users, type User } from '@domain/account/collections';
import { isMobile, type Line } from '@domain/line/product';
import { newAccount, ownerOf } from '../../functions/src/account/newAccount';
import type { Tx } from '../../functions/src/core/transact';
import { putLine, readOwnedLines } from '../../functions/src/line/lineStore';
import { OperatorError } from '../OperatorError';
import type { Holder } from './readProducts';

/**
 * Where a holder's codes may go, best first: the stated mobile or, with none,
 * their own lines that the file states for nobody else.
 */
export const mobileChoices = (holder: Holder, stated: Set<string | null>) =>
  holder.mobile
    ? [holder.mobile]
    : holder.rows
        .filter(row => isMobile(row) && !stated.has(row.number))
        .map(({ number }) => number);

async function loadAccount(tx: Tx, dni: string) {
  const [login] = await tx.read(logins().doc(dni));
  const [user] = login ? await tx.read(users().doc(login.uid)) : [];
  return login && user ? { uid: login.uid, user } : null;
}

async function claimMobile(tx: Tx, uid: string, choices: string[]) {
  const taken = await tx.read(...choices.map(logins().doc));
  const mobile = choices.find((_, index) => !taken[index]) ?? null;
  if (mobile) {
    tx.put(logins().doc(mobile), { uid });
  }
  return mobile;
}

/** Reaches the lines that the file does not list, too. */
async function renameOwner(tx: Tx, { uid, initials }: Line['owner']) {
  for (const line of await readOwnedLines(tx, uid)) {
    putLine(tx, { ...line, owner: { ...line.owner, initials } });
  }
}

/** Creates or updates a holder's account, after `releaseMobiles`. */
export async function saveAccount(
  tx: Tx,
  { dni, name, email, mobile }: Holder,
  choices: string[],
  nowMs: number,
) {
  const stored = await loadAccount(tx, dni);
  const { uid, user: before } =
    stored ?? newAccount({ dni, name, email, mobile: null }, nowMs);
  const user: User = {
    ...before,
    name,
    email: email ?? before.email,
    mobile: before.mobile ?? (await claimMobile(tx, uid, choices)),
  };
  if (mobile && mobile !== user.mobile) {
    throw new OperatorError(
      `The import stopped part-way because another one changed the mobile of DNI ${dni}. Import this file again to finish.`,
    );
  }
  const isChanged = !isDeepStrictEqual(user, stored?.user);
  if (isChanged) {
    tx.put(users().doc(uid), user);
    tx.put(logins().doc(dni), { uid });
  }
  const owner = ownerOf(uid, user);
  if (name !== before.name) {
    await renameOwner(tx, owner);
  }
  return { owner, isChanged };
}
