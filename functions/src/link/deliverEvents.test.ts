import { setTimeout as sleep } from 'node:timers/promises';
import { movements } from '@domain/books/collections';
import { groupBy } from '@domain/groupBy';
import { totalMB } from '@domain/line/allowance';
import { withTopUp } from '@domain/line/holdings';
import { lineAt } from '@domain/line/lineAt';
import { events } from '@domain/link/collections';
import { linkPolicy } from '@domain/link/policy';
import { sumOf } from '@domain/sum';
import { addDays, DAY_MS, dayOf, HOUR_MS, MINUTE_MS } from '@domain/time';
import { billOrder, seedBill, topUpOrder } from '../../../test/bills';
import {
  editLine,
  newId,
  readAll,
  readLine,
  seedCustomer,
} from '../../../test/customers';
import { GB } from '../../../test/lines';
import { expectDescribed } from '../../../test/link';
import { startReceiver } from '../../../test/receiver';
import { historyOf, send, undo } from '../../../test/sharing';
import { reportUsage } from '../../../test/usage';
import { pay, requestAccountDeletion } from '..';
import { rollOverCycles } from '../billing/rollOverCycles';
import { firestore } from '../core/admin';
import { transact, Tx } from '../core/transact';
import { leaveHolder } from '../line/leaveHolder';
import { deliverEvents, deliverQueued } from './deliverEvents';
import {
  removeWebhook,
  replayEvents,
  setWebhook,
  webhookStatus,
} from './webhook';

let receiver;
beforeEach(async () => {
  const { docs } = await firestore().collectionGroup('events').select().get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
  receiver = await startReceiver();
});
afterEach(() => {
  jest.restoreAllMocks();
  receiver.stop();
});

const queuedFor = async ({ number }) =>
  (await firestore().collection(events(number).path).get()).docs;

/** Triggers fire only in the demo's project. These come all at once and in reverse, as they may. */
const trigger = async line =>
  Promise.all(
    (await queuedFor(line))
      .reverse()
      .map(doc => deliverQueued(line.number, doc)),
  );

const deliverAll = (inMs = 2 * MINUTE_MS) => deliverEvents(Date.now() + inMs);
const types = () => receiver.taken.map(({ type }) => type);

const topUpTimes = (line, times: number) =>
  editLine(line.number, stored =>
    Array.from({ length: times }).reduce(
      one => withTopUp(one, newId(), 1),
      lineAt(stored, Date.now()),
    ),
  );

test('a gift is activating until the carrier takes its event, and then says when it became usable', async () => {
  const [ana, beto] = await Promise.all([seedCustomer(), seedCustomer()]);
  const { transfer } = await send(ana, beto, { gb: 2 });
  expect(transfer.usableAtMs).toBeNull();
  await trigger(ana);
  expect((await historyOf(ana))[0].usableAtMs).toBeNull();

  await trigger(beto);
  const shown = [
    ...(await historyOf(ana)),
    ...(await historyOf(beto)),
    (await readAll(movements(beto.uid))).at(-1),
  ];
  expect(shown.map(({ usableAtMs }) => typeof usableAtMs)).toEqual(
    Array(3).fill('number'),
  );
  expect(receiver.taken[1]).toMatchObject({
    type: 'line.gift_received',
    data: {
      number: beto.number,
      seq: 2,
      ref: transfer.id,
      dataMB: 2048,
      balanceCents: 0,
      parts: [{ dataMB: 2048 }],
      remainingMB: 17 * GB,
    },
  });
});

test('with no webhook there is no event, and nothing is activating', async () => {
  await removeWebhook();
  const [ana, beto] = await Promise.all([seedCustomer(), seedCustomer()]);
  expect((await send(ana, beto)).transfer).not.toHaveProperty('usableAtMs');
  expect(await queuedFor(beto)).toEqual([]);
});

test('payments, refunds and deletions are events too, as described, with no name or DNI', async () => {
  const ana = await seedCustomer();
  await pay.invoke(billOrder(await seedBill(ana)), ana.at(Date.now()));
  await pay.invoke(topUpOrder(ana.number, 50_000), ana.at(Date.now()));
  await requestAccountDeletion.invoke({}, ana.at(Date.now()));
  await transact(tx => leaveHolder(tx, ana.number, Date.now()));
  await trigger(ana);

  expect(types()).toEqual([
    'bill.paid',
    'line.topup',
    'account.deletion_requested',
    'refund.due',
  ]);
  receiver.taken.forEach(expectDescribed);
  expect(JSON.stringify(receiver.taken)).not.toMatch(
    new RegExp(`Luc|Fern|${ana.dni}`),
  );
});

test('triggers that race send each event once, in order', async () => {
  const line = await seedCustomer();
  await topUpTimes(line, 30);
  await trigger(line);
  expect(receiver.taken.map(({ data }) => data.seq)).toEqual(
    Array.from({ length: 30 }, (_, at) => at + 2),
  );
});

test('a refused event holds up only its own line, a redirect is a refusal, and status tells', async () => {
  const [stuck, fine] = await Promise.all([seedCustomer(), seedCustomer()]);
  await Promise.all([topUpTimes(stuck, 2), topUpTimes(fine, 2)]);
  receiver.answer = ({ data }) => (data.number === stuck.number ? 307 : 200);
  await deliverAll(HOUR_MS);

  expect(receiver.taken.map(({ data }) => data.number)).toEqual([
    fine.number,
    fine.number,
  ]);
  expect(await webhookStatus(Date.now())).toMatchObject({
    url: receiver.url,
    backlog: 2,
    oldestAgeSeconds: expect.any(Number),
    lastError: { number: stuck.number, cause: 'HTTP 307' },
  });
  // It backs off.
  const { attempts } = receiver;
  await deliverAll(HOUR_MS);
  expect(receiver.attempts).toBe(attempts);
});

test('a replay sends events again under their ids', async () => {
  const line = await seedCustomer();
  await topUpTimes(line, 3);
  await deliverAll();
  expect(await replayEvents(Date.now() - HOUR_MS, Date.now())).toBe(3);
  await deliverAll(0);
  expect(receiver.taken.slice(3)).toEqual(receiver.taken.slice(0, 3));
});

test.each([
  'http://carrier.example/events',
  'https://user:password@carrier.example/',
  'ftp://127.0.0.1/',
  'nonsense',
])('%s is no webhook', async url =>
  expect((await setWebhook(url)).ok).toBe(false),
);

test('a receiver that applies events by id, with its own usage, ends equal to our books', async () => {
  const nowMs = Date.now() - 30 * DAY_MS;
  const [ana, beto] = await Promise.all(
    [15, 1].map(gb => seedCustomer({ nowMs, products: [{ gb }] })),
  );
  const theirs = { [ana.number]: 15 * GB, [beto.number]: GB };
  const use = (line, days: number, dataMB: number, atMs: number) => {
    theirs[line.number] -= dataMB;
    return reportUsage(
      line.number,
      { day: addDays(dayOf(nowMs), days), dataMB },
      atMs,
    );
  };
  await undo(ana, (await send(ana, beto, { gb: 3 })).transfer);
  await send(ana, beto, { gb: 15, atMs: nowMs + DAY_MS });
  await use(ana, 0, 2 * GB, nowMs + 2 * DAY_MS);
  await use(beto, -1, 3 * GB, nowMs + 2 * DAY_MS);
  await rollOverCycles(Date.now());
  await use(beto, 3, GB, Date.now());
  await deliverAll();
  await replayEvents(0, Date.now());
  await deliverAll();

  const applied = [
    ...new Map(receiver.taken.map(event => [event.id, event])).values(),
  ];
  expect(types()).toEqual(
    expect.arrayContaining([
      'line.gift_undone',
      'line.owed',
      'line.overage',
      'line.expiry',
      'line.renewal',
    ]),
  );
  for (const { number } of [ana, beto]) {
    const appliedMB = sumOf(applied, ({ data }) =>
      data.number === number ? data.dataMB : 0,
    );
    expect(theirs[number] + appliedMB).toBe(
      totalMB((await readLine(number)).parts),
    );
  }
});

test('of 5,000 events none is lost or out of order, whatever the receiver and the sender suffer', async () => {
  jest.replaceProperty(linkPolicy, 'answerWithinMs', 1000);
  const lines = await Promise.all(
    Array.from({ length: 100 }, () => seedCustomer()),
  );
  await Promise.all(lines.map(line => topUpTimes(line, 50)));

  // Down for a day.
  receiver.answer = () => null;
  for (const hours of [1, 12, 24]) {
    await deliverAll(hours * HOUR_MS);
  }
  expect(await webhookStatus(Date.now())).toMatchObject({ backlog: 5000 });

  const MISHAPS = {
    0: () => 500,
    1: () => null,
    2: () => new Promise(() => {}),
    3: () => sleep(300, 200),
    4: () => sleep(1200, 200),
  };
  receiver.answer = () => (MISHAPS[receiver.attempts % 400] ?? (() => 204))();
  const { commit } = Tx.prototype;
  let commits = 0;
  // The sender is killed between a delivery and its record.
  jest.spyOn(Tx.prototype, 'commit').mockImplementation(function () {
    return ++commits % 300 === 0
      ? Promise.reject(new Error('Killed'))
      : commit.call(this);
  });
  for (let hours = 25; (await webhookStatus(Date.now())).backlog > 0; hours++) {
    await deliverAll(hours * HOUR_MS).catch(error =>
      expect(error.message).toBe('Killed'),
    );
  }

  const once = [
    ...new Map(receiver.taken.map(event => [event.id, event])).values(),
  ];
  expect(receiver.taken.length).toBeGreaterThan(5000);
  expect(
    [...groupBy(once, ({ data }) => data.number).values()].map(own =>
      own.map(({ data }) => data.seq),
    ),
  ).toEqual(Array(100).fill(Array.from({ length: 50 }, (_, at) => at + 2)));
}, 400_000);
