import { offerSubscriptions } from '@domain/prospect/collections';
import { prospectPolicy } from '@domain/prospect/policy';
import { setOfferSubscription } from '../functions/src';
import { expect, test } from '../test/browser/app';
import { newNumber, readDoc, seedCustomer } from '../test/customers';
import { visitor } from '../test/prospects';

// Auth's emulator sends codes only in its default project, which is the browser tests' own.

async function codeFor(sessionInfo: string) {
  const { FIREBASE_AUTH_EMULATOR_HOST: host, GCLOUD_PROJECT: project } =
    process.env;
  const response = await fetch(
    `http://${host}/emulator/v1/projects/${project}/verificationCodes`,
  );
  const { code } = (await response.json()).verificationCodes.find(
    sent => sent.sessionInfo === sessionInfo,
  );
  return { sessionInfo, code };
}

/** As a visitor who has the phone. */
async function set(phone, optedIn, atMs = 0) {
  const call = (proof?) =>
    setOfferSubscription.invoke({ phone, optedIn, proof }, visitor(atMs));
  const reply = await call();
  return reply.sessionInfo ? call(await codeFor(reply.sessionInfo)) : reply;
}
const stored = phone => readDoc(offerSubscriptions().doc(phone));

test('a number that has used up its opt-ins can still leave, and its consent stays on record', async () => {
  const phone = newNumber();
  for (let count = 0; count < prospectPolicy.optInsPerNumber.most; count++) {
    await set(phone, true, 1000);
  }
  expect((await set(phone, true, 1000)).reason).toBe('rate_limited');
  await set(phone, false, 2000);
  expect(await stored(phone)).toEqual({
    phone,
    optedIn: false,
    atMs: 2000,
    consentAtMs: 1000,
    provedBy: 'code',
  });
});

test('unsubscribing an unknown number succeeds, and stores nothing', async () => {
  const phone = newNumber();
  expect(await set(phone, false)).toEqual({ ok: true, phone, optedIn: false });
  expect(await stored(phone)).toBeUndefined();
});

test("consent is proved by the number's own session or code, and never by another's", async () => {
  const [ana, beto] = await Promise.all([seedCustomer(), seedCustomer()]);
  const optIn = (phone, proof?) =>
    setOfferSubscription.invoke({ phone, optedIn: true, proof }, ana.at());
  expect((await optIn(ana.number)).optedIn).toBe(true);
  const { sessionInfo, optedIn } = await optIn(beto.number);
  expect(optedIn).toBe(false);
  expect((await optIn(beto.number, { sessionInfo, code: '0' })).reason).toBe(
    'wrong_code',
  );
  const forAnother = await codeFor((await optIn(newNumber())).sessionInfo);
  expect((await optIn(beto.number, forAnother)).reason).toBe('wrong_code');
  expect(await stored(beto.number)).toBeUndefined();
});
