import { isDeepStrictEqual } from 'node:util';
import { logins, users, type User } from '@domain/account/collections';
import { nameKeysOf } from '@domain/desk/nameKeys';
import type { MobileSurvey } from '@domain/imports/holders';
import type { ProductRecord } from '@domain/imports/productRecord';
import type { Line } from '@domain/line/product';
import { newAccount, ownerOf } from '../../account/newAccount';
import type { Tx } from '../../core/transact';
import { putLine, readOwnedLines } from '../../line/lineStore';
import type { Group } from '../inBatches';
import { accountOf, claimMobile } from './mobiles';

/** Reaches the lines that the import does not list, too. */
async function renameOwner(tx: Tx, { uid, initials }: Line['owner']) {
  for (const line of await readOwnedLines(tx, uid)) {
    putLine(tx, { ...line, owner: { ...line.owner, initials } });
  }
}

/** Creates or updates the account of one holder's records, once no mobile is in the way. */
export async function saveAccount(
  tx: Tx,
  { name, records }: { name: string; records: Group<ProductRecord> },
  survey: MobileSurvey,
  nowMs: number,
) {
  const [{ dni }] = records;
  const stored = await accountOf(tx, dni);
  const { uid, user: before } =
    stored ?? newAccount({ dni, name, email: null, mobile: null }, nowMs);
  const user: User = {
    ...before,
    name,
    nameKeys: nameKeysOf(name),
    email: records.find(({ email }) => email)?.email ?? before.email,
    mobile: before.mobile ?? (await claimMobile(tx, uid, records, survey)),
  };
  const isChanged = !isDeepStrictEqual(user, stored?.user);
  if (isChanged) {
    tx.put(users().doc(uid), user);
    tx.put(logins().doc(dni), { uid });
  }
  const owner = ownerOf(uid, user);
  if (owner.initials !== ownerOf(uid, before).initials) {
    await renameOwner(tx, owner);
  }
  return { owner, isChanged };
}
