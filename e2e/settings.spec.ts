import type { Page } from '@playwright/test';
import { askAssistant } from '../functions/src';
import { seedContacts } from '../test/contacts';
import { newId, seedCustomer } from '../test/customers';
import {
  button,
  expect,
  field,
  signIn,
  tab,
  test,
  text,
} from '../test/browser/app';

const storedText = (page: Page) =>
  page.evaluate(() => JSON.stringify(localStorage));

test('settings outlive a restart, and signing out asks before losing an edit', async ({
  page,
}) => {
  await signIn(page, await seedCustomer());
  await tab(page, 'Menu').click();
  await button(page, 'Settings').click();
  await button(page, 'Send a test notification').click();
  await expect(text(page, /^Test notification/)).toBeVisible();
  await page.getByRole('switch', { name: 'Notifications' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'Español' }).click();

  await page.reload();
  await expect(page.getByRole('radio', { name: 'Oscuro' })).toBeChecked();
  await expect(page.getByRole('switch')).not.toBeChecked();

  await page.context().setOffline(true);
  await button(page, 'Volver').click();
  await button(page, 'Contactos').click();
  await button(page, 'Agregar contacto').click();
  await field(page, 'Nombre').fill('Tomás');
  await field(page, 'Teléfono').fill('11 5555-0142');
  await button(page, 'Guardar contacto').click();
  await expect(text(page, 'Sin enviar')).toBeVisible();
  await tab(page, 'Menú').click();
  await button(page, 'Cerrar sesión').click();
  await expect(text(page, '1 cambio de contactos sin enviar')).toBeVisible();
  await button(page, 'Cerrar sesión igual').click();

  await expect(button(page, 'Soy cliente')).toBeVisible();
  expect(await storedText(page)).not.toMatch(/Tomás|Lucía/);
});

test('deleting the account wipes this device, signs out another, and allows a fresh start', async ({
  page,
  newDevice,
}) => {
  const customer = await seedCustomer();
  await seedContacts(customer.uid, [{ name: 'Mamá' }]);
  await askAssistant.invoke(
    { id: newId(), chatId: newId(), line: customer.number, text: 'My usage' },
    customer.at(),
  );
  const other = await newDevice();
  await Promise.all([signIn(page, customer), signIn(other, customer)]);

  await tab(page, 'Menu').click();
  await button(page, 'Settings').click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await button(page, /^Delete account/).click();
  await page.route('**/requestAccountDeletion', route => route.abort(), {
    times: 1,
  });
  await button(page, 'Delete my account').click();
  await expect(text(page, 'phone service and any debt go on')).toBeVisible();
  await button(page, 'Yes, delete it').click();
  await expect(page.getByRole('alert')).toContainText('try again');

  // This time the request arrives, and its reply is lost.
  await page.route('**/requestAccountDeletion', async route => {
    await route.fetch();
    await button(page, "I'm a customer").waitFor();
    await route.abort();
  });
  await button(page, 'Delete my account').click();
  await button(page, 'Yes, delete it').click();
  await expect(text(page, 'Your app account is deleted')).toBeVisible();
  expect(await storedText(page)).not.toMatch(
    new RegExp(`Mamá|dark|${customer.uid}`),
  );
  await expect(field(other, 'DNI or mobile number')).toBeVisible();

  await button(page, "I'm a customer").click();
  await field(page, 'DNI or mobile number').fill(customer.dni);
  await button(page, 'Text me a code').click();
  await field(page, '6-digit code').fill(
    await text(page, /Test code/).textContent(),
  );
  await tab(page, 'Menu').click();
  await button(page, 'Cloud Contacts').click();
  await expect(text(page, 'No contacts yet')).toBeVisible();
  await tab(page, 'Home').click();
  await button(page, 'Assistant').click();
  await expect(text(page, 'How can I help?')).toBeVisible();
});

test('a deletion whose reply is cut off says "deleted" once the network is back, and leaves no SIM order', async ({
  page,
  context,
}) => {
  await signIn(page, await seedCustomer());
  const order = JSON.stringify({
    orders: [],
    unconfirmedId: 'K7M2Q9XD4T6B8RWC',
  });
  await page.evaluate(
    value => localStorage.setItem('app/v1/device/simOrders', value),
    order,
  );
  await page.goto('/menu/delete-account');
  await button(page, 'Delete my account').click();
  let arrived = false;
  await page.route(/requestAccountDeletion/, async route => {
    await context.route(/Listen/, listen => listen.abort());
    await page.evaluate(() => window.stop());
    await fetch(route.request().url(), {
      method: 'POST',
      headers: route.request().headers(),
      body: route.request().postData(),
    });
    await route.abort().catch(() => {});
    arrived = true;
  });
  await button(page, 'Yes, delete it').click();
  await expect(text(page, "We couldn't connect")).toBeVisible();

  await expect.poll(() => arrived).toBe(true);
  await page.goto('about:blank');
  await context.unrouteAll();
  await page.goto('/');
  await expect(text(page, 'Your app account is deleted')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    'K7M2',
  );
});
