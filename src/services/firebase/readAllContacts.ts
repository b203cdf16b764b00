// The full SDK files each document in several sorted maps, which takes seconds
// for thousands. Its Lite build only fetches them.
import {
  collection,
  connectFirestoreEmulator,
  getDocs,
  getFirestore,
  limit,
  orderBy,
  query,
  where,
  type FirestoreError,
  type QueryConstraint,
} from 'firebase/firestore/lite';
import { contacts } from '@domain/contacts/collections';
import { refuse, succeed } from '@domain/result';
import { emulators } from '../../config/backend';
import { app } from './app';
import { toSynced } from './syncedContact';

const lite = getFirestore(app);
if (emulators) {
  connectFirestoreEmulator(lite, emulators.host, emulators.ports.firestore);
}

/** Every contact but the deleted ones, and the time of the last write that they are sure to include. */
export async function readAllContacts(uid: string) {
  async function read(...clauses: QueryConstraint[]) {
    const from = collection(lite, contacts(uid).path);
    const { docs } = await getDocs(query(from, ...clauses));
    return docs.map(row => toSynced(row.data()));
  }
  try {
    const [newest] = await read(orderBy('syncedAt', 'desc'), limit(1));
    return succeed({
      all: newest ? await read(where('deleted', '==', false)) : [],
      newestMs: newest?.syncedAtMs ?? 0,
    });
  } catch (error) {
    const { code } = error as FirestoreError;
    return refuse(code === 'permission-denied' ? 'denied' : 'unreachable');
  }
}
