import { PermissionsAndroid, Platform } from 'react-native';
import Contacts, { type Contact } from 'react-native-contacts';
import { refuse, succeed } from '@domain/result';
import type { PhoneBook, PhoneBookEntry } from './PhoneBook';

const permits = (status: string) =>
  ['granted', 'authorized', 'limited'].includes(status);

// On Android the library's own request never settles unless the activity forwards the answer.
const askPermission = () =>
  Platform.OS === 'android'
    ? PermissionsAndroid.request('android.permission.READ_CONTACTS')
    : Contacts.requestPermission();

function toEntry(contact: Contact): PhoneBookEntry | [] {
  const phones = contact.phoneNumbers.filter(({ number }) => number);
  // Only Android gives a display name.
  const name =
    contact.displayName ||
    [contact.givenName, contact.middleName, contact.familyName]
      .filter(Boolean)
      .join(' ') ||
    contact.company;
  return phones[0]
    ? { id: contact.recordID, name: name || phones[0].number, phones }
    : [];
}

export const devicePhoneBook: PhoneBook = {
  exists: true,
  async read() {
    try {
      if (!permits(await askPermission())) {
        return refuse('permission_refused');
      }
      const all = await Contacts.getAllWithoutPhotos();
      return succeed({ entries: all.flatMap(toEntry) });
    } catch {
      return refuse('unreadable');
    }
  },
  isPermitted: async () => permits(await Contacts.checkPermission()),
};
