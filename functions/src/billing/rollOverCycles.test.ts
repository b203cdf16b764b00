import { bills, charges, LEDGER_ID } from '@domain/billing/collections';
import { topUpOrder } from '../../../test/bills';
import {
  editLine,
  readAll,
  readDoc,
  readLine,
  seedCustomer,
} from '../../../test/customers';
import { pay } from './pay';
import { rollOverCycles } from './rollOverCycles';

const on = day => Date.parse(`2030-${day}T00:00:00-03:00`);

const newCustomer = (...products) =>
  seedCustomer({
    nowMs: on('01-10'),
    products: products.map(seed => ({ anchorDay: 31, ...seed })),
  });

async function topUp(customer, day, amountCents) {
  const order = topUpOrder(customer.number, amountCents, { kind: 'next_bill' });
  expect((await pay.invoke(order, customer.at(on(day)))).ok).toBe(true);
}

const billsOf = async ({ uid }) =>
  (await readAll(bills(uid))).map(
    bill =>
      `${bill.periodStart}..${bill.periodEnd} due ${bill.dueOn}: ${bill.amountCents}`,
  );

test.each([
  ['at each renewal', day => rollOverCycles(on(day))],
  [
    'twice at each renewal',
    day => rollOverCycles(on(day)).then(() => rollOverCycles(on(day))),
  ],
  [
    'three times at once',
    day => Promise.all([1, 2, 3].map(() => rollOverCycles(on(day)))),
  ],
  [
    'after three missed months',
    day => day === '03-31' && rollOverCycles(on('04-20')),
  ],
])('run %s, it gives the same bills and allowance', async (_, run) => {
  const plan = { name: 'Plan 20 GB', priceCents: 2_000_000, dataMB: 20_480 };
  const ana = await newCustomer({
    nextPlan: { ...plan, minutes: 0, sms: 0 },
    trial: { startedAtMs: on('01-10'), monthsUsed: 0, status: 'active' },
  });
  await topUp(ana, '01-30', 50_000);
  await run('01-31');
  await topUp(ana, '01-31', 70_000);
  await run('02-28');
  await run('03-31');

  expect(await billsOf(ana)).toEqual([
    '2029-12-31..2030-01-30 due 2030-02-15: 1895000',
    '2030-01-31..2030-02-27 due 2030-03-15: 2070000',
    '2030-02-28..2030-03-30 due 2030-04-15: 2000000',
  ]);
  expect((await readDoc(charges(ana.uid).doc(LEDGER_ID))).waiting).toEqual([]);
  expect(await readLine(ana.number)).toMatchObject({
    cycle: { startsOn: '2030-03-31', renewsOn: '2030-04-30' },
    parts: [{ kind: 'plan', remainingMB: 20_480 }],
    trial: { monthsUsed: 3, status: 'ended' },
    unbilled: [],
    dueAtMs: on('04-30'),
  });
});

test('each billed product gets its own bill, and a prepaid line none', async () => {
  const ana = await newCustomer(
    {},
    { type: 'fibre' },
    { type: 'mobile_prepaid' },
  );
  await topUp(ana, '01-15', 50_000);
  await rollOverCycles(on('01-31'));

  const issued = await readAll(bills(ana.uid));
  expect(
    Object.fromEntries(issued.map(b => [b.productType, b.amountCents])),
  ).toEqual({ mobile_postpaid: 1_895_000, fibre: 1_845_000 });
  expect((await readLine(ana.numbers[2])).cycle.startsOn).toBe('2030-01-31');
});

test("a top-up of a line that no longer gets bills goes on the customer's next one", async () => {
  const ana = await newCustomer({}, { type: 'fibre' });
  await topUp(ana, '01-15', 50_000);
  await editLine(ana.number, line => ({ ...line, type: 'mobile_prepaid' }));
  await rollOverCycles(on('01-31'));

  expect(await readAll(bills(ana.uid))).toMatchObject([
    { productType: 'fibre', amountCents: 1_895_000 },
  ]);
});
