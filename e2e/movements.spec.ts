import { DAY_MS, dayOf } from '@domain/time';
import {
  button,
  expect,
  expectAccessible,
  signIn,
  tab,
  test,
  text,
} from '../test/browser/app';
import { expectDataLeft, shown } from '../test/browser/sharing';
import { seedCustomer } from '../test/customers';
import documents from '../test/format1/documents.json';
import { GB } from '../test/lines';
import { send } from '../test/sharing';
import { reportUsage } from '../test/usage';

test('Movements says where the data went and why some is owed, offline too', async ({
  page,
  context,
}) => {
  const [lucia, tomas] = await Promise.all([
    seedCustomer({ products: [{ gb: 6 }] }),
    seedCustomer(),
  ]);
  await send(lucia, tomas, { gb: 5 });
  await reportUsage(
    lucia.number,
    { day: dayOf(Date.now() - DAY_MS), dataMB: 3 * GB },
    Date.now(),
  );
  await signIn(page, lucia);
  await expect(text(page, 'You owe 2 GB')).toBeVisible();
  await tab(page, 'Share').click();
  await button(page, /^Movements/).click();
  for (const row of [shown(tomas), '−5 GB', '−3 GB', '+2 GB', 'Yesterday']) {
    await expect(text(page, row)).toBeVisible();
  }
  await expectAccessible(page);

  await button(page, 'Back').click();
  await context.setOffline(true);
  await button(page, /^Movements/).click();
  await expect(text(page, '−5 GB')).toBeVisible();
  await expect(text(page, 'Offline · last updated')).toBeVisible();
});

test('a prepaid plan that could not renew is offered on Home, for the days left', async ({
  page,
}) => {
  const nowMs = Date.now() - 25 * DAY_MS;
  const tomas = await seedCustomer({
    nowMs,
    products: [{ type: 'mobile_prepaid', balanceCents: 1_700_000 }],
  });
  await signIn(page, tomas);
  await expect(text(page, 'Not renewed')).toBeVisible();
  await button(page, /^Renew/).click();
  await button(page, /^Renew.*ARS/).click();
  await tab(page, 'Home').click();
  await expect(text(page, /^Renews on/)).toBeVisible();
});

test("a device's copy from release 1.0.0 opens with no backend", async ({
  page,
}) => {
  const lucia = await seedCustomer();
  await signIn(page, lucia);
  await expectDataLeft(page, 15);
  await page.route(
    url => url.origin !== process.env.WEB_URL,
    () => {},
  );
  await page.clock.setFixedTime(new Date('2027-01-05T12:10:00-03:00'));
  const copy = {
    data: [documents['users/lucia/products/1155550101']],
    updatedAtMs: 1,
  };
  await page.addInitScript(
    ([key, value]) => localStorage.setItem(key, value),
    [
      `app/v1/copy/${lucia.uid}/users/${lucia.uid}/products?{}`,
      JSON.stringify(copy),
    ],
  );
  await page.reload();
  await expectDataLeft(page, 12);
  await expect(text(page, 'asks you for 1 GB')).toBeVisible();
});
