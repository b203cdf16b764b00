import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking, PermissionsAndroid, Platform } from 'react-native';
import Contacts from 'react-native-contacts';
import { contacts } from '@domain/contacts/collections';
import { contactsPolicy } from '@domain/contacts/policy';
import { HOUR_MS } from '@domain/time';
import App from '../../../App';
import { firestore } from '../../../functions/src/core/admin';
import { readContactNames, seedContacts } from '../../../test/contacts';
import {
  newId,
  PASSWORD,
  readAll,
  seedCustomer,
} from '../../../test/customers';
import {
  launchAs,
  openScreen,
  press,
  readStorage,
  type,
} from '../../../test/native/app';
import { sendContactEdit } from '../../services/firebase/cloudContacts';
import { signInWithPassword } from '../../services/firebase/signIn';
import { devicePhoneBook } from '../../services/phoneBook/devicePhoneBook';
import { useOnline } from '../../stores/connection';
import { saveContact } from '../../stores/contacts/contactBook';
import { contactCopy } from '../../stores/contacts/contactCopy';
import { beginSession, expireSession } from '../../stores/session';

const PHONE = '1155550142';
const PHONE_BOOK = [
  { recordID: '1', givenName: 'Nobody', phoneNumbers: [] },
  {
    recordID: '2',
    givenName: 'Sofía',
    familyName: 'Ríos',
    phoneNumbers: [
      { label: 'home', number: '(011) 4555-0100' },
      { label: 'mobile', number: '011 15 5555-0142' },
      { label: 'other', number: '+54 9 11 5555-0142' },
    ],
  },
  {
    recordID: '3',
    company: 'Taller',
    phoneNumbers: [{ label: 'mobile', number: '15-5555-0177' }],
  },
];

async function returnToApp() {
  // Lets pending effects add their listeners.
  await act(async () => {});
  for (const [event, listener] of [...AppState.addEventListener.mock.calls]) {
    if (event === 'change') {
      await act(async () => listener('active'));
    }
  }
}

beforeEach(() => Contacts.getAllWithoutPhotos.mockResolvedValue(PHONE_BOOK));

test('adds one of several numbers from the phone, once permission is given', async () => {
  const customer = await seedCustomer();
  await launchAs(customer);
  await openScreen('Contacts');
  Contacts.requestPermission.mockResolvedValueOnce('denied');
  await press('Add from this phone');
  await press("Open the phone's settings");
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(Contacts.getAllWithoutPhotos).not.toHaveBeenCalled();

  await returnToApp();
  await press(/Sofía Ríos/);
  expect(screen.queryByText('Nobody')).toBeNull();
  expect(screen.queryByText('other')).toBeNull();
  await press(/mobile$/);
  await press('Save contact');

  await waitFor(async () =>
    expect(await readAll(contacts(customer.uid))).toMatchObject([
      { name: 'Sofía Ríos', phone: PHONE },
    ]),
  );

  await openScreen('PickContact', { mode: 'request' });
  await press('On this phone', 'tab');
  await type('Search by name or number', 'TALL');
  await press(/Taller/);
  expect(await screen.findByDisplayValue('15-5555-0177')).toBeOnTheScreen();
});

test.each([
  ['granted', true],
  ['never_ask_again', false],
])("on Android the system's answer %s decides", async (answer, ok) => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValueOnce(answer);
  const reply = await devicePhoneBook.read();
  platform.restore();
  expect(reply.ok).toBe(ok);
});

test('a first sync skips deleted contacts, and a warm start reads only changes', async () => {
  const customer = await seedCustomer();
  const old = [
    ...Array(40).fill({}),
    { id: 'ana' },
    { id: 'gone', deleted: true },
  ];
  await seedContacts(customer.uid, old, Date.now() - HOUR_MS);
  const merge = jest.spyOn(contactCopy, 'merge');
  const idsRead = () =>
    merge.mock.calls.flatMap(([read]) => read.map(c => c.id));
  await launchAs(customer);
  await openScreen('Contacts');
  await screen.findByText('41 contacts');
  expect(idsRead()).toHaveLength(41);

  screen.unmount();
  merge.mockClear();
  await seedContacts(customer.uid, [{ id: 'ana', deleted: true }]);
  render(<App />);
  await screen.findByText('Hello,');
  await openScreen('Contacts');
  await screen.findByText('40 contacts');
  expect(idsRead()).toEqual(['ana']);
});

test('of racing edits the newest stands, and the session goes on', async () => {
  const customer = await seedCustomer();
  await launchAs(customer);
  const edits = [3, 1, 2].map(updatedAt => ({
    id: 'ana',
    name: `Ana ${updatedAt}`,
    phone: PHONE,
    updatedAt,
    deleted: false,
  }));
  const sendAll = () =>
    Promise.all(edits.map(edit => sendContactEdit(customer.uid, edit)));
  await sendAll();

  expect(await sendAll()).toMatchObject(Array(3).fill(edits[0]));
  await openScreen('Contacts');
  expect(await screen.findByText('Ana 3')).toBeOnTheScreen();
});

test("the fullest list fits Android's storage, and takes no more", async () => {
  await launchAs(await seedCustomer());
  screen.unmount();
  const person = { name: '語'.repeat(contactsPolicy.nameLength), phone: PHONE };
  const full = Array.from({ length: contactsPolicy.mostContacts }, () => ({
    ...person,
    id: newId(),
    updatedAt: Date.now(),
    deleted: false,
  }));
  contactCopy.merge(full);

  expect(await saveContact(newId(), person)).toMatchObject({
    reason: 'too_many_contacts',
  });
  expect(await saveContact(full[0].id, person)).toEqual({ ok: true });
  const sizes = (await readStorage()).map(([, text]) =>
    Buffer.byteLength(text),
  );
  expect(Math.max(...sizes)).toBeLessThan(2e6);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(6e6);
});

test('a save that the device cannot store says so and keeps the form', async () => {
  await launchAs(await seedCustomer());
  await openScreen('EditContact', { phone: PHONE });
  await type('Name', 'Ana');
  const store = AsyncStorage.setItem.getMockImplementation();
  AsyncStorage.setItem.mockRejectedValue(new Error('full'));
  await press('Save contact');
  await screen.findByText(/out of space/);
  AsyncStorage.setItem.mockImplementation(store);

  expect(screen.getByDisplayValue('11 5555-0142')).toBeOnTheScreen();
  await press('Save contact');
  expect(await screen.findByText('Contact saved')).toBeOnTheScreen();
});

describe('after a session expires with an edit unsent', () => {
  let customer;

  beforeEach(async () => {
    customer = await seedCustomer();
    await launchAs(customer);
    await act(async () => useOnline.setState(false));
    await act(async () => {
      await saveContact(newId(), { name: 'Queued', phone: PHONE });
      await expireSession();
    });
    await seedContacts(customer.uid, [{ name: 'Old' }], Date.now() - HOUR_MS);
  });

  async function comeBack() {
    useOnline.setState(true);
    await signInWithPassword(customer.alias, PASSWORD, 'customer');
    await act(() => beginSession(customer.uid));
    await screen.findByText('Hello,');
    await openScreen('Contacts');
  }

  test("the edit is sent on the customer's return", async () => {
    await comeBack();
    await waitFor(async () =>
      expect(await readContactNames(customer.uid)).toEqual(['Old', 'Queued']),
    );
  });

  test('nothing comes back from before a deletion, even an unfinished one', async () => {
    await firestore()
      .doc(`users/${customer.uid}`)
      .update({ erasedAtMs: Date.now() });
    await comeBack();
    await screen.findByText('No contacts yet');
    expect(await readContactNames(customer.uid)).toEqual(['Old']);
  });
});
