import { users } from '@domain/account/collections';
import {
  bills,
  charges,
  LEDGER_ID,
  payments,
} from '@domain/billing/collections';
import { billingPolicy } from '@domain/billing/policy';
import { totalMB } from '@domain/line/allowance';
import { activations, packages } from '@domain/plan/collections';
import { addDays, startOfDayMs } from '@domain/time';
import {
  billOrder,
  card,
  CARDS,
  readCharge,
  seedBill,
  topUpOrder,
} from '../../../test/bills';
import {
  newId,
  readAll,
  readDoc,
  readLine,
  seedCustomer,
} from '../../../test/customers';
import { firestore } from '../core/admin';
import { rateWindowDoc } from '../core/rateLimit';
import { checkPayment } from './checkPayment';
import { pay } from './pay';

const mockLogged = [];
jest.mock('firebase-functions/logger', () => ({
  error: (...entry) => mockLogged.push(entry),
}));

const WALLET = { kind: 'wallet' };
const NEXT_BILL = { kind: 'next_bill' };
const refused = reason => ({ ok: false, reason });
const times = (length, make) => Promise.all(Array.from({ length }, make));

async function customerWithBill(seed?) {
  const customer = await seedCustomer(seed);
  const bill = await seedBill(customer);
  return {
    ...customer,
    bill,
    pay: (order, atMs?) => pay.invoke(order, customer.at(atMs)),
    check: ({ id }) => checkPayment.invoke({ id }, customer.at()),
    billStatus: async () =>
      (await readDoc(bills(customer.uid).doc(bill.id))).status,
  };
}

test.each([
  ['succeeds', 'succeeded', null, 'paid', 'captured'],
  ['debit', 'succeeded', null, 'paid', 'captured'],
  ['declined', 'failed', 'declined', 'unpaid', 'declined'],
  ['noFunds', 'failed', 'insufficient_funds', 'unpaid', 'insufficient_funds'],
])('the card "%s" gives %s', async (name, status, cause, billStatus, state) => {
  const ana = await customerWithBill();
  const { payment } = await ana.pay(billOrder(ana.bill, card(CARDS[name])));

  expect(payment).toMatchObject({ status, cause, awaitsGateway: false });
  expect(await ana.billStatus()).toBe(billStatus);
  expect(await readCharge(payment.id)).toEqual({
    state,
    amountCents: 1_845_000,
  });
});

test.each([
  ['a card that times out', card(CARDS.lateSuccess), 'succeeded', 'paid'],
  ['a card that times out', card(CARDS.lateFailure), 'failed', 'unpaid'],
  ['a wallet', WALLET, 'succeeded', 'paid'],
])('%s is pending until the gateway is asked', async (_, method, end, bill) => {
  const ana = await customerWithBill();
  const { payment } = await ana.pay(billOrder(ana.bill, method));
  expect(payment.status).toBe('created');
  expect(await ana.billStatus()).toBe('pending');
  expect(await ana.pay(billOrder(ana.bill))).toEqual(
    refused('payment_in_progress'),
  );

  expect((await ana.check(payment)).payment.status).toBe(end);
  expect(await ana.billStatus()).toBe(bill);
  expect(await ana.pay(billOrder(ana.bill))).toMatchObject(
    end === 'failed' ? { ok: true } : refused('already_paid'),
  );
});

test.each([1, 20])(
  '20 racing payments of one bill under %i ids make one charge',
  async idCount => {
    const ana = await customerWithBill();
    const orders = await times(idCount, () => billOrder(ana.bill));
    const replies = await times(20, (_, n) => ana.pay(orders[n % idCount]));

    const atGateway = await Promise.all(orders.map(({ id }) => readCharge(id)));
    expect(atGateway.filter(Boolean)).toEqual([
      { state: 'captured', amountCents: 1_845_000 },
    ]);
    expect(replies.filter(({ ok }) => ok)).toHaveLength(20 / idCount);
    expect(await readAll(payments(ana.uid))).toHaveLength(1);
    expect(await ana.billStatus()).toBe('paid');
  },
);

test('racing checks of a top-up credit it once', async () => {
  const ana = await customerWithBill();
  const { payment } = await ana.pay(topUpOrder(ana.number, 100_050, WALLET));
  await times(10, () => ana.check(payment));
  expect((await readLine(ana.number)).balanceCents).toBe(100_050);
});

test('the server refuses whatever the app should not have offered', async () => {
  const ana = await customerWithBill({
    products: [
      {},
      { type: 'mobile_prepaid' },
      { type: 'landline' },
      { status: 'suspended' },
    ],
  });
  const other = await customerWithBill();
  const [postpaid, prepaid, landline, suspended] = ana.numbers;
  const id = newId();

  for (const [order, reason] of [
    [{ ...billOrder(ana.bill), amountCents: 1_844_999 }, 'amount_mismatch'],
    [billOrder(other.bill), 'not_found'],
    [billOrder({ ...ana.bill, id: '../x' }), 'invalid_input'],
    [billOrder(ana.bill, card('4242 4242 4242 4241')), 'invalid_card'],
    [billOrder(ana.bill, { ...card(), expiry: '01/20' }), 'invalid_card'],
    [billOrder(ana.bill, NEXT_BILL), 'next_bill_unavailable'],
    [topUpOrder(prepaid, 50_000, NEXT_BILL), 'next_bill_unavailable'],
    [topUpOrder(postpaid, 9999), 'amount_out_of_range'],
    [topUpOrder(postpaid, 5_000_001), 'amount_out_of_range'],
    [topUpOrder(postpaid, -50_000), 'amount_out_of_range'],
    [topUpOrder(postpaid, 50_000.5), 'invalid_input'],
    [topUpOrder(other.number, 50_000), 'not_found'],
    [topUpOrder(landline, 50_000), 'not_found'],
    [topUpOrder(suspended, 50_000), 'line_suspended'],
  ]) {
    expect(await ana.pay({ ...order, id })).toEqual(refused(reason));
  }
  expect(await readAll(payments(ana.uid))).toEqual([]);
  expect(await readCharge(id)).toBeUndefined();
  expect((await ana.pay({ ...billOrder(ana.bill), id })).ok).toBe(true);
});

test('an id stands for one payment of one customer', async () => {
  const ana = await customerWithBill();
  const other = await customerWithBill();
  const order = topUpOrder(ana.number, 50_000);
  const first = await ana.pay(order);

  expect(await ana.pay(order)).toEqual(first);
  for (const clash of [
    ana.pay({ ...order, amountCents: 60_000 }),
    ana.pay({ ...order, method: card(CARDS.debit) }),
    other.pay(order),
  ]) {
    expect(await clash).toEqual(refused('id_conflict'));
  }
  expect((await readLine(ana.number)).balanceCents).toBe(50_000);
});

test('next bill stops at midnight after any bill is due, until it is paid', async () => {
  const ana = await customerWithBill({ products: [{ type: 'fibre' }, {}] });
  const topUp = () => topUpOrder(ana.numbers[1], 50_000, NEXT_BILL);
  const lateMs = startOfDayMs(addDays(ana.bill.dueOn, 1));
  const unavailable = refused('next_bill_unavailable');

  expect((await ana.pay(topUp(), lateMs - 1)).payment.status).toBe('succeeded');
  expect(await ana.pay(topUp(), lateMs)).toEqual(unavailable);
  const { payment } = await ana.pay(billOrder(ana.bill, WALLET), lateMs);
  expect(await ana.pay(topUp(), lateMs)).toEqual(unavailable);
  await ana.check(payment);
  expect((await ana.pay(topUp(), lateMs)).ok).toBe(true);
});

test("racing next-bill top-ups on two lines stay within the customer's limit", async () => {
  const ana = await customerWithBill({ products: [{}, {}] });
  const replies = await times(8, (_, n) =>
    ana.pay(topUpOrder(ana.numbers[n % 2], 1_000_000, NEXT_BILL)),
  );

  const [first, second] = await Promise.all(ana.numbers.map(readLine));
  const { waiting } = await readDoc(charges(ana.uid).doc(LEDGER_ID));
  expect(replies.filter(({ ok }) => ok)).toHaveLength(5);
  expect(waiting).toHaveLength(5);
  expect(first.balanceCents + second.balanceCents).toBe(5_000_000);
});

test('a package is delivered as it was sold, once it is paid', async () => {
  const ana = await customerWithBill();
  const listing = firestore().doc(packages().doc('five').path);
  await listing.set({
    id: 'five',
    name: '5 GB',
    dataMB: 5120,
    validityDays: 7,
    priceCents: 300_000,
    lineTypes: ['mobile_postpaid'],
  });
  const order = {
    id: newId(),
    target: { kind: 'package', line: ana.number, packageId: 'five' },
    amountCents: 300_000,
    method: WALLET,
  };
  expect(await ana.pay({ ...order, amountCents: 100 })).toEqual(
    refused('amount_mismatch'),
  );
  await ana.pay(order);
  expect(await readAll(activations(ana.uid))).toEqual([]);

  await listing.delete();
  await ana.check(order);
  expect(totalMB((await readLine(ana.number)).parts)).toBe(20 * 1024);
  expect(await readAll(activations(ana.uid))).toMatchObject([{ id: order.id }]);
});

test('outside the emulator a test card pays nothing', async () => {
  const ana = await customerWithBill();
  const env = jest.replaceProperty(process, 'env', {
    ...process.env,
    GCLOUD_PROJECT: 'a-real-carrier',
  });
  const replies = await Promise.all([
    ana.pay(billOrder(ana.bill)),
    ana.pay(billOrder(ana.bill, WALLET)),
  ]).finally(() => env.restore());

  expect(replies).toEqual(Array(2).fill(refused('payments_unavailable')));
  expect(await ana.billStatus()).toBe('unpaid');
});

test('a session that was ended pays nothing', async () => {
  const ana = await customerWithBill();
  await firestore()
    .doc(users().doc(ana.uid).path)
    .update({ sessionsFromMs: ana.at().nowMs + 1 });
  expect(await ana.pay(billOrder(ana.bill))).toEqual(refused('not_signed_in'));
});

test('the hourly limit stops new payments, but not a repeat', async () => {
  const ana = await customerWithBill();
  const { most, windowMs } = billingPolicy.paymentsPerCustomer;
  await firestore()
    .doc(rateWindowDoc({ key: `payments ${ana.uid}` }).path)
    .set({ count: most - 1, endsAtMs: ana.at().nowMs + windowMs });
  const last = billOrder(ana.bill, card(CARDS.declined));

  expect((await ana.pay(last)).ok).toBe(true);
  expect(await ana.pay(billOrder(ana.bill))).toEqual(refused('rate_limited'));
  expect((await ana.pay(last)).ok).toBe(true);
});

async function everythingUnder(parent) {
  const found = await Promise.all(
    (await parent.listCollections()).map(async collection =>
      Promise.all(
        (await collection.get()).docs.map(async doc => [
          doc.id,
          doc.data(),
          collection.id === 'users' && (await everythingUnder(doc.ref)),
        ]),
      ),
    ),
  );
  return found.flat();
}

test('no card number or security code reaches Firestore or the logs', async () => {
  const ana = await customerWithBill();
  for (const number of Object.values(CARDS)) {
    await ana.pay(topUpOrder(ana.number, 50_000, card(number)));
  }

  const kept = JSON.stringify([await everythingUnder(firestore()), mockLogged]);
  expect(kept).toContain('"last4":"0119"');
  expect(kept).toContain('gateway failed');
  expect(kept).not.toMatch(/4242 ?4242 ?4242|4000 ?0566|4000 ?0000 ?0000/);
  expect(kept).not.toMatch(/"737\\?"|cvv\\?"|12\/99/);
});
