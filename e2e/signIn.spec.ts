import { PASSWORD, seedCustomer } from '../test/customers';
import {
  button,
  expect,
  expectAccessible,
  field,
  test,
  text,
  typeShownCode,
} from '../test/browser/app';

const LOGIN = 'DNI or mobile number';

test('acceptance 1: DNI "1234" gets an inline error and sends no request', async ({
  page,
}) => {
  const requests: string[] = [];
  page.on('request', request => {
    if (['fetch', 'xhr'].includes(request.resourceType())) {
      requests.push(request.url());
    }
  });
  await page.goto('/');
  await button(page, "I'm a customer").click();
  await field(page, LOGIN).fill('1234');
  await button(page, 'Text me a code').click();

  await expect(page.getByRole('alert')).toContainText('7 or 8 digits');
  expect(requests).toEqual([]);
  await expectAccessible(page);
});

test('a wrong code is refused, and a resent one signs in', async ({ page }) => {
  const customer = await seedCustomer();
  await page.clock.install();
  await page.goto('/sign-in');
  await field(page, LOGIN).fill(`+54 9 ${customer.number}`);
  await button(page, 'Text me a code').click();
  await expect(button(page, /Resend code in \d+ s/)).toBeDisabled();

  await field(page, '6-digit code').fill('000000');
  await expect(page.getByRole('alert')).toContainText("That code isn't right");

  await page.clock.fastForward('00:31');
  await button(page, 'Resend code').click();
  await expect(button(page, /Resend code in/)).toBeVisible();
  await typeShownCode(page);
  await expect(text(page, 'Lucía')).toBeVisible();
});

test('a forgotten password is replaced after a code', async ({
  page,
  newDevice,
}) => {
  const customer = await seedCustomer();
  await page.goto('/sign-in');
  await field(page, LOGIN).fill(customer.dni);
  await button(page, 'Use my password').click();
  await button(page, 'Set or recover my password').click();
  await typeShownCode(page);

  await field(page, 'New password').fill('short');
  await button(page, 'Save password').click();
  await expect(page.getByRole('alert')).toContainText('at least 8');
  await field(page, 'New password').fill('a new secret');
  await button(page, 'Save password').click();
  await expect(text(page, 'Your password is saved')).toBeVisible();

  const other = await newDevice();
  await other.goto('/sign-in');
  await field(other, LOGIN).fill(customer.dni);
  await button(other, 'Use my password').click();
  await field(other, 'Password').fill(PASSWORD);
  await button(other, 'Sign in').click();
  await expect(other.getByRole('alert')).toContainText("password isn't right");
  await field(other, 'Password').fill('a new secret');
  await button(other, 'Sign in').click();
  await expect(text(other, 'Lucía')).toBeVisible();
});

test('an unreachable service says "try again" and keeps the form', async ({
  page,
}) => {
  const customer = await seedCustomer();
  await page.goto('/sign-in');
  await page.route('**/startSignIn', route => route.abort(), { times: 1 });
  await field(page, LOGIN).fill(customer.dni);
  await button(page, 'Text me a code').click();

  await expect(page.getByRole('alert')).toContainText('try again');
  await expect(field(page, LOGIN)).toHaveValue(customer.dni);
  await button(page, 'Text me a code').click();
  await expect(text(page, "code to the account holder's mobile")).toBeVisible();
});

test('a wrong password tells a customer with no mobile how to get a link', async ({
  page,
}) => {
  const customer = await seedCustomer({ products: [{ type: 'landline' }] });
  await page.goto('/sign-in');
  await field(page, LOGIN).fill(customer.dni);
  await button(page, 'Use my password').click();
  await field(page, 'Password').fill('not the one');
  await button(page, 'Sign in').click();

  await expect(page.getByRole('alert')).toContainText(/call .+ for a link/);
  await expect(button(page, 'Set or recover my password')).toHaveCount(0);
});
