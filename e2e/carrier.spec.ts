import { nameKeysOf } from '@domain/desk/nameKeys';
import { times, writeAll } from '../bench/emulator';
import { saveSetting } from '../functions/src/carrier/carrierSettings';
import { createApiKey } from '../functions/src/link/apiKeys';
import { removeWebhook } from '../functions/src/link/webhook';
import { functionUrl } from '../scripts/lib/functionUrl';
import { seedAgent } from '../test/agents';
import {
  button,
  expect,
  field,
  signIn,
  tab,
  test,
  text,
} from '../test/browser/app';
import { DESKTOP, signInToConsole } from '../test/browser/console';
import { expectDataLeft, shown, transfer } from '../test/browser/sharing';
import { seedPackage } from '../test/catalogue';
import { newId, seedCustomer } from '../test/customers';
import { startReceiver } from '../test/receiver';
import { send } from '../test/sharing';
import { openCaseAs } from '../test/support';

test('a gift and a package read "activating" until the carrier answers, and its usage moves the ring', async ({
  page,
}) => {
  const [lucia, tomas, pack] = await Promise.all([
    seedCustomer({
      products: [{ type: 'mobile_prepaid', balanceCents: 500_000 }],
    }),
    seedCustomer(),
    seedPackage(),
  ]);
  const receiver = await startReceiver();
  let release;
  const hold = () => {
    const held = new Promise(resolve => (release = () => resolve(204)));
    receiver.answer = () => held;
  };
  try {
    await signIn(page, lucia);
    hold();
    await transfer(page, 'Send', tomas, 2);
    await expect(text(page, 'Activating on the network')).toBeVisible();
    release();
    await expect(text(page, 'Ready to use')).toBeVisible();

    hold();
    await page.goto(`/menu/packages?packageId=${pack.id}`);
    await button(page, /^Activate for/).click();
    await expect(text(page, "We're activating it")).toBeVisible();
    release();
    await expect(text(page, "We're activating it")).toHaveCount(0);
    expect(receiver.taken.map(({ type }) => type).sort()).toEqual([
      'line.gift_received',
      'line.gift_sent',
      'line.package',
    ]);
  } finally {
    await removeWebhook();
    receiver.stop();
  }

  await page.goto('/home');
  const { key } = await createApiKey(newId(), Date.now());
  const post = (body: string) =>
    fetch(functionUrl('carrier/v1/usage'), {
      method: 'POST',
      headers: {
        authorization: `Bearer ${key}`,
        'content-type': 'application/json',
      },
      body,
    });
  const now = new Date().toISOString();
  await post(
    JSON.stringify({
      records: [
        {
          id: 'a',
          number: lucia.number,
          from: now,
          to: now,
          dataBytes: 2 ** 32,
        },
      ],
    }),
  );
  await expectDataLeft(page, 12);
  for (const body of [
    '{"records": [',
    `{"records":${'['.repeat(1e5)}${']'.repeat(1e5)}}`,
  ]) {
    const response = await post(body);
    expect([response.status, response.headers.get('content-type')]).toEqual([
      400,
      'application/problem+json',
    ]);
  }
});

test('a switch reaches an open app', async ({ page }) => {
  await signIn(page, await seedCustomer());
  await tab(page, 'Share').click();
  try {
    await saveSetting('sharing.enabled', false);
    await expect(
      text(page, 'Share GB is paused for all customers'),
    ).toBeVisible();
    await expect(button(page, 'Continue')).toHaveCount(0);
  } finally {
    await saveSetting('sharing.enabled', true);
  }
  await expect(button(page, 'Continue')).toBeVisible();
});

test('among 200 cases and 10,000 customers, an agent with a number sees where the gigas went in 2 clicks', async ({
  newDevice,
}) => {
  const [lucia, other, agent] = await Promise.all([
    seedCustomer(),
    seedCustomer(),
    seedAgent(),
  ]);
  await send(lucia, other, { gb: 9 });
  const { supportCase } = await openCaseAs(other);
  const name = 'Lucía Fernández';
  await writeAll([
    ...times(10_000, n => [
      `users/crowd${n}`,
      { name, nameKeys: nameKeysOf(name), dni: `${10_000_000 + n}` },
    ]),
    ...times(200, n => [
      `users/crowd${n}/cases/${supportCase.id}`,
      { ...supportCase, uid: `crowd${n}` },
    ]),
  ]);

  const desk = await newDevice(DESKTOP);
  await signInToConsole(desk, agent);
  await field(desk, 'Find a customer').click();
  await desk.keyboard.type(`0${shown(lucia)}`);
  await button(desk, 'Search').click();
  await expect(text(desk, '−9 GB')).toBeInViewport();
  await expect(text(desk, shown(other))).toBeInViewport();

  await field(desk, 'Find a customer').fill('lucia fernandez');
  await desk.keyboard.press('Enter');
  await expect(text(desk, 'There are more.')).toBeAttached();
});
