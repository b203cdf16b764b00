import { users } from '@domain/account/collections';
import { redemptions } from '@domain/plan/collections';
import { startOfDayMs } from '@domain/time';
import { seedBenefit } from '../../../test/catalogue';
import { readAll, seedCustomer } from '../../../test/customers';
import { firestore } from '../core/admin';
import { redeemBenefit } from './redeemBenefit';

const redeem = (customer, { id }, atMs?) =>
  redeemBenefit.invoke({ benefitId: id }, customer.at(atMs));

test('each customer gets one code of their own, however often they ask', async () => {
  const [ana, beto, benefit] = await Promise.all([
    seedCustomer(),
    seedCustomer(),
    seedBenefit(),
  ]);
  const [betos, ...anas] = await Promise.all(
    [beto, ana, ana, ana].map(customer => redeem(customer, benefit)),
  );

  const [redemption, ...others] = await readAll(redemptions(ana.uid));
  expect(others).toEqual([]);
  expect(anas).toEqual(Array(3).fill({ ok: true, redemption }));
  expect(redemption.code).toMatch(/^\w{5}-\w{5}$/);
  expect(betos.redemption.code).not.toBe(redemption.code);
});

test('a benefit can be redeemed until its last day ends in Buenos Aires', async () => {
  const customer = await seedCustomer();
  const benefit = await seedBenefit({ validUntil: '2027-03-10' });
  const midnightMs = startOfDayMs('2027-03-11');

  expect((await redeem(customer, benefit, midnightMs)).reason).toBe(
    'benefit_expired',
  );
  expect(await readAll(redemptions(customer.uid))).toEqual([]);
  expect((await redeem(customer, benefit, midnightMs - 1)).ok).toBe(true);
});

test('a shared code, a withdrawn benefit or an ended session redeems nothing', async () => {
  const customer = await seedCustomer();
  const coded = await seedBenefit({ code: 'CINE2X1' });
  expect((await redeem(customer, coded)).reason).toBe('benefit_unavailable');
  expect((await redeem(customer, { id: 'gone' })).reason).toBe(
    'benefit_unavailable',
  );

  await firestore()
    .doc(users().doc(customer.uid).path)
    .update({ sessionsFromMs: customer.at().nowMs + 1 });
  expect((await redeem(customer, await seedBenefit())).reason).toBe(
    'not_signed_in',
  );
});
