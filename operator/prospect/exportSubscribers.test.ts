import { PassThrough } from 'node:stream';
import { text } from 'node:stream/consumers';
import { offerSubscriptions } from '@domain/prospect/collections';
import { firestore } from '../../functions/src/core/admin';
import { setOfferSubscription } from '../../functions/src/prospect';
import { seedCustomer } from '../../test/customers';
import { rowsWritten } from '../../test/operatorIo';
import { exportSubscribers } from './exportSubscribers';

test('the export lists those who agree now, with the time of their consent', async () => {
  const [stays, leaves, returns] = await Promise.all(
    ['1155550101', '1155550102', '1155550103'].map(number =>
      seedCustomer({ nowMs: 0, products: [{ number }] }),
    ),
  );
  const set = (by, optedIn, atMs, phone = by.number) =>
    setOfferSubscription.invoke({ phone, optedIn }, by.at(atMs));
  await set(stays, true, 1000, '011 15 5555-0101');
  await set(stays, true, 2000, '+54 9 11 5555-0101');
  for (const customer of [leaves, returns]) {
    await set(customer, true, 3000);
    await set(customer, false, 4000);
  }
  await set(returns, true, 5000);

  const output = new PassThrough();
  await exportSubscribers(output);
  expect((await text(output.end())).split('\n')).toEqual([
    'phone,consent_at',
    '1155550101,1970-01-01T00:00:01.000Z',
    '1155550103,1970-01-01T00:00:05.000Z',
    '',
  ]);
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
