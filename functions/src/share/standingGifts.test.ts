import { addMonths, DAY_MS, HOUR_MS, startOfDayMs } from '@domain/time';
import { newId, readLine, seedCustomer } from '../../../test/customers';
import { GB, NOW } from '../../../test/lines';
import { heldGB, historyOf } from '../../../test/sharing';
import { spendData } from '../../../test/usage';
import { endStandingGift, setGbLimits, setStandingGift } from '.';
import { transact } from '../core/transact';
import { leaveHolder } from '../line/leaveHolder';
import { runDue } from '../schedule/runDue';
import { runStandingGifts } from './runStandingGifts';

const RENEWS_ON = '2027-01-18';
const renewalMs = (cycles = 0) => startOfDayMs(addMonths(RENEWS_ON, cycles));

const seed = (...gbs: number[]) =>
  seedCustomer({
    nowMs: NOW,
    products: gbs.map(gb => ({ gb, anchorDay: 18 })),
  });
const lineOf = (holder, at: number) => ({ number: holder.numbers[at] });
const set = (holder, to, fields = {}) =>
  setStandingGift.invoke(
    {
      id: newId(),
      line: holder.number,
      to: to.number,
      gb: 2,
      when: 'each_cycle',
      ...fields,
    },
    holder.at(),
  );
const runsOf = async holder =>
  (await historyOf(holder)).filter(({ role }) => role === 'giver');
const giftsOf = async ({ number }) =>
  (await readLine(number)).sharing.standingGifts;

describe('each cycle', () => {
  test('it waits for the renewal, and runs once with scheduled work run twice at once', async () => {
    const [ana, beto] = await Promise.all([seed(15), seed(0)]);
    await set(ana, beto);
    await runDue(renewalMs() - 1);
    expect(await runsOf(ana)).toEqual([]);

    await Promise.all([runDue(renewalMs()), runDue(renewalMs())]);
    await runDue(renewalMs() + DAY_MS);
    expect(await runsOf(ana)).toMatchObject([
      { kind: 'send', status: 'done', amountGB: 2, standing: 'each_cycle' },
    ]);
    expect(await heldGB(ana, beto)).toEqual([13, 2]);
  });

  test('three cycles late it runs once', async () => {
    const [ana, beto] = await Promise.all([seed(15), seed(0)]);
    await set(ana, beto);
    await runStandingGifts(renewalMs(3) + HOUR_MS);
    await runStandingGifts(renewalMs(3) + 2 * HOUR_MS);
    expect(await heldGB(ana, beto)).toEqual([13, 2]);
  });

  test('a limit stops a run, only the sender is told why, and the next cycle runs again', async () => {
    const [ana, beto] = await Promise.all([seed(15), seed(0)]);
    const cap = cycleCapGB =>
      setGbLimits.invoke({ line: ana.number, cycleCapGB }, ana.at());
    await set(ana, beto);
    await cap(1);
    await runStandingGifts(renewalMs());
    expect([await giftsOf(ana), await giftsOf(beto)]).toMatchObject([
      [{ stopped: { reason: 'own_limit' } }],
      [{ stopped: null }],
    ]);

    await cap(null);
    await runStandingGifts(renewalMs() + DAY_MS);
    expect(await runsOf(ana)).toEqual([]);
    await runStandingGifts(renewalMs(1));
    expect([
      (await runsOf(ana)).length,
      (await giftsOf(ana))[0].stopped,
    ]).toEqual([1, null]);
  });
});

describe('when low', () => {
  test('it runs under 500 MB, up to its times a cycle', async () => {
    const ana = await seed(15, 1);
    const child = lineOf(ana, 1);
    await set(ana, child, { when: 'when_low', gb: 1, timesACycle: 2 });
    const counts = [];
    for (const [hour, mb] of [524, 1, GB, GB].entries()) {
      await spendData(child.number, mb, NOW + hour * HOUR_MS);
      await runStandingGifts(NOW + (hour + 0.5) * HOUR_MS);
      counts.push((await runsOf(ana)).length);
    }
    expect(counts).toEqual([0, 1, 2, 2]);
  });

  test('two lines that top each other up do not loop', async () => {
    const ana = await seed(1, 0);
    const terms = { when: 'when_low', gb: 1, timesACycle: 10 };
    await set(ana, lineOf(ana, 1), terms);
    await set(ana, ana, { ...terms, line: ana.numbers[1] });
    await runStandingGifts(NOW);
    await runStandingGifts(NOW + DAY_MS);
    expect(await runsOf(ana)).toEqual([]);
  });

  test('ending it and setting it again under its id gives no second run', async () => {
    const ana = await seed(15, 0);
    const terms = { id: newId(), when: 'when_low', gb: 1 };
    for (const hours of [1, 2]) {
      await set(ana, lineOf(ana, 1), terms);
      await runStandingGifts(NOW + hours * HOUR_MS);
      await spendData(ana.numbers[1], GB, NOW + hours * HOUR_MS);
      await endStandingGift.invoke({ id: terms.id }, ana.at());
    }
    expect(await runsOf(ana)).toHaveLength(1);
  });
});

test('setting one is safe to repeat, and keeps its limits', async () => {
  const [ana, ...others] = await Promise.all(
    Array.from({ length: 12 }, () => seed(15)),
  );
  const id = newId();
  const reasonOf = async (...args) => (await set(ana, ...args)).reason;
  expect([
    await reasonOf(others[0], { id }),
    await reasonOf(others[0], { id, gb: 3 }),
  ]).toEqual([undefined, undefined]);
  expect(await giftsOf(ana)).toMatchObject([{ gb: 3 }]);
  expect(await reasonOf(others[1], { id })).toBe('id_conflict');
  expect(await reasonOf(others[0])).toBe('already_standing');
  expect(await reasonOf(others[1], { when: 'when_low' })).toBe(
    'not_in_account',
  );
  expect(await reasonOf(ana)).toBe('same_line');
  for (const other of others.slice(1, 10)) {
    await set(ana, other);
  }
  expect(await reasonOf(others[10])).toBe('too_many_standing_gifts');
});

test.each([
  [
    'its holder ends it',
    (ana, _, id) => endStandingGift.invoke({ id }, ana.at()),
  ],
  [
    "the sender's number changes hands",
    ana => transact(tx => leaveHolder(tx, ana.number, NOW)),
  ],
  [
    "the recipient's does",
    (_, beto) => transact(tx => leaveHolder(tx, beto.number, NOW)),
  ],
  [
    'the recipient blocks the sender',
    (ana, beto) =>
      setGbLimits.invoke({ line: beto.number, block: ana.number }, beto.at()),
  ],
])('it ends when %s', async (_, end) => {
  const [ana, beto] = await Promise.all([seed(15), seed(0)]);
  const { standingGift } = await set(ana, beto);
  await endStandingGift.invoke({ id: standingGift.id }, beto.at());
  expect(await giftsOf(ana)).toHaveLength(1);

  await end(ana, beto, standingGift.id);
  await runStandingGifts(renewalMs());
  expect([await giftsOf(ana), await giftsOf(beto), await runsOf(ana)]).toEqual([
    [],
    [],
    [],
  ]);
});
