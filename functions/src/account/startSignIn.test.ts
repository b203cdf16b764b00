import * as logger from 'firebase-functions/logger';
import { signInPolicy } from '@domain/account/policy';
import { HOUR_MS } from '@domain/time';
import { newDni, newId, seedCustomer } from '../../../test/customers';
import { NOW } from '../../../test/lines';
import { saveSetting } from '../carrier/carrierSettings';
import { auth } from '../core/admin';
import { NOBODY } from '../core/handle';
import { dropEndedRateWindows } from '../core/rateLimit';
import { startSignIn } from './startSignIn';

jest.mock('firebase-functions/logger');
afterEach(() => jest.restoreAllMocks());

const start = (login, { address = newId(), nowMs = NOW, ...fields } = {}) =>
  startSignIn.invoke(
    { login, method: 'code', ...fields },
    { caller: NOBODY, address, nowMs },
  );
const byPassword = { method: 'password' };

test('replies to a DNI and to its numbers share nothing that ties them', async () => {
  const { dni, alias, numbers } = await seedCustomer({ products: [{}, {}] });
  const logins = [`DNI ${dni}`, numbers[0], `+54 9 ${numbers[1]}`];
  const replies = fields => Promise.all(logins.map(id => start(id, fields)));

  const codes = await replies({});
  expect(codes.map(reply => reply.lastDigits)).toEqual([
    '',
    numbers[0].slice(-2),
    '',
  ]);
  expect(new Set(codes.map(reply => reply.sessionInfo)).size).toBe(3);
  expect(await replies(byPassword)).toEqual(
    [alias, null, null].map(given => ({
      ok: true,
      method: 'password',
      alias: given,
      hasMobile: true,
    })),
  );
});

test('each refusal names its cause', async () => {
  const home = await seedCustomer({ products: [{ type: 'landline' }] });
  const replies = await Promise.all(
    ['1234', '15-5555-0142', newDni(), home.number, home.dni].map(login =>
      start(login),
    ),
  );
  expect(replies.map(reply => reply.reason)).toEqual([
    'invalid_login',
    'missing_area_code',
    'unknown_login',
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

test("a stranger's starts lock nobody out, even from the same address, and text only so many codes", async () => {
  const { dni } = await seedCustomer();
  const address = newId();
  const texted = new Set();
  for (let count = 0; count < 21; count++) {
    texted.add((await start(dni, { address })).sessionInfo);
  }
  expect(texted.size).toBe(signInPolicy.codesPerLogin.most + 1);

  expect((await start(dni, { address, ...byPassword })).ok).toBe(true);
  expect((await start(dni, { address })).sessionInfo).toBe([...texted].at(-1));
  const later = await start(dni, { nowMs: NOW + signInPolicy.sharedCodeMs });
  expect([later.ok, texted.has(later.sessionInfo)]).toEqual([true, false]);
});

test("guessing a number's password stops the guesser alone", async () => {
  const { number } = await seedCustomer();
  const guess = { ...byPassword, password: 'a wrong one' };
  const address = newId();
  for (let count = 0; count < 10; count++) {
    await start(number, { ...guess, address });
  }
  expect((await start(number, { ...guess, address })).reason).toBe(
    'rate_limited',
  );
  expect((await start(number, guess)).reason).toBe('wrong_password');
});

test("the text is asked for in the customer's language, and Google's refusal is logged without its details", async () => {
  const { dni } = await seedCustomer();
  const google = jest.spyOn(globalThis, 'fetch');
  const refusedWith = async message => {
    google.mockResolvedValueOnce(
      Response.json({ error: { message } }, { status: 400 }),
    );
    return (await start(dni, { locale: 'en' })).reason;
  };

  expect(await refusedWith('CAPTCHA_CHECK_FAILED : Expired')).toBe(
    'check_failed',
  );
  expect(await refusedWith('QUOTA_EXCEEDED : Exceeded')).toBe('rate_limited');
  expect(await refusedWith('OPERATION_NOT_ALLOWED : +54')).toBe(
    'sign_in_refused',
  );
  expect(google.mock.lastCall[1].headers['x-firebase-locale']).toBe('en');
  expect(logger.warn).toHaveBeenLastCalledWith(expect.any(String), {
    code: 'OPERATION_NOT_ALLOWED',
  });
});

test('an address can start as many sign-ins an hour as the carrier sets', async () => {
  await saveSetting('signIn.hourlyStartsPerAddress', 2);
  const address = newId();
  const reasonAt = async nowMs =>
    (await start(newDni(), { address, nowMs })).reason;
  await reasonAt(NOW);
  expect(await reasonAt(NOW)).toBe('unknown_login');
  await dropEndedRateWindows(NOW + HOUR_MS - 1);
  expect(await reasonAt(NOW)).toBe('rate_limited');
  expect(await reasonAt(NOW + HOUR_MS)).toBe('unknown_login');
});
