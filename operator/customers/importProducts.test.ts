import { logins } from '@domain/account/collections';
import { withTopUp } from '@domain/line/holdings';
import { startOfDayMs } from '@domain/time';
import { findAccount } from '../../functions/src/account/startSignIn';
import { auth } from '../../functions/src/core/admin';
import { Tx } from '../../functions/src/core/transact';
import { closeAccount } from '../../functions/src/settings/closeAccount';
import { sendGb } from '../../functions/src/share';
import {
  editLine,
  newDni,
  newId,
  newNumber,
  readDoc,
  readLine,
} from '../../test/customers';
import {
  fileOf,
  importedAccount,
  productRow,
  storedVersions,
} from '../../test/importFiles';
import { captureNotes } from '../../test/operatorIo';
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
    cancelled: 0,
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
  const before = await storedVersions();

  expect(await load(giver, receiver)).toMatchObject({ unchanged: 2 });
  await importProducts(fileOf(giver, receiver), startOfDayMs('2026-06-15'));
  expect(await storedVersions()).toEqual(before);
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

describe('a mobile', () => {
  test('cannot be shared by two DNIs, in one file or in two', async () => {
    const mobile = newNumber();
    const [one, other] = [productRow({ mobile }), productRow({ mobile })];
    await expect(load(one, other)).rejects.toThrow(
      `row 3, column mobile: "${mobile}" is also given as the mobile of DNI ${one.dni}`,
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

  test('ends the sessions of a holder who gets another, and of nobody else', async () => {
    const [changed, same] = [productRow(), productRow()];
    await load(changed, same);
    await load(
      { ...changed, mobile: newNumber() },
      { ...same, mobile: same.number, name: 'Ana Ruiz' },
    );
    expect((await importedAccount(changed)).sessionsFromMs).toBeGreaterThan(
      NOW,
    );
    expect((await importedAccount(same)).sessionsFromMs).toBe(0);
    expect(await readDoc(logins().doc(changed.number))).toBeUndefined();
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
  await expect(
    load(
      good,
      good,
      { ...good, price: 1 },
      productRow({ number: '15-5555-0142', sms: '' }),
    ),
  ).rejects.toThrow(
    [
      `row 4, column price: differs from row 2, which is also for number ${good.number}`,
      'row 5, column number: "15-5555-0142" has no area code',
      'row 5, column sms: is empty: write 0 for none',
    ].join('\n'),
  );
  await expect(
    load(good, productRow({ dni: good.dni, name: 'Otra Persona' })),
  ).rejects.toThrow(
    `row 3, column name: differs from that of ${good.number}, which is also for DNI ${good.dni}`,
  );
  expect(await readLine(good.number)).toBeUndefined();
});

test('a line is neither billed nor given data before it starts', async () => {
  const row = productRow({ cycle_start: '2026-04-05' });
  await load(row);
  expect(await show(row)).toMatchObject({
    planState: 'upcoming',
    remainingMB: 0,
  });
  expect(await show(row, '2026-05-05')).toMatchObject({
    remainingMB: 15360,
    unbilled: [{ startsOn: '2026-04-05' }],
  });
});

test('a service suspended at a price of 0 is billed for its current cycle and no other', async () => {
  const row = productRow();
  await load(row);
  await load({ ...row, status: 'suspended', price: 0 });
  const { unbilled } = await show(row, '2026-06-01');
  expect(unbilled.map(({ plan }) => plan.priceCents)).toEqual([
    1_845_000, 0, 0,
  ]);
});

test('a line imported while its account is being deleted is closed with it', async () => {
  const first = productRow();
  const second = productRow({ dni: first.dni });
  await load(first);
  const { at } = await importedAccount(first);
  jest.spyOn(Tx.prototype, 'commit').mockImplementationOnce(async function () {
    await importProducts(fileOf(second), NOW + 1);
    return this.commit();
  });

  expect((await closeAccount(at(NOW))).numbers).toContain(second.number);
});

test('a dry run names each change and writes nothing, and the real one then agrees', async () => {
  const [kept, moved, ended] = [productRow(), productRow(), productRow()];
  await load(kept, moved, ended);
  const added = productRow();
  const file = fileOf(
    kept,
    productRow({ number: moved.number, previous_dni: moved.dni }),
    { ...ended, status: 'cancelled' },
    added,
  );
  const before = await storedVersions();
  const notes = captureNotes();

  const counts = await importProducts(file, NOW, { dryRun: true });

  expect(notes()).toEqual([
    `row 3: number ${moved.number}: moved`,
    `row 4: number ${ended.number}: cancelled`,
    `row 5: number ${added.number}: created`,
  ]);
  expect(await storedVersions()).toEqual(before);
  expect(await importProducts(file, NOW)).toEqual(counts);
});
