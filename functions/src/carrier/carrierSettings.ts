import { SETTINGS_DOC } from '@domain/carrier/collections';
import { firestore } from '../core/admin';
import { Tx } from '../core/transact';

/** For work with no `Tx` of its own. One that has read anything has `tx.settings`. */
export async function readSettings() {
  const tx = new Tx();
  await tx.read(SETTINGS_DOC);
  return tx.settings;
}

/** Writes one key, such as `sharing.enabled`, and leaves the others as they are. */
export async function saveSetting(key: string, value: unknown) {
  const nested = key
    .split('.')
    .reduceRight((inner, name) => ({ [name]: inner }), value) as object;
  await firestore().doc(SETTINGS_DOC.path).set(nested, { merge: true });
}
