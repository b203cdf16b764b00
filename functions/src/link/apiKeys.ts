import { createHash, randomBytes } from 'node:crypto';
import { apiKeys } from '@domain/link/collections';
import { linkPolicy } from '@domain/link/policy';
import { refuse, succeed } from '@domain/result';
import { firestore } from '../core/admin';

const KEY = /^key_[\w-]{43}$/;

const all = () => firestore().collection(apiKeys().path);
const hashOf = (key: string) => createHash('sha256').update(key).digest('hex');

/** Gives the key, which cannot be had again. */
export function createApiKey(name: string, nowMs: number) {
  const key = `key_${randomBytes(32).toString('base64url')}`;
  return firestore().runTransaction(async transaction => {
    if (!(await transaction.get(all().where('name', '==', name))).empty) {
      return refuse('name_taken');
    }
    transaction.create(all().doc(hashOf(key)), { name, createdAtMs: nowMs });
    return succeed({ key });
  });
}

export const listApiKeys = async () =>
  (await all().orderBy('name').get()).docs.map(doc =>
    apiKeys().schema.parse(doc.data()),
  );

/** False if no key has that name. */
export async function revokeApiKey(name: string) {
  const [doc] = (await all().where('name', '==', name).get()).docs;
  await doc?.ref.delete();
  return Boolean(doc);
}

/** By hash, until when a key that was found valid is trusted with no read. */
const trustedUntilMs = new Map<string, number>();

export async function isValidKey(key: string) {
  const hash = hashOf(key);
  const nowMs = Date.now();
  if (nowMs < (trustedUntilMs.get(hash) ?? 0)) {
    return true;
  }
  const isValid = KEY.test(key) && (await all().doc(hash).get()).exists;
  if (isValid) {
    trustedUntilMs.set(hash, nowMs + linkPolicy.keyKeptMs);
  }
  return isValid;
}
