import { HOUR_MS, MINUTE_MS } from '@domain/time';
import { seedCustomer } from '../test/customers';
import { ask, send } from '../test/sharing';
import {
  compose,
  expectDataLeft,
  shown,
  transfer,
} from '../test/browser/sharing';
import {
  button,
  expect,
  field,
  signIn,
  tab,
  test,
  text,
} from '../test/browser/app';

const pair = (nowMs = Date.now()) =>
  Promise.all([
    seedCustomer({ nowMs }),
    seedCustomer({ nowMs, name: 'Tomás Ferro', products: [{ gb: 0 }] }),
  ]);

const notice = (page, hasText: string) =>
  page.getByRole('status').filter({ hasText });

test('each answer to a request is seen live on the other side', async ({
  page: asker,
  newDevice,
}) => {
  const [lucia, tomas] = await pair();
  const asked = await newDevice();
  await Promise.all([signIn(asked, lucia), signIn(asker, tomas)]);
  async function expectEnding(status: string) {
    await expect(text(asker, new RegExp(`^${status}$`))).toBeVisible();
    await button(asker, 'Done').click();
    await expect(tab(asked, 'Share')).toBeVisible();
  }

  await test.step('a line with no GB to send opens on Request', async () => {
    await button(asker, 'Share GB').click();
    await expect(field(asker, 'Request from')).toBeVisible();
  });

  await test.step('accepted in 2 taps from Home', async () => {
    await transfer(asker, 'Request', lucia, 2);
    await expect(button(asker, 'Let them know')).toBeVisible();
    await expect(tab(asked, 'Share, 1 to answer')).toBeVisible();
    await button(asked, 'Review').click();
    await button(asked, 'Send 2 GB').click();
    await expectEnding('Accepted');
    await button(asked, 'Done').click();
    await expectDataLeft(asked, 13);
  });

  await test.step('accepted in part', async () => {
    await transfer(asker, 'Request', lucia, 4);
    await button(asked, 'Review').click();
    await button(asked, '1 GB less').click();
    await button(asked, 'Send 3 GB').click();
    await expectEnding('Accepted');
    await button(asked, 'Done').click();
    await tab(asker, 'Home').click();
    await expectDataLeft(asker, 5);
  });

  await test.step('cancelled while it is being reviewed', async () => {
    await transfer(asker, 'Request', lucia, 1);
    await button(asked, 'Review').click();
    await button(asker, 'Cancel request').click();
    await expect(text(asked, /^Cancelled$/)).toBeVisible();
    await expectEnding('Cancelled');
    await button(asked, 'Done').click();
  });

  await test.step('declined, which makes the asker wait a day', async () => {
    await transfer(asker, 'Request', lucia, 1);
    await button(asked, 'Decline').click();
    await expectEnding('Declined');
    await compose(asker, 'Request', lucia, 1);
    await expect(asker.getByRole('alert')).toContainText('again 24 hours');
  });
});

test('a block looks like any other decline to the blocked number', async ({
  page: asker,
  newDevice,
}) => {
  const [lucia, tomas] = await pair();
  const asked = await newDevice();
  await Promise.all([signIn(asked, lucia), signIn(asker, tomas)]);
  await transfer(asker, 'Request', lucia, 1);
  await button(asked, 'Review').click();
  await button(asked, 'Decline and block this number').click();
  await expect(text(asker, /^Declined$/)).toBeVisible();
  await button(asker, 'Done').click();
  await compose(asker, 'Request', lucia, 1);
  await expect(asker.getByRole('alert')).toContainText('They declined');
});

test('a request expires on both sides, and a clock an hour off counts down right', async ({
  page: asker,
  newDevice,
}) => {
  const madeAtMs = Date.now() - 48 * HOUR_MS + 30 * MINUTE_MS;
  const [lucia, tomas] = await pair(madeAtMs);
  await ask(tomas, lucia);
  const asked = await newDevice();
  await asked.clock.install({ time: Date.now() + HOUR_MS });
  await asker.clock.install({ time: Date.now() - HOUR_MS });
  await Promise.all([signIn(asked, lucia), signIn(asker, tomas)]);
  await tab(asker, 'Share').click();
  await button(asker, /^You asked/).click();

  for (const page of [asked, asker]) {
    await expect(text(page, /Expires in (28|29|30)\smin/)).toBeVisible();
  }
  await asker.clock.fastForward('20:00');
  await text(asker, 'Waiting for an answer').click();
  await asker.clock.fastForward('11:00');
  await asked.clock.fastForward('31:00');
  await expect(text(asker, 'It expired with no answer')).toBeVisible();
  await expect(tab(asked, 'Share')).toBeVisible();
  await expect(button(asked, 'Review')).toBeHidden();
});

test('what arrived while the app was closed is told once on return', async ({
  page,
}) => {
  const [lucia, tomas] = await pair();
  await send(lucia, tomas);
  await signIn(page, lucia);
  await tab(page, 'Share').click();
  await expect(page.getByRole('radio', { name: shown(tomas) })).toBeVisible();
  await page.goto('about:blank');
  await ask(tomas, lucia);

  await page.goto('/');
  await notice(page, `${shown(tomas)} asked you for 2 GB`).click();
  await expect(button(page, 'Send 2 GB')).toBeVisible();

  await page.goto('/');
  await send(lucia, tomas);
  await expectDataLeft(page, 13);
  expect(await notice(page, 'asked you').count()).toBe(0);
});
