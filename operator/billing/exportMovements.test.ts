import { PassThrough } from 'node:stream';
import { text } from 'node:stream/consumers';
import { parse } from 'csv-parse/sync';
import { checkPayment } from '../../functions/src/billing/checkPayment';
import { pay } from '../../functions/src/billing/pay';
import { activateTrial } from '../../functions/src/plan';
import { sendGb } from '../../functions/src/share';
import { billOrder, seedBill, topUpOrder } from '../../test/bills';
import { newId, seedCustomer } from '../../test/customers';
import { exportMovements } from './exportMovements';

const MIDNIGHT_MS = Date.parse('2030-03-10T00:00:00-03:00');

async function exported(since) {
  const output = new PassThrough();
  const csv = text(output);
  await exportMovements(since, MIDNIGHT_MS, output);
  output.end();
  return parse(await csv, { columns: true });
}

test('lists once each thing made or changed since midnight in Buenos Aires', async () => {
  const ana = await seedCustomer({ nowMs: MIDNIGHT_MS - 1 });
  const beto = await seedCustomer({ nowMs: MIDNIGHT_MS - 1 });
  const today = ana.at(MIDNIGHT_MS);
  const bill = await seedBill(ana);
  const payment = billOrder(bill);
  const wallet = topUpOrder(ana.number, 100_050, { kind: 'wallet' });
  const send = { id: newId(), line: ana.number, to: beto.number, gb: 2 };
  const trial = { id: newId(), line: ana.number };

  await pay.invoke(topUpOrder(ana.number, 50_000), ana.at());
  await pay.invoke(wallet, ana.at());
  await checkPayment.invoke(wallet, today);
  await pay.invoke(payment, ana.at(MIDNIGHT_MS + 1));
  await sendGb.invoke(send, today);
  await activateTrial.invoke(trial, today);

  expect(await exported('2030-03-10')).toMatchObject([
    {
      id: `transfer:${send.id}`,
      kind: 'send',
      number: ana.number,
      to_number: beto.number,
      data_mb: '2048',
    },
    {
      id: `payment:${wallet.id}`,
      kind: 'topup_payment',
      status: 'succeeded',
      created_at: '2030-03-09T23:59:59-03:00',
      changed_at: '2030-03-10T00:00:00-03:00',
      amount: '1000.50',
      method: 'wallet',
    },
    { id: `payment:${payment.id}`, amount: '18450.00', item: bill.id },
    { id: `activation:${trial.id}`, kind: 'trial', data_mb: '10240' },
  ]);
  expect(await exported('2030-03-11')).toEqual([]);
});
