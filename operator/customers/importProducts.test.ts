import { logins } from '@domain/account/collections';
import { bills } from '@domain/billing/collections';
import { authPhoneOf } from '@domain/identity/login';
import { products } from '@domain/line/collections';
import { withTopUp } from '@domain/line/holdings';
import { transfers } from '@domain/share/collections';
import { startOfDayMs } from '@domain/time';
import { findAccount } from '../../functions/src/account/startSignIn';
import { auth, firestore } from '../../functions/src/core/admin';
import { requestGb, sendGb } from '../../functions/src/share';
import {
  editLine,
  newDni,
  newId,
  newNumber,
  readAll,
  readDoc,
  readLine,
} from '../../test/customers';
import { fileOf, importedAccount, productRow } from '../../test/importFiles';
import { importProducts } from './importProducts';
import { accountForSignIn } from './passwordLink';
import { showProduct } from './showProduct';

const NOW = Date.parse('2026-03-10T12:00-03:00');

const load = (...rows) => importProducts(fileOf(...rows), NOW);
const show = ({ number }, day?: string) =>
  showProduct(number, day ? startOfDayMs(day) : NOW);
const fibreRow = cells =>
  productRow({ type: 'fibre', number: `FIB-${newDni()}`, ...cells });
const dniSignedInBy = async (login: string) =>
  (await findAccount(login))?.user.dni;

test('gives a DNI one account, whose codes go to its first mobile line unless stated', async () => {
  const first = productRow({ type: 'mobile_prepaid', balance: '1.500,50' });
  const second = productRow({ dni: first.dni, name: 'FERNANDEZ, Lucia' });
  const stated = productRow({ mobile: newNumber() });
  const home = fibreRow({ data_mb: '', minutes: '', sms: '' });

  expect(await load(first, stated, second, home)).toEqual({
    created: 4,
    updated: 0,
    moved: 0,
    unchanged: 0,
  });
  expect(await show(first)).toMatchObject({
    holder: { dni: first.dni, mobile: first.number },
    remainingMB: 15360,
    balanceCents: 150_050,
    cycle: { startsOn: '2026-03-01', renewsOn: '2026-04-01' },
  });
  expect(await dniSignedInBy(second.number)).toBe(first.dni);
  expect((await importedAccount(stated)).mobile).toBe(stated.mobile);
  expect((await importedAccount(home)).mobile).toBeNull();
});

test('importing a file again writes nothing, whatever has happened since', async () => {
  const [giver, receiver] = [productRow({ balance: 500 }), productRow()];
  await load(giver, receiver);
  const { uid, at } = await importedAccount(giver);
  await accountForSignIn(giver.dni);
  const signIn = await auth().updateUser(uid, { password: 'chosen by me' });
  await sendGb.invoke(
    { id: newId(), line: giver.number, to: receiver.number, gb: 2 },
    at(NOW),
  );
  await editLine(giver.number, line => withTopUp(line, newId(), 700));
  const versions = () =>
    Promise.all(
      ['users', 'logins', 'lines', 'products'].map(async name =>
        (await firestore().collectionGroup(name).get()).docs.map(
          doc => doc.updateTime,
        ),
      ),
    );
  const before = await versions();

  expect(await load(giver, receiver)).toMatchObject({ unchanged: 2 });
  await importProducts(fileOf(giver, receiver), startOfDayMs('2026-06-15'));
  expect(await versions()).toEqual(before);
  expect(await auth().getUser(uid)).toEqual(signIn);
});

test('a changed plan applies from the next cycle, and can be changed back before then', async () => {
  const row = productRow();
  await load(row);
  await load({ ...row, plan: 'Plan 30 GB', data_mb: 30720 });
  expect(await show(row)).toMatchObject({
    plan: { name: 'Plan 15 GB' },
    remainingMB: 15360,
  });
  expect(await show(row, '2026-04-01')).toMatchObject({
    plan: { name: 'Plan 30 GB' },
    remainingMB: 30720,
  });
  await load(row);
  expect((await show(row, '2026-04-01')).remainingMB).toBe(15360);
});

test('a cycle that began as prepaid is not billed when the line turns postpaid', async () => {
  const row = productRow({ type: 'mobile_prepaid' });
  await load(row);
  await load({ ...row, type: 'mobile_postpaid' });
  const { unbilled } = await show(row, '2026-05-01');
  expect(unbilled.map(({ plan }) => plan.priceCents)).toEqual([1_845_000]);
});

test('a new cycle day lengthens the current cycle, but a short month is no new day', async () => {
  const row = productRow({ cycle_start: '2026-01-31' });
  await load(row);
  expect(await load({ ...row, cycle_start: '2026-02-28' })).toMatchObject({
    unchanged: 1,
  });
  await load({ ...row, cycle_start: '2026-03-12' });
  expect(await show(row, '2026-04-11')).toMatchObject({
    remainingMB: 15360,
    cycle: { startsOn: '2026-02-28', renewsOn: '2026-04-12' },
  });
  expect(await show(row, '2026-04-12')).toMatchObject({
    remainingMB: 15360,
    cycle: { startsOn: '2026-04-12', renewsOn: '2026-05-12' },
  });
});

test('what a file leaves out is kept, and a new name reaches every line', async () => {
  const row = productRow();
  const other = productRow({ dni: row.dni });
  await load(
    {
      ...row,
      status: 'suspended',
      email: 'a@example.com',
      mobile: other.number,
    },
    other,
  );
  await load({ ...row, name: 'Ana Ruiz' });
  expect(await importedAccount(row)).toMatchObject({
    name: 'Ana Ruiz',
    email: 'a@example.com',
    mobile: other.number,
  });
  expect((await show(row)).status).toBe('suspended');
  expect((await readLine(other.number)).owner.initials).toBe('AR');
});

describe('a number that moves to another DNI', () => {
  test('starts clean, and its requests are cancelled for both parties', async () => {
    const [old, friend] = [productRow({ balance: 900 }), productRow()];
    await load(old, friend);
    const [oldAccount, friendAccount] = await Promise.all(
      [old, friend].map(importedAccount),
    );
    const ask = (line, from, account) =>
      requestGb.invoke(
        { id: newId(), line: line.number, from: from.number, gb: 1 },
        account.at(NOW),
      );
    await ask(old, friend, oldAccount);
    await ask(friend, old, friendAccount);

    const next = productRow({ number: old.number, data_mb: 1024 });
    expect(await load(friend, next)).toMatchObject({ moved: 1, unchanged: 1 });

    expect(await show(next)).toMatchObject({
      remainingMB: 1024,
      balanceCents: 0,
      sharing: { openRequests: [] },
    });
    expect((await show(friend)).sharing.openRequests).toEqual([]);
    for (const { uid } of [oldAccount, friendAccount]) {
      expect((await readAll(transfers(uid))).map(t => t.status)).toEqual([
        'cancelled',
        'cancelled',
      ]);
    }
    expect(await readAll(products(oldAccount.uid))).toEqual([]);
    expect(await readAll(transfers((await importedAccount(next)).uid))).toEqual(
      [],
    );
  });

  test("no longer signs in to the old account, not even through Firebase's own phone sign-in", async () => {
    const old = productRow();
    await load(old);
    const { uid } = await accountForSignIn(old.dni);
    const byPhone = () => auth().getUserByPhoneNumber(authPhoneOf(old.number));
    expect((await byPhone()).uid).toBe(uid);

    const next = productRow({ number: old.number });
    await load(next);
    await expect(byPhone()).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
    expect(await dniSignedInBy(old.number)).toBe(next.dni);
    expect((await importedAccount(old)).mobile).toBeNull();
  });

  test('leaves the bill of a closed cycle with the old owner, if scheduled work was late', async () => {
    const old = productRow();
    await load(old);
    const next = productRow({ number: old.number });
    await importProducts(fileOf(next), startOfDayMs('2026-04-02'));
    expect(
      await readAll(bills((await importedAccount(old)).uid)),
    ).toMatchObject([
      { periodStart: '2026-03-01', amountCents: 1_845_000 },
      { periodStart: '2026-04-01', amountCents: 123_000 },
    ]);
    expect(await show(next, '2026-04-02')).toMatchObject({
      bills: [],
      unbilled: [],
    });
  });

  test("cannot stay the old holder's mobile", async () => {
    const old = productRow();
    await load(old);
    await expect(
      load(
        fibreRow({ dni: old.dni, mobile: old.number }),
        productRow({ number: old.number }),
      ),
    ).rejects.toThrow(/row 2, column mobile: .* moves to another DNI/);
  });
});

describe('a mobile', () => {
  test('cannot be shared by two DNIs, in one file or in two', async () => {
    const mobile = newNumber();
    const [one, other] = [productRow({ mobile }), productRow({ mobile })];
    await expect(load(one, other)).rejects.toThrow(
      /row 3, column mobile: .* in row 2/,
    );
    await load(one);
    await expect(load(other)).rejects.toThrow(
      /row 2, column mobile: .* another DNI's/,
    );
    expect(await readDoc(logins().doc(other.dni))).toBeUndefined();
  });

  test('goes to only one of two imports that race for it', async () => {
    const mobile = newNumber();
    const ends = await Promise.allSettled(
      [1, 2].map(() => load(productRow({ mobile }))),
    );
    expect(ends.map(end => end.status).sort()).toEqual([
      'fulfilled',
      'rejected',
    ]);
  });

  test('can be swapped between two holders', async () => {
    const [one, other] = [productRow(), productRow()];
    await load(one, other);
    await load(
      { ...one, mobile: other.number },
      { ...other, mobile: one.number },
    );
    expect(await dniSignedInBy(one.number)).toBe(other.dni);
    expect(await dniSignedInBy(other.number)).toBe(one.dni);
  });

  test('can be a line that somebody else pays for', async () => {
    const payer = productRow();
    const home = fibreRow({ mobile: payer.number });
    await load(payer, home);
    expect(await dniSignedInBy(payer.number)).toBe(home.dni);
    expect(await load(payer, home)).toMatchObject({ unchanged: 2 });
  });
});

test('rows that contradict each other or their type write nothing', async () => {
  const good = productRow();
  const attempt = load(
    good,
    good,
    { ...good, price: 1 },
    productRow({ dni: good.dni, name: 'Otra Persona' }),
    productRow({ number: '15-5555-0142', sms: '' }),
  );
  await expect(attempt).rejects.toThrow(
    [
      `row 4, column price: differs from row 2, which is also for number ${good.number}`,
      `row 5, column name: differs from row 2, which is also for DNI ${good.dni}`,
      'row 6, column number: "15-5555-0142" has no area code',
      'row 6, column sms: is empty: write 0 for none',
    ].join('\n'),
  );
  expect(await readLine(good.number)).toBeUndefined();
});
