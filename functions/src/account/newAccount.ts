import { randomBytes } from 'node:crypto';
import type { User } from '@domain/account/collections';
import type { Line } from '@domain/line/product';
import { initialsOf } from '@domain/text';

export const randomId = () => randomBytes(16).toString('hex');

export const newSignIn = (nowMs: number) => ({
  alias: `${randomId()}@customers.invalid`,
  sessionsFromMs: 0,
  createdAtMs: nowMs,
});

export const newAccount = (
  holder: Pick<User, 'dni' | 'name' | 'email' | 'mobile'>,
  nowMs: number,
): { uid: string; user: User } => ({
  uid: randomId(),
  user: { ...holder, ...newSignIn(nowMs) },
});

/** What each of an account's lines keeps of it. */
export const ownerOf = (uid: string, user: User): Line['owner'] => ({
  uid,
  initials: initialsOf(user.name),
});
