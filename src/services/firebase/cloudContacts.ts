import {
  collection,
  doc,
  onSnapshot,
  query,
  runTransaction,
  serverTimestamp,
  Timestamp,
  where,
} from 'firebase/firestore';
import { contacts } from '@domain/contacts/collections';
import { applyEdit, type Contact } from '@domain/contacts/contact';
import { firestore } from './firestore';
import { toSynced, type SyncedContact } from './syncedContact';

export interface ChangeObserver {
  /** `complete` means that the server has confirmed that there are no others. */
  onChanges(changes: SyncedContact[], complete: boolean): void;
  onError(denied: boolean): void;
}

const contactsOf = (uid: string) => collection(firestore, contacts(uid).path);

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
    error => observer.onError(error.code === 'permission-denied'),
  );

/**
 * Writes what an edit has not lost, and gives the version that stands. Null
 * means "try again", also after a denial: the rules deny a write that another
 * device overtook in the last instant, and that must not end the session.
 */
export const sendContactEdit = (uid: string, edit: Contact) =>
  runTransaction(firestore, async tx => {
    const ref = doc(contactsOf(uid), edit.id);
    const stored = (await tx.get(ref)).data();
    const standing = stored && toSynced(stored).contact;
    const next = applyEdit(standing, edit);
    if (next !== standing) {
      tx.set(ref, { ...next, userId: uid, syncedAt: serverTimestamp() });
    }
    return next;
  }).catch(() => null);
