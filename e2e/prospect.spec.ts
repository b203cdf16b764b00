import type { Page } from '@playwright/test';
import { offerSubscriptions, simOrders } from '@domain/prospect/collections';
import { moveSimOrder } from '../functions/src/prospect';
import { seedAgent } from '../test/agents';
import { readAll, readDoc, seedCustomer } from '../test/customers';
import { orderInput, seedDevice } from '../test/prospects';
import { DESKTOP, signInToConsole } from '../test/browser/console';
import { expectUnclipped } from '../test/browser/layout';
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

const ordersOf = async ({ dni }) =>
  (await readAll(simOrders())).filter(order => order.dni === dni);

async function fillOrder(page: Page, order) {
  await page.goto('/');
  await button(page, "I'm not a customer yet").click();
  await button(page, 'Order SIM').click();
  await field(page, 'Full name').fill(order.fullName);
  await field(page, 'DNI').fill(order.dni);
  await field(page, 'Delivery address').fill(order.address);
  if (order.port) {
    await page.getByRole('switch', { name: 'Port my number' }).click();
    await field(page, 'Current number').fill(order.portNumber);
  }
}

/** The order reaches the server, and its reply never comes back. */
async function submitAndLoseReply(page: Page) {
  await page.route('**/orderSim', async route => {
    await route.fetch();
    await route.abort();
  });
  await button(page, 'Order my SIM').click();
  await expect(text(page, "We couldn't connect")).toBeVisible();
  await page.unrouteAll();
}

test('acceptance 12: porting with no donor carrier is refused, and makes no order', async ({
  page,
}) => {
  const order = orderInput();
  await fillOrder(page, order);
  await button(page, 'Order my SIM').click();

  await expect(text(page, 'type your current carrier')).toBeInViewport();
  expect(await ordersOf(order)).toEqual([]);
  await expectAccessible(page);
  await expectUnclipped(page);
});

test('an agent ships an order and then rejects its porting, and the prospect sees why', async ({
  page,
  newDevice,
}) => {
  const order = orderInput();
  order.fullName = `Ana Pérez ${order.dni}`;
  await fillOrder(page, order);
  await page.getByRole('radio', { name: 'Movistar' }).click();
  await button(page, 'Order my SIM').dblclick();
  const reference = await text(page, /^(\w{4}-){3}\w{4}$/).innerText();
  expect(await ordersOf(order)).toMatchObject([{ donorCarrier: 'Movistar' }]);

  const desk = await newDevice(DESKTOP);
  await signInToConsole(desk, await seedAgent());
  await tab(desk, 'SIM orders').click();
  const row = button(desk, new RegExp(order.fullName));
  await row.click();
  await expect(text(desk, order.address)).toBeVisible();
  await button(desk, 'Mark as Shipped').click();
  await expect(desk.getByRole('dialog')).toBeHidden();

  await button(page, 'Refresh').click();
  await expect(text(page, 'We sent your SIM')).toBeVisible();
  await expect(button(page, 'Cancel order')).toBeHidden();

  await row.click();
  await button(desk, 'Cancel order').click();
  await desk.getByRole('radio', { name: 'Debt' }).click();
  await button(desk, 'Yes, cancel it').click();
  await expect(row).toBeHidden();

  await desk.goto('/orders');
  await field(desk, 'Order reference').fill(reference.toLowerCase());
  await button(desk, 'Find').click();
  await expect(text(desk, 'reported a debt')).toBeVisible();
});

test('after a lost reply, sending again makes no second order', async ({
  page,
}) => {
  const order = orderInput({ port: false });
  await fillOrder(page, order);
  await submitAndLoseReply(page);
  await field(page, 'Delivery address').fill('Mitre 300, Bariloche');
  await button(page, 'Order my SIM').click();
  await expect(text(page, 'Your earlier order did arrive')).toBeVisible();

  await button(page, 'View').click();
  await button(page, 'Cancel order').click();
  await button(page, 'Yes, cancel it').click();
  await expect(text(page, 'You cancelled this order')).toBeVisible();
  expect(await ordersOf(order)).toMatchObject([{ status: 'cancelled' }]);
});

test('the device finds an order whose reply was lost before a restart', async ({
  page,
}) => {
  await fillOrder(page, orderInput({ port: false }));
  await submitAndLoseReply(page);
  await page.goto('/join');
  await button(page, /New line.*Received/).click();
  await expect(text(page, 'We have your order')).toBeVisible();
});

test('a corrected refusal clears, and Prospect Home shows a rejection that came meanwhile', async ({
  page,
}) => {
  const order = orderInput();
  const { number: ours } = await seedCustomer();
  await fillOrder(page, { ...order, address: 'San Martín', portNumber: ours });
  await page.getByRole('radio', { name: 'Claro' }).click();
  await button(page, 'Order my SIM').click();
  await expect(text(page, 'the number and the town')).toBeInViewport();
  await field(page, 'Delivery address').fill(order.address);
  await button(page, 'Order my SIM').click();
  await expect(text(page, 'already with us')).toBeVisible();
  await field(page, 'Current number').fill(order.portNumber);
  await expect(page.getByRole('alert')).toHaveCount(0);

  await button(page, 'Order my SIM').click();
  await expect(text(page, 'We have your order')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /Number porting.*Received/)).toBeVisible();
  const [{ id }] = await ordersOf(order);
  await moveSimOrder.invoke(
    { id, status: 'cancelled', cancelReason: 'debt' },
    (await seedAgent()).at(),
  );
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
  await expect(button(page, /Number porting.*Cancelled/)).toBeVisible();
});

test('Devices lists a phone, and its detail has specs and price', async ({
  page,
}) => {
  const { model } = await seedDevice({ id: 'in-a-browser' });
  await page.goto('/devices');
  await button(page, new RegExp(model)).click();

  await expect(text(page, 'Specs').locator('..')).toHaveText(
    /Screen6.5"Storage256 GBColourBlue/,
  );
  await expect(text(page, /ARS\s749,999/)).toBeVisible();
});

test('a customer subscribes to offers only by ticking the box, and leaves again', async ({
  page,
}) => {
  const customer = await seedCustomer();
  const stored = () => readDoc(offerSubscriptions().doc(customer.number));
  await signIn(page, customer);
  await tab(page, 'Menu').click();
  await button(page, 'Offers').click();
  await button(page, 'Subscribe').click();
  await expect(text(page, 'Tick the box')).toBeVisible();
  expect(await stored()).toBeUndefined();

  await page.getByRole('checkbox', { checked: false }).click();
  await button(page, 'Subscribe').click();
  await expect(text(page, "you'll get offers")).toBeVisible();
  const { optedIn, consentAtMs } = await stored();
  expect(optedIn).toBe(true);

  await button(page, 'Unsubscribe').click();
  await expect(text(page, "we won't send offers")).toBeVisible();
  expect(await stored()).toMatchObject({ optedIn: false, consentAtMs });
});
