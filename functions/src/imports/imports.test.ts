import { totalMB } from '@domain/line/allowance';
import { newDni, newNumber, readLine } from '../../../test/customers';
import { importedAccount } from '../../../test/importFiles';
import { applyProducts } from './applyProducts';
import { applyUsage } from './applyUsage';

const RUN = { nowMs: Date.parse('2026-03-10T12:00-03:00') };

const product = (fields?) => ({
  dni: newDni(),
  name: 'Ana Ruiz',
  type: 'mobile_postpaid',
  number: newNumber(),
  plan: 'Plan 1 GB',
  priceCents: 100_000,
  dataMB: 1024,
  minutes: 0,
  sms: 0,
  cycleStart: '2026-03-01',
  ...fields,
});
const used = ({ number }, dataMB: number, date = '2026-03-09') => ({
  number,
  date,
  dataMB,
});
const gist = verdicts => verdicts.map(one => one.outcome ?? one.reason);
const leftMB = async ({ number }) => totalMB((await readLine(number)).parts);

test('a refused record stops no other, and leaves nothing of its own', async () => {
  const held = product();
  await applyProducts([held], RUN);
  const own = product();
  const typo = product({ dni: own.dni, number: held.number, email: 'a@b.ar' });

  expect(gist(await applyProducts([typo, held, own], RUN))).toEqual([
    'other_holder',
    'unchanged',
    'created',
  ]);
  expect((await importedAccount(own)).email).toBeNull();

  const totals = [
    used(product(), 1),
    used(own, 1, '2026-03-11'),
    used(held, 300),
    used(own, 24),
    used(held, 200),
  ];
  expect(gist(await applyUsage(totals, RUN))).toEqual([
    'unknown_number',
    'future_date',
    'recorded',
    'recorded',
    'corrected',
  ]);
  expect([await leftMB(held), await leftMB(own)]).toEqual([824, 1000]);
});

test('a company with more lines than fit in a commit gets one account', async () => {
  const fleet = Array.from({ length: 230 }, (_, at) =>
    product({ dni: '30710009321', number: `${1130000000 + at}` }),
  );
  expect(gist(await applyProducts(fleet, RUN))).toEqual(
    fleet.map(() => 'created'),
  );
  const { uid, mobile } = await importedAccount(fleet[0]);
  expect(mobile).toBe(fleet[0].number);
  expect((await readLine(fleet.at(-1).number)).owner.uid).toBe(uid);
});
