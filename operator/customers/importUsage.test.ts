import { usageMonths } from '@domain/line/collections';
import { addDays } from '@domain/time';
import { sendGb } from '../../functions/src/share';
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

describe('usage that is imported late', () => {
  const at = (time: string) => Date.parse(`2026-03-${time}-03:00`);
  const RENEWS_ON_THE_8TH = { cycle_start: '2026-02-08' };

  async function openedEarlier(...all) {
    const rows = all.map(cells => productRow(cells));
    await importProducts(fileOf(...rows), at('02T10:00'));
    return rows;
  }
  async function give(from, to, gb: number, time: string) {
    const gift = { id: newId(), line: from.number, to: to.number, gb };
    const caller = (await importedAccount(from)).at(at(time));
    expect(await sendGb.invoke(gift, caller)).toMatchObject({ ok: true });
  }

  test('comes off a gift or a package that has since expired, and not off the plan', async () => {
    const [giver, line] = await openedEarlier(RENEWS_ON_THE_8TH, {
      data_mb: 10240,
    });
    await give(giver, line, 5, '02T11:00');
    const pack = { id: newId(), number: line.number, date: '2026-03-02' };
    await importAdjustments(
      fileOf({ ...pack, data_mb: 1024, expires: '2026-03-04' }),
      at('02T12:00'),
    );
    expect((await show(line)).remainingMB).toBe(10240);

    await load(used(line, '2026-03-04', 1024), used(line, '2026-03-06', 5120));
    expect((await show(line)).remainingMB).toBe(10240);
  });

  test('is owed by a line that used its data and then shared it, never by the recipient', async () => {
    const [giver, receiver] = await openedEarlier(
      { ...RENEWS_ON_THE_8TH, data_mb: 10240 },
      {},
    );
    await give(giver, receiver, 10, '07T23:00');
    const before = await show(receiver);

    await load(used(giver, '2026-03-07', 7168));
    expect(await show(giver)).toMatchObject({ remainingMB: 3072, owedMB: 0 });
    expect(await show(receiver)).toEqual(before);
  });

  test("is overage, and leaves the next day's gift whole", async () => {
    const [giver, line] = await openedEarlier({}, { data_mb: 1024 });
    await give(giver, line, 2, '10T09:00');
    await load(used(line, '2026-03-09', 4096));
    expect(await show(line)).toMatchObject({
      remainingMB: 2048,
      cycle: { overageMB: 3072 },
    });
  });
});

test.each([
  { type: 'fibre', data_mb: 0 },
  { type: 'mobile_postpaid', data_mb: 'ilimitado' },
])('an unlimited $type has no overage', async cells => {
  const line = await opened(cells);
  await load(used(line, '2026-03-09', 50_000));
  expect(await show(line)).toMatchObject({
    unlimited: ['dataMB'],
    cycle: { usedMB: 50_000, overageMB: 0 },
  });
});

test('a dry run counts corrections as the import then does, and writes nothing', async () => {
  const line = await opened();
  await load(used(line, '2026-03-07', 70), used(line, '2026-03-08', 800));
  const rows = [7, 8, 9].map(day => used(line, `2026-03-0${day}`, 10 * day));
  const counts = { recorded: 1, corrected: 1, unchanged: 1, beforeHandover: 0 };
  const before = await storedVersions();
  const notes = captureNotes();

  expect(await importUsage(fileOf(...rows), NOW, { dryRun: true })).toEqual(
    counts,
  );
  expect(notes()).toContain(
    `row 3: number ${line.number} and date 2026-03-08: corrected`,
  );
  expect(await storedVersions()).toEqual(before);
  expect(await load(...rows)).toEqual(counts);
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
  const next = productRow({ number: old.number, previous_dni: old.dni });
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
  const good = used(line, '2026-03-09', 1);
  await expect(load(good, used(line, '2026-03-09', 2))).rejects.toThrow(
    'row 3, column data_mb: differs from row 2',
  );
  await expect(
    load(good, used(line, '2026-03-11', 1), used(stranger, '2026-03-09', 1)),
  ).rejects.toThrow(
    /row 3, column date: .*future.*\nrow 4, column number: .*not a product/,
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
