import {
  applyEdit,
  contactsByPhone,
  deletionOf,
  mergeContacts,
  type Contact,
  type Person,
  type PersonField,
} from '@domain/contacts/contact';
import { contactsPolicy } from '@domain/contacts/policy';
import { refuse } from '@domain/result';
import { contactCopy } from './contactCopy';
import { queueChange, unsentEdits, useContactOutbox } from './contactOutbox';

/** The contacts as the customer sees them: the server's, with the unsent edits on top. */
export interface ContactBook {
  contacts: readonly Contact[];
  /** False until the first sync: the server may hold others. */
  isWhole: boolean;
  unsentIds: ReadonlySet<string>;
  nameOf(number: string): string | undefined;
}

function compile(): ContactBook {
  const unsent = unsentEdits().map(edit => edit.contact);
  const contacts = mergeContacts(contactCopy.all(), unsent, applyEdit);
  const byPhone = contactsByPhone(contacts);
  return {
    contacts,
    isWhole: contactCopy.syncedToMs() !== null,
    unsentIds: new Set(unsent.map(contact => contact.id)),
    nameOf: number => byPhone.get(number)?.name,
  };
}

let compiled: ContactBook | null = null;
const listeners = new Set<() => void>();

function invalidate() {
  if (compiled) {
    compiled = null;
    // One sync can change every shard; the book is compiled once for all of them.
    Promise.resolve().then(() => listeners.forEach(notify => notify()));
  }
}
contactCopy.subscribe(invalidate);
useContactOutbox.subscribe(invalidate);

export const contactBook = {
  getState: () => (compiled ??= compile()),
  subscribe(notify: () => void) {
    listeners.add(notify);
    return () => listeners.delete(notify);
  },
};

export async function saveContact(
  id: string,
  person: Person,
  untouched?: readonly PersonField[],
) {
  const { contacts } = contactBook.getState();
  const isFull = contacts.length >= contactsPolicy.mostContacts;
  return isFull && !contacts.some(contact => contact.id === id)
    ? refuse('too_many_contacts')
    : queueChange({ id, ...person, deleted: false, untouched });
}

export const deleteContact = (id: string) => queueChange(deletionOf(id));
