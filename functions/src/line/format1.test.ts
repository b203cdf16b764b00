import { bills } from '@domain/billing/collections';
import { journal } from '@domain/books/collections';
import { products } from '@domain/line/collections';
import { productSchema } from '@domain/line/product';
import { DAY_MS, MINUTE_MS } from '@domain/time';
import { differences } from '../../../test/audit';
import { readAll, readLine } from '../../../test/customers';
import documents from '../../../test/format1/documents.json';
import { at, GB } from '../../../test/lines';
import { answer, heldGB, send, undo } from '../../../test/sharing';
import { reportUsage } from '../../../test/usage';
import { startSignIn } from '..';
import { firestore } from '../core/admin';
import { NOBODY } from '../core/handle';
import { runDue } from '../schedule/runDue';

// Release 1.0.0 wrote the documents at this moment: an open request, a live gift and a pending payment.
const THEN = at('2027-01-05 12:00');

const customer = (uid: string, number: string) => ({
  number,
  at: (nowMs = THEN + MINUTE_MS) => ({
    caller: { uid, role: 'customer', signedInAtMs: THEN },
    address: uid,
    nowMs,
  }),
});
const lucia = customer('lucia', '1155550101');
const tomas = customer('tomas', '1155550102');

beforeAll(() =>
  Promise.all(
    Object.entries(documents).map(([path, data]) =>
      firestore().doc(path).set(data),
    ),
  ),
);

test('it opens whole, and passes the audit untouched', async () => {
  expect(await heldGB(lucia, tomas)).toEqual([12, 5]);
  expect((await readLine('F-100')).cycle).toMatchObject({
    usedMB: 9000,
    overageMB: 0,
  });
  expect(
    (await readAll(products('lucia'))).map(
      copy => productSchema.safeParse(copy).success,
    ),
  ).toEqual([true, true]);
  expect(await differences()).toEqual([]);
});

test('its accounts sign in as before', async () => {
  const { dni, alias } = documents['users/lucia'];
  const reply = await startSignIn.invoke(
    { login: dni, method: 'password' },
    { caller: NOBODY, address: 'home', nowMs: THEN },
  );
  expect(reply).toMatchObject({ ok: true, alias });
});

test('it carries on', async () => {
  const gift = { id: 'GIFT0000000000000001' };
  expect((await send(lucia, tomas, { ...gift, gb: 2 })).transfer).toMatchObject(
    { createdAtMs: THEN },
  );
  expect((await undo(lucia, gift)).ok).toBe(true);
  expect((await answer(lucia, { id: 'REQUEST0000000000001' })).ok).toBe(true);
  await reportUsage(
    lucia.number,
    { day: '2027-01-04', dataMB: 0 },
    THEN + 2 * MINUTE_MS,
  );
  await runDue(THEN + 3 * MINUTE_MS);

  expect(await heldGB(lucia, tomas)).toEqual([14, 4]);
  expect((await readAll(journal(lucia.number)))[0]).toMatchObject({
    seq: 1,
    kind: 'opening',
    dataMB: 12 * GB,
    balanceCents: 100_000,
  });
  await runDue(THEN + 25 * DAY_MS);
  expect(
    (await readAll(bills('lucia')))
      .map(({ status, amountCents }) => `${status} ${amountCents}`)
      .sort(),
  ).toEqual(['paid 1845000', 'unpaid 1845000', 'unpaid 1945000']);
  expect(await differences()).toEqual([]);
});
