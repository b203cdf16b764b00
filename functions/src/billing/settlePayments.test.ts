import { bills, payments } from '@domain/billing/collections';
import { billingPolicy } from '@domain/billing/policy';
import {
  billOrder,
  card,
  CARDS,
  readCharge,
  seedBill,
  topUpOrder,
} from '../../../test/bills';
import {
  editLine,
  readDoc,
  readLine,
  seedCustomer,
} from '../../../test/customers';
import { BusyError, Tx } from '../core/transact';
import { settleCall } from '../once/settleCall';
import { sandboxGateway } from './gateway/sandboxGateway';
import { pay } from './pay';
import { settlePayments } from './settlePayments';

jest.mock('firebase-functions/logger', () => ({ error() {} }));
// A process that crashed has no timers left to end its wait.
jest.mock('../core/withinMs', () => ({ withinMs: (_, work) => work }));
afterEach(() => jest.restoreAllMocks());

const NOW_MS = Date.parse('2030-03-10T12:00:00-03:00');
const LATE_MS = NOW_MS + billingPolicy.deadlineMs.created;
const { commit } = Tx.prototype;

const newCustomer = () => seedCustomer({ nowMs: NOW_MS });
const readPayment = ({ uid }, { id }) => readDoc(payments(uid).doc(id));

/** Runs `work` until its `step`-th commit, ours or the gateway's, and freezes it there. Gives a way to resume. */
const freezeAfter = (step, work) =>
  new Promise(frozen => {
    let steps = 0;
    const spy = jest.spyOn(Tx.prototype, 'commit');
    spy.mockImplementation(async function () {
      const committed = await commit.call(this);
      if (++steps === step) {
        spy.mockRestore();
        await new Promise(thaw => frozen(() => thaw() ?? running));
      }
      return committed;
    });
    const running = work();
  });

describe.each([
  [1, 'recording it', 'failed'],
  [2, 'the gateway authorises', 'succeeded'],
  [3, 'recording the authorisation', 'succeeded'],
  [4, 'the gateway captures', 'succeeded'],
  [5, 'recording the success', 'succeeded'],
])('a crash after step %i, %s, ends as %s', (step, _, status) => {
  const paid = status === 'succeeded';

  async function crashAndRecover(customer, order) {
    await freezeAfter(step, () => pay.invoke(order, customer.at()));
    await settlePayments(NOW_MS);
    await Promise.all([settlePayments(LATE_MS), settlePayments(LATE_MS)]);

    expect((await readPayment(customer, order)).status).toBe(status);
    expect((await readCharge(order.id)).state).toBe(
      paid ? 'captured' : 'voided',
    );
    expect(await settlePayments(LATE_MS)).toBe(0);
  }

  test('with the bill in agreement', async () => {
    const ana = await newCustomer();
    const bill = await seedBill(ana);
    await crashAndRecover(ana, billOrder(bill));
    expect((await readDoc(bills(ana.uid).doc(bill.id))).status).toBe(
      paid ? 'paid' : 'unpaid',
    );
  });

  test('with the balance in agreement', async () => {
    const ana = await newCustomer();
    await crashAndRecover(ana, topUpOrder(ana.number, 50_000));
    expect((await readLine(ana.number)).balanceCents).toBe(paid ? 50_000 : 0);
  });
});

test.each([
  [2, 'failing the payment'],
  [3, 'the void'],
])(
  'a call that outlives its deadline takes nothing, though recovery crashed at step %i, after %s',
  async step => {
    const ana = await newCustomer();
    const bill = await seedBill(ana);
    const slow = billOrder(bill);
    const resume = await freezeAfter(1, () => pay.invoke(slow, ana.at()));
    await freezeAfter(step, () => settlePayments(LATE_MS));
    const second = await pay.invoke(billOrder(bill), ana.at(LATE_MS));

    expect((await resume()).payment.cause).toBe('timed_out');
    expect((await readCharge(slow.id)).state).toBe('voided');
    expect(await readDoc(bills(ana.uid).doc(bill.id))).toMatchObject({
      status: 'paid',
      paymentId: second.payment.id,
    });
    expect(await settlePayments(LATE_MS)).toBe(0);
  },
);

test('a gateway that is down frees the bill at the deadline, and is voided when it returns', async () => {
  const ana = await newCustomer();
  const bill = await seedBill(ana);
  const order = billOrder(bill, card(CARDS.lateSuccess));
  await pay.invoke(order, ana.at());
  for (const method of ['lookUp', 'void']) {
    jest.spyOn(sandboxGateway, method).mockRejectedValue(new Error('down'));
  }

  await settlePayments(LATE_MS - 1);
  expect((await readPayment(ana, order)).status).toBe('created');
  await settlePayments(LATE_MS);
  expect((await readDoc(bills(ana.uid).doc(bill.id))).status).toBe('unpaid');

  jest.restoreAllMocks();
  await settlePayments(LATE_MS);
  expect((await readCharge(order.id)).state).toBe('voided');
});

test('a capture that is never confirmed is reversed after a day', async () => {
  const ana = await newCustomer();
  const order = topUpOrder(ana.number, 50_000);
  const { capture } = sandboxGateway;
  jest.spyOn(sandboxGateway, 'capture').mockImplementation(async id => {
    await capture(id);
    throw new Error('lost');
  });
  expect((await pay.invoke(order, ana.at())).payment.status).toBe('authorised');

  await settlePayments(LATE_MS);
  expect((await readPayment(ana, order)).status).toBe('authorised');
  await settlePayments(NOW_MS + billingPolicy.deadlineMs.authorised);
  expect((await readCharge(order.id)).state).toBe('voided');
  expect((await readLine(ana.number)).balanceCents).toBe(0);
});

test('a failure after the charge is answered as pending, never as a refusal', async () => {
  const ana = await newCustomer();
  const order = topUpOrder(ana.number, 50_000);
  let steps = 0;
  jest.spyOn(Tx.prototype, 'commit').mockImplementation(function () {
    return ++steps === 5 ? Promise.reject(new BusyError()) : commit.call(this);
  });

  expect((await pay.invoke(order, ana.at())).payment.status).toBe('created');
  await settlePayments(NOW_MS);
  expect((await readLine(ana.number)).balanceCents).toBe(50_000);
});

test('a top-up whose line changed hands is given back, not to the new holder', async () => {
  const ana = await newCustomer();
  const order = topUpOrder(ana.number, 50_000, { kind: 'wallet' });
  await pay.invoke(order, ana.at());
  await editLine(ana.number, line => ({
    ...line,
    owner: { ...line.owner, uid: 'somebody-else' },
  }));

  await settlePayments(NOW_MS);
  expect((await readPayment(ana, order)).cause).toBe('undeliverable');
  expect((await readCharge(order.id)).state).toBe('voided');
  expect((await readLine(ana.number)).balanceCents).toBe(0);
});

test('a lost reply is found by its id, and a lost call can never arrive', async () => {
  const ana = await newCustomer();
  const arrived = topUpOrder(ana.number, 50_000);
  const delayed = topUpOrder(ana.number, 70_000);
  await pay.invoke(arrived, ana.at());

  expect(await settleCall.invoke(arrived, ana.at())).toMatchObject({
    payment: { status: 'succeeded' },
  });
  expect((await settleCall.invoke(delayed, ana.at())).outcome).toBe('voided');
  expect((await pay.invoke(delayed, ana.at())).reason).toBe('id_conflict');
  expect((await readLine(ana.number)).balanceCents).toBe(50_000);
});
