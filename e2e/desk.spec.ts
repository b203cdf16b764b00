import { seedAgent } from '../test/agents';
import {
  button,
  expect,
  expectAccessible,
  field,
  signIn,
  test,
  text,
} from '../test/browser/app';
import { DESKTOP, signInToConsole } from '../test/browser/console';
import { expectDataLeft, shown } from '../test/browser/sharing';
import { seedCustomer } from '../test/customers';
import { send } from '../test/sharing';

test('a customer reports a transfer, and an agent goes from the case to their page and acts', async ({
  page,
  newDevice,
}) => {
  const [lucia, thief, agent] = await Promise.all([
    seedCustomer(),
    seedCustomer(),
    seedAgent(),
  ]);
  const { transfer } = await send(lucia, thief, { gb: 9 });
  await signIn(page, lucia);
  await page.goto(`/share/transfer/${transfer.id}`);
  await button(page, 'Report a problem').click();
  await page.locator('textarea').fill('I never sent this');
  await button(page, /^(Send|Open) /)
    .last()
    .click();
  await expect(text(page, `9 GB for ${shown(thief)}`)).toBeVisible();
  const reference = await text(page, /^\d{9}$/).textContent();

  const desk = await newDevice(DESKTOP);
  await signInToConsole(desk, agent);
  await field(desk, 'Find a customer').fill(reference);
  await desk.keyboard.press('Enter');
  await expect(text(desk, `9 GB for ${shown(thief)}`)).toBeVisible();
  await button(desk, 'See customer').click();

  async function act(name: string) {
    await button(desk, name).click();
    await field(desk, 'Reason').fill('Stolen phone');
    await button(desk, 'Confirm').click();
    await expect(field(desk, 'Reason')).toHaveCount(0);
  }
  await page.goto('/home');
  await act('Give goodwill data');
  await expectDataLeft(page, 7);
  await page.goto('/share');
  await act('Bar Share GB');
  await expect(
    text(page, 'Share GB is switched off for this line'),
  ).toBeVisible();
  await expect(text(desk, 'Share GB barred').first()).toBeVisible();
  await expectAccessible(desk);
  await act('End their sessions');
  await expect(field(page, 'DNI or mobile number')).toBeVisible();
});
