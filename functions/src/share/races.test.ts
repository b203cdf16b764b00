import { differences } from '../../../test/audit';
import { spendData } from '../../../test/usage';
import { HOUR_MS } from '@domain/time';
import { newId, readLine, seedCustomer } from '../../../test/customers';
import { GB, NOW } from '../../../test/lines';
import {
  answer,
  ask,
  cancel,
  heldGB,
  send,
  statusesOf,
  undo,
} from '../../../test/sharing';
import { settleCall } from '../once/settleCall';
import { expireRequests } from './closeRequests';

const customers = (...gbs: number[]) =>
  Promise.all(gbs.map(gb => seedCustomer({ products: [{ gb }], nowMs: NOW })));
const race = (count: number, call) =>
  Promise.all(Array.from({ length: count }, (_, index) => call(index)));

function tally(replies) {
  const counts = {};
  for (const { reason = 'ok' } of replies) {
    counts[reason] = (counts[reason] ?? 0) + 1;
  }
  return counts;
}

/** Runs a two-sided race several times, giving each side a head start of a few ms in turn. */
const bothWays = scenario =>
  race(7, round =>
    scenario((...sides) =>
      Promise.all(
        sides.map(async (side, index) => {
          const waitMs = Math.max(0, (index ? round - 3 : 3 - round) * 8);
          await new Promise(wake => setTimeout(wake, waitMs));
          return side();
        }),
      ),
    ),
  );

test('50 sends of 1 GB from a 5 GB line give exactly 5 successes', async () => {
  const [ana, beto] = await customers(5, 0);
  expect(tally(await race(50, () => send(ana, beto)))).toEqual({
    ok: 5,
    not_enough_data: 45,
  });
  expect(await heldGB(ana, beto)).toEqual([0, 5]);
  expect(await statusesOf(ana, beto)).toEqual(Array(10).fill('done'));
});

test('20 sends under one id make one transfer', async () => {
  const [ana, beto] = await customers(5, 0);
  const id = newId();
  expect(tally(await race(20, () => send(ana, beto, { id })))).toEqual({
    ok: 20,
  });
  expect(await heldGB(ana, beto)).toEqual([4, 1]);
});

test('A→B against B→A neither stalls nor loses a GB', async () => {
  const [ana, beto] = await customers(15, 15);
  const replies = await race(10, index =>
    index % 2 ? send(ana, beto, { gb: 2 }) : send(beto, ana),
  );
  expect(tally(replies)).toEqual({ ok: 10 });
  expect(await heldGB(ana, beto)).toEqual([10, 20]);
});

test('20 requests against the limit of 5 open exactly 5', async () => {
  const [ana] = await customers(0);
  const family = await seedCustomer({
    products: Array(20).fill({}),
    nowMs: NOW,
  });
  const replies = await race(20, index =>
    ask(ana, { number: family.numbers[index] }),
  );
  expect(tally(replies)).toEqual({ ok: 5, too_many_open_requests: 15 });
  expect(await statusesOf(ana, family)).toEqual(Array(10).fill('pending'));
});

test('accept against itself moves the data once', async () => {
  const [ana, beto] = await customers(0, 15);
  const { transfer } = await ask(ana, beto);
  expect(tally(await race(10, () => answer(beto, transfer)))).toEqual({
    ok: 10,
  });
  expect(await heldGB(ana, beto)).toEqual([2, 13]);
});

test('accept against cancel has one winner', () =>
  bothWays(async run => {
    const [ana, beto] = await customers(0, 5);
    const { transfer } = await ask(ana, beto);
    const replies = await run(
      () => answer(beto, transfer),
      () => cancel(ana, transfer),
    );
    const [status, held] = replies[0].ok
      ? ['accepted', [2, 3]]
      : ['cancelled', [0, 5]];

    expect(tally(replies)).toEqual({ ok: 1, already_settled: 1 });
    expect(await statusesOf(ana, beto)).toEqual([status, status]);
    expect(await heldGB(ana, beto)).toEqual(held);
  }));

test('accept against expiry has one winner', () =>
  bothWays(async run => {
    const deadline = NOW + 48 * HOUR_MS;
    const [ana, beto] = await customers(0, 5);
    const { transfer } = await ask(ana, beto);
    const [reply] = await run(
      () => answer(beto, transfer, { atMs: deadline - 1 }),
      () => expireRequests(deadline),
    );
    const [status, held] =
      reply.reason === 'request_expired'
        ? ['expired', [0, 5]]
        : ['accepted', [2, 3]];

    expect(await statusesOf(ana, beto)).toEqual([status, status]);
    expect(await heldGB(ana, beto)).toEqual(held);
  }));

test("undo against the recipient's spending never returns spent data", () =>
  bothWays(async run => {
    const [ana, beto] = await customers(5, 0);
    const { transfer } = await send(ana, beto);
    const [reply] = await run(
      () => undo(ana, transfer),
      () => spendData(beto.number, GB / 2, NOW + 1000),
    );

    expect(await heldGB(ana, beto)).toEqual(reply.ok ? [5, 0] : [4, 0.5]);
    expect((await readLine(beto.number)).cycle.overageMB).toBe(
      reply.ok ? GB / 2 : 0,
    );
  }));

test('a slow send against its own settlement is done or voided, never both', () =>
  bothWays(async run => {
    const [ana, beto] = await customers(5, 0);
    const id = newId();
    const [sent, settled] = await run(
      () => send(ana, beto, { id }),
      () => settleCall.invoke({ id }, ana.at()),
    );

    expect(settled.outcome).toBe(sent.ok ? 'done' : 'voided');
    expect(await heldGB(beto)).toEqual([sent.ok ? 1 : 0]);
  }));

test('the books are whole after all those races', async () => {
  expect(await differences()).toEqual([]);
});
