import { bills } from '@domain/billing/collections';
import { journal } from '@domain/books/collections';
import { totalMB } from '@domain/line/allowance';
import { linkPolicy } from '@domain/link/policy';
import {
  addDays,
  DAY_MS,
  dayOf,
  HOUR_MS,
  isoMoment,
  MINUTE_MS,
  startOfDayMs,
} from '@domain/time';
import { importBills } from '../../../../operator/billing/importBills';
import { importAdjustments } from '../../../../operator/customers/importAdjustments';
import { importProducts } from '../../../../operator/customers/importProducts';
import { importUsage } from '../../../../operator/customers/importUsage';
import {
  newDni,
  newNumber,
  readAll,
  readLine,
  seedCustomer,
} from '../../../../test/customers';
import {
  fileOf,
  productRow,
  storedVersions,
} from '../../../../test/importFiles';
import { GB } from '../../../../test/lines';
import { apiClient } from '../../../../test/link';
import { send } from '../../../../test/sharing';
import { Tx } from '../../core/transact';
import { revokeApiKey } from '../apiKeys';

jest.mock('firebase-functions/logger', () => ({ error() {} }));

const MB = 2 ** 20;

let api;
beforeAll(async () => (api = await apiClient()));
afterEach(() => jest.restoreAllMocks());

const ago = (ms: number) => isoMoment(Date.now() - ms);
const FROM = ago(HOUR_MS);
const session = ({ number }, mb: number, fields = {}) => ({
  id: 'one',
  number,
  from: FROM,
  to: ago(0),
  dataBytes: mb * MB,
  ...fields,
});
const usedMB = async ({ number }) =>
  15 * GB - totalMB((await readLine(number)).parts);
const statuses = results =>
  results.map(({ status, reason }) => reason ?? status);

describe('usage', () => {
  test('a session is charged only its excess, and a repeat or an older record nothing', async () => {
    const line = await seedCustomer();
    const [early, late] = [
      session(line, 100, { to: ago(30 * MINUTE_MS) }),
      session(line, 250, { minutes: 3 }),
    ];
    expect(
      statuses(await api.post('/usage', early, late, late, early)),
    ).toEqual(['recorded', 'recorded', 'unchanged', 'unchanged']);
    expect(await usedMB(line)).toBe(250);
    expect((await readLine(line.number)).cycle.usedMinutes).toBe(3);
  });

  test('a gateway that gives a new session an old id loses no bytes', async () => {
    const line = await seedCustomer();
    await api.post(
      '/usage',
      session(line, 500, { to: ago(30 * MINUTE_MS) }),
      session(line, 20, { from: ago(MINUTE_MS) }),
    );
    expect(await usedMB(line)).toBe(520);
  });

  test('a thousand records of 1 KB are 1 MB', async () => {
    const line = await seedCustomer();
    const records = Array.from({ length: 1000 }, (_, at) =>
      session(line, 0, { id: `s${at}`, dataBytes: 1024 }),
    );
    await api.post('/usage', ...records);
    expect(await usedMB(line)).toBe(1);
  });

  test('ten records for one line cost one commit', async () => {
    const line = await seedCustomer();
    const commit = jest.spyOn(Tx.prototype, 'commit');
    await api.post(
      '/usage',
      ...Array.from({ length: 10 }, (_, at) =>
        session(line, 1, { id: `s${at}` }),
      ),
    );
    expect(commit).toHaveBeenCalledTimes(1);
    expect(await usedMB(line)).toBe(10);
  });

  test('a bad record stops no other, and numbers are taken as networks spell them', async () => {
    const line = await seedCustomer();
    const results = await api.post(
      '/usage',
      session({ number: newNumber() }, 1),
      null,
      session(line, 1, { to: '2027-01-05 10:00' }),
      session(line, 1, { dataBytes: -1 }),
      session(line, 1, { to: ago(-HOUR_MS) }),
      session(line, 1, { from: ago(92 * DAY_MS), to: ago(91 * DAY_MS) }),
      session({ number: `549${line.number}` }, 7),
    );
    expect(statuses(results)).toEqual([
      'unknown_number',
      'invalid_record',
      'invalid_record',
      'invalid_record',
      'future_date',
      'too_old',
      'recorded',
    ]);
    expect(await usedMB(line)).toBe(7);
  });

  test('50 senders to one line, racing a stream of its usage, all succeed', async () => {
    const [hot, ...senders] = await Promise.all(
      Array.from({ length: 51 }, () => seedCustomer()),
    );
    let reportedMB = 0;
    let racing = true;
    const stream = (async () => {
      while (racing) {
        await api.call('/usage', { records: [session(hot, ++reportedMB)] });
      }
      await api.post('/usage', session(hot, reportedMB));
    })();
    const replies = await Promise.all(
      senders.map(sender => send(sender, hot, { atMs: Date.now() })),
    );
    racing = false;
    await stream;
    expect(replies.filter(reply => !reply.ok)).toEqual([]);
    expect(await usedMB(hot)).toBe(reportedMB - 50 * GB);
  });
});

test('the same records by file and by API leave the same books', async () => {
  const nowMs = Date.now();
  const [cycleStart, day] = [-10, -2].map(days => addDays(dayOf(nowMs), days));
  const [byFile, byApi] = [newNumber(), newNumber()];
  const period = {
    period_start: addDays(cycleStart, -30),
    period_end: addDays(cycleStart, -1),
    due_date: day,
  };

  await importProducts(
    fileOf(
      productRow({ number: byFile, cycle_start: cycleStart, balance: 100 }),
    ),
    nowMs,
  );
  await importBills(
    fileOf({ id: `B${byFile}`, number: byFile, amount: 18450.5, ...period }),
    nowMs,
  );
  await importAdjustments(
    fileOf(
      { id: `a${byFile}`, number: byFile, date: day, amount: -30 },
      {
        id: `b${byFile}`,
        number: byFile,
        date: day,
        data_mb: 500,
        expires: dayOf(nowMs),
      },
    ),
    nowMs,
  );
  await importUsage(
    fileOf({
      number: byFile,
      date: addDays(day, 1),
      data_mb: 700,
      minutes: 4,
      sms: 1,
    }),
    nowMs,
  );

  const number = byApi;
  const hour = (at: number) =>
    isoMoment(startOfDayMs(addDays(day, 1)) + at * HOUR_MS);
  const results = [
    ...(await api.post('/products', {
      dni: newDni(),
      name: 'Lucía Fernández',
      type: 'mobile_postpaid',
      number,
      plan: 'Plan 15 GB',
      priceCents: 1_845_000,
      dataMB: 15360,
      minutes: 1000,
      sms: 500,
      cycleStart,
      balanceCents: 10_000,
    })),
    ...(await api.post('/bills', {
      id: `B${number}`,
      number,
      amountCents: 1_845_050,
      periodStart: period.period_start,
      periodEnd: period.period_end,
      dueDate: day,
    })),
    ...(await api.post(
      '/adjustments',
      { id: `a${number}`, number, date: day, amountCents: -3000 },
      {
        id: `b${number}`,
        number,
        date: day,
        dataMB: 500,
        expires: dayOf(nowMs),
      },
    )),
    ...(await api.post(
      '/usage',
      session({ number }, 300, { from: hour(1), to: hour(2), minutes: 4 }),
      session({ number }, 400, {
        id: 'two',
        from: hour(9),
        to: hour(20),
        sms: 1,
      }),
    )),
  ];
  expect(new Set(statuses(results))).toEqual(new Set(['recorded']));

  const booksOf = async (one: string) => {
    const { owner, parts, balanceCents, cycle, recentMB, plan } =
      await readLine(one);
    const totals = {};
    for (const entry of await readAll(journal(one))) {
      totals[entry.kind] =
        (totals[entry.kind] ?? 0) + entry.dataMB + entry.balanceCents;
    }
    const billed = (await readAll(bills(owner.uid))).map(bill => ({
      ...bill,
      id: '',
      number: '',
    }));
    return { parts, balanceCents, cycle, recentMB, plan, totals, billed };
  };
  expect(await booksOf(byApi)).toEqual(await booksOf(byFile));
  expect((await api.call(`/lines/549${number}`)).json).toMatchObject({
    remainingMB: 15 * GB - 200,
    balanceCents: 7000,
    bills: [{ status: 'overdue' }],
  });
});

test('the journal is paged by seq, and has what time has done since the line was written', async () => {
  const line = await seedCustomer({ nowMs: Date.now() - 25 * DAY_MS });
  const page = async (after: number) =>
    (await api.call(`/lines/${line.number}/journal?after=${after}`)).json;
  expect((await page(0)).entries.map(({ kind }) => kind)).toEqual([
    'opening',
    'expiry',
    'renewal',
  ]);

  await api.post(
    '/usage',
    ...Array.from({ length: 250 }, (_, at) =>
      session(line, 1, { id: `s${at}`, from: ago(1000) }),
    ),
  );
  const [first, second] = [await page(0), await page(200)];
  expect([
    first.entries.length,
    first.hasMore,
    second.entries[0].seq,
    second.hasMore,
  ]).toEqual([200, true, 201, false]);
  const { seq, remainingMB } = (await api.call(`/lines/${line.number}`)).json;
  expect(second.entries.at(-1)).toMatchObject({ seq, remainingMB });
});

test('RADIUS authorize and accounting answer as the description says', async () => {
  const line = await seedCustomer({ products: [{ gb: 1 }] });
  const packet = (attributes = {}) =>
    Object.fromEntries(
      Object.entries({ 'Calling-Station-Id': line.number, ...attributes }).map(
        ([name, value]) => [name, { value: [value] }],
      ),
    );
  expect((await api.call('/radius/authorize', packet())).json).toMatchObject({
    'control:Tmp-Integer64-0': `${GB * MB}`,
  });
  const stop = packet({
    'Acct-Status-Type': 'Stop',
    'Acct-Session-Id': '1',
    'Acct-Output-Octets': GB * MB,
  });
  expect((await api.call('/radius/accounting', stop)).status).toBe(204);
  expect((await api.call('/radius/authorize', packet())).status).toBe(403);
});

describe('a request that fails as a whole writes nothing', () => {
  let line, before;
  beforeAll(async () => {
    line = await seedCustomer();
    before = await storedVersions();
  });
  afterEach(async () => expect(await storedVersions()).toEqual(before));

  const tokenOf = role =>
    [{ alg: 'none' }, { sub: 'x', role }]
      .map(
        part => `${Buffer.from(JSON.stringify(part)).toString('base64url')}.`,
      )
      .join('');

  test.each([
    ['no key', ''],
    ['a wrong key', `Bearer key_${'A'.repeat(43)}`],
    ["a customer's token", `Bearer ${tokenOf('customer')}`],
    ["an agent's token", `Bearer ${tokenOf('agent')}`],
  ])('%s gets 401', async (_, authorization) => {
    expect(
      (await api.call('/usage', { records: [session(line, 1)] }, authorization))
        .status,
    ).toBe(401);
    expect(
      (await api.call(`/lines/${line.number}`, undefined, authorization))
        .status,
    ).toBe(401);
  });

  test('a revoked key stops within a minute', async () => {
    const other = await apiClient();
    expect((await other.call(`/lines/${line.number}`)).status).toBe(200);
    await revokeApiKey(other.name);
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + MINUTE_MS);
    expect((await other.call(`/lines/${line.number}`)).status).toBe(401);
  });

  test.each([
    ['malformed', () => '{"records": [', 400],
    ['with no records', () => ({ record: session(line, 1) }), 400],
    [
      'nested 100,000 deep',
      () => `{"records":${'['.repeat(1e5)}${']'.repeat(1e5)}}`,
      400,
    ],
    [
      'of 1,001 records',
      () => ({ records: Array(1001).fill(session(line, 1)) }),
      413,
    ],
    [
      'over 1 MB',
      () => ({ records: [session(line, 1)], padding: 'x'.repeat(MB) }),
      413,
    ],
  ])('a body %s', async (_, body, status) => {
    expect((await api.call('/usage', body())).json.status).toBe(status);
  });

  test('an unknown number is 404, and a bad seq 400', async () => {
    expect((await api.call(`/lines/${newNumber()}`)).status).toBe(404);
    expect((await api.call('/lines/a%2Fb/journal')).status).toBe(404);
    expect(
      (await api.call(`/lines/${line.number}/journal?after=-1`)).status,
    ).toBe(400);
  });

  test.each([
    [429, () => jest.replaceProperty(linkPolicy, 'mostRecordsUnderWay', 0)],
    [
      503,
      () =>
        jest
          .spyOn(Tx.prototype, 'commit')
          .mockRejectedValue(new Error('Unavailable')),
    ],
  ])('%i says when to try again', async (status, cause) => {
    cause();
    const reply = await api.call('/usage', { records: [session(line, 1)] });
    expect([reply.status, reply.headers.get('retry-after')]).toEqual([
      status,
      '1',
    ]);
  });
});
