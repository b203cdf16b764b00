import { formatPhone } from '@domain/identity/phone';
import { seedAgent } from '../test/agents';
import { newId, seedCustomer } from '../test/customers';
import { sevenDaysLeft } from '../test/support';
import {
  DESKTOP,
  openInQueue,
  send,
  signInToConsole,
} from '../test/browser/console';
import {
  button,
  expect,
  field,
  signIn,
  tab,
  test,
  text,
} from '../test/browser/app';

test('acceptance 9: 1,400 MB at 200 MB a day is "about 7 days"', async ({
  page,
}) => {
  const customer = await seedCustomer({
    products: [sevenDaysLeft(), { type: 'mobile_prepaid' }],
  });
  await page.addInitScript(() => delete window.webkitSpeechRecognition);
  await signIn(page, customer);
  await button(page, 'Assistant').click();
  await button(page, 'When will my data run out?').click();
  await expect(text(page, 'about 7 days')).toBeVisible();

  const unused = formatPhone(customer.numbers[1]);
  await page.getByRole('radio', { name: unused }).click();
  await button(page, 'Dictate').click();
  await expect(text(page, "can't use the microphone")).toBeVisible();
  await expect(field(page, 'Message')).toBeFocused();
  await page.keyboard.type('hasta cuando me alcanzan los datos\n');
  await expect(text(page, 'no estimate yet')).toBeVisible();
  await expect(field(page, 'Message')).toHaveValue('');

  await page.evaluate(() => {
    window.webkitSpeechRecognition = class {
      start() {
        this.onresult({ results: [[{ transcript: 'my balance' }]] });
      }
      abort() {}
    };
  });
  await button(page, 'Dictate').click();
  await button(page, 'Send').click();
  await expect(text(page, 'Your balance is ARS 0.')).toBeVisible();

  await button(page, 'See my usage').click();
  await expect(page).toHaveURL(/usage$/);
});

test('a question it does not understand goes on with an agent, in the same chat', async ({
  page,
  newDevice,
}) => {
  const details = `Roaming ${newId()}`;
  await signIn(page, await seedCustomer());
  await button(page, 'Assistant').click();
  await send(page, 'Does it snow in Uruguay?');
  await expect(text(page, "I didn't understand")).toBeVisible();
  await button(page, 'Get me an agent').click();
  await expect(text(page, 'Waiting for an agent')).toBeVisible();
  await send(page, details);

  const desk = await newDevice(DESKTOP);
  await signInToConsole(desk, await seedAgent());
  await tab(desk, 'Chats').click();
  await openInQueue(desk, details);
  await expect(text(desk, 'Does it snow in Uruguay?')).toBeVisible();
  await send(desk, 'Roaming is on');
  await expect(page.getByRole('log')).toContainText('Roaming is on');
  await button(desk, 'End chat').click();
  await expect(text(page, 'The chat with the agent has ended')).toBeVisible();

  await button(page, 'My bill').click();
  await expect(text(page, 'You have no bills to pay.')).toBeVisible();
  await expect(desk.getByRole('log')).not.toContainText('My bill');
  await button(page, 'Other chats').click();
  await page.getByRole('dialog').getByText('Roaming is on').click();
  await expect(page.getByRole('log')).toContainText(details);
});
