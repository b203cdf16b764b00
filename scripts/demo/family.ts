import { randomUUID } from 'node:crypto';
import { people } from '@domain/account/collections';
import { lines } from '@domain/line/collections';
import { DAY_MS } from '@domain/time';
import {
  setGbLimits,
  setLineAccess,
  setStandingGift,
} from '../../functions/src';
import { syncSignIn } from '../../functions/src/account/syncSignIn';
import { auth } from '../../functions/src/core/admin';
import { Tx } from '../../functions/src/core/transact';
import { act } from './act';
import { CUSTOMERS, DEMO_PASSWORD, firstNumberOf, MEMBER } from './customers';

const { lucia, marta } = CUSTOMERS;
const [own, grandfathers] = lucia.products.map(({ number }) => number);

export async function loadFamily(nowMs: number) {
  const atMs = nowMs - 44 * DAY_MS;
  const { name, number: line } = MEMBER;
  await act(lucia, setLineAccess, { line: own, name: 'Lucía' }, atMs);
  await act(lucia, setLineAccess, { line: grandfathers, name: 'Abuelo' }, atMs);
  await act(lucia, setLineAccess, { line, name, ownSignIn: true }, atMs);
  await act(lucia, setGbLimits, { line, sendsTo: 'account' }, atMs);

  const tx = new Tx();
  const { uid } = (await tx.read(lines().doc(line)))[0]!.member!;
  await syncSignIn(uid, (await tx.read(people().doc(uid)))[0]!);
  await auth().updateUser(uid, { password: DEMO_PASSWORD });
}

export const loadStandingGift = (nowMs: number) =>
  act(
    lucia,
    setStandingGift,
    {
      id: randomUUID(),
      line: own,
      to: firstNumberOf(marta),
      gb: 2,
      when: 'each_cycle',
    },
    nowMs,
  );
