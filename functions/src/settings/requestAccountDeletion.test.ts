import { setTimeout as sleep } from 'node:timers/promises';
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
import { settingsJobs } from './jobs';
import { requestAccountDeletion } from './requestAccountDeletion';

const NO_SIGN_IN = { code: 'auth/user-not-found' };

const remove = customer =>
  requestAccountDeletion.invoke({}, customer.at(Date.now()));
const runJob = () => settingsJobs.finishDeletions(Date.now() + MINUTE_MS);
const recordsOf = async ({ uid }) =>
  (await readAll(deletions())).filter(record => record.uid === uid);

async function must(handler, input, context) {
  expect(
    await handler.invoke({ id: newId(), ...input }, context),
  ).toMatchObject({ ok: true });
}

async function chat(customer, text, context = customer.at(), chatId = newId()) {
  await must(askAssistant, { chatId, line: customer.number, text }, context);
  return chatId;
}

/** Gives the context of the new session, whose token has whole seconds. */
async function signInAgain(customer) {
  const context = customer.at(Date.now());
  await must(startSignIn, { login: customer.dni, method: 'password' }, context);
  const signedInAtMs = Math.floor(context.nowMs / 1000) * 1000;
  return { ...context, caller: { ...context.caller, signedInAtMs } };
}

async function dieAfterFirstCommit(customer) {
  const { cutoffMs } = await closeAccount(customer.at(Date.now()));
  while (Date.now() < cutoffMs) {
    await sleep(cutoffMs - Date.now());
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
  const repliedAtMs = Date.now();

  const [record] = await recordsOf(ana);
  expect(record).toMatchObject({
    dni: ana.dni,
    numbers: [...ana.numbers].sort(),
    dueAtMs: null,
  });
  expect(repliedAtMs).toBeGreaterThanOrEqual(record.cutoffMs);
  await expect(auth().getUser(ana.uid)).rejects.toMatchObject(NO_SIGN_IN);
  for (const gone of [
    contacts(ana.uid),
    chats(ana.uid),
    chatMessages(ana.uid, chatId),
  ]) {
    expect(await readAll(gone)).toEqual([]);
  }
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
});

test('scheduled work finishes a deletion whose call died', async () => {
  const ana = await seedCustomer();
  await seedContacts(ana.uid, [{}]);
  await chat(ana, 'my usage');
  await dieAfterFirstCommit(ana);

  expect(await runJob()).toBe(1);

  await expect(auth().getUser(ana.uid)).rejects.toMatchObject(NO_SIGN_IN);
  expect(await readAll(contacts(ana.uid))).toEqual([]);
  expect(await readAll(chats(ana.uid))).toEqual([]);
  expect(await runJob()).toBe(0);
});

test('late scheduled work spares what the customer made after signing in again', async () => {
  const ana = await seedCustomer();
  await seedContacts(ana.uid, [{ name: 'Old' }]);
  await chat(ana, 'old, left alone');
  const resumed = await chat(ana, 'old, resumed');
  await dieAfterFirstCommit(ana);

  const session = await signInAgain(ana);
  expect((await auth().getUser(ana.uid)).passwordHash).toBeUndefined();
  await auth().updateUser(ana.uid, { password: 'a new secret' });
  await seedContacts(ana.uid, [{ name: 'New' }]);
  await chat(ana, 'new', session, resumed);
  const fresh = await chat(ana, 'new', session);
  expect(await runJob()).toBe(1);

  expect((await auth().getUser(ana.uid)).passwordHash).toBeDefined();
  expect(await readContactNames(ana.uid)).toEqual(['New']);
  const kept = await readAll(chats(ana.uid));
  expect(kept.map(({ id }) => id).sort()).toEqual([resumed, fresh].sort());
  const messages = await readAll(chatMessages(ana.uid, resumed));
  expect(messages.flatMap(message => message.text ?? [])).toEqual(['new']);
});
