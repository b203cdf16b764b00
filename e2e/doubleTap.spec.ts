import type { Locator, Page } from '@playwright/test';
import { payments } from '@domain/billing/collections';
import { seedBill } from '../test/bills';
import { seedPackage } from '../test/catalogue';
import { readAll, seedCustomer } from '../test/customers';
import { ask, heldGB, statusesOf } from '../test/sharing';
import { shown } from '../test/browser/sharing';
import {
  button,
  expect,
  field,
  signIn,
  tab,
  test,
  text,
} from '../test/browser/app';
import { typeCard } from '../test/browser/typeCard';

/**
 * Gives the function that taps a control twice, and expects one tap to reach
 * the app. The page's animation clock times the guard: it is moved by exactly
 * the gap, which a slow machine would stretch.
 */
async function doubleTapper(page: Page, gapMs: number) {
  const devTools = await page.context().newCDPSession(page);
  const setClockRate = (playbackRate: number) =>
    devTools.send('Animation.setPlaybackRate', { playbackRate });
  const reachedApp = await page.evaluateHandle(() => {
    const taps = [];
    const note = ({ target }) => taps.push(target.parentNode !== document.body);
    window.addEventListener('click', note, true);
    return taps;
  });

  return async (control: Locator) => {
    await control.click({ trial: true });
    const { x, y, width, height } = await control.boundingBox();
    await reachedApp.evaluate(taps => taps.splice(0));
    await setClockRate(0);
    await page.touchscreen.tap(x + width / 2, y + height / 2);
    await page.evaluate(
      ms => document.getAnimations().forEach(one => (one.currentTime += ms)),
      gapMs,
    );
    await page.waitForTimeout(gapMs);
    await page.touchscreen.tap(x + width / 2 + 5, y + height / 2 + 5);
    await expect.poll(() => reachedApp.jsonValue()).toEqual([true, false]);
    await setClockRate(1);
  };
}

const PHONES = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
];

for (const viewport of PHONES) {
  for (const gapMs of [150, 300]) {
    test(`two taps ${gapMs} ms apart do one thing, at ${viewport.width}×${viewport.height}`, async ({
      newDevice,
    }) => {
      test.slow();
      const [lucia, friend, ...askers] = await Promise.all([
        seedCustomer({
          products: [{}, { type: 'mobile_prepaid', balanceCents: 9_000_000 }],
        }),
        ...[1, 2, 3, 4].map(() => seedCustomer()),
      ]);
      await Promise.all([seedBill(lucia), seedPackage()]);
      for (const asker of askers) {
        await ask(asker, lucia, { atMs: Date.now() });
      }
      const page = await newDevice({ viewport, hasTouch: true });
      await signIn(page, lucia);
      const tapTwice = await doubleTapper(page, gapMs);
      const twice = (name: string | RegExp) =>
        tapTwice(button(page, name).first());
      const expectText = (content: string | RegExp) =>
        expect(text(page, content)).toBeVisible();

      await test.step('answer', async () => {
        await twice('Decline');
        await expect(tab(page, 'Share, 2 to answer')).toBeVisible();
        await twice('Review');
        await twice('Send 2 GB');
        await expectText('You accepted and sent 2 GB');
        await twice('Done');
        await tapTwice(tab(page, 'Share, 1 to answer'));
        await twice('Review');
        await twice('Decline');
        await expectText('You declined the request');
        await twice('Done');
        expect(await statusesOf(...askers)).toEqual([
          'declined',
          'accepted',
          'declined',
        ]);
      });

      await test.step('send', async () => {
        await field(page, 'Send to').fill(friend.number);
        await button(page, '1 GB more').dblclick();
        await page.mouse.wheel(0, 2000);
        await twice('Continue');
        await twice('Send 3 GB');
        await expectText('You sent 3 GB');
        expect(await heldGB(lucia, friend)).toEqual([10, 18]);
        await twice(/^Undo/);
        await expectText('You undid it');
        await twice('Done');
      });

      await test.step('request', async () => {
        await tapTwice(tab(page, 'Request'));
        await field(page, 'Request from').fill(friend.number);
        await twice('Continue');
        await twice('Request 1 GB');
        await twice('Cancel request');
        await expectText('Your request was cancelled');
        await twice('Done');
        expect((await statusesOf(friend)).sort()).toEqual([
          'cancelled',
          'undone',
        ]);
      });

      await test.step('pay', async () => {
        await tab(page, 'Home').click();
        await twice('Pay');
        await typeCard(page);
        await twice('Pay ARS 18,450');
        await expectText('Payment succeeded');
        await twice('Done');
        expect(await readAll(payments(lucia.uid))).toHaveLength(1);
      });

      await test.step('package', async () => {
        const prepaid = { number: lucia.numbers[1] };
        await page.getByRole('radio', { name: shown(prepaid) }).click();
        await twice('Packages');
        await twice(/^Activate /);
        await twice(/^Activate for/);
        await expectText('Package activated');
        await twice('Close');
        expect(await heldGB(prepaid)).toEqual([18]);
      });

      await test.step('delete', async () => {
        await tab(page, 'Menu').click();
        await twice('Settings');
        await twice(/^Delete account/);
        await twice('Delete my account');
        await twice('Yes, delete it');
        await expectText('Your app account is deleted');
      });
    });
  }
}

test('a toast leaves Back in reach', async ({ page }) => {
  await signIn(page, await seedCustomer());
  await button(page, 'Your account').click();
  await button(page, 'Send a test notification').click();
  const back = await button(page, 'Back').boundingBox();
  const toast = button(page, /^Test notification/);
  await expect
    .poll(async () => (await toast.boundingBox()).y, { intervals: [50] })
    .toBeGreaterThanOrEqual(back.y + back.height);
});
