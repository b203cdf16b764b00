import { DAY_MS, dayOf } from '@domain/time';
import { activatePackage, pay, returnGbGift } from '../../functions/src';
import { firestore } from '../../functions/src/core/admin';
import { differences } from '../../test/audit';
import { billOrder, seedBill, topUpOrder } from '../../test/bills';
import { seedPackage } from '../../test/catalogue';
import { newId, seedCustomer } from '../../test/customers';
import { seedMember } from '../../test/family';
import { NOW } from '../../test/lines';
import { rowsWritten } from '../../test/operatorIo';
import { answer, ask, send, undo } from '../../test/sharing';
import { reportUsage } from '../../test/usage';
import { exportMovements } from '../billing/exportMovements';
import { sharingReport } from '../sharing/sharingReport';
import { writeStatement } from './statement';

let ana, beto, member, gift, bill, topUp;
beforeAll(async () => {
  ana = await seedCustomer({
    nowMs: NOW,
    products: [{ anchorDay: 18 }, { anchorDay: 18 }],
  });
  beto = await seedCustomer({
    nowMs: NOW,
    products: [
      { type: 'mobile_prepaid', gb: 1, anchorDay: 18, balanceCents: 200_050 },
    ],
  });
  member = await seedMember(ana);
  gift = (await send(ana, beto, { gb: 2 })).transfer;
  await undo(ana, (await send(ana, beto)).transfer);
  const accepted = await answer(
    member,
    (await ask(beto, member, { gb: 3 })).transfer,
  );
  await returnGbGift.invoke({ id: accepted.transfer.id }, beto.at());
  await ask(beto, ana);
  const { id: packageId, priceCents } = await seedPackage();
  await activatePackage.invoke(
    { id: newId(), line: beto.number, packageId, priceCents },
    beto.at(),
  );
  bill = await seedBill(ana);
  await pay.invoke(billOrder(bill), ana.at());
  topUp = (
    await pay.invoke(
      topUpOrder(ana.number, 50_000, { kind: 'next_bill' }),
      ana.at(),
    )
  ).payment;
  await reportUsage(
    beto.number,
    { day: dayOf(NOW - DAY_MS), dataMB: 1500 },
    NOW + 1,
  );
});

test('statement lists the journal as of now, with running totals', async () => {
  const rows = await rowsWritten(output =>
    writeStatement(beto.number, NOW + 9 * DAY_MS, output),
  );
  expect(Object.keys(rows[0])).toEqual([
    'seq',
    'at',
    'kind',
    'data_mb',
    'amount',
    'ref',
    'remaining_mb',
    'balance',
  ]);
  expect(rows.map(row => Number(row.seq))).toEqual(rows.map((_, at) => at + 1));
  expect(rows.find(row => row.kind === 'package')).toMatchObject({
    data_mb: '3072',
    amount: '-1500.00',
    balance: '500.50',
  });
  expect(rows.at(-1)).toMatchObject({
    kind: 'renewal',
    at: '2027-01-18T00:00:00-03:00',
    remaining_mb: '0',
  });
  await expect(writeStatement('1155559999', NOW)).rejects.toThrow('No product');
});

test('export movements has returns, overage, late usage and unpaid renewals, each once', async () => {
  await reportUsage(
    ana.number,
    { day: dayOf(NOW), dataMB: 70 },
    NOW + 40 * DAY_MS,
  );
  const rows = await rowsWritten(output =>
    exportMovements(dayOf(NOW), NOW, output),
  );
  const of = kind => rows.filter(row => row.kind === kind);
  expect(new Set(rows.map(({ id }) => id)).size).toBe(rows.length);
  expect(of('return')).toMatchObject([
    { number: beto.number, to_number: member.number, data_mb: '3072' },
  ]);
  expect(of('overage')).toMatchObject([
    { number: beto.number, data_mb: '476', item: '2026-12-18' },
  ]);
  expect(of('late_usage')).toMatchObject([
    { number: ana.number, data_mb: '70', item: dayOf(NOW) },
  ]);
  expect(of('renewal')).toMatchObject([
    { number: beto.number, status: 'unpaid' },
  ]);
});

test('report sharing counts what moved, requests by outcome, and senders', async () => {
  expect(
    await sharingReport(dayOf(NOW), dayOf(NOW), NOW + 3 * DAY_MS),
  ).toMatchObject({
    days: [{ day: dayOf(NOW), gb: 5, transfers: 2, returnedGB: 3 }],
    requests: { accepted: 1, expired: 1, pending: 0 },
    topRecipients: [{ number: beto.number, senders: 2, gb: 5 }],
  });
  expect((await sharingReport('2027-01-01', '2027-01-09', NOW)).days).toEqual(
    [],
  );
});

describe('audit', () => {
  test('finds nothing in sound books', async () =>
    expect(await differences()).toEqual([]));

  test.each([
    [
      'a balance',
      () => [`lines/${beto.number}`, { balanceCents: 1 }, beto.number],
    ],
    [
      'unreadable books',
      () => [`lines/${beto.number}`, { books: '{' }, beto.number],
    ],
    [
      "a holder's copy",
      () => [
        `users/${ana.uid}/products/${ana.number}`,
        { parts: [] },
        ana.number,
      ],
    ],
    [
      'a journal entry',
      () => [
        `lines/${ana.number}/journal/0000000002`,
        { dataMB: -1024 },
        ana.number,
      ],
    ],
    [
      'a lost entry',
      () => [`lines/${ana.number}/journal/0000000003`, null, ana.number],
    ],
    [
      'half of a transfer',
      () => [
        `users/${beto.uid}/transfers/${gift.id}.receiver`,
        { amountGB: 9 },
        gift.id,
      ],
    ],
    [
      'a lost half',
      () => [`users/${ana.uid}/transfers/${gift.id}.giver`, null, gift.id],
    ],
    [
      'a payment',
      () => [
        `users/${ana.uid}/payments/${topUp.id}`,
        { status: 'failed' },
        topUp.id,
      ],
    ],
    [
      'a paid bill',
      () => [
        `users/${ana.uid}/bills/${bill.id}`,
        { status: 'unpaid' },
        bill.id,
      ],
    ],
  ])('names %s that was altered by hand', async (_, alteration) => {
    const [path, fields, named] = alteration();
    const ref = firestore().doc(path);
    const before = (await ref.get()).data();
    await (fields ? ref.update(fields) : ref.delete());
    const found = await differences().finally(() => ref.set(before));
    expect(found.join()).toContain(named);
  });
});
