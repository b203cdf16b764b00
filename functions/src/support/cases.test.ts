import { users } from '@domain/account/collections';
import { caseMessages, casePhotos, cases } from '@domain/support/collections';
import { isAgentsTurn } from '@domain/support/thread';
import { DAY_MS } from '@domain/time';
import { seedAgent } from '../../../test/agents';
import { newId, readAll, readDoc, seedCustomer } from '../../../test/customers';
import { openCaseAs, photoOfKB } from '../../../test/support';
import { firestore } from '../core/admin';
import { settleCall } from '../once/settleCall';
import {
  answerCase,
  answerChat,
  endChat,
  markThreadRead,
  replyToCase,
  setCaseStatus,
} from '.';
import { revokeAgent } from './agentAccounts';
import { closeResolvedCases } from './closeResolvedCases';

const nowMs = Date.parse('2027-03-10T15:00:00Z');
const WEEK_MS = 7 * DAY_MS;

async function seedCase(fields = {}) {
  const customer = await seedCustomer({ nowMs });
  const agent = await seedAgent(nowMs);
  const { uid } = customer;
  const caseId = (await openCaseAs(customer, fields)).supportCase.id;
  const message = (more = {}) => ({
    id: newId(),
    uid,
    caseId,
    text: 'Hola',
    ...more,
  });
  return {
    customer,
    agent,
    uid,
    caseId,
    message,
    reply: (atMs?) => replyToCase.invoke(message(), customer.at(atMs)),
    answer: (atMs?) => answerCase.invoke(message(), agent.at(atMs)),
    move: (status, atMs?) =>
      setCaseStatus.invoke({ uid, caseId, status }, agent.at(atMs)),
    status: async () => (await readDoc(cases(uid).doc(caseId))).status,
    read: () => readDoc(cases(uid).doc(caseId)),
    messages: () => readAll(caseMessages(uid, caseId)),
  };
}

test('the largest photo fits, and is kept apart from its case', async () => {
  const photoBase64 = photoOfKB(699);
  const { uid, caseId } = await seedCase({ photoBase64 });
  expect(await readAll(casePhotos(uid, caseId))).toEqual([
    { uri: `data:image/jpeg;base64,${photoBase64}` },
  ]);
  const [stored] = await readAll(cases(uid));
  expect(stored).toMatchObject({ status: 'open', hasPhoto: true });
  expect(JSON.stringify(stored).length).toBeLessThan(1000);
});

test('a refused case leaves nothing behind', async () => {
  const [customer, other] = await Promise.all([seedCustomer(), seedCustomer()]);
  for (const [reason, fields] of [
    ['photo_too_large', { photoBase64: photoOfKB(701) }],
    ['invalid_photo', { photoBase64: btoa('<svg onload="alert(1)"/>') }],
    ['invalid_photo', { photoBase64: '/9j/"),url("x' }],
    ['message_too_long', { description: 'a'.repeat(2001) }],
    ['empty_message', { description: ' \n\u200b' }],
    ['not_your_line', { line: other.number }],
    ['invalid_input', { category: 'weather' }],
  ]) {
    expect(await openCaseAs(customer, fields)).toEqual({ ok: false, reason });
  }
  expect(await readAll(cases(customer.uid))).toEqual([]);
});

test('a case sent twice is opened once, and can be settled', async () => {
  const customer = await seedCustomer();
  const id = newId();
  const [first, second] = await Promise.all([
    openCaseAs(customer, { id }),
    openCaseAs(customer, { id }),
  ]);
  expect(second).toEqual(first);
  expect(await readAll(cases(customer.uid))).toHaveLength(1);
  expect(await settleCall.invoke({ id }, customer.at())).toMatchObject(first);
  const edited = await openCaseAs(customer, { id, description: 'Other' });
  expect(edited.reason).toBe('id_conflict');
});

test('the eleventh case of a day is refused, but not a repeat of an earlier one', async () => {
  const customer = await seedCustomer();
  const ids = Array.from({ length: 10 }, newId);
  for (const id of [...ids, ids[0]]) {
    expect((await openCaseAs(customer, { id })).ok).toBe(true);
  }
  expect((await openCaseAs(customer)).reason).toBe('rate_limited');
});

test('replies move a case along', async () => {
  const { answer, move, reply, status } = await seedCase();
  await answer();
  expect(await status()).toBe('in_progress');
  await move('waiting_user');
  expect(await status()).toBe('waiting_user');
  await reply();
  expect(await status()).toBe('in_progress');
  expect((await move('closed')).reason).toBe('invalid_input');
});

test('a customer who writes again while waiting keeps their place in the queue', async () => {
  const { agent, answer, move, reply, read } = await seedCase();
  const place = async () => {
    const thread = await read();
    return [thread.updatedAtMs - nowMs, isAgentsTurn(thread)];
  };
  await reply(nowMs + 10);
  expect(await place()).toEqual([0, true]);
  await answer(nowMs + 20);
  expect(await place()).toEqual([20, false]);
  expect((await read()).agentUid).toBe(agent.uid);
  await reply(nowMs + 30);
  await reply(nowMs + 40);
  expect(await place()).toEqual([30, true]);
  await move('waiting_user', nowMs + 50);
  await reply(nowMs + 60);
  expect(await place()).toEqual([60, true]);
});

test.each(['resolved', 'waiting_user'])(
  'a case set to %s is unread until the customer has seen the latest',
  async status => {
    const { customer, caseId, answer, move, read } = await seedCase();
    const see = async unreadAtMs => {
      const seen = { kind: 'case', id: caseId, unreadAtMs };
      await markThreadRead.invoke(seen, customer.at());
      return (await read()).unreadAtMs;
    };
    await move('in_progress');
    expect((await read()).unreadAtMs).toBeFalsy();
    await answer(nowMs + 1);
    await move(status, nowMs + 2);
    expect(await see(nowMs + 1)).toBe(nowMs + 2);
    expect(await see(nowMs + 2)).toBeNull();
  },
);

test('a reply within seven days reopens a resolved case for good', async () => {
  const { move, reply, status } = await seedCase();
  await move('resolved');
  await reply(nowMs + WEEK_MS - 1);
  await closeResolvedCases(nowMs + 2 * WEEK_MS);
  expect(await status()).toBe('open');
});

test('after seven days it is closed, even before scheduled work says so', async () => {
  const { answer, move, reply, status, messages } = await seedCase();
  const lateMs = nowMs + WEEK_MS;
  await move('resolved');
  await move('resolved', nowMs + DAY_MS);
  expect((await reply(lateMs)).reason).toBe('case_closed');
  expect((await answer(lateMs)).reason).toBe('case_closed');
  expect((await move('in_progress', lateMs)).reason).toBe('case_closed');
  expect(await messages()).toEqual([]);

  expect(await closeResolvedCases(lateMs)).toBe(1);
  expect(await status()).toBe('closed');
  expect(await closeResolvedCases(lateMs)).toBe(0);
});

test('racing messages each get a place, and a repeat gets none', async () => {
  const { customer, answer, message, messages } = await seedCase();
  const twice = message();
  const send = fields => replyToCase.invoke(fields, customer.at());
  await Promise.all([send(twice), send(twice), answer(), answer()]);
  expect((await messages()).map(one => one.position).sort()).toEqual([0, 1, 2]);
  expect((await send({ ...twice, text: 'Otro' })).reason).toBe('id_conflict');
});

test("a customer cannot post as an agent, or in another's case", async () => {
  const { customer, message, messages } = await seedCase();
  const other = await seedCustomer();
  const foreign = await replyToCase.invoke(message(), other.at());
  expect(foreign.reason).toBe('not_found');
  await replyToCase.invoke(message({ sender: 'agent' }), customer.at());
  expect(await messages()).toMatchObject([{ sender: 'user' }]);
});

test("no agent's call takes a customer's token, or a revoked agent's", async () => {
  const { customer, agent, message, status } = await seedCase();
  await revokeAgent(agent.email);
  const fields = message({ chatId: newId(), status: 'resolved' });
  for (const call of [answerCase, setCaseStatus, answerChat, endChat]) {
    for (const caller of [customer, agent]) {
      const reply = await call.invoke(fields, caller.at());
      expect(reply.reason).toBe('not_signed_in');
    }
  }
  expect(await status()).toBe('open');
});

test('a session that the server ended can write nothing', async () => {
  const { customer, uid, reply } = await seedCase();
  await firestore()
    .doc(users().doc(uid).path)
    .update({ sessionsFromMs: nowMs + 1 });
  expect((await reply()).reason).toBe('not_signed_in');
  expect((await openCaseAs(customer)).reason).toBe('not_signed_in');
});
