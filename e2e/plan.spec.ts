import { cycleOn } from '@domain/line/cycle';
import { redemptions } from '@domain/plan/collections';
import { addDays } from '@domain/time';
import { MB_PER_GB } from '@domain/units';
import { sendGb } from '../functions/src/share';
import { seedBenefit, seedPackage } from '../test/catalogue';
import {
  editLine,
  newId,
  newNumber,
  readDoc,
  readLine,
  seedCustomer,
} from '../test/customers';
import { afterUsing } from '../test/lines';
import { seedUsageMonth } from '../test/usage';
import { typeCard } from '../test/browser/typeCard';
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

// Other tests add to the catalogue, and a list draws only the rows in view.
test.use({ viewport: { width: 390, height: 3000 } });

/** The row or card in which a text stands. */
const around = (page, content, levels = 1) =>
  text(page, content).locator(`xpath=ancestor::*[${levels}]`);

async function openFromMenu(page, name: string) {
  await tab(page, 'Menu').click();
  await button(page, name).click();
}

async function payByCard(page) {
  await typeCard(page);
  await button(page, /^Pay ARS/).click();
}

test('Plan & Usage tells shared from used, fits each product, and reads offline', async ({
  page,
  context,
}) => {
  const [customer, friend] = await Promise.all([
    seedCustomer({
      products: [
        {},
        { type: 'fibre', number: `F-${newNumber()}` },
        { type: 'landline' },
      ],
    }),
    seedCustomer(),
  ]);
  const send = (from, to, gb) =>
    sendGb.invoke(
      { id: newId(), line: from.number, to: to.number, gb },
      from.at(),
    );
  await send(customer, friend, 2);
  await editLine(customer.number, line => afterUsing(line, 3 * MB_PER_GB));
  await send(friend, customer, 1);
  await seedUsageMonth(customer, 2, { dataMB: 9 * MB_PER_GB, minutes: 340 });
  await signIn(page, customer);
  await button(page, /Plan 15 GB/).click();

  await expect(text(page, '11 GB left of 16 GB')).toBeVisible();
  await expect(around(page, /^Used$/).first()).toHaveText('Used3 GB');
  await expect(around(page, /^Shared$/)).toHaveText('Shared2 GB');
  await expect(around(page, 'Shared with you', 2)).toContainText('1 GBExpires');

  await page.getByRole('radio', { name: 'Fibre' }).click();
  await expect(around(page, /^Data$/).first()).toHaveText('DataNo limit');
  await expect(text(page, /^Minutes$/)).toHaveCount(0);
  await page.getByRole('radio').last().click();
  await expect(around(page, /^Minutes$/).first()).toHaveText('MinutesNo limit');
  await expect(text(page, /^Data$/)).toHaveCount(0);
  await tab(page, 'History').click();
  await expect(text(page, 'No usage yet')).toBeVisible();

  await page.getByRole('radio').first().click();
  const chart = page.getByRole('img', { name: /by month/ });
  await expect(chart).toHaveAccessibleName(/^Data used.*: 9\sGB/);
  await expectAccessible(page);

  await button(page, 'Back').click();
  await context.setOffline(true);
  await button(page, /Plan 15 GB/).click();
  await tab(page, 'History').click();
  await page.getByRole('radio', { name: 'Minutes' }).click();
  await expect(chart).toHaveAccessibleName(/^Minutes used.*: 340/);
  await expect(text(page, /Offline · last updated/)).toBeVisible();
});

test('a prepaid line that is short tops up, comes back to its package and is charged once', async ({
  page,
}) => {
  const [customer, pack, postpaidPack] = await Promise.all([
    seedCustomer({
      products: [{ type: 'mobile_prepaid', gb: 1, balanceCents: 60_000 }],
    }),
    seedPackage(),
    seedPackage({ lineTypes: ['mobile_postpaid'], priceCents: 100_000 }),
  ]);
  await signIn(page, customer);
  await button(page, 'Packages').click();
  await expect(around(page, pack.name)).toContainText(
    '3 GB for 7 daysARS 1,500',
  );
  await expect(text(page, postpaidPack.name)).toHaveCount(0);

  await button(page, `Activate ${pack.name}`).click();
  await expect(text(page, 'you need ARS 900 more')).toBeVisible();
  await button(page, 'Top up balance').click();
  await field(page, 'Amount in pesos').fill('5000');
  await button(page, 'Continue').click();
  await payByCard(page);
  await button(page, 'Back to the package').click();

  // The server gets the call, and its reply is lost.
  await page.route('**/activatePackage', async route => {
    await route.fetch();
    await route.abort();
  });
  await button(page, 'Activate for ARS 1,500').click();
  await expect(text(page, 'Package activated')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Close').click();
  await expect(around(page, 'Data left')).toContainText('4 GB');
  await expect(around(page, /^Balance$/)).toHaveText('BalanceARS 4,100');
});

test('a postpaid line buys a package through Payment', async ({
  page,
  context,
}) => {
  const [customer, pack] = await Promise.all([seedCustomer(), seedPackage()]);
  await signIn(page, customer);
  await button(page, 'Packages').click();
  const activate = button(page, `Activate ${pack.name}`);
  await activate.click();
  await payByCard(page);
  await expect(text(page, 'The package is active.')).toBeVisible();

  await button(page, 'Back').click();
  await expect(around(page, 'Data left')).toContainText('18 GB');
  await context.setOffline(true);
  await expect(activate).toBeDisabled();
  await expect(text(page, 'Connect to continue')).toBeVisible();
});

test('acceptance 4: activating the trial makes it active, with 0 months used and 10 GB more', async ({
  page,
}) => {
  const customer = await seedCustomer({
    products: [{ type: 'mobile_prepaid', gb: 2 }],
  });
  await signIn(page, customer);
  await openFromMenu(page, 'Free Trial');
  await expect(text(page, 'Eligible')).toBeVisible();
  await button(page, 'Activate free trial').click();

  await expect(text(page, /^Active$/)).toBeVisible();
  await expect(field(page, 'Months used: 0 of 3')).toBeVisible();
  expect((await readLine(customer.number)).trial).toMatchObject({
    status: 'active',
    monthsUsed: 0,
  });
  await tab(page, 'Home').click();
  await expect(field(page, 'Data: 12 GB left of 12 GB')).toBeVisible();
});

test('acceptance 5: a cycle start ends a trial with 2 months used, and Activate is hidden', async ({
  page,
}) => {
  const trial = { startedAtMs: 0, monthsUsed: 2, status: 'active' } as const;
  const customer = await seedCustomer({
    products: [{ type: 'mobile_prepaid', trial }],
  });
  await signIn(page, customer);
  await openFromMenu(page, 'Free Trial');
  await expect(text(page, 'Month 3 of 3')).toBeVisible();

  // Tests share the clock, so the line goes back one cycle and meets its renewal.
  await editLine(customer.number, line => ({
    ...line,
    cycle: cycleOn(addDays(line.cycle.startsOn, -1), line.cycle.anchorDay),
  }));
  await expect(text(page, /^Ended$/)).toBeVisible();
  await expect(button(page, /Activate/)).toHaveCount(0);
});

test('a benefit shows its code or is redeemed for one, unless it has expired', async ({
  page,
}) => {
  const [customer, coded, redeemable, expired] = await Promise.all([
    seedCustomer(),
    seedBenefit({ code: 'CINE2X1' }),
    seedBenefit(),
    seedBenefit({ validUntil: '2020-03-01' }),
  ]);
  await signIn(page, customer);
  await openFromMenu(page, 'Benefits');
  await expect(around(page, coded.title, 4)).toContainText('CINE2X1');

  await button(page, `Redeem: ${redeemable.title}`).click();
  await expect(text(page, 'Redeemed')).toBeVisible();
  await page.reload();
  const { code } = await readDoc(redemptions(customer.uid).doc(redeemable.id));
  await expect(text(page, code)).toBeVisible();

  await expect(around(page, expired.title)).toContainText(
    'Expired on 1 Mar 2020',
  );
  await expect(button(page, `Redeem: ${expired.title}`)).toHaveCount(0);
});
