import { createHmac, timingSafeEqual } from 'node:crypto';
import { signingKeys } from '@domain/billing/collections';
import type { Caller } from '../../core/handle';

/** What a link lets its holder fetch. */
interface Grant {
  caller: Caller;
  billId: string;
  expiresAtMs: number;
}

export const linkKeyDoc = signingKeys().doc('billLinks');

const sealed = (body: string, key: string) =>
  `${body}.${createHmac('sha256', key).update(body).digest('base64url')}`;

export const signGrant = (grant: Grant, key: string) =>
  sealed(Buffer.from(JSON.stringify(grant)).toString('base64url'), key);

/** Null unless `key` signed exactly this token. */
export function readGrant(token: string, key: string): Grant | null {
  const [body = ''] = token.split('.');
  const given = Buffer.from(token);
  const genuine = Buffer.from(sealed(body, key));
  return given.length === genuine.length && timingSafeEqual(given, genuine)
    ? JSON.parse(Buffer.from(body, 'base64url').toString())
    : null;
}
