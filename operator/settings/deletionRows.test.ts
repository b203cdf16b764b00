import { closeAccount } from '../../functions/src/settings/closeAccount';
import { finishDeletion } from '../../functions/src/settings/finishDeletion';
import { seedCustomer } from '../../test/customers';
import { deletionRows } from './deletionRows';

async function requestAt(time: string) {
  const customer = await seedCustomer({ nowMs: Date.parse(time) });
  return closeAccount(customer.at());
}

async function rowsSince(day?: string) {
  const rows = [];
  for await (const row of deletionRows(day)) {
    rows.push(row);
  }
  return rows;
}

test('lists requests oldest first, from a day in Buenos Aires', async () => {
  const later = await requestAt('2026-03-10T00:00-03:00');
  const earlier = await requestAt('2026-03-09T23:59-03:00');
  await finishDeletion(earlier, Date.parse('2026-03-10T03:05Z'));

  expect(await rowsSince()).toMatchObject([
    { dni: earlier.dni, finished_at: '2026-03-10T03:05:00.000Z' },
    { dni: later.dni },
  ]);
  expect(await rowsSince('2026-03-10')).toEqual([
    {
      id: later.id,
      dni: later.dni,
      numbers: later.numbers[0],
      requested_at: '2026-03-10T03:00:00.000Z',
      finished_at: null,
    },
  ]);
});
