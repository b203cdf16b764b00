import { serverTimestamp, Timestamp } from 'firebase/firestore';
import { contactsPolicy } from '@domain/contacts/policy';
import { HOUR_MS } from '@domain/time';
import { newId } from '../test/customers';
import {
  isAllowed,
  SIGNED_IN_AT_MS,
  withRules,
} from '../test/rules/environment';
import { sampleContact } from './tables/contacts';

const { clients, seed } = withRules();
const { nameLength, phoneLength, clockSlackMs } = contactsPolicy;
const STORED_AT_MS = 5000;

const pathOf = (id: string) => `users/owner/contacts/${id}`;
const write = (id: string, data: object) =>
  isAllowed(clients.owner.doc(pathOf(id)).set(data));

async function stored(fields = {}) {
  const id = newId();
  await seed(pathOf(id), {
    ...sampleContact(id),
    updatedAt: STORED_AT_MS,
    ...fields,
  });
  return id;
}

describe.each([
  ['a new contact', async () => newId()],
  ['an edit', stored],
])('%s', (_, prepare) => {
  async function writeWith(fields: object) {
    const id = await prepare();
    return write(id, { ...sampleContact(id), ...fields });
  }

  test.each(
    Object.entries({
      'the longest name that the form accepts': {
        name: 'ñ'.repeat(nameLength),
      },
      'that name in emoji': { name: '😀'.repeat(nameLength / 2) },
      'the longest number': { phone: '1'.repeat(phoneLength) },
      'no text, once deleted': { name: '', phone: '', deleted: true },
      'a date for each field': { editedAt: { name: 0, phone: STORED_AT_MS } },
      'a date within the slack': { updatedAt: Date.now() + clockSlackMs },
    }),
  )('may have %s', async (__, fields) => {
    expect(await writeWith(fields)).toBe(true);
  });

  test.each(
    Object.entries({
      'another owner': { userId: 'another' },
      "an id that is not the document's": { id: 'other' },
      'a field of its own': { role: 'agent' },
      'a longer name': { name: 'a'.repeat(nameLength + 1) },
      'a longer number': { phone: '1'.repeat(phoneLength + 1) },
      'a list for a name': { name: ['Mamá'] },
      'a null name': { name: null },
      'a map for a number': { phone: { digits: '3515550103' } },
      'an integer for a number': { phone: 3515550103 },
      'text for the flag': { deleted: 'false' },
      'text for a date': { updatedAt: String(Date.now()) },
      'a fraction for a date': { updatedAt: Date.now() + 0.5 },
      'a date an hour ahead': { updatedAt: Date.now() + HOUR_MS },
      "a field's date after its own": {
        editedAt: { name: 0, phone: Date.now() + HOUR_MS },
      },
      "text for a field's date": { editedAt: { name: '0', phone: 0 } },
      'a date for one field only': { editedAt: { name: 0 } },
      'a date for no field': { editedAt: { name: 0, phone: 0, role: 0 } },
      'a sync time of its own': { syncedAt: Timestamp.fromMillis(1) },
    }),
  )('may not have %s', async (__, fields) => {
    expect(await writeWith(fields)).toBe(false);
  });

  test.each(Object.keys(sampleContact('')))('needs %s', async field => {
    const id = await prepare();
    const contact = sampleContact(id);
    delete contact[field];
    expect(await write(id, contact)).toBe(false);
  });

  test('is denied to a session that the server ended', async () => {
    await seed('users/owner', { sessionsFromMs: SIGNED_IN_AT_MS + 1 });
    expect(await writeWith({})).toBe(false);
  });
});

test.each([
  [64, true],
  [65, false],
])('an id of %i characters is allowed: %s', async (length, allowed) => {
  const id = 'x'.repeat(length);
  expect(await write(id, sampleContact(id))).toBe(allowed);
});

test.each([false, true])(
  'only an edit that is not older replaces a contact (deleted: %s)',
  async deleted => {
    const id = await stored({ deleted });
    const editAt = (updatedAt: number) =>
      write(id, { ...sampleContact(id), updatedAt });
    expect(await editAt(STORED_AT_MS - 1)).toBe(false);
    expect(await editAt(STORED_AT_MS + 1)).toBe(true);
  },
);

test('an edit must move the sync time, or other devices would miss it', async () => {
  const contact = clients.owner.doc(pathOf(await stored()));
  expect(await isAllowed(contact.update({ name: 'Ma' }))).toBe(false);
  expect(
    await isAllowed(
      contact.update({ name: 'Ma', syncedAt: serverTimestamp() }),
    ),
  ).toBe(true);
});

test("a customer cannot put their own contact in another's list", async () => {
  const id = newId();
  const planted = clients['another customer']
    .doc(pathOf(id))
    .set({ ...sampleContact(id), userId: 'another' });
  expect(await isAllowed(planted)).toBe(false);
});
