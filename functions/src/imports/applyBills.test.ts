import fc from 'fast-check';
import { billStatusAt, totalCents } from '@domain/billing/bill';
import {
  bills,
  charges,
  LEDGER_ID,
  payments,
  refunds,
} from '@domain/billing/collections';
import { billOrder, card, CARDS, topUpOrder } from '../../../test/bills';
import {
  editLine,
  newId,
  readAll,
  readDoc,
  seedCustomer,
} from '../../../test/customers';
import { checkPayment } from '../billing/checkPayment';
import { pay } from '../billing/pay';
import { rollOverCycles } from '../billing/rollOverCycles';
import { applyBills } from './applyBills';

jest.mock('firebase-functions/logger', () => ({ error() {} }));

const nowMs = Date.parse('2030-01-10T12:00:00-03:00');
const RENEWAL_MS = Date.parse('2030-02-05T00:00:00-03:00');
const SERVICE = 2_000_000;
const TOP_UP = 5_000_000;

const apply = (...records) => applyBills(records, { nowMs });

/** A customer with ARS 50,000 of top-ups waiting, whose January costs 20,000. */
async function newCustomer() {
  const customer = await seedCustomer({ nowMs, products: [{ anchorDay: 5 }] });
  const { uid, number, at } = customer;
  await pay.invoke(topUpOrder(number, TOP_UP, { kind: 'next_bill' }), at());
  const january = (status, fields) => ({
    id: `J-${number}`,
    number,
    periodStart: '2030-01-01',
    periodEnd: '2030-01-31',
    amountCents: SERVICE,
    dueDate: '2030-02-25',
    status,
    ...fields,
  });
  const bill = () => readDoc(bills(uid).doc(`J-${number}`));
  return {
    ...customer,
    january,
    bill,
    tell: async (...row) => (await apply(january(...row)))[0],
    pay: async method => pay.invoke(billOrder(await bill(), method), at()),
    check: async ({ id }) => (await checkPayment.invoke({ id }, at())).payment,
    books: async () => ({
      bills: (await readAll(bills(uid)))
        .map(({ status, amountCents }) => `${status} ${amountCents / 100}`)
        .sort(),
      waiting: totalCents((await readDoc(charges(uid).doc(LEDGER_ID))).waiting),
      refunds: totalCents(await readAll(refunds(uid))),
    }),
  };
}

async function billedCustomer() {
  const customer = await newCustomer();
  await customer.tell();
  return customer;
}

describe('paid', () => {
  test('settles the imported amount, and the top-ups go on the next bill', async () => {
    const ana = await billedCustomer();
    await ana.tell('paid');
    expect(await ana.books()).toEqual({
      bills: ['paid 20000'],
      waiting: TOP_UP,
      refunds: 0,
    });

    await rollOverCycles(Date.parse('2030-03-05T00:00:00-03:00'));
    expect((await ana.books()).bills).toEqual(['paid 20000', 'unpaid 68450']);
  });

  test("for the bill's whole total settles its top-ups too", async () => {
    const ana = await billedCustomer();
    const total = { amountCents: SERVICE + TOP_UP };
    await ana.tell('paid', total);

    expect((await ana.tell('paid', total)).outcome).toBe('unchanged');
    expect(await ana.books()).toEqual({
      bills: ['paid 70000'],
      waiting: 0,
      refunds: 0,
    });
  });

  test('after a payment in the app is the carrier booking that payment', async () => {
    const ana = await billedCustomer();
    await ana.pay();

    expect((await ana.tell('paid')).outcome).toBe('unchanged');
    expect(await ana.books()).toEqual({
      bills: ['paid 70000'],
      waiting: 0,
      refunds: 0,
    });
  });

  test("replaces a cycle's bill whose payment is pending", async () => {
    const ana = await newCustomer();
    await rollOverCycles(RENEWAL_MS);
    const [bill] = await readAll(bills(ana.uid));
    const order = billOrder(bill, { kind: 'wallet' });
    await pay.invoke(order, ana.at());
    await ana.tell('paid');
    await ana.check(order);

    expect(await ana.books()).toEqual({
      bills: ['paid 20000', 'paid 50000'],
      waiting: 0,
      refunds: 1_845_000,
    });
  });
});

describe.each([
  ['paid', 'paid_twice'],
  ['void', 'bill_void'],
])('%s, while a payment is pending', (status, cause) => {
  test('stays so if the payment fails', async () => {
    const ana = await billedCustomer();
    const { payment } = await ana.pay(card(CARDS.lateFailure));
    await ana.tell(status);

    expect((await ana.check(payment)).status).toBe('failed');
    expect(await ana.books()).toEqual({
      bills: [`${status} 20000`],
      waiting: TOP_UP,
      refunds: 0,
    });
  });

  test('is refunded once if it succeeds, and the top-ups stay paid', async () => {
    const ana = await billedCustomer();
    const { payment } = await ana.pay(card(CARDS.lateSuccess));
    await ana.tell(status);
    await Promise.all([ana.check(payment), ana.check(payment)]);

    expect((await ana.check(payment)).refund).toEqual({
      amountCents: SERVICE,
      cause,
    });
    expect(await ana.books()).toEqual({
      bills: [`${status} 20000`, 'paid 50000'].sort(),
      waiting: 0,
      refunds: SERVICE,
    });
  });
});

describe('reversed', () => {
  test("is owed again with its top-ups, and marks the app's payment", async () => {
    const ana = await billedCustomer();
    const { payment } = await ana.pay();

    expect((await ana.tell('reversed')).note).toContain(payment.id);
    expect((await ana.check(payment)).reversedAtMs).toBe(nowMs);
    expect(await ana.books()).toEqual({
      bills: ['unpaid 70000'],
      waiting: 0,
      refunds: 0,
    });
  });

  test('repeated by the next file, does not undo the payment made since', async () => {
    const ana = await newCustomer();
    await ana.tell('paid');
    await ana.tell('reversed');
    await ana.pay();

    expect((await ana.tell('reversed')).status).toBe('unchanged');
    expect((await ana.bill()).status).toBe('paid');

    await ana.tell('paid');
    await ana.tell('reversed');
    expect((await ana.bill()).status).toBe('unpaid');
  });

  test('while a payment is pending is not about that payment', async () => {
    const ana = await billedCustomer();
    const { payment } = await ana.pay({ kind: 'wallet' });
    await ana.tell('reversed');
    await ana.check(payment);
    await ana.tell('reversed');

    expect((await ana.bill()).status).toBe('paid');
  });
});

test.each(['unpaid', 'overdue'])(
  '%s leaves a paid bill paid, with a note',
  async status => {
    const ana = await newCustomer();
    await ana.tell('paid');

    expect(await ana.tell(status)).toMatchObject({
      status: 'unchanged',
      note: expect.stringContaining('"reversed"'),
    });
    expect((await ana.bill()).status).toBe('paid');
  },
);

describe('void', () => {
  test('hands its period and top-ups to a reissue, whichever row comes first', async () => {
    const ana = await billedCustomer();
    const reissue = ana.january(null, { id: newId(), amountCents: 1_000_000 });
    const verdicts = await apply(reissue, ana.january('void'));

    expect(verdicts).toMatchObject([
      { outcome: 'added' },
      { outcome: 'updated' },
    ]);
    expect((await ana.tell()).outcome).toBe('skipped');
    expect((await ana.pay()).reason).toBe('not_owed');
    expect((await ana.books()).bills).toEqual(['unpaid 60000', 'void 20000']);
  });

  test('refunds a payment made in the app, less its top-ups', async () => {
    const ana = await billedCustomer();
    await ana.pay();
    await ana.tell('void');
    await ana.tell('void');

    expect(await ana.books()).toEqual({
      bills: ['paid 50000', 'void 20000'],
      waiting: 0,
      refunds: SERVICE,
    });
  });
});

test('a negative amount is credit: never due, never payable, and carrying no top-up', async () => {
  const ana = await billedCustomer();
  await ana.tell(null, { amountCents: -125_000 });

  expect(billStatusAt(await ana.bill(), Date.parse('2031-01-01'))).toBe(
    'credit',
  );
  expect((await ana.pay()).reason).toBe('not_owed');
  expect(await ana.books()).toEqual({
    bills: ['credit -1250'],
    waiting: TOP_UP,
    refunds: 0,
  });
});

test('top-ups that no later bill could carry get one of their own', async () => {
  const ana = await billedCustomer();
  await editLine(ana.number, line => ({ ...line, type: 'mobile_prepaid' }));
  await ana.tell('paid');

  expect(await ana.books()).toEqual({
    bills: ['paid 20000', 'unpaid 50000'],
    waiting: 0,
    refunds: 0,
  });
});

test('of several imports at once, one takes an id', async () => {
  const customers = await Promise.all([1, 2, 3].map(() => newCustomer()));
  const id = newId();
  const verdicts = await Promise.all(
    customers.map(one => one.tell(null, { id })),
  );

  expect(verdicts.map(one => one.reason ?? one.outcome).sort()).toEqual([
    'added',
    'id_taken',
    'id_taken',
  ]);
  const books = await Promise.all(customers.map(one => one.books()));
  expect(books.flatMap(one => one.bills)).toHaveLength(1);
});

test('in any order of news and payments, each centavo paid has a bill or a refund, and the top-up one place', async () => {
  const news = fc.record({
    status: fc.constantFrom(
      null,
      'unpaid',
      'paid',
      'paid',
      'reversed',
      'reversed',
      'void',
    ),
    amountCents: fc.constantFrom(
      SERVICE,
      SERVICE,
      SERVICE + TOP_UP,
      100,
      0,
      -100,
    ),
  });
  const method = fc.constantFrom(
    card(),
    card(CARDS.lateSuccess),
    card(CARDS.lateFailure),
  );
  const steps = fc.array(fc.oneof(news, method, fc.constant('check')), {
    minLength: 8,
  });

  await fc.assert(
    fc.asyncProperty(steps, async story => {
      const ana = await billedCustomer();
      const made = () => readAll(payments(ana.uid));
      for (const step of [...story, 'check']) {
        if (step === 'check') {
          await Promise.all((await made()).map(ana.check));
        } else if (step.kind) {
          await ana.pay(step);
        } else {
          await ana.tell(step.status, step);
          expect((await ana.tell(step.status, step)).status).toBe('unchanged');
        }
      }

      const issued = await readAll(bills(ana.uid));
      const books = await ana.books();
      const taken = (await made()).filter(
        ({ target, status, reversedAtMs }) =>
          target.kind === 'bill' && status === 'succeeded' && !reversedAtMs,
      );
      expect(totalCents(taken)).toBe(
        totalCents(issued.filter(bill => bill.paymentId)) + books.refunds,
      );
      expect(
        totalCents(issued.flatMap(bill => bill.topUps)) + books.waiting,
      ).toBe(TOP_UP);
      expect(issued.map(bill => bill.status)).not.toContain('pending');
    }),
    { seed: 11, numRuns: 15, endOnFailure: true },
  );
});
