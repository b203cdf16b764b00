import { bills, payments } from '@domain/billing/collections';
import { billingPolicy } from '@domain/billing/policy';
import { shifts } from '@domain/schedule/collections';
import { DAY_MS } from '@domain/time';
import { billOrder, card, CARDS, seedBill } from '../../../test/bills';
import { readAll, readDoc, seedCustomer } from '../../../test/customers';
import { sandboxGateway } from '../billing/gateway/sandboxGateway';
import { pay } from '../billing/pay';
import { firestore } from '../core/admin';
import { Tx } from '../core/transact';
import { withinMs } from '../core/withinMs';
import { scheduledWork, workers } from './scheduledWork';

jest.mock('firebase-functions/logger', () => ({ error() {} }));
jest.mock('../core/withinMs');

/** Ends the shortest wait so far, as if its time were up. */
let timeOut;
beforeEach(() => {
  const waits = new Map();
  timeOut = () => waits.get(Math.min(...waits.keys()))(new Error('Too long'));
  withinMs.mockImplementation((limitMs, work) =>
    Promise.race([work, new Promise((_, end) => waits.set(limitMs, end))]),
  );
});
afterEach(() => jest.restoreAllMocks());

const shiftOf = name => firestore().doc(shifts().doc(name).path);

/** Triggers fire only in the demo's project. */
const trigger = async name =>
  workers[name].run({ data: { after: await shiftOf(name).get() } });

/** Holds up the calls of a method that `when` picks, until `release`. */
function stall(object, method, when = () => true) {
  const original = object[method];
  const held = {};
  const released = new Promise(release => (held.release = release));
  held.reached = new Promise(reach =>
    jest.spyOn(object, method).mockImplementation(async function (...args) {
      if (when(...args)) {
        reach();
        await released;
      }
      return original.apply(this, args);
    }),
  );
  return held;
}

async function pendingPayment(nowMs = Date.now()) {
  const payer = await seedCustomer({ nowMs });
  const order = billOrder(await seedBill(payer), card(CARDS.lateSuccess));
  await pay.invoke(order, payer.at());
  return payments(payer.uid).doc(order.id);
}

const dueToRenew = () => seedCustomer({ nowMs: Date.now() - 25 * DAY_MS });

test('payments settle while renewals are behind', async () => {
  const [payment, ana] = [await pendingPayment(), await dueToRenew()];
  const line = stall(Tx.prototype, 'read', (...docs) =>
    docs.some(({ path }) => path === `lines/${ana.number}`),
  );
  await scheduledWork.run({});
  const renewing = trigger('rollOverCycles');
  await line.reached;

  await trigger('settlePayments');
  expect((await readDoc(payment)).status).toBe('succeeded');
  expect(await readAll(bills(ana.uid))).toHaveLength(0);

  line.release();
  await renewing;
  expect(await readAll(bills(ana.uid))).toHaveLength(1);
});

test('lines renew while the gateway hangs, and its payment fails at the deadline', async () => {
  const payment = await pendingPayment(
    Date.now() - billingPolicy.deadlineMs.created,
  );
  const ana = await dueToRenew();
  const gateway = stall(sandboxGateway, 'lookUp');
  await scheduledWork.run({});
  const settling = trigger('settlePayments');
  await gateway.reached;

  await trigger('rollOverCycles');
  expect(await readAll(bills(ana.uid))).toHaveLength(1);
  expect((await readDoc(payment)).status).toBe('created');

  timeOut();
  await settling;
  expect((await readDoc(payment)).cause).toBe('timed_out');
});

test('a shift that arrives after its run has ended does nothing', async () => {
  const ana = await dueToRenew();
  await shiftOf('rollOverCycles').set({ untilMs: Date.now(), after: null });
  await trigger('rollOverCycles');
  expect(await readAll(bills(ana.uid))).toHaveLength(0);
});
