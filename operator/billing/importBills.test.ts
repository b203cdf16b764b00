import { readFileSync } from 'node:fs';
import { bills, charges, LEDGER_ID } from '@domain/billing/collections';
import { pay } from '../../functions/src/billing/pay';
import { rollOverCycles } from '../../functions/src/billing/rollOverCycles';
import { billOrder, card, topUpOrder } from '../../test/bills';
import { handOver, readAll, readDoc, seedCustomer } from '../../test/customers';
import { importProducts } from '../customers/importProducts';
import { printNote } from '../output';
import { importBills as importFile } from './importBills';

jest.mock('../output', () => ({
  printNote: jest.fn(),
  trackProgress: () => () => {},
}));

const NOW_MS = Date.parse('2030-01-10T12:00:00-03:00');
const RENEWAL_MS = Date.parse('2030-02-05T00:00:00-03:00');

const importBills = text => importFile(text, NOW_MS);

const file = (...rows) =>
  ['id,number,period_start,period_end,amount,due_date,status', ...rows].join(
    '\n',
  );

/** Cycles start on the 5th; the carrier bills by calendar month. */
async function newCustomer() {
  const customer = await seedCustomer({
    nowMs: NOW_MS,
    products: [{ anchorDay: 5 }, { type: 'mobile_prepaid' }],
  });
  const { uid, number } = customer;
  return {
    ...customer,
    january: (amount = '20000', status = '') =>
      `J-${number},${number},2030-01-01,2030-01-31,${amount},2030-02-25,${status}`,
    bills: () => readAll(bills(uid)),
  };
}

test('the sample file loads over the sample products, once', async () => {
  const sample = name => readFileSync(`operator/samples/${name}.csv`, 'utf8');
  await importProducts(sample('products'), NOW_MS);
  expect(await importBills(sample('bills'))).toMatchObject({ added: 5 });
  expect(await importBills(sample('bills'))).toMatchObject({ unchanged: 5 });
});

test("a spreadsheet's file reads like a clean one", async () => {
  const ana = await newCustomer();
  await importBills(file(ana.january('18450.50')));
  const saved = [
    'Facturas de enero;;;;;',
    'ID;Number;Period Start;Period End;Amount;Due Date',
    `J-${ana.number};+54 9 ${ana.number};1/1/2030;31/1/2030;$ 18.450,50;25/02/30`,
  ].join('\r\n');

  expect(await importBills(saved)).toMatchObject({ unchanged: 1 });
  expect(await ana.bills()).toMatchObject([{ amountCents: 1_845_050 }]);
});

test.each([
  ['after', (load, roll) => roll().then(load)],
  ['before', (load, roll) => load().then(roll)],
  ['during', (load, roll) => Promise.all([load(), roll(), load()])],
])(
  "imported %s rollover, it is the period's one bill and carries its top-ups",
  async (_, inOrder) => {
    const ana = await newCustomer();
    const topUp = topUpOrder(ana.number, 50_000, { kind: 'next_bill' });
    await pay.invoke(topUp, ana.at());
    await inOrder(
      () => importBills(file(ana.january())),
      () => rollOverCycles(RENEWAL_MS),
    );

    expect(await ana.bills()).toMatchObject([
      {
        id: `J-${ana.number}`,
        amountCents: 2_050_000,
        topUps: [{ paymentId: topUp.id }],
      },
    ]);
    const ledger = await readDoc(charges(ana.uid).doc(LEDGER_ID));
    expect(ledger.waiting).toEqual([]);
  },
);

test('a bill that arrives paid leaves the top-ups for the next one', async () => {
  const ana = await newCustomer();
  const topUp = topUpOrder(ana.number, 50_000, { kind: 'next_bill' });
  await pay.invoke(topUp, ana.at());
  await rollOverCycles(RENEWAL_MS);
  await importBills(file(ana.january('20000', 'paid')));

  expect(await ana.bills()).toMatchObject([{ amountCents: 2_000_000 }]);
  const ledger = await readDoc(charges(ana.uid).doc(LEDGER_ID));
  expect(ledger.waiting).toMatchObject([{ paymentId: topUp.id }]);
});

test('an unpaid bill can be corrected or marked paid, and then stays paid', async () => {
  const ana = await newCustomer();
  await importBills(file(ana.january()));
  for (const row of [ana.january('21000'), ana.january('21000', 'PAID')]) {
    expect(await importBills(file(row))).toMatchObject({ updated: 1 });
  }
  await importBills(file(ana.january('21000')));
  await importBills(file(ana.january('99000')));

  expect(await ana.bills()).toMatchObject([
    { amountCents: 2_100_000, status: 'paid' },
  ]);
});

test.each([
  ['paid', card()],
  ['pending', { kind: 'wallet' }],
])("a cycle's bill that is %s is never replaced", async (status, method) => {
  const ana = await newCustomer();
  await rollOverCycles(RENEWAL_MS);
  const [bill] = await ana.bills();
  await pay.invoke(billOrder(bill, method), ana.at(RENEWAL_MS));

  expect(await importBills(file(ana.january()))).toMatchObject({ skipped: 1 });
  expect(await ana.bills()).toMatchObject([{ id: bill.id, status }]);
  expect(printNote).toHaveBeenLastCalledWith(
    `row 2: not imported, because the period's bill ${bill.id} is ${status}`,
  );
});

test("a number's new holder gets none of the old one's bills", async () => {
  const ana = await newCustomer();
  await importBills(file(ana.january()));
  await handOver(ana.number, Date.parse('2030-02-01T12:00:00-03:00'));

  await importBills(file(ana.january('20000', 'paid')));
  await expect(importBills(file(`X${ana.january()}`))).rejects.toThrow(
    'when the number went to its present holder',
  );
  expect(await ana.bills()).toMatchObject([{ status: 'paid' }]);
  expect(await readAll(bills('new-holder'))).toEqual([]);
});

test('a file with bad rows names each one and writes nothing', async () => {
  const ana = await newCustomer();
  const other = await newCustomer();
  await importBills(file(other.january()));
  const [postpaid, prepaid] = ana.numbers;

  const placesIn = (...rows: string[]) =>
    importBills(file(ana.january(), ...rows)).catch(({ message }) =>
      message.match(/^row \d+, column \w+/gm),
    );

  expect(
    await placesIn(
      `D,${postpaid},2030-03-31,2030-03-01,1,2030-04-25,`,
      `E,${postpaid},2030-03-01,2030-03-31,1,2029-04-25,`,
    ),
  ).toEqual(['row 3, column period_end', 'row 4, column due_date']);
  expect(
    await placesIn(
      `A,${postpaid},2030-01-02,2030-02-01,1,2030-02-25,`,
      'B,1100000000,2030-03-01,2030-03-31,1,2030-04-25,',
      `C,${prepaid},2030-03-01,2030-03-31,1,2030-04-25,`,
      `J-${other.number},${postpaid},2030-05-01,2030-05-31,1,2030-06-25,`,
    ),
  ).toEqual([
    'row 3, column period_start',
    'row 4, column number',
    'row 5, column number',
    'row 6, column id',
  ]);
  expect(await ana.bills()).toEqual([]);
});

test('a bounced debit is owed again', async () => {
  const ana = await newCustomer();
  await importBills(file(ana.january('18450', 'paid')));
  await importBills(file(ana.january('18450', 'unpaid')));
  expect(printNote).toHaveBeenLastCalledWith(
    expect.stringMatching(/^row 2: .* stays paid.*"reversed"/),
  );

  await importBills(file(ana.january('18450', 'reversed')));
  expect(await ana.bills()).toMatchObject([{ status: 'unpaid' }]);
});

test('a bill that is voided and reissued is owed once', async () => {
  const ana = await newCustomer();
  await importBills(file(ana.january('28450')));
  await importBills(
    file(ana.january('28450', 'void'), `R${ana.january('18450')}`),
  );

  expect(await ana.bills()).toMatchObject([
    { status: 'void' },
    { status: 'unpaid', amountCents: 1_845_000 },
  ]);
});

test('a credit balance loads beside the other bills', async () => {
  const [ana, beto] = [await newCustomer(), await newCustomer()];
  await importBills(file(ana.january('-1250.00'), beto.january('18450')));

  expect(await ana.bills()).toMatchObject([
    { status: 'credit', amountCents: -125_000 },
  ]);
  expect(await beto.bills()).toMatchObject([{ status: 'unpaid' }]);
});
