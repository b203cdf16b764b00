import { useSyncExternalStore } from 'react';
import { contactBook } from '../stores/contacts/contactBook';

/** The customer's Cloud Contacts, from the device: they are there offline too. */
export const useContacts = () =>
  useSyncExternalStore(contactBook.subscribe, contactBook.getState);

/** Gives the customer's own name for a number of ten digits. */
export const useContactNames = () => useContacts().nameOf;
