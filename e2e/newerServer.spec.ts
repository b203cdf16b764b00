import { version } from '../package.json';
import { seedCustomer } from '../test/customers';
import { compose } from '../test/browser/sharing';
import {
  button,
  expect,
  expectAccessible,
  signIn,
  test,
  text,
} from '../test/browser/app';

test('a reason or status that the app does not know reads as a general sentence', async ({
  page,
}) => {
  const [lucia, tomas] = await Promise.all([seedCustomer(), seedCustomer()]);
  await signIn(page, lucia);
  await compose(page, 'Send', tomas, 1);

  const nextSend = handler => page.route('**/sendGb', handler, { times: 1 });
  await nextSend(route => {
    expect(route.request().postDataJSON().data.appVersion).toBe(version);
    return route.fulfill({ json: { result: { ok: false, reason: 'novel' } } });
  });
  await button(page, 'Send 1 GB').click();
  await expect(text(page, "It didn't go through.")).toBeVisible();

  await nextSend(async route => {
    const response = await route.fetch();
    const json = await response.json();
    json.result.transfer.status = 'novel';
    await route.fulfill({ response, json });
  });
  await page.route('**/settleCall', route => route.abort());
  await button(page, 'Send 1 GB').click();
  await expect(button(page, 'Done')).toBeVisible();
});

test('an app below the minimum version says to update, until the minimum is lowered', async ({
  page,
}) => {
  const lucia = await seedCustomer();
  await signIn(page, lucia);

  // Other tests share the settings, so only this device's copy is changed.
  const firestore = `http://${process.env.FIRESTORE_EMULATOR_HOST}/**`;
  await page.route(firestore, route => route.abort());
  await page.addInitScript(uid => {
    const copy = { data: { minAppVersion: '99.0.0' }, updatedAtMs: 0 };
    const key = `app/v1/copy/${uid}/carrier/settings`;
    localStorage.setItem(key, JSON.stringify(copy));
  }, lucia.uid);
  await page.reload();
  await expect(button(page, 'Update')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await expectAccessible(page);

  // While it is still cut off: once Firestore reconnects, the button goes by itself.
  await Promise.all([
    page.waitForEvent('load'),
    button(page, 'Update').click(),
  ]);
  await page.unroute(firestore);
  await page.reload();
  await expect(text(page, 'Hello,')).toBeVisible();
});
