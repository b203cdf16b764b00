import { HOUR_MS } from '@domain/time';
import { newDni, newId, seedCustomer } from '../../../test/customers';
import { NOW } from '../../../test/lines';
import { auth } from '../core/admin';
import { NOBODY } from '../core/handle';
import { dropEndedRateWindows } from '../core/rateLimit';
import { startSignIn } from './startSignIn';

const start = (login, method = 'code', nowMs = NOW) =>
  startSignIn.invoke(
    { login, method },
    { caller: NOBODY, address: newId(), nowMs },
  );

test("a DNI starts a code for the holder's mobile, and reveals only its last two digits", async () => {
  const { dni, number } = await seedCustomer();
  expect(await start(`DNI ${dni}`)).toEqual({
    ok: true,
    method: 'code',
    sessionInfo: expect.not.stringContaining(number),
    lastDigits: number.slice(-2),
  });
});

test("any of the account's mobiles resolves to its alias, and its landline does not", async () => {
  const { alias, numbers } = await seedCustomer({
    products: [{}, {}, { type: 'landline' }],
  });
  expect((await start(`+54 9 ${numbers[1]}`, 'password')).alias).toBe(alias);
  expect((await start(numbers[2], 'password')).reason).toBe('unknown_login');
});

test('each refusal names its cause', async () => {
  const home = await seedCustomer({ products: [{ type: 'landline' }] });
  const replies = await Promise.all(
    ['1234', '15-5555-0142', newDni(), home.dni].map(login => start(login)),
  );
  expect(replies.map(reply => reply.reason)).toEqual([
    'invalid_login',
    'missing_area_code',
    'unknown_login',
    'no_mobile',
  ]);
});

test('a number that a stranger registered with Firebase goes back to its holder', async () => {
  const { uid, dni, number } = await seedCustomer();
  const phoneNumber = `+549${number}`;
  await auth().deleteUser(uid);
  const stranger = await auth().createUser({ phoneNumber });

  await start(dni);
  expect(await auth().getUserByPhoneNumber(phoneNumber)).toMatchObject({
    uid,
    customClaims: { role: 'customer' },
  });
  expect((await auth().getUser(stranger.uid)).customClaims).toBeUndefined();
});

test('an ID can start 20 sign-ins an hour, from wherever', async () => {
  const dni = newDni();
  for (let count = 0; count < 20; count++) {
    expect((await start(dni)).reason).toBe('unknown_login');
  }
  await dropEndedRateWindows(NOW + HOUR_MS - 1);
  expect((await start(dni)).reason).toBe('rate_limited');
  expect((await start(dni, 'code', NOW + HOUR_MS)).reason).toBe(
    'unknown_login',
  );
});
