import { spendData } from '../test/usage';
import { seedContacts } from '../test/contacts';
import { newNumber, readLine, seedCustomer } from '../test/customers';
import { heldGB, historyOf, statusesOf } from '../test/sharing';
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

const pair = (gb = 15) =>
  Promise.all([
    seedCustomer({ products: [{ gb }] }),
    seedCustomer({ name: 'Tomás Ferro', products: [{ gb: 0 }] }),
  ]);

test('acceptance 6: sending 5 GB with 3 GB left is an error, and creates no transfer', async ({
  page,
}) => {
  const [lucia, tomas] = await pair(3);
  await signIn(page, lucia);
  await compose(page, 'Send', tomas, 5);

  await expect(page.getByRole('alert')).toContainText("don't have enough data");
  await expect(button(page, 'Request GB')).toBeVisible();
  await expect(button(page, 'See packages')).toBeVisible();

  await compose(page, 'Send', { number: newNumber() }, 1);
  await expect(page.getByRole('alert')).toContainText(
    "isn't one of our customers",
  );
  expect(await statusesOf(lucia, tomas)).toEqual([]);

  await compose(page, 'Send', { number: `15-${tomas.number.slice(2)}` }, 3);
  await button(page, `Use ${shown(tomas)}`).click();
  await button(page, 'Continue').click();
  await expect(text(page, `for T. F. · ${shown(tomas)}`)).toBeVisible();
  await expect(text(page, "You'll have no data left.")).toBeVisible();
});

test('a send and its undo are seen live, and the next takes 4 taps from Home', async ({
  page,
  newDevice,
}) => {
  const [lucia, tomas] = await pair();
  const other = await newDevice();
  await Promise.all([signIn(page, lucia), signIn(other, tomas)]);

  await transfer(page, 'Send', tomas, 2);
  await other.getByRole('status').filter({ hasText: 'sent you 2 GB' }).click();
  await expect(text(other, `from L. F. · ${shown(lucia)}`)).toBeVisible();

  await button(page, /^Undo \([45]:\d\d\)$/).click();
  await expect(text(page, 'You undid it and got 2 GB back')).toBeVisible();
  await expect(text(other, /^Undone$/)).toBeVisible();
  await button(other, 'Done').click();
  await expectDataLeft(other, 0);
  await tab(page, 'Home').click();
  await expectDataLeft(page, 15);

  await button(page, 'Share GB').click();
  await page.getByRole('radio', { name: shown(tomas) }).click();
  await button(page, 'Continue').click();
  await button(page, 'Send 1 GB').dblclick();
  await expectDataLeft(other, 1);
  await button(other, 'Dismiss').click();

  await spendData(tomas.number, 512);
  await button(page, /^Undo/).click();
  await expect(text(page, 'no longer be undone: they used')).toBeVisible();
  await expect(button(page, 'Ask for it back')).toBeVisible();
  expect(await heldGB(lucia, tomas)).toEqual([14, 0.5]);
});

test('a lost request, a lost reply and a killed app each end with the truth', async ({
  page,
}) => {
  const [lucia, tomas] = await pair();
  const nextSend = handler => page.route('**/sendGb', handler, { times: 1 });
  await signIn(page, lucia);

  await nextSend(route => route.abort());
  await compose(page, 'Send', tomas, 2);
  await button(page, 'Send 2 GB').click();
  await expect(page.getByRole('alert')).toContainText("didn't go through");
  expect(await historyOf(tomas)).toEqual([]);

  await nextSend(route => route.fetch().then(() => route.abort()));
  await button(page, 'Send 2 GB').click();
  await expect(text(page, 'You sent 2 GB')).toBeVisible();
  await button(page, 'Done').click();

  await nextSend(route => route.fetch().then(() => page.reload()));
  await compose(page, 'Send', tomas, 3);
  await button(page, 'Send 3 GB').click();
  await expect(button(page, 'View')).toBeVisible();
  await expect(button(page, 'Send 3 GB')).toBeHidden();
  await button(page, 'View').click();
  await expect(text(page, 'You sent 3 GB')).toBeVisible();
  expect(await heldGB(lucia, tomas)).toEqual([10, 5]);
});

test("the owner's limits show before they are hit", async ({ page }) => {
  const [lucia, tomas] = await pair();
  await signIn(page, lucia);
  await tab(page, 'Share').click();
  await button(page, 'Limits').click();
  await page.getByRole('switch', { name: 'Keep a reserve' }).click();
  await field(page, 'GB to keep').fill('10');
  await page.getByRole('switch', { name: 'Cap each cycle' }).click();
  await field(page, 'GB a cycle').fill('1,5');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('whole number');
  await field(page, 'GB a cycle').fill('4');
  await button(page, 'Save').click();
  await text(page, 'Your limits are saved').click();
  await button(page, 'Back').click();

  await expect(text(page, /^4\sGB$/)).toBeVisible();
  await expect(
    text(
      page,
      '10 sends left until midnight. You keep 10 GB in reserve. Your cap allows 4 GB more',
    ),
  ).toBeVisible();
  await compose(page, 'Send', tomas, 5);
  await expect(page.getByRole('alert')).toContainText(
    'has a cap of 4 GB a cycle',
  );
});

test('changing line in Limits asks about what is not saved', async ({
  page,
}) => {
  const lucia = await seedCustomer({
    products: [{}, { type: 'mobile_prepaid' }],
  });
  const takesRequests = page.getByRole('switch', { name: 'Take requests' });
  const otherLine = page.getByRole('radio', {
    name: shown({ number: lucia.numbers[1] }),
  });
  await signIn(page, lucia);
  await page.goto('/share/limits');
  await takesRequests.click();
  await otherLine.click();
  await button(page, 'Keep editing').click();
  await expect(takesRequests).not.toBeChecked();

  await otherLine.click();
  await button(page, 'Save and change line').click();
  await expect(otherLine).toBeChecked();
  await expect(takesRequests).toBeChecked();
  const { settings } = (await readLine(lucia.number)).sharing;
  expect(settings.takesRequests).toBe(false);
});

test('a contact saved with no area code keeps their name throughout', async ({
  page,
}) => {
  const [lucia, tomas] = await pair();
  await seedContacts(lucia.uid, [
    { name: 'Abuela', phone: `15 ${tomas.number.slice(2)}` },
  ]);
  await signIn(page, lucia);
  await tab(page, 'Share').click();
  await button(page, 'Choose a contact').click();
  await button(page, /^Abuela/).click();
  await button(page, 'Continue').click();
  await button(page, `Use ${shown(tomas)}`).click();
  await button(page, 'Continue').click();
  await button(page, 'Send 1 GB').click();
  await expect(text(page, 'You sent 1 GB to Abuela')).toBeVisible();
  await page.goto('/share/transfers');
  await expect(text(page, 'To Abuela')).toBeVisible();
});
