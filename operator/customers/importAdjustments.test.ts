import { movements } from '@domain/books/collections';
import { DAY_MS, startOfDayMs } from '@domain/time';
import { newId, newNumber, readAll } from '../../test/customers';
import {
  fileOf,
  importedAccount,
  productRow,
  storedVersions,
} from '../../test/importFiles';
import { captureNotes } from '../../test/operatorIo';
import { importAdjustments } from './importAdjustments';
import { importProducts } from './importProducts';
import { showProduct } from './showProduct';

const NOW = Date.parse('2026-03-10T12:00-03:00');
const RENEWAL = startOfDayMs('2026-04-01');

const adjusting = ({ number }, cells) => ({
  id: newId(),
  number,
  date: '2026-03-09',
  ...cells,
});
const load = (...rows) => importAdjustments(fileOf(...rows), NOW);
const show = ({ number }, atMs = NOW) => showProduct(number, atMs);

async function prepaid() {
  const row = productRow({
    type: 'mobile_prepaid',
    price: 5000,
    data_mb: 2048,
  });
  await importProducts(fileOf(row), NOW);
  return row;
}

test('a kiosk top-up and a call change the balance, even below zero, and the customer sees why', async () => {
  const line = await prepaid();
  await load(
    adjusting(line, { amount: '1.000,00', note: 'Recarga en kiosco' }),
    adjusting(line, { amount: -1250.5, note: 'Llamadas' }),
  );
  expect((await show(line)).balanceCents).toBe(-25_050);
  const seen = await readAll(movements((await importedAccount(line)).uid));
  expect(seen.filter(({ kind }) => kind === 'adjustment')).toMatchObject([
    { balanceCents: 100_000, note: 'Recarga en kiosco' },
    { balanceCents: -125_050, note: 'Llamadas' },
  ]);
});

test('credited data lasts through its last day, and a debit takes no more than there is', async () => {
  const line = await prepaid();
  await load(adjusting(line, { data_mb: '1 GB', expires: '2026-03-15' }));
  const midnight = startOfDayMs('2026-03-16');
  expect((await show(line, midnight - 1)).remainingMB).toBe(3072);
  expect((await show(line, midnight)).remainingMB).toBe(2048);

  await load(adjusting(line, { data_mb: -9000 }));
  expect(await show(line)).toMatchObject({
    remainingMB: 0,
    owedMB: 0,
    cycle: { overageMB: 0 },
  });
});

test('an id counts once: repeated, in imports that race, or on another line', async () => {
  const [line, other] = await Promise.all([prepaid(), prepaid()]);
  const row = adjusting(line, { id: `2026/${newId()}`, amount: 100 });
  const counts = await Promise.all([load(row, row), load(row), load(row)]);
  expect(counts.map(({ recorded }) => recorded).sort()).toEqual([0, 0, 1]);

  await expect(load({ ...row, amount: 1000 })).rejects.toThrow(
    `row 2, column amount: differs from what was imported as ${row.id}`,
  );
  await expect(load({ ...row, number: other.number })).rejects.toThrow(
    'row 2, column number: differs',
  );
  expect((await show(line)).balanceCents).toBe(10_000);
});

test('a prepaid plan renews from its balance, and a top-up that is imported late causes no renewal', async () => {
  const [onTime, late] = await Promise.all([prepaid(), prepaid()]);
  await load(adjusting(onTime, { amount: 6000 }));
  const after = RENEWAL + DAY_MS;
  await importAdjustments(fileOf(adjusting(late, { amount: 6000 })), after);

  expect(await show(onTime, after)).toMatchObject({
    planState: 'running',
    remainingMB: 2048,
    balanceCents: 100_000,
  });
  expect(await show(late, after)).toMatchObject({
    planState: 'unpaid',
    remainingMB: 0,
    balanceCents: 600_000,
  });
});

test('a dry run, or a file with a bad row, writes nothing', async () => {
  const [line, ended, moved] = await Promise.all([1, 2, 3].map(prepaid));
  await importProducts(
    fileOf(
      { ...ended, status: 'cancelled' },
      productRow({ number: moved.number, previous_dni: moved.dni }),
    ),
    NOW,
  );
  const good = adjusting(line, { amount: 100 });
  const before = await storedVersions();
  captureNotes();

  expect(await importAdjustments(fileOf(good), NOW, { dryRun: true })).toEqual({
    recorded: 1,
    unchanged: 0,
  });
  for (const [cells, problem] of [
    [{}, 'amount: is empty'],
    [{ amount: 1, data_mb: -1 }, 'data_mb: comes with an amount'],
    [{ data_mb: 500 }, 'expires: is empty'],
    [{ data_mb: 500, expires: '2026-03-08' }, 'expires: is before date'],
    [{ amount: 1, date: '2026-03-11' }, 'date: 2026-03-11 is in the future'],
    [{ amount: 1, number: newNumber() }, 'number: "11'],
    [{ amount: 1, number: ended.number }, 'number: is cancelled'],
    [{ amount: 1, number: moved.number }, 'date: is before the number went'],
  ]) {
    await expect(load(good, adjusting(line, cells))).rejects.toThrow(
      `row 3, column ${problem}`,
    );
  }
  expect(await storedVersions()).toEqual(before);
});
