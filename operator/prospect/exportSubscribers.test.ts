import { PassThrough } from 'node:stream';
import { text } from 'node:stream/consumers';
import { offerSubscriptions } from '@domain/prospect/collections';
import { prospectPolicy } from '@domain/prospect/policy';
import { setOfferSubscription } from '../../functions/src/prospect';
import { readDoc } from '../../test/customers';
import { visitor } from '../../test/prospects';
import { exportSubscribers } from './exportSubscribers';

const set = (phone, optedIn, atMs = 0) =>
  setOfferSubscription.invoke({ phone, optedIn }, visitor(atMs));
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
  });
});

test('unsubscribing an unknown number succeeds, and stores nothing', async () => {
  const phone = '1155550105';
  expect(await set(phone, false)).toEqual({ ok: true, phone, optedIn: false });
  expect(await stored(phone)).toBeUndefined();
});
