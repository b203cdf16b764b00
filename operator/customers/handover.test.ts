import { logins } from '@domain/account/collections';
import { bills, refunds } from '@domain/billing/collections';
import { authPhoneOf } from '@domain/identity/login';
import { products } from '@domain/line/collections';
import { transfers } from '@domain/share/collections';
import { DAY_MS, startOfDayMs } from '@domain/time';
import { pay } from '../../functions/src/billing';
import { auth } from '../../functions/src/core/admin';
import { requestGb, sendGb } from '../../functions/src/share';
import { topUpOrder } from '../../test/bills';
import { newDni, newId, readAll, readDoc } from '../../test/customers';
import { fileOf, importedAccount, productRow } from '../../test/importFiles';
import { importProducts } from './importProducts';
import { accountForSignIn } from './passwordLink';
import { showProduct } from './showProduct';

const NOW = Date.parse('2026-03-10T12:00-03:00');

const load = (...rows) => importProducts(fileOf(...rows), NOW);
const show = ({ number }, atMs = NOW) => showProduct(number, atMs);
const owned = async (collection, row) =>
  readAll(collection((await importedAccount(row)).uid));

const handedOver = ({ number, dni }, cells?) =>
  productRow({ number, previous_dni: dni, ...cells });
const cancelled = row => ({ ...row, status: 'cancelled' });
const turnedPrepaid = row => ({ ...row, type: 'mobile_prepaid' });

test('a mistyped DNI moves nothing, so the corrected file finds the balance', async () => {
  const row = productRow({ type: 'mobile_prepaid', balance: 50_000 });
  await load(row);
  const typo = { ...row, dni: newDni(), balance: '' };

  await expect(load(typo)).rejects.toThrow(
    `row 2, column dni: ${row.number} is held by ${row.dni}, not ${typo.dni}.`,
  );
  await expect(load({ ...typo, previous_dni: newDni() })).rejects.toThrow(
    'row 2, column previous_dni: ',
  );

  expect(await load({ ...row, balance: '' })).toMatchObject({ unchanged: 1 });
  expect((await show(row)).balanceCents).toBe(5_000_000);
  expect(await readDoc(logins().doc(typo.dni))).toBeUndefined();
});

test.each([handedOver, cancelled, turnedPrepaid])(
  "%p: the holder's only line gets one last bill, of its days so far and the top-ups that wait",
  async change => {
    const row = productRow({ price: 3100 });
    await load(row);
    const order = topUpOrder(row.number, 500_000, { kind: 'next_bill' });
    await pay.invoke(order, (await importedAccount(row)).at(NOW));

    const file = fileOf(change(row));
    await importProducts(file, NOW);
    expect(await importProducts(file, NOW + DAY_MS)).toMatchObject({
      unchanged: 1,
    });

    expect(await owned(bills, row)).toMatchObject([
      {
        productType: 'mobile_postpaid',
        periodStart: '2026-03-01',
        periodEnd: '2026-03-10',
        serviceCents: 100_000,
        amountCents: 600_000,
        status: 'unpaid',
      },
    ]);
  },
);

test.each([handedOver, cancelled])(
  '%p: the line leaves the switcher, its requests end for both parties, and its balance is due back',
  async change => {
    const [old, friend] = [productRow({ balance: 900 }), productRow()];
    await load(old, friend);
    for (const [line, from] of [
      [old, friend],
      [friend, old],
    ]) {
      await requestGb.invoke(
        { id: newId(), line: line.number, from: from.number, gb: 1 },
        (await importedAccount(line)).at(NOW),
      );
    }

    expect(await load(change(old), friend)).toMatchObject({ unchanged: 1 });

    for (const row of [old, friend]) {
      expect(await show(row)).toMatchObject({
        balanceCents: 0,
        sharing: { openRequests: [] },
      });
      expect(await owned(transfers, row)).toMatchObject([
        { status: 'cancelled' },
        { status: 'cancelled' },
      ]);
    }
    expect(await owned(products, old)).toEqual([]);
    expect(await owned(refunds, old)).toMatchObject([
      { number: old.number, amountCents: 90_000, cause: 'balance_left' },
    ]);
  },
);

describe('a number that changes hands', () => {
  test("no longer signs in to the old account, not even through Firebase's own phone sign-in", async () => {
    const old = productRow();
    await load(old);
    const { uid } = await accountForSignIn(old.dni);
    const byPhone = () => auth().getUserByPhoneNumber(authPhoneOf(old.number));
    expect((await byPhone()).uid).toBe(uid);

    const next = handedOver(old);
    expect(await load(next)).toMatchObject({ moved: 1 });

    await expect(byPhone()).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
    expect((await importedAccount(next)).mobile).toBe(old.number);
    const { mobile, sessionsFromMs } = await importedAccount(old);
    expect(mobile).toBeNull();
    expect(sessionsFromMs).toBeGreaterThan(NOW);
  });

  test("sends the old holder's codes to their next line, whichever row comes first", async () => {
    for (const inOrder of [rows => rows, rows => rows.toReversed()]) {
      const old = productRow();
      const kept = productRow({ dni: old.dni });
      await load(old, kept);
      const rows = inOrder([kept, handedOver(old)]);
      await load(...rows);
      expect((await importedAccount(old)).mobile).toBe(kept.number);
      expect(await load(...rows)).toMatchObject({ unchanged: 2 });
    }
  });

  test('starts clean, and leaves every bill with the old holder, if scheduled work was late', async () => {
    const old = productRow();
    await load(old);
    const next = handedOver(old, { data_mb: 1024 });
    const later = startOfDayMs('2026-04-02');
    await importProducts(fileOf(next), later);

    expect(await owned(bills, old)).toMatchObject([
      { periodStart: '2026-03-01', amountCents: 1_845_000 },
      { periodStart: '2026-04-01', amountCents: 123_000 },
    ]);
    expect(await show(next, startOfDayMs('2026-05-01'))).toMatchObject({
      remainingMB: 1024,
      bills: [],
      unbilled: [{ plan: { priceCents: 1_845_000 - 123_000 } }],
    });
  });

  test("cannot stay the old holder's mobile", async () => {
    const old = productRow();
    await load(old);
    await expect(
      load(productRow({ dni: old.dni, mobile: old.number }), handedOver(old)),
    ).rejects.toThrow(/row 2, column mobile: .* moves to another DNI/);
  });

  test('keeps the session of a new holder whose codes it already got', async () => {
    const payer = productRow();
    const home = productRow({ type: 'landline', mobile: payer.number });
    await load(payer, home);
    await load(handedOver(payer, { dni: home.dni }));
    expect(await importedAccount(home)).toMatchObject({
      mobile: payer.number,
      sessionsFromMs: 0,
    });
  });
});

describe('a cancelled line', () => {
  test('never renews and takes no gift, and its holder can still sign in for the bills', async () => {
    const [row, friend] = [productRow(), productRow()];
    await load(row, friend);
    expect(await load(cancelled(row))).toMatchObject({ cancelled: 1 });
    expect(await load(row)).toMatchObject({ unchanged: 1 });

    expect(await show(row, NOW + 60 * DAY_MS)).toMatchObject({
      holder: { mobile: row.number },
      status: 'cancelled',
      remainingMB: 0,
      unbilled: [],
      bills: [{ periodEnd: '2026-03-10' }],
    });
    const gift = { id: newId(), line: friend.number, to: row.number, gb: 1 };
    expect(
      await sendGb.invoke(gift, (await importedAccount(friend)).at(NOW)),
    ).toEqual({ ok: false, reason: 'not_a_customer' });
  });

  test('starts again as active, with no day billed twice', async () => {
    const row = productRow({ price: 3100, status: 'active' });
    await load(row);
    await load(cancelled(row));
    expect(await load(row)).toMatchObject({ created: 1 });
    expect(await show(row, startOfDayMs('2026-04-01'))).toMatchObject({
      bills: [{ amountCents: 100_000 }],
      unbilled: [{ plan: { priceCents: 210_000 } }],
    });
  });

  test('that was never here is neither billed nor refunded, and gets no codes', async () => {
    const row = cancelled(productRow({ balance: 900 }));
    await load(row);
    expect(await show(row)).toMatchObject({
      holder: { mobile: null },
      status: 'cancelled',
      unbilled: [],
      bills: [],
      refundsDue: [],
    });
  });
});
