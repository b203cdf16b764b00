import { DAY_MS } from '@domain/time';
import { rollOverCycles } from '../../functions/src/billing/rollOverCycles';
import { Tx } from '../../functions/src/core/transact';
import { closeAccount } from '../../functions/src/settings/closeAccount';
import { readLine } from '../../test/customers';
import { fileOf, importedAccount, productRow } from '../../test/importFiles';
import { importProducts } from './importProducts';
import { showProduct } from './showProduct';

const NOW = Date.parse('2026-03-10T12:00-03:00');

test('a line imported while its account is being deleted is closed with it', async () => {
  const first = productRow();
  const second = productRow({ dni: first.dni });
  await importProducts(fileOf(first), NOW);
  const { at } = await importedAccount(first);
  jest.spyOn(Tx.prototype, 'commit').mockImplementationOnce(async function () {
    await importProducts(fileOf(second), NOW + 1);
    return this.commit();
  });

  const { numbers, cutoffMs } = await closeAccount(at(NOW));

  expect(numbers).toContain(second.number);
  expect((await readLine(second.number)).owner.sessionsFromMs).toBe(cutoffMs);
});

test('a service suspended at a price of 0 is billed for its current cycle and no other', async () => {
  const row = productRow();
  await importProducts(fileOf(row), NOW);
  await importProducts(fileOf({ ...row, status: 'suspended', price: 0 }), NOW);

  await rollOverCycles(NOW + 100 * DAY_MS);

  expect((await showProduct(row.number, NOW)).bills).toHaveLength(1);
});
