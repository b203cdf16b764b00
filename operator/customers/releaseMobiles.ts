import pMap from 'p-map';
import { logins, users } from '@domain/account/collections';
import { lines } from '@domain/line/collections';
import { ignoring } from '../../functions/src/account/authUser';
import { auth } from '../../functions/src/core/admin';
import { transact } from '../../functions/src/core/transact';
import { lookUp } from '../batches';
import { refuseProblems, type Problem } from '../csv/problems';
import { trackProgress } from '../output';
import type { Holder } from './readProducts';

const CONCURRENCY = 10;

/** By mobile, the account that stops getting its codes there. */
type Released = Map<string, string>;

async function survey(holders: Holder[]) {
  const rows = holders.flatMap(holder => holder.rows);
  const numbers = rows.map(({ number }) => number);
  const dnis = holders.map(({ dni }) => dni);
  const uidByDni = await lookUp(logins(), dnis, ({ uid }) => uid);
  const ownerByNumber = await lookUp(
    lines(),
    numbers,
    ({ owner }) => owner.uid,
  );
  const moving = rows.filter(
    ({ number, dni }) =>
      ownerByNumber.has(number) &&
      ownerByNumber.get(number) !== uidByDni.get(dni),
  );
  const mobiles = [
    ...moving.map(({ number }) => number),
    ...holders.flatMap(({ mobile }) => mobile ?? []),
  ];
  const uidByMobile = await lookUp(logins(), mobiles, ({ uid }) => uid);
  return { rows, moving, uidByDni, uidByMobile };
}
type Survey = Awaited<ReturnType<typeof survey>>;

/** An account loses its mobile when the file gives it another, or gives the line to somebody else. */
async function findReleased({ rows, moving, uidByDni, uidByMobile }: Survey) {
  const released: Released = new Map();
  for (const { number, dni } of moving) {
    const uid = uidByMobile.get(number);
    if (uid && uid !== uidByDni.get(dni)) {
      released.set(number, uid);
    }
  }
  const changing = rows.flatMap(({ dni, mobile }) => {
    const uid = uidByDni.get(dni);
    return uid && mobile && uidByMobile.get(mobile) !== uid ? [uid] : [];
  });
  const former = await lookUp(users(), changing, ({ mobile }) => mobile);
  former.forEach((mobile, uid) => mobile && released.set(mobile, uid));
  return released;
}

function sharedMobiles(
  { rows, uidByDni, uidByMobile }: Survey,
  released: Released,
): Problem[] {
  const firstRows = new Map(rows.toReversed().map(row => [row.mobile, row]));
  function causeOf(dni: string, mobile: string) {
    const first = firstRows.get(mobile);
    if (first && first.dni !== dni) {
      return `is also another DNI's mobile, in row ${first.row}`;
    }
    const uid = uidByMobile.get(mobile);
    if (uid === uidByDni.get(dni)) {
      return released.has(mobile)
        ? "moves to another DNI in this file, so it cannot keep getting this holder's codes"
        : null;
    }
    return uid && !released.has(mobile)
      ? "already gets another DNI's sign-in codes: give that holder a different mobile"
      : null;
  }
  return rows.flatMap(({ row, dni, mobile }) => {
    const cause = mobile && causeOf(dni, mobile);
    return cause
      ? [{ row, column: 'mobile', cause: `"${mobile}" ${cause}` }]
      : [];
  });
}

async function release(mobile: string, uid: string) {
  // Firebase's own phone sign-in never asks our records.
  const unlinkPhone = () =>
    auth()
      .updateUser(uid, { phoneNumber: null })
      .catch(ignoring('user-not-found'));
  // First, because a rerun after a crash would no longer see a mobile to release.
  await unlinkPhone();
  await transact(async tx => {
    const [user, login] = await tx.read(users().doc(uid), logins().doc(mobile));
    if (user?.mobile === mobile) {
      tx.put(users().doc(uid), { ...user, mobile: null });
    }
    if (login?.uid === uid) {
      tx.remove(logins().doc(mobile));
    }
  });
  // Again, because a sign-in in between would have linked it back.
  await unlinkPhone();
}

/**
 * Frees every mobile that the file takes from an account. If two DNIs would
 * share one, it refuses the file before it writes anything.
 */
export async function releaseMobiles(holders: Holder[]) {
  const known = await survey(holders);
  const released = await findReleased(known);
  refuseProblems(sharedMobiles(known, released));
  const advance = trackProgress('mobiles released', released.size);
  await pMap(
    released,
    ([mobile, uid]) => release(mobile, uid).then(() => advance(1)),
    { concurrency: CONCURRENCY },
  );
}
