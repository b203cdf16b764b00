import { usageMonths } from '@domain/line/collections';
import { transfers } from '@domain/share/collections';
import { transferSchema } from '@domain/share/transfer';
import { MB_PER_GB } from '@domain/units';
import { ALL_PRODUCTS, CUSTOMERS } from '../scripts/demo/customers';
import { loadDemo } from '../scripts/demo/loadDemo';
import { differences } from '../test/audit';
import { readAll } from '../test/customers';
import { importedAccount } from '../test/importFiles';
import { showProduct } from './customers/showProduct';

beforeEach(() => {
  const { env } = process;
  const project = `emulator/v1/projects/${env.GCLOUD_PROJECT}`;
  return Promise.all(
    [
      `${env.FIRESTORE_EMULATOR_HOST}/${project}/databases/(default)/documents`,
      `${env.FIREBASE_AUTH_EMULATOR_HOST}/${project}/accounts`,
    ].map(address => fetch(`http://${address}`, { method: 'DELETE' })),
  );
});

test.each([
  ['just after a leap day', '2028-03-01T00:00:30-03:00'],
  ['with cycles that start on the 31st', '2027-04-18T23:59:30-03:00'],
])('the demo loads %s', async (_, time) => {
  const nowMs = Date.parse(time);
  await loadDemo(nowMs);

  const shown = await Promise.all(
    ALL_PRODUCTS.map(({ number }) => showProduct(number, nowMs)),
  );
  const owed = shown.flatMap(({ holder, bills }) =>
    bills
      .filter(({ status }) => status !== 'paid')
      .map(({ status, amountCents }) => [holder?.name, status, amountCents]),
  );
  expect(owed).toEqual([
    ['Lucía Fernández', 'unpaid', 1_845_000],
    ['Raúl Medina', 'unpaid', 1_580_000],
    ['Raúl Medina', 'unpaid', 620_000],
    ['Diego Sosa', 'overdue', 1_290_000],
  ]);
  expect(shown[0].remainingMB).toBeGreaterThan(6 * MB_PER_GB);
  expect(shown[0].sharing.openRequests).toMatchObject([
    { role: 'giver', amountGB: 2 },
  ]);

  const { uid } = await importedAccount(CUSTOMERS.lucia);
  const statuses = (await readAll(transfers(uid))).map(({ status }) => status);
  expect(new Set(statuses)).toEqual(
    new Set(transferSchema.shape.status.options),
  );
  expect((await readAll(usageMonths(uid))).length).toBeGreaterThanOrEqual(
    3 * 6,
  );
  expect(shown[0].sharing.standingGifts).toHaveLength(1);
  expect(shown.filter(({ member }) => member)).toMatchObject([
    { name: 'Emma' },
  ]);
  expect(await differences()).toEqual([]);
});
