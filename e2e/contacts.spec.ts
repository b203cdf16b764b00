import type { Page } from '@playwright/test';
import { HOUR_MS } from '@domain/time';
import { readContactNames, seedContacts } from '../test/contacts';
import { seedCustomer } from '../test/customers';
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

const row = (page: Page, name: string) =>
  button(page, new RegExp(`^${name} \\d`));

/** By exactly the same amount after each page load, which the order of edits depends on. */
const skewClock = (page: Page, byMs: number) =>
  page.addInitScript(skewMs => {
    const { now } = Date;
    Date.now = () => now() + skewMs;
  }, byMs);

async function openContacts(page: Page, customer) {
  await signIn(page, customer);
  await tab(page, 'Menu').click();
  await button(page, 'Cloud Contacts').click();
}

async function edit(page: Page, name: string) {
  await row(page, name).click();
  await button(page, 'Edit or delete').click();
}

async function save(page: Page, name: string, phone?: string) {
  await field(page, 'Name').fill(name);
  if (phone) {
    await field(page, 'Phone number').fill(phone);
  }
  await button(page, 'Save contact').click();
  await expect(row(page, name)).toBeVisible();
}

test('acceptance 7: a contact added on one device appears on another', async ({
  page,
  newDevice,
}) => {
  const customer = await seedCustomer();
  await openContacts(page, customer);
  await button(page, 'Add your first contact').click();
  await field(page, 'Phone number').fill('123');
  await button(page, 'Save contact').click();
  await expect(page.getByRole('alert')).toHaveText([
    /Type a name/,
    /isn't valid/,
  ]);
  await save(page, 'Mamá', '0351 15 555-0103');

  const other = await newDevice();
  await openContacts(other, customer);
  await expect(row(other, 'Mamá')).toContainText('351 555-0103');

  await button(page, 'Add contact').click();
  await save(page, 'Tomás', '11 5555-0142');
  await expect(text(other, '2 contacts')).toBeVisible();
  await field(other, 'Search by name or number').fill('MAMA');
  await expect(text(other, '1 contact')).toBeVisible();
  await row(other, 'Mamá').click();
  await expectAccessible(other);
  await button(other, 'Send GB').click();
  await expect(other.getByPlaceholder('Area code and number')).toHaveValue(
    '351 555-0103',
  );
});

test("offline edits outlive a restart, and the newest wins whatever a phone's clock says", async ({
  page: slow,
  newDevice,
}) => {
  const customer = await seedCustomer();
  await seedContacts(customer.uid, [
    { name: 'Ana' },
    { name: 'Beto' },
    { name: 'Caro' },
  ]);
  const fast = await newDevice();
  await skewClock(slow, -HOUR_MS);
  await skewClock(fast, HOUR_MS);
  await Promise.all([
    openContacts(slow, customer),
    openContacts(fast, customer),
  ]);
  await expect(text(slow, '3 contacts')).toBeVisible();

  await slow.context().setOffline(true);
  await button(slow, 'Add contact').click();
  await save(slow, 'Dani', '15-5555-0142');
  await edit(slow, 'Beto');
  await save(slow, 'Beto earlier');
  await edit(slow, 'Caro');
  await save(slow, 'Caro earlier');

  await edit(fast, 'Ana');
  await save(fast, 'Ana earlier');
  await edit(fast, 'Beto');
  await save(fast, 'Beto later');
  await edit(fast, 'Caro');
  await button(fast, 'Delete contact').click();
  await button(fast, 'Delete').click();
  await expect
    .poll(() => readContactNames(customer.uid))
    .toEqual(['Ana earlier', 'Beto later']);

  await edit(slow, 'Ana');
  await save(slow, 'Ana later');

  const address = slow.url();
  await slow.goto('about:blank');
  await slow.context().setOffline(false);
  await slow.goto(address);

  const names = ['Ana later', 'Beto later', 'Dani'];
  await expect.poll(() => readContactNames(customer.uid)).toEqual(names);
  for (const device of [slow, fast]) {
    await expect(row(device, '\\D+')).toContainText(names);
    await expect(text(device, '3 contacts')).toBeVisible();
    await expect(text(device, 'Unsent')).toHaveCount(0);
  }
});

test("two tabs that edit offline keep each other's edits", async ({
  page,
  context,
}) => {
  const customer = await seedCustomer();
  await openContacts(page, customer);
  const second = await context.newPage();
  await second.goto(page.url());
  await expect(button(second, 'Add your first contact')).toBeVisible();

  await context.setOffline(true);
  await button(page, 'Add contact').click();
  await save(page, 'Ana', '11 5555-0142');
  await button(second, 'Add contact').click();
  await save(second, 'Beto', '11 5555-0143');
  await Promise.all([page.close(), second.close()]);

  await context.setOffline(false);
  await (await context.newPage()).goto('/');
  await expect
    .poll(() => readContactNames(customer.uid))
    .toEqual(['Ana', 'Beto']);
});

test('a name changed offline and a number corrected elsewhere both stay', async ({
  page,
  newDevice,
}) => {
  const customer = await seedCustomer();
  await seedContacts(customer.uid, [{ name: 'Ana' }]);
  const other = await newDevice();
  await Promise.all([page, other].map(one => openContacts(one, customer)));
  await edit(page, 'Ana');
  await page.context().setOffline(true);
  await edit(other, 'Ana');
  await save(other, 'Ana', '351 555-0103');
  await save(page, 'Anita');

  await page.context().setOffline(false);
  for (const device of [page, other]) {
    await expect(row(device, 'Anita')).toContainText('351 555-0103');
  }
});
