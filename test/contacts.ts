import { Timestamp } from 'firebase-admin/firestore';
import { contacts } from '@domain/contacts/collections';
import type { Contact } from '@domain/contacts/contact';
import { firestore } from '../functions/src/core/admin';
import { newId, newNumber, readAll } from './customers';

/** Writes contacts as another device would have at `atMs`. */
export async function seedContacts(
  uid: string,
  seeds: Partial<Contact>[],
  atMs = Date.now(),
) {
  const batch = firestore().batch();
  for (const { id = newId(), ...seed } of seeds) {
    batch.set(firestore().doc(contacts(uid).doc(id).path), {
      id,
      userId: uid,
      name: 'Mamá',
      phone: newNumber(),
      updatedAt: atMs,
      deleted: false,
      syncedAt: Timestamp.fromMillis(atMs),
      ...seed,
    });
  }
  await batch.commit();
}

/** The names that the server holds, sorted. */
export const readContactNames = async (uid: string) =>
  (await readAll(contacts(uid)))
    .filter(contact => !contact.deleted)
    .map(contact => contact.name)
    .sort();
