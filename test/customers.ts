import { randomInt, randomUUID } from 'node:crypto';
import { logins, users } from '@domain/account/collections';
import { fromStored, type Doc } from '@domain/collection';
import { closeLine } from '@domain/line/closeLine';
import { lines } from '@domain/line/collections';
import { lineAt } from '@domain/line/lineAt';
import { newLine } from '@domain/line/newLine';
import { isMobile, type Line } from '@domain/line/product';
import { addDays, dayOf, dayOfMonth } from '@domain/time';
import { MB_PER_GB } from '@domain/units';
import { newAccount, ownerOf } from '../functions/src/account/newAccount';
import { syncSignIn } from '../functions/src/account/syncSignIn';
import { auth, firestore } from '../functions/src/core/admin';
import type { Context } from '../functions/src/core/handle';
import { transact, Tx } from '../functions/src/core/transact';
import { putLine } from '../functions/src/line/lineStore';
import { lineWith } from './lines';

export const PASSWORD = 'correct horse';

export const newId = () => randomUUID();
export const newDni = () => String(randomInt(20_000_000, 99_000_000));
export const newNumber = () => `11${randomInt(40_000_000, 69_999_999)}`;

/** Any field of a line can be given; the rest are those of a 15 GB postpaid line, ten days into its cycle. */
export type ProductSeed = Partial<Line> & { gb?: number; anchorDay?: number };

export interface CustomerSeed {
  name?: string;
  products?: ProductSeed[];
  nowMs?: number;
}

/** A customer who can sign in by code or with `PASSWORD`. */
export async function seedCustomer({
  name = 'Lucía Fernández',
  products = [{}],
  nowMs = Date.now(),
}: CustomerSeed = {}) {
  const seeds = products.map(seed => ({
    number: newNumber(),
    type: 'mobile_postpaid' as const,
    ...seed,
  }));
  const mobile = seeds.find(isMobile)?.number ?? null;
  const { uid, user } = newAccount(
    { dni: newDni(), name, email: null, mobile },
    nowMs,
  );
  await transact(async tx => {
    tx.put(users().doc(uid), user);
    for (const login of mobile ? [user.dni, mobile] : [user.dni]) {
      tx.put(logins().doc(login), { uid });
    }
    for (const { gb = 15, anchorDay, ...seed } of seeds) {
      const allowances = isMobile(seed)
        ? {
            name: `Plan ${gb} GB`,
            dataMB: gb * MB_PER_GB,
            minutes: 1000,
            sms: 500,
          }
        : { name: 'Hogar', dataMB: 0, minutes: 0, sms: 0 };
      const opening = {
        plan: { ...allowances, priceCents: 1_845_000 },
        balanceCents: 0,
        owner: ownerOf(uid, user),
        ...seed,
      };
      const anchor = anchorDay ?? dayOfMonth(addDays(dayOf(nowMs), -10));
      putLine(tx, lineWith(opening, anchor, nowMs));
    }
  });
  await syncSignIn(uid, user);
  await auth().updateUser(uid, { password: PASSWORD });

  const numbers = seeds.map(seed => seed.number);
  return {
    ...user,
    uid,
    numbers,
    number: numbers[0] ?? '',
    /** The context of a call that this customer makes, for a handler's `invoke`. */
    at: (atMs = nowMs): Context => ({
      caller: { uid, role: 'customer', signedInAtMs: nowMs },
      address: uid,
      nowMs: atMs,
    }),
  };
}
export type Customer = Awaited<ReturnType<typeof seedCustomer>>;

export const readDoc = async <T>(doc: Doc<T>) =>
  (await new Tx().read(doc))[0] as T;

export const readAll = async <T>(all: Doc<T>) =>
  (await firestore().collection(all.path).get()).docs.map(doc =>
    fromStored(all, doc.data()),
  );

export const readLine = (number: string) => readDoc(lines().doc(number));

export const editLine = (number: string, edit: (line: Line) => Line) =>
  transact(async tx => {
    const [line] = await tx.read(lines().doc(number));
    putLine(tx, edit(line!));
  });

/** Gives a line to somebody who has no account, and bills nobody. */
export const handOver = (number: string, nowMs: number) =>
  editLine(number, stored => {
    const { type, plan, cycle, owner } = stored;
    return newLine(
      {
        number,
        type,
        plan,
        status: 'active',
        balanceCents: 0,
        cycleStart: cycle.startsOn,
        owner: { ...owner, uid: newId() },
      },
      nowMs,
      closeLine(lineAt(stored, nowMs)),
    );
  });

/** Puts a line back as it was, past its journal. */
export const resetLine = (line: Line) =>
  transact(async tx => {
    tx.put(lines().doc(line.number), line);
    putLine(tx, line);
  });
