import { users } from '@domain/account/collections';
import { HOUR_MS } from '@domain/time';
import { firestore } from '../functions/src/core/admin';
import { PASSWORD, seedCustomer } from '../test/customers';
import { send } from '../test/sharing';
import { expectDataLeft, transfer } from '../test/browser/sharing';
import {
  button,
  expect,
  expectAccessible,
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

const CONFIRM = "Confirm it's you";

async function confirmByPassword(page) {
  await expect(text(page, CONFIRM)).toBeVisible();
  await button(page, 'Use my password').click();
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
}

test('after 30 idle minutes on any screen, open or closed, a sensitive one confirms first and then goes on', async ({
  page,
}) => {
  await page.clock.install();
  await signIn(page, await seedCustomer());
  await page.clock.fastForward('31:00');
  await expectDataLeft(page, 15);
  await tab(page, 'Bills').click();
  await expect(text(page, CONFIRM)).toBeVisible();
  await expect(text(page, 'No bills yet')).toHaveCount(0);
  await expectAccessible(page);
  await button(page, 'Not now').click();
  await expectDataLeft(page, 15);

  await tab(page, 'Menu').click();
  await button(page, 'Settings').click();
  await confirmByPassword(page);
  await button(page, /^Delete account/).click();
  await button(page, 'Delete my account').click();
  await page.clock.fastForward('29:00');
  await expect(button(page, 'Yes, delete it')).toBeVisible();
  await page.clock.fastForward('01:10');
  await expect(button(page, 'Yes, delete it')).toHaveCount(0);
  await confirmByPassword(page);
  await expect(button(page, 'Yes, delete it')).toBeVisible();

  const closedAtMs = await page.evaluate(() => Date.now());
  await page.goto('about:blank');
  await page.clock.setSystemTime(closedAtMs + 72 * HOUR_MS);
  await page.goto('/');
  await expectDataLeft(page, 15);
  await page.clock.setSystemTime(closedAtMs);
  await tab(page, 'Bills').click();
  await expect(text(page, CONFIRM)).toBeVisible();
});

test('a new password signs the other devices out, and "Sign out everywhere" signs out all', async ({
  page,
  newDevice,
}) => {
  const [lucia, tomas] = await Promise.all([seedCustomer(), seedCustomer()]);
  const other = await newDevice();
  await Promise.all([signIn(page, lucia), signIn(other, lucia)]);

  await tab(page, 'Menu').click();
  await button(page, 'Settings').click();
  await button(page, /^Password/).click();
  await field(page, 'New password').fill(PASSWORD);
  await button(page, 'Save password').click();
  await expect(text(page, 'Your password is saved')).toBeVisible();
  await expectSignInForm(other);
  await send(tomas, lucia);
  await tab(page, 'Home').click();
  await expectDataLeft(page, 16);

  await signIn(other, lucia);
  await tab(page, 'Menu').click();
  await button(page, /^Sign out everywhere/).click();
  await button(page, 'Yes, sign out everywhere').click();
  await Promise.all([page, other].map(expectSignInForm));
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
  await expect(banner).toBeVisible({ timeout: 10_000 });
  await send(tomas, lucia);
  await expectDataLeft(page, 15);
  await context.unrouteAll();
  await hurryUntil(page, () => banner.isHidden());
  await expectDataLeft(page, 16);
});
