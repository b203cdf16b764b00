import { users } from '@domain/account/collections';
import { HOUR_MS, MINUTE_MS } from '@domain/time';
import { firestore } from '../functions/src/core/admin';
import { seedCustomer } from '../test/customers';
import { send } from '../test/sharing';
import { expectDataLeft, transfer } from '../test/browser/sharing';
import {
  button,
  expect,
  field,
  signIn,
  tab,
  test,
  text,
} from '../test/browser/app';

const BACKEND = (url: URL) => url.origin !== process.env.WEB_URL;

const expectSignInForm = page =>
  expect(field(page, 'DNI or mobile number')).toBeVisible();

/**
 * Firestore retries a dropped connection for a random 15 to 45 seconds before it
 * reports the loss, and then backs off for up to a minute. This skips those waits.
 */
const hurryUntil = (page, hasHappened: () => Promise<boolean>) =>
  expect
    .poll(() => page.clock.fastForward('00:10').then(hasHappened))
    .toBe(true);

test('a warm start shows Home against a backend that hangs', async ({
  page,
}) => {
  await signIn(page, await seedCustomer());
  await expectDataLeft(page, 15);

  await page.route(BACKEND, () => {});
  await page.reload();
  await expectDataLeft(page, 15);
  await expect(text(page, 'Lucía')).toBeVisible();
  await expect(text(page, 'last updated')).toBeVisible();
});

test('after sign-out the device holds nothing of the customer', async ({
  page,
}) => {
  const [lucia, tomas] = await Promise.all([
    seedCustomer(),
    seedCustomer({ name: 'Tomás Ferro', products: [{ gb: 3 }] }),
  ]);
  await signIn(page, lucia);
  await transfer(page, 'Send', tomas, 1);
  await tab(page, 'Menu').click();
  await button(page, 'Sign out').click();
  await expect(button(page, "I'm a customer")).toBeVisible();

  const traces = [lucia.uid, lucia.dni, lucia.number, tomas.number, 'Lucía'];
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(new RegExp(traces.join('|')));
  await page.goBack();
  await expect(text(page, /Lucía|You sent/)).toHaveCount(0);
  await signIn(page, tomas);
  await expectDataLeft(page, 4);
});

test('30 idle minutes end the session on a sensitive screen, open or closed, and not on Home', async ({
  page,
}) => {
  const customer = await seedCustomer();
  await page.clock.install();
  await signIn(page, customer);
  await page.clock.fastForward('31:00');
  await tab(page, 'Bills').click();
  await page.clock.fastForward('20:00');
  await expect(text(page, 'No bills yet')).toBeVisible();
  await page.clock.fastForward('10:10');
  await expectSignInForm(page);

  await signIn(page, customer);
  await tab(page, 'Bills').click();
  await expect(text(page, 'No bills yet')).toBeVisible();
  const closedAtMs = await page.evaluate(() => Date.now());
  await page.goto('about:blank');
  await page.clock.setSystemTime(closedAtMs + 31 * MINUTE_MS);
  await page.goto('/');
  await expectSignInForm(page);
});

test('permission-denied signs the customer out', async ({ page }) => {
  const customer = await seedCustomer();
  await signIn(page, customer);
  await firestore()
    .doc(users().doc(customer.uid).path)
    .update({ sessionsFromMs: Date.now() + HOUR_MS });
  await expectSignInForm(page);
});

test('the app survives a damaged stored copy, and a backend that stops and comes back', async ({
  page,
  context,
}) => {
  const [lucia, tomas] = await Promise.all([seedCustomer(), seedCustomer()]);
  await page.clock.install();
  await signIn(page, lucia);
  await expectDataLeft(page, 15);

  for (const damage of [
    '{"data":[{"num',
    '{"data":[{"parts":7}],"updatedAtMs":1}',
  ]) {
    await page.evaluate(content => {
      Object.keys(localStorage)
        .filter(key => key.includes('v1/') && !key.endsWith('session'))
        .forEach(key => localStorage.setItem(key, content));
    }, damage);
    await page.reload();
    await expectDataLeft(page, 15);
  }

  const banner = text(page, 'Connecting… · last updated');
  await context.route(BACKEND, route => route.abort('connectionrefused'));
  await page.evaluate(() => window.stop());
  await hurryUntil(page, () => banner.isVisible());
  await send(tomas, lucia);
  await expectDataLeft(page, 15);
  await context.unrouteAll();
  await hurryUntil(page, () => banner.isHidden());
  await expectDataLeft(page, 16);
});
