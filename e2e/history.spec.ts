import { DAY_MS, wallClock } from '@domain/time';
import { seedContacts } from '../test/contacts';
import { seedCustomer } from '../test/customers';
import { answer, ask, send } from '../test/sharing';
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

test('History is live, paged, filtered and readable offline', async ({
  page,
  context,
}) => {
  const nowMs = Date.now() - 100 * DAY_MS;
  const [lucia, tomas] = await Promise.all([
    seedCustomer({ nowMs }),
    seedCustomer({ nowMs }),
  ]);
  await send(lucia, tomas, { gb: 7 });
  for (let day = 1; day <= 22; day++) {
    await send(tomas, lucia, { atMs: nowMs + day * DAY_MS });
  }
  await signIn(page, lucia);
  await tab(page, 'Share').click();
  await button(page, 'History').click();
  await expect(text(page, '+1 GB').first()).toBeVisible();

  const atMs = Date.now();
  const { transfer } = await ask(tomas, lucia, { gb: 4, atMs });
  await answer(lucia, transfer, { gb: 3, atMs });
  const accepted = button(page, /asked for 4\sGB −3\sGB Accepted/);
  await expect(accepted).toBeVisible();
  await expect(text(page, /^3\sGB$/)).toBeVisible();

  await accepted.hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(text(page, '−7 GB')).toBeVisible({ timeout: 500 });
  }).toPass();

  await page.getByRole('radio', { name: 'Sent' }).click();
  await expect(text(page, '+1 GB')).toHaveCount(0);
  await expect(text(page, /^−\d\sGB$/)).toHaveCount(2);

  await button(page, 'Back').click();
  await context.setOffline(true);
  await button(page, 'History').click();
  await expect(text(page, 'Offline · last updated')).toBeVisible();
  await page.getByRole('radio', { name: 'Requests' }).click();
  await accepted.click();
  await expect(text(page, 'You accepted and sent 3 GB')).toBeVisible();
  await button(page, 'Send again').click();
  await expect(field(page, 'Send to')).toHaveValue(shown(tomas));
  await expect(field(page, 'Amount in GB')).toHaveValue('3');
  await expect(button(page, 'Continue')).toBeDisabled();
});

test('History finds a person, a number or a reference, narrows to a line or a month, and keeps its place', async ({
  page,
}) => {
  const nowMs = Date.now() - 150 * DAY_MS;
  const [lucia, tomas, mama] = await Promise.all([
    seedCustomer({ nowMs, products: [{}, {}] }),
    seedCustomer({ nowMs, products: [{ gb: 50 }] }),
    seedCustomer({ nowMs }),
  ]);
  const second = { number: lucia.numbers[1] };
  await seedContacts(lucia.uid, [{ name: 'Mamá', phone: mama.number }]);
  const { transfer: oldest } = await send(lucia, mama, { gb: 7 });
  await send(lucia, mama, { gb: 5, line: second.number });
  for (let day = 41; day <= 62; day++) {
    await send(tomas, lucia, { atMs: nowMs + day * DAY_MS });
  }
  await send(lucia, second, { gb: 3, atMs: Date.now() });
  await signIn(page, lucia);
  await page.goto('/share/transfers');
  const rows = button(page, /\d\sGB/);
  const search = field(page, 'Name, number or reference');
  const choose = (name: string | RegExp) =>
    page.getByRole('radio', { name }).click();

  await expect(button(page, /3\sGB/)).toHaveAccessibleName(
    new RegExp(`^From ${shown(lucia)} to ${shown(second)} .* 3\\sGB Moved$`),
  );

  await test.step('Back returns to the same row', async () => {
    const row = button(page, /−7\sGB/);
    await rows.first().hover();
    await expect(async () => {
      await page.mouse.wheel(0, 3000);
      await expect(row).toBeInViewport({ ratio: 1, timeout: 500 });
    }).toPass();
    for (const back of [
      () => button(page, 'Back').click(),
      () => page.goBack(),
    ]) {
      await row.click();
      await expect(text(page, 'Reference')).toBeVisible();
      await back();
      await expect(row).toBeInViewport();
    }
  });

  for (const typed of [
    'mama',
    `+54 9 ${mama.number}`,
    `15 ${mama.number.slice(2)}`,
  ]) {
    await search.fill('nobody');
    await expect(text(page, 'No send or request matches')).toBeVisible();
    await search.fill(typed);
    await expect(rows).toHaveText([/To Mamá/, /To Mamá/]);
  }
  await choose(shown(second));
  await expect(rows).toHaveText([/−5\sGB/]);
  await choose('Received');
  await button(page, 'Show the whole history').click();

  await search.fill(oldest.id.slice(0, 8).toUpperCase());
  await expect(rows).toHaveText([/−7\sGB/]);
  await button(page, 'Clear search').click();

  await button(page, 'Go to a month').click();
  await choose(wallClock(nowMs).format('MMMM'));
  await expect(rows).toHaveText([/To Mamá/, /To Mamá/]);
  await button(page, 'Back to today').click();
  await expect(text(page, 'Moved')).toBeVisible();
});
