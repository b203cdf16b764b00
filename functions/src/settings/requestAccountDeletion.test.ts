import { chatMessages, chats } from '@domain/assistant/collections';
import { contacts } from '@domain/contacts/collections';
import { deletions } from '@domain/settings/collections';
import { transfers } from '@domain/share/collections';
import { MINUTE_MS } from '@domain/time';
import { readContactNames, seedContacts } from '../../../test/contacts';
import {
  newId,
  readAll,
  readLine,
  seedCustomer,
} from '../../../test/customers';
import { startSignIn } from '../account/startSignIn';
import { askAssistant } from '../assistant/askAssistant';
import { auth } from '../core/admin';
import { requestGb, sendGb, setGbLimits } from '../share';
import { closeAccount } from './closeAccount';
import { finishDeletions } from './finishDeletion';
import { requestAccountDeletion } from './requestAccountDeletion';

const NO_SIGN_IN = { code: 'auth/user-not-found' };

const remove = customer =>
  requestAccountDeletion.invoke({}, customer.at(Date.now()));
const runJob = () => finishDeletions(Date.now() + MINUTE_MS);
const recordsOf = async ({ uid }) =>
  (await readAll(deletions())).filter(record => record.uid === uid);

async function must(handler, input, context) {
  expect(
    await handler.invoke({ id: newId(), ...input }, context),
  ).toMatchObject({ ok: true });
}

async function chat(customer, text, context = customer.at()) {
  const chatId = newId();
  await must(askAssistant, { chatId, line: customer.number, text }, context);
  return chatId;
}

/** Gives the context of the new session, whose token has whole seconds. */
async function signInAgain(customer) {
  const login = { login: customer.dni, method: 'password' };
  await must(startSignIn, login, customer.at(Date.now()));
  const context = customer.at(Date.now());
  const signedInAtMs = Math.floor(context.nowMs / 1000) * 1000;
  return { ...context, caller: { ...context.caller, signedInAtMs } };
}

async function seedWithContactAndChat() {
  const customer = await seedCustomer();
  await seedContacts(customer.uid, [{ name: 'Old' }]);
  return { ...customer, chatId: await chat(customer, 'old') };
}

async function expectErased({ uid, chatId }) {
  for (const gone of [contacts(uid), chats(uid), chatMessages(uid, chatId)]) {
    expect(await readAll(gone)).toEqual([]);
  }
}

test('removes what is personal, keeps the lines and both histories, and allows a fresh start', async () => {
  const [ana, beto] = await Promise.all([
    seedCustomer({ products: [{}, {}] }),
    seedCustomer(),
  ]);
  const [first, second] = ana.numbers;
  await must(sendGb, { line: first, to: beto.number, gb: 2 }, ana.at());
  await must(requestGb, { line: first, from: beto.number, gb: 1 }, ana.at());
  await must(requestGb, { line: first, from: second, gb: 1 }, ana.at());
  await must(requestGb, { line: beto.number, from: second, gb: 1 }, beto.at());
  await must(
    setGbLimits,
    { line: first, reserveGB: 3, block: beto.number },
    ana.at(),
  );
  await seedContacts(ana.uid, [...Array(500).fill({}), { deleted: true }]);
  await seedContacts(beto.uid, [{ name: 'Ana' }]);
  const chatId = await chat(ana, 'my usage');
  const before = await readLine(first);

  expect(await remove(ana)).toEqual({ ok: true });
  await expect(auth().getUser(ana.uid)).rejects.toMatchObject(NO_SIGN_IN);
  expect(await runJob()).toBe(1);

  expect(await recordsOf(ana)).toMatchObject([
    { dni: ana.dni, numbers: [...ana.numbers].sort(), dueAtMs: null },
  ]);
  await expectErased({ ...ana, chatId });
  expect(await readLine(first)).toMatchObject({
    status: 'active',
    parts: before.parts,
    sharing: {
      today: before.sharing.today,
      settings: { reserveGB: null, blocked: [] },
    },
  });
  for (const number of [first, second, beto.number]) {
    expect((await readLine(number)).sharing.openRequests).toEqual([]);
  }
  const statuses = async ({ uid }) =>
    (await readAll(transfers(uid))).map(t => t.status).sort();
  expect(await statuses(beto)).toEqual(['cancelled', 'cancelled', 'done']);
  expect(await statuses(ana)).toEqual([...Array(4).fill('cancelled'), 'done']);
  expect(await readContactNames(beto.uid)).toEqual(['Ana']);

  const send = { id: newId(), line: second, to: beto.number, gb: 1 };
  expect(await sendGb.invoke(send, ana.at(Date.now()))).toMatchObject({
    ok: false,
  });
  await must(sendGb, send, await signInAgain(ana));
});

test('racing requests are recorded once', async () => {
  const ana = await seedCustomer();
  const replies = await Promise.all([remove(ana), remove(ana), remove(ana)]);
  expect(replies.map(reply => reply.reason ?? 'ok').sort()).toEqual([
    'not_signed_in',
    'not_signed_in',
    'ok',
  ]);
  expect(await recordsOf(ana)).toHaveLength(1);
  expect(await runJob()).toBe(1);
});

test('scheduled work removes the sign-in too if the call died', async () => {
  const ana = await seedWithContactAndChat();
  await closeAccount(ana.at(Date.now()));

  expect(await runJob()).toBe(1);

  await expect(auth().getUser(ana.uid)).rejects.toMatchObject(NO_SIGN_IN);
  await expectErased(ana);
  expect(await runJob()).toBe(0);
});

test.each([
  ['finished', remove],
  ['died', customer => closeAccount(customer.at(Date.now()))],
])(
  'after a call that %s, scheduled work spares what a new session made',
  async (_, call) => {
    const ana = await seedWithContactAndChat();
    await call(ana);

    const session = await signInAgain(ana);
    expect((await auth().getUser(ana.uid)).passwordHash).toBeUndefined();
    await auth().updateUser(ana.uid, { password: 'a new secret' });
    await seedContacts(ana.uid, [{ name: 'New' }]);
    const fresh = await chat(ana, 'new', session);
    const resumed = await askAssistant.invoke(
      { id: newId(), chatId: ana.chatId, line: ana.number, text: 'again' },
      session,
    );
    expect(resumed.reason).toBe('chat_ended');
    expect(await runJob()).toBe(1);

    expect((await auth().getUser(ana.uid)).passwordHash).toBeDefined();
    expect(await readContactNames(ana.uid)).toEqual(['New']);
    expect(await readAll(chats(ana.uid))).toMatchObject([{ id: fresh }]);
  },
);
