import { DAY_MS } from '@domain/time';
import { seedCustomer } from '../test/customers';
import { answer, ask, send } from '../test/sharing';
import { shown } from './sharing';
import { button, expect, field, signIn, tab, test, text } from './support';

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
