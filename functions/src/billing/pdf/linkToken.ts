import { sign, verify } from 'jsonwebtoken';
import { signingKeys } from '@domain/billing/collections';
import type { Caller } from '../../core/handle';

/** What a link lets its holder fetch. */
interface Grant {
  caller: Caller;
  billId: string;
  expiresAtMs: number;
}

export const linkKeyDoc = signingKeys().doc('billLinks');

export const signGrant = (grant: Grant, key: string) => sign(grant, key);

/** Null unless `key` signed exactly this token. */
export function readGrant(token: string, key: string) {
  try {
    return verify(token, key, { algorithms: ['HS256'] }) as Grant;
  } catch {
    return null;
  }
}
