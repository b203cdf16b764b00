import { totalMB } from '@domain/line/allowance';
import { products } from '@domain/line/collections';
import { productAt } from '@domain/line/lineAt';
import { metersOf } from '@domain/line/meters';
import { activations } from '@domain/plan/collections';
import { MOST_HELD_PACKAGES } from '@domain/plan/packages';
import { DAY_MS, startOfDayMs } from '@domain/time';
import { MB_PER_GB } from '@domain/units';
import { seedPackage } from '../../../test/catalogue';
import {
  newId,
  readAll,
  readDoc,
  readLine,
  seedCustomer,
} from '../../../test/customers';
import { settleCall } from '../once/settleCall';
import { runDue } from '../schedule/runDue';
import { sendGb } from '../share';
import { activatePackage, activateTrial } from './activate';

const NOW_MS = Date.parse('2027-01-28T15:00Z');

/** 5 GB a cycle, renewing on the 31st. */
const seedLine = (line = {}) =>
  seedCustomer({
    nowMs: NOW_MS,
    products: [
      {
        type: 'mobile_prepaid',
        plan: {
          name: 'Prepago',
          priceCents: 0,
          dataMB: 5 * MB_PER_GB,
          minutes: 1000,
          sms: 500,
        },
        anchorDay: 31,
        balanceCents: 500_000,
        ...line,
      },
    ],
  });

const buy = (customer, pack, fields = {}) =>
  activatePackage.invoke(
    {
      id: newId(),
      line: customer.number,
      packageId: pack.id,
      priceCents: pack.priceCents,
      ...fields,
    },
    customer.at(),
  );

const start = (customer, fields = {}, atMs = NOW_MS) =>
  activateTrial.invoke(
    { id: newId(), line: customer.number, ...fields },
    customer.at(atMs),
  );

const gbAt = (line, atMs) => totalMB(productAt(line, atMs).parts) / MB_PER_GB;

const race = (count, call) =>
  Promise.all(Array.from({ length: count }, () => call()));

const refusals = replies =>
  replies.filter(reply => !reply.ok).map(reply => reply.reason);

describe('a prepaid package', () => {
  test('can take the whole balance, and its data outlives a renewal', async () => {
    const customer = await seedLine({ balanceCents: 150_000 });
    const reply = await buy(customer, await seedPackage());

    const endsAtMs = NOW_MS + 7 * DAY_MS;
    expect(reply.activation).toMatchObject({
      kind: 'package',
      paidWith: 'balance',
      priceCents: 150_000,
      endsAtMs,
    });
    expect(await readAll(activations(customer.uid))).toEqual([
      reply.activation,
    ]);
    const line = await readDoc(products(customer.uid).doc(customer.number));
    expect(line.balanceCents).toBe(0);
    expect([NOW_MS, endsAtMs - 1, endsAtMs].map(at => gbAt(line, at))).toEqual([
      8, 8, 5,
    ]);
  });

  test.each([
    ['not_enough_balance', { line: { balanceCents: 149_999 } }],
    ['line_suspended', { line: { status: 'suspended' } }],
    ['payment_required', { line: { type: 'mobile_postpaid' } }],
    ['package_unavailable', { line: { type: 'fibre' } }],
    ['package_unavailable', { pack: { lineTypes: ['mobile_postpaid'] } }],
    ['package_unavailable', { fields: { packageId: 'withdrawn' } }],
    ['price_changed', { fields: { priceCents: 100_000 } }],
    ['invalid_input', { fields: { packageId: 'a/b' } }],
  ])('%s changes nothing: %j', async (reason, { line, pack, fields }) => {
    const customer = await seedLine(line);
    const before = await readLine(customer.number);

    expect(await buy(customer, await seedPackage(pack), fields)).toEqual({
      ok: false,
      reason,
    });
    expect(await readLine(customer.number)).toEqual(before);
    expect(await readAll(activations(customer.uid))).toEqual([]);
  });

  test('a line holds no more unused packages than the limit', async () => {
    const parts = Array.from({ length: MOST_HELD_PACKAGES - 1 }, (_, at) => ({
      kind: 'package',
      remainingMB: 1,
      expiresAtMs: NOW_MS + DAY_MS + at,
    }));
    const [customer, pack] = await Promise.all([
      seedLine({ parts }),
      seedPackage(),
    ]);

    expect((await buy(customer, pack)).ok).toBe(true);
    expect((await buy(customer, pack)).reason).toBe('too_many_packages');
  });

  test('racing activations never overdraw the balance', async () => {
    const [customer, pack] = await Promise.all([seedLine(), seedPackage()]);
    const replies = await race(20, () => buy(customer, pack));

    expect(refusals(replies)).toEqual(Array(17).fill('not_enough_balance'));
    const line = await readLine(customer.number);
    expect([line.balanceCents, gbAt(line, NOW_MS)]).toEqual([50_000, 14]);
    expect(await readAll(activations(customer.uid))).toHaveLength(3);
  });

  test('one id is charged once, however often it arrives', async () => {
    const [customer, pack] = await Promise.all([seedLine(), seedPackage()]);
    const id = newId();
    const [first, ...repeats] = await race(8, () =>
      buy(customer, pack, { id }),
    );
    await seedPackage({ ...pack, priceCents: 200_000 });
    repeats.push(await buy(customer, pack, { id }));

    expect(repeats).toEqual(Array(8).fill(first));
    expect(await settleCall.invoke({ id }, customer.at())).toEqual({
      ...first,
      outcome: 'done',
    });
    expect((await readLine(customer.number)).balanceCents).toBe(350_000);
    const reuses = [
      await buy(customer, await seedPackage(), { id }),
      await start(customer, { id }),
    ];
    expect(refusals(reuses)).toEqual(['id_conflict', 'id_conflict']);
  });
});

describe('the free trial', () => {
  test('gives 10 GB, calls and SMS in three cycles, and never again', async () => {
    const customer = await seedLine();
    const { activation } = await start(customer);
    expect(activation.endsAtMs).toBe(startOfDayMs('2027-03-31'));

    const seen = [];
    for (const day of ['01-30', '01-31', '02-28', '03-30', '03-31']) {
      await runDue(startOfDayMs(`2027-${day}`));
      const line = await readLine(customer.number);
      const { status, monthsUsed } = line.trial;
      const limits = metersOf(line).map(({ limit }) => limit && limit.total);
      seen.push([day, status, monthsUsed, ...limits]);
    }
    expect(seen).toEqual([
      ['01-30', 'active', 0, 15 * MB_PER_GB, null, null],
      ['01-31', 'active', 1, 15 * MB_PER_GB, null, null],
      ['02-28', 'active', 2, 15 * MB_PER_GB, null, null],
      ['03-30', 'active', 2, 15 * MB_PER_GB, null, null],
      ['03-31', 'ended', 3, 5 * MB_PER_GB, 1000, 500],
    ]);
    expect((await start(customer, {}, activation.endsAtMs)).reason).toBe(
      'trial_used',
    );
  });

  test('racing activations start it once', async () => {
    const customer = await seedLine();
    const replies = await race(20, () => start(customer));

    expect(refusals(replies)).toEqual(Array(19).fill('trial_used'));
    expect(gbAt(await readLine(customer.number), NOW_MS)).toBe(15);
    expect(await readAll(activations(customer.uid))).toHaveLength(1);
  });

  test.each([
    ['not_a_mobile_line', { type: 'landline' }],
    ['line_suspended', { status: 'suspended' }],
  ])('is refused with %s', async (reason, line) => {
    expect(await start(await seedLine(line))).toEqual({ ok: false, reason });
  });
});

test('packages, the trial and sends that race lose no data', async () => {
  const [customer, friend, pack] = await Promise.all([
    seedLine(),
    seedLine(),
    seedPackage(),
  ]);
  const send = () =>
    sendGb.invoke(
      { id: newId(), line: customer.number, to: friend.number, gb: 1 },
      customer.at(),
    );
  await Promise.all([
    race(2, () => buy(customer, pack)),
    race(4, send),
    start(customer),
  ]);

  expect(gbAt(await readLine(customer.number), NOW_MS)).toBe(5 + 6 + 10 - 4);
  expect(gbAt(await readLine(friend.number), NOW_MS)).toBe(5 + 4);
});

test("neither can be activated on somebody else's line", async () => {
  const [owner, other, pack] = await Promise.all([
    seedLine(),
    seedLine(),
    seedPackage(),
  ]);
  const replies = [
    await buy(other, pack, { line: owner.number }),
    await start(other, { line: owner.number }),
  ];

  expect(refusals(replies)).toEqual(Array(2).fill('not_your_line'));
});
