import {
  collection,
  doc,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  Timestamp,
  where,
  type DocumentData,
  type FirestoreError,
} from 'firebase/firestore';
import { contacts } from '@domain/contacts/collections';
import { beats, type Contact } from '@domain/contacts/contact';
import { refuse, succeed } from '@domain/result';
import { firestore } from './firestore';

/** A contact as the server holds it. */
export interface SyncedContact {
  contact: Contact;
  syncedAtMs: number;
}

export interface ChangeObserver {
  /** `complete` means that the server has confirmed that there are no others. */
  onChanges(changes: SyncedContact[], complete: boolean): void;
  onError(denied: boolean): void;
}

const contactsOf = (uid: string) => collection(firestore, contacts(uid).path);

const isDenial = (error: unknown) =>
  (error as FirestoreError).code === 'permission-denied';

// The rules have checked every field.
function toSynced(data: DocumentData): SyncedContact {
  const { id, name, phone, updatedAt, deleted } = data as Contact;
  return {
    contact: { id, name, phone, updatedAt, deleted },
    syncedAtMs: Math.ceil((data.syncedAt as Timestamp).toMillis()),
  };
}

/** Every contact but the deleted ones, and the time of the last write that they are sure to include. */
export async function readAllContacts(uid: string) {
  const read = async (...clauses: Parameters<typeof query>[1][]) =>
    (await getDocsFromServer(query(contactsOf(uid), ...clauses))).docs.map(
      row => toSynced(row.data()),
    );
  try {
    const [newest] = await read(orderBy('syncedAt', 'desc'), limit(1));
    return succeed({
      all: newest ? await read(where('deleted', '==', false)) : [],
      newestMs: newest?.syncedAtMs ?? 0,
    });
  } catch (error) {
    return refuse(isDenial(error) ? 'denied' : 'unreachable');
  }
}

export const watchContactChanges = (
  uid: string,
  afterMs: number,
  observer: ChangeObserver,
) =>
  onSnapshot(
    query(
      contactsOf(uid),
      where('syncedAt', '>', Timestamp.fromMillis(afterMs)),
    ),
    { includeMetadataChanges: true },
    snapshot =>
      observer.onChanges(
        snapshot
          .docChanges()
          .filter(change => change.type !== 'removed')
          .map(change => toSynced(change.doc.data())),
        !snapshot.metadata.fromCache,
      ),
    error => observer.onError(isDenial(error)),
  );

/**
 * Writes an edit unless it has lost, and gives the version that stands. Null
 * means "try again", also after a denial: the rules deny a write that another
 * device overtook in the last instant, and that must not end the session.
 */
export const sendContactEdit = (uid: string, edit: Contact) =>
  runTransaction(firestore, async tx => {
    const ref = doc(contactsOf(uid), edit.id);
    const stored = (await tx.get(ref)).data();
    const standing = stored && toSynced(stored).contact;
    if (standing && !beats(edit, standing)) {
      return standing;
    }
    tx.set(ref, { ...edit, userId: uid, syncedAt: serverTimestamp() });
    return edit;
  }).catch(() => null);
