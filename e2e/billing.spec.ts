import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { payments } from '@domain/billing/collections';
import { CARDS, readCharge, seedBill } from '../test/bills';
import { readAll, readLine, seedCustomer } from '../test/customers';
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
import { typeCard } from '../test/browser/typeCard';

const PAY_CALL = '**/southamerica-east1/pay';
const CHECK_CALL = '**/checkPayment';

const choice = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true });

test('acceptance 2: a bill is paid by card in two taps, and reads paid', async ({
  page,
}) => {
  const customer = await seedCustomer();
  const bill = await seedBill(customer);
  await signIn(page, customer);

  await button(page, 'Pay').click();
  await typeCard(page, CARDS.succeeds);
  await button(page, 'Pay ARS 18,450').click();
  await expect(text(page, 'Payment succeeded')).toBeVisible();
  await expect(text(page, 'Visa ending in 4242')).toBeVisible();

  const stored = await page.context().storageState({ indexedDB: true });
  expect(JSON.stringify([stored, page.url()])).not.toMatch(
    /4242 ?4242 ?4242|"737\\*"|cvv\\*"/,
  );

  await tab(page, 'Bills').click();
  await button(page, 'Payment history').click();
  await button(page, /Succeeded$/).click();
  await expect(text(page, bill.id)).toBeVisible();
  await button(page, 'Done').click();
  await button(page, /18,450 Paid$/).click();
  await expect(text(page, '3,202.07')).toBeVisible();

  const [download, link] = await Promise.all([
    page.waitForEvent('download'),
    page.waitForRequest(/billPdf\?/),
    button(page, 'Download PDF').click(),
  ]);
  expect(download.suggestedFilename()).toBe(`factura-${bill.id}.pdf`);
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF/);
  expect((await page.request.get(`${link.url()}x`)).status()).toBe(403);
});

test('acceptance 3: only a postpaid line is offered the next bill', async ({
  page,
}) => {
  const customer = await seedCustomer({
    products: [{}, { type: 'mobile_prepaid' }],
  });
  await signIn(page, customer);

  await button(page, 'Top up').click();
  await choice(page, 'ARS 2,000').click();
  await button(page, 'Continue').click();
  await choice(page, 'Charge to next bill').click();
  await button(page, 'Charge ARS 2,000 to my bill').click();
  await button(page, 'Done').click();

  await expect(text(page, 'Hello,')).toBeVisible();
  await page.getByRole('radio', { checked: false }).click();
  await button(page, 'Top up this line').click();
  await field(page, 'Amount in pesos').fill('99');
  await button(page, 'Continue').click();
  await expect(text(page, /must be between/)).toBeVisible();
  await field(page, 'Amount in pesos').fill('$ 1.000,50');
  await button(page, 'Continue').click();
  await choice(page, 'Wallet').click();
  await expect(text(page, /next bill/i)).toHaveCount(0);

  await page.route(CHECK_CALL, route => route.abort());
  await button(page, 'Pay ARS 1,000.50').click();
  await button(page, 'Done').click();
  await expect(text(page, /payment awaits confirmation/)).toBeVisible();
  await page.unroute(CHECK_CALL);
  await expect(text(page, /^ARS\s1,000.50$/)).toBeVisible();
  const lines = await Promise.all(customer.numbers.map(readLine));
  expect(lines.map(line => line.balanceCents)).toEqual([200_000, 100_050]);
});

test('acceptance 8: offline, Home and Bills show what was stored and nothing can be paid, in any time zone', async ({
  newDevice,
}) => {
  const customer = await seedCustomer();
  await seedBill(customer, { dueOn: '2020-03-15' });

  for (const timezoneId of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
    const page = await newDevice({ timezoneId });
    await signIn(page, customer);
    await expect(button(page, 'Pay')).toBeEnabled();
    await page.context().setOffline(true);

    await expect(text(page, /Offline · last updated/)).toBeVisible();
    await expect(page.getByLabel('Data: 15 GB left of 15 GB')).toBeVisible();
    await expect(text(page, 'Was due 15 Mar 2020')).toBeVisible();
    for (const name of ['Pay', 'Pay bill', 'Top up', 'Packages', 'Share GB']) {
      await expect(button(page, name)).toBeDisabled();
    }

    await tab(page, 'Bills').click();
    await button(page, /18,450 Overdue$/).click();
    await expect(button(page, 'Download PDF')).toBeDisabled();
    await expect(button(page, 'Pay')).toBeDisabled();
  }
});

test('a decline keeps the form, and a lost reply still ends in one charge', async ({
  page,
}) => {
  const customer = await seedCustomer();
  await seedBill(customer);
  await signIn(page, customer);
  await button(page, 'Pay bill').click();
  await typeCard(page, CARDS.noFunds);
  await button(page, 'Pay ARS 18,450').click();
  await expect(text(page, /aren't enough funds/)).toBeVisible();
  await expectAccessible(page);

  await page.route(PAY_CALL, async route => {
    await route.fetch();
    await route.abort();
  });
  await field(page, 'Card number').fill(CARDS.debit);
  await button(page, 'Pay ARS 18,450').click();
  await expect(text(page, 'Payment succeeded')).toBeVisible();

  const made = await readAll(payments(customer.uid));
  const atGateway = await Promise.all(made.map(({ id }) => readCharge(id)));
  expect(atGateway.map(({ state }) => state).sort()).toEqual([
    'captured',
    'insufficient_funds',
  ]);
});

test('after a time-out and a restart, the bill reads pending until the gateway is asked', async ({
  page,
}) => {
  const customer = await seedCustomer();
  await seedBill(customer);
  await signIn(page, customer);
  await page.route(CHECK_CALL, route => route.abort());
  const reachedServer = new Promise(resolve =>
    page.route(PAY_CALL, route => route.fetch().then(resolve)),
  );
  await button(page, 'Pay').click();
  await typeCard(page, CARDS.lateSuccess);
  await button(page, 'Pay ARS 18,450').click();
  await reachedServer;

  await page.goto('/');
  await expect(text(page, /^Pending$/)).toBeVisible();
  await expect(button(page, 'Pay')).toHaveCount(0);
  await button(page, 'View').click();
  await expect(text(page, 'Payment pending')).toBeVisible();

  await page.unroute(CHECK_CALL);
  await expect(text(page, 'Payment succeeded')).toBeVisible();
  await button(page, 'Done').click();
  await expect(text(page, /nothing to pay/)).toBeVisible();
  expect(await readAll(payments(customer.uid))).toHaveLength(1);
});
