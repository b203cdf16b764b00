import { PassThrough } from 'node:stream';
import { text } from 'node:stream/consumers';
import { offerSubscriptions } from '@domain/prospect/collections';
import { prospectPolicy } from '@domain/prospect/policy';
import { firestore } from '../../functions/src/core/admin';
import { setOfferSubscription } from '../../functions/src/prospect';
import { newNumber, readDoc, seedCustomer } from '../../test/customers';
import { rowsWritten } from '../../test/operatorIo';
import { visitor } from '../../test/prospects';
import { exportSubscribers } from './exportSubscribers';

async function codeFor(sessionInfo: string) {
  const { FIREBASE_AUTH_EMULATOR_HOST: host } = process.env;
  const response = await fetch(
    `http://${host}/emulator/v1/projects/demo-telecom/verificationCodes`,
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

test('the export lists those who agree now, with the time of their consent', async () => {
  await set('011 15 5555-0101', true, 1000);
  await set('+54 9 11 5555-0101', true, 2000);
  for (const phone of ['1155550102', '1155550103']) {
    await set(phone, true, 3000);
    await set(phone, false, 4000);
  }
  await set('1155550103', true, 5000);

  const output = new PassThrough();
  await exportSubscribers(output);
  expect((await text(output.end())).split('\n')).toEqual([
    'phone,consent_at',
    '1155550101,1970-01-01T00:00:01.000Z',
    '1155550103,1970-01-01T00:00:05.000Z',
    '',
  ]);
});

test('a number that has used up its opt-ins can still leave, and its consent stays on record', async () => {
  const phone = '1155550104';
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
  const phone = '1155550105';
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

test('what 1.0.0 took with no proof is kept, and exported apart', async () => {
  const phone = '1155550106';
  await firestore()
    .doc(offerSubscriptions().doc(phone).path)
    .set({ phone, optedIn: true, atMs: 0, consentAtMs: 0 });
  const phones = async unproven =>
    (await rowsWritten(output => exportSubscribers(output, { unproven }))).map(
      row => row.phone,
    );
  expect(await phones(false)).not.toContain(phone);
  expect(await phones(true)).toEqual([phone]);
});
