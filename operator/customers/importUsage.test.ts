import { usageMonths } from '@domain/line/collections';
import { addDays } from '@domain/time';
import { sendGb } from '../../functions/src/share';
import { newId, newNumber, readAll } from '../../test/customers';
import { fileOf, importedAccount, productRow } from '../../test/importFiles';
import { importProducts } from './importProducts';
import { importUsage } from './importUsage';
import { showProduct } from './showProduct';

// Already the 11th in UTC.
const NOW = Date.parse('2026-03-10T23:30-03:00');

const used = ({ number }, date: string, data_mb: number, minutes = 0) => ({
  number,
  date,
  data_mb,
  minutes,
  sms: 0,
});
const load = (...rows) => importUsage(fileOf(...rows), NOW);
const show = ({ number }) => showProduct(number, NOW);

async function opened(cells?: object) {
  const row = productRow(cells);
  await importProducts(fileOf(row), NOW);
  return row;
}

async function historyMB(row) {
  const months = await readAll(usageMonths((await importedAccount(row)).uid));
  const days = months.flatMap(month => Object.entries(month.days));
  return Object.fromEntries(days.map(([day, { dataMB }]) => [day, dataMB]));
}

test("a day's latest total is its truth, in the allowance, the cycle and the history", async () => {
  const line = await opened();
  for (const total of [300, 300, 500, 100, 400, 600]) {
    await load(used(line, '2026-03-10', total, total / 100));
    expect(await show(line)).toMatchObject({
      remainingMB: 15360 - total,
      cycle: { usedMinutes: total / 100 },
      recentMB: { '2026-03-10': total },
    });
    expect(await historyMB(line)).toEqual({ '2026-03-10': total });
  }
});

test('a day before the first cycle changes only the history, and what the allowance cannot cover is overage', async () => {
  const line = await opened({ data_mb: 1000 });
  const rows = [
    used(line, '2026-02-28', 9000),
    used(line, '2026-03-01', 700),
    used(line, '2026-03-02', 500),
  ];
  expect(await load(...rows)).toMatchObject({ recorded: 3 });
  expect(await load(...rows)).toMatchObject({ recorded: 0, unchanged: 3 });
  expect(await show(line)).toMatchObject({
    remainingMB: 0,
    cycle: { usedMB: 1000, overageMB: 200 },
  });
  expect(await historyMB(line)).toEqual({
    '2026-02-28': 9000,
    '2026-03-01': 700,
    '2026-03-02': 500,
  });
});

test('an empty cell keeps what was reported before', async () => {
  const line = await opened();
  await load(used(line, '2026-03-09', 300));
  await load({ ...used(line, '2026-03-09', 0, 12), data_mb: '' });
  expect(await historyMB(line)).toEqual({ '2026-03-09': 300 });
  expect((await show(line)).cycle.usedMinutes).toBe(12);
});

test("a recycled number's new owner neither sees nor pays for the last one's usage", async () => {
  const old = await opened();
  const rows = [used(old, '2026-03-09', 800), used(old, '2026-03-10', 300)];
  await load(...rows);
  const next = productRow({ number: old.number });
  await importProducts(fileOf(next), NOW + 1);

  expect(await load(...rows)).toMatchObject({ unchanged: 2 });
  expect((await show(next)).remainingMB).toBe(15360);
  await load(used(next, '2026-03-10', 350));
  expect((await show(next)).remainingMB).toBe(15310);
  expect(await historyMB(next)).toEqual({ '2026-03-10': 50 });
  expect(await historyMB(old)).toEqual({
    '2026-03-09': 800,
    '2026-03-10': 300,
  });
});

test('an unknown number, a future day or two totals for one day write nothing', async () => {
  const line = await opened();
  const stranger = { number: newNumber() };
  await expect(
    load(
      used(line, '2026-03-09', 1),
      used(line, '2026-03-09', 2),
      used(line, '2026-03-11', 1),
      used(stranger, '2026-03-09', 1),
    ),
  ).rejects.toThrow(
    /row 3, column data_mb: differs from row 2.*\nrow 4, column date: .*future.*\nrow 5, column number: .*not a product/,
  );
  expect(await historyMB(line)).toEqual({});
});

test('no MB is made or lost when imports race each other and live sends', async () => {
  const [giver, receiver] = await Promise.all([opened(), opened()]);
  const { at } = await importedAccount(giver);
  const rows = [
    used(giver, '2026-03-09', 100),
    used(receiver, '2026-03-09', 30),
  ];
  const send = () =>
    sendGb.invoke(
      { id: newId(), line: giver.number, to: receiver.number, gb: 1 },
      at(NOW),
    );
  await Promise.all([
    send(),
    load(...rows),
    send(),
    load(...rows),
    send(),
    importProducts(fileOf({ ...giver, price: 1 }, receiver), NOW),
  ]);
  expect(await show(giver)).toMatchObject({
    remainingMB: 15360 - 3072 - 100,
    nextPlan: { priceCents: 100 },
  });
  expect((await show(receiver)).remainingMB).toBe(15360 + 3072 - 30);
});

test('a file of several batches reaches every line', async () => {
  const lines = Array.from({ length: 70 }, () => productRow());
  await importProducts(fileOf(...lines), NOW);
  const rows = [0, 1, 2].flatMap(day =>
    lines.map((line, index) => used(line, addDays('2026-02-28', day), index)),
  );
  expect(await load(...rows)).toMatchObject({ recorded: 210 });
  const shown = await Promise.all(lines.map(show));
  expect(shown.map(({ cycle }) => cycle.usedMB)).toEqual(
    lines.map((_, index) => 2 * index),
  );
});
