import type { DocumentData, Timestamp } from 'firebase/firestore';
import type { Contact } from '@domain/contacts/contact';

/** A contact as the server holds it. */
export interface SyncedContact {
  contact: Contact;
  syncedAtMs: number;
}

// The rules have checked every field.
export function toSynced(data: DocumentData): SyncedContact {
  const { id, name, phone, updatedAt, editedAt, deleted } = data as Contact;
  return {
    contact: {
      id,
      name,
      phone,
      updatedAt,
      deleted,
      ...(editedAt && { editedAt }),
    },
    syncedAtMs: Math.ceil((data.syncedAt as Timestamp).toMillis()),
  };
}
