import { DAY_MS } from '@domain/time';
import { seedCustomer } from '../test/customers';
import { ask, send } from '../test/sharing';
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

const customers = (count: number) =>
  Promise.all(Array.from({ length: count }, () => seedCustomer()));

test('Home keeps all that is unread, and tells of what expires', async ({
  page,
}) => {
  const [lucia, tomas] = await customers(2);
  await ask(lucia, tomas);
  await page.clock.install();
  await signIn(page, lucia);
  await tab(page, 'Share').click();
  await expect(page.getByRole('radio', { name: shown(tomas) })).toBeVisible();
  await tab(page, 'Home').click();
  for (const gb of [1, 2, 3, 4]) {
    await send(tomas, lucia, { gb, atMs: Date.now() });
  }
  await button(page, 'See 1 more').click();
  await expect(
    button(page, /sent you 1\sGB You can use it until/),
  ).toBeVisible();

  await page.route('**/serverTime', route => route.abort());
  await page.clock.fastForward(24 * DAY_MS);
  await expect(button(page, /^Your request to .* expired \w/)).toBeVisible();
  await expect(button(page, /sent you \d\sGB It has expired/)).toHaveCount(4);

  await button(page, 'Dismiss all news').click();
  await expect(text(page, 'No requests to answer, and no news')).toBeVisible();
});

for (const [width, height, reviews] of [
  [360, 640, 1],
  [390, 844, 3],
]) {
  test(`the form stays in sight with three open requests, at ${width}×${height}`, async ({
    newDevice,
  }) => {
    const [lucia, ...askers] = await customers(4);
    await Promise.all(askers.map(asker => ask(asker, lucia)));
    const page = await newDevice({ viewport: { width, height } });
    await signIn(page, lucia);
    await tab(page, 'Share, 3 to answer').click();
    await expect(page.getByRole('radio')).toHaveCount(3);
    await expect(button(page, 'Review')).toHaveCount(reviews);
    await expect(field(page, 'Send to')).toBeInViewport({ ratio: 1 });
    await expect(button(page, 'Continue')).toBeInViewport({ ratio: 1 });
  });
}
