import { chatMessages, chats } from '@domain/assistant/collections';
import { bills } from '@domain/billing/collections';
import { DAY_MS, dayOf } from '@domain/time';
import { seedAgent } from '../../../test/agents';
import { seedBill, topUpOrder } from '../../../test/bills';
import { newId, readAll, readDoc, seedCustomer } from '../../../test/customers';
import { sevenDaysLeft } from '../../../test/support';
import { reportUsage } from '../../../test/usage';
import { pay } from '../billing/pay';
import { firestore } from '../core/admin';
import { answerChat, askAssistant, endChat, leaveChat } from '../support';

const nowMs = Date.parse('2027-03-10T15:00:00Z');
const FIBRE = () => ({
  type: 'fibre',
  number: `F-${newId().slice(0, 8)}`.toUpperCase(),
});

async function startChat(...products) {
  const customer = await seedCustomer({ products, nowMs });
  const { uid, number: line } = customer;
  const chatId = newId();
  const ask = (text, fields = {}, atMs = nowMs) =>
    askAssistant.invoke(
      { id: newId(), chatId, line, text, ...fields },
      customer.at(atMs),
    );
  return {
    customer,
    uid,
    chatId,
    ask,
    answer: async text => (await ask(text)).answer,
    senders: async () =>
      (await readAll(chatMessages(uid, chatId)))
        .sort((a, b) => a.position - b.position)
        .map(message => message.sender),
  };
}

test('predicts from the last seven days, and not without them', async () => {
  const { ask, answer } = await startChat(sevenDaysLeft(nowMs));
  const question = 'hasta cuando me alcanzan los datos';
  expect(await answer(question)).toMatchObject({
    remainingMB: 1400,
    days: 7,
    runsOutFirst: true,
  });
  const later = await ask(question, {}, nowMs + 9 * DAY_MS);
  expect(later.answer).toMatchObject({ kind: 'forecast', days: null });
});

test("reports the line's own usage and balance", async () => {
  const line = { type: 'mobile_prepaid', gb: 2, balanceCents: 123_400 };
  const { answer } = await startChat(line);
  expect((await answer('mis consumos')).meters[0].limit.remaining).toBe(2048);
  expect(await answer('mi saldo')).toMatchObject({ balanceCents: 123_400 });
});

test('adds up the unpaid bills, and names the first to fall due', async () => {
  const { uid, answer } = await startChat({});
  const addBill = (id, status, dueOn) =>
    firestore()
      .doc(bills(uid).doc(id).path)
      .set({ id, status, dueOn, amountCents: 100_000 });

  await addBill('paid', 'paid', '2027-01-09');
  expect(await answer('cuanto debo')).toEqual({ kind: 'nothingDue' });
  await addBill('pending', 'pending', '2027-02-09');
  expect(await answer('cuanto debo')).toEqual({ kind: 'paymentPending' });
  await addBill('april', 'unpaid', '2027-04-09');
  await addBill('march', 'unpaid', '2027-03-09');
  expect(await answer('cuanto debo')).toEqual({
    kind: 'bill',
    count: 2,
    amountCents: 200_000,
    first: { id: 'march', dueOn: '2027-03-09', overdue: true },
  });
});

test('a question for mobiles asked on a home service goes to a mobile, if there is one', async () => {
  const both = await startChat(FIBRE(), sevenDaysLeft(nowMs));
  expect(await both.answer('When will my data run out?')).toMatchObject({
    product: { number: both.customer.numbers[1] },
    days: 7,
  });
  const home = await startChat(FIBRE());
  expect(await home.answer('top up')).toEqual({ kind: 'needsMobile' });
  expect(await home.answer('mi saldo')).toEqual({ kind: 'nothingDue' });
});

test("says nothing about somebody else's line", async () => {
  const [{ ask }, other] = await Promise.all([startChat({}), seedCustomer()]);
  const reply = await ask('mi saldo', { line: other.number });
  expect(reply).toEqual({ ok: false, reason: 'not_your_line' });
});

test('a question sent twice is answered once', async () => {
  const { ask, senders } = await startChat({});
  const id = newId();
  const [first, second] = await Promise.all([
    ask('mi saldo', { id }),
    ask('mi saldo', { id }),
  ]);
  expect(second).toEqual(first);
  expect(await senders()).toEqual(['user', 'bot']);
  expect((await ask('mi factura', { id })).reason).toBe('id_conflict');
});

test('an agent can write only between the hand-off and the end', async () => {
  const { uid, chatId, ask, answer, senders } = await startChat({});
  const agent = await seedAgent(nowMs);
  const reply = () =>
    answerChat.invoke({ id: newId(), uid, chatId, text: 'Hola' }, agent.at());
  const end = () => endChat.invoke({ uid, chatId }, agent.at());

  expect(await answer('quiero un operador')).toEqual({ kind: 'agent' });
  expect((await reply()).reason).toBe('not_found');
  expect((await end()).reason).toBe('not_found');

  await ask('Hablar con un agente', { handOff: true });
  expect(await answer('mi saldo')).toBeNull();
  await reply();
  expect(await readDoc(chats(uid).doc(chatId))).toMatchObject({
    status: 'with_agent',
    customerName: 'Lucía Fernández',
    planName: 'Plan 15 GB',
  });
  expect((await senders()).join()).toBe('user,bot,user,bot,user,agent');

  await end();
  expect((await reply()).reason).toBe('chat_ended');
  expect((await ask('hola')).reason).toBe('chat_ended');
});

test('only its customer can leave a chat', async () => {
  const { customer, uid, chatId, ask } = await startChat({});
  await ask('Hablar con un agente', { handOff: true });
  const other = await seedCustomer();
  expect((await leaveChat.invoke({ uid, chatId }, other.at())).ok).toBe(false);
  await leaveChat.invoke({ chatId }, customer.at());
  expect((await readDoc(chats(uid).doc(chatId))).status).toBe('ended');
});

describe('questions that once got another answer', () => {
  let customer, chatId;
  const answerOf = async (text: string) =>
    (
      await askAssistant.invoke(
        { id: newId(), chatId, line: customer.number, text },
        customer.at(),
      )
    ).answer;
  const seedWith = async (...seeds) => {
    customer = await seedCustomer({ products: seeds });
    chatId = newId();
  };

  test('a suspended customer in debt is told of both', async () => {
    await seedWith({ status: 'suspended' });
    await seedBill(customer, { dueOn: '2020-01-01' });
    expect(await answerOf('¿tengo saldo pendiente?')).toMatchObject({
      kind: 'bill',
      first: { overdue: true },
    });
    expect(await answerOf('mi saldo')).toMatchObject({
      kind: 'balance',
      overdueCents: 1_845_000,
    });
    expect(await answerOf('por qué no tengo datos')).toMatchObject({
      kind: 'suspended',
      overdueCents: 1_845_000,
    });
  });

  test('a period or a product that is named is the one answered', async () => {
    await seedWith({}, { type: 'fibre' });
    const day = dayOf(Date.now() - DAY_MS);
    await reportUsage(customer.number, { day, dataMB: 321 }, Date.now());
    await pay.invoke(topUpOrder(customer.number, 50_000), customer.at());
    expect(await answerOf('cuántos datos usé ayer')).toMatchObject({
      kind: 'usedIn',
      days: { from: day, to: day },
      used: [{ used: 321 }],
    });
    expect(await answerOf('cuánto pagué el mes pasado')).toMatchObject({
      kind: 'paid',
      amountCents: 0,
    });
    expect(await answerOf('cuál fue mi último pago')).toMatchObject({
      kind: 'paid',
      amountCents: 50_000,
    });
    expect(await answerOf('cuánto consumí de la fibra')).toMatchObject({
      product: { type: 'fibre' },
    });
    expect(await answerOf('cuántos minutos usé del fijo')).toEqual({
      kind: 'whichProduct',
    });
    expect(await answerOf('cuánto me van a cobrar')).toMatchObject({
      kind: 'nextBill',
      amountCents: 2 * 1_845_000,
    });
  });

  test.each(['sí', 'dale'])(
    '"%s" hands off only after the offer of an agent',
    async yes => {
      await seedWith({ gb: 0 });
      expect((await answerOf('me quedé sin datos')).kind).toBe('outOfData');
      expect((await answerOf('mandé gigas a un número equivocado')).kind).toBe(
        'undoSend',
      );
      expect((await answerOf(yes)).kind).toBe('thanks');
      await answerOf('asdf');
      expect((await answerOf(yes)).kind).toBe('handedOff');
    },
  );
});
