import { DAY_MS, MINUTE_MS } from '@domain/time';
import { setGbLimits, setLineAccess } from '../functions/src';
import { runGiftsOf } from '../functions/src/share/runStandingGifts';
import { seedBill } from '../test/bills';
import {
  button,
  expect,
  expectAccessible,
  field,
  signIn,
  tab,
  test,
  text,
  typeShownCode,
} from '../test/browser/app';
import { compose, expectDataLeft, shown } from '../test/browser/sharing';
import { readLine, seedCustomer } from '../test/customers';
import { seedMember } from '../test/family';
import { GB } from '../test/lines';
import { ask, send } from '../test/sharing';
import { spendData } from '../test/usage';

const seedFamily = () => seedCustomer({ products: [{}, { gb: 3 }, { gb: 8 }] });

test('a line gets its own sign-in, runs low, and asks in 2 taps; the holder accepts in 2', async ({
  page: holder,
  newDevice,
}) => {
  const lucia = await seedFamily();
  const child = { number: lucia.numbers[1] };
  const bill = await seedBill(lucia, { number: child.number });
  await signIn(holder, lucia);
  await button(holder, new RegExp(`^${shown(child)}`)).click();
  await field(holder, 'Name').fill('Emma');
  await button(holder, 'Save the name').click();
  await holder.getByRole('switch', { name: 'Its own sign-in' }).click();
  await expect(text(holder, 'They can now sign in')).toBeVisible();
  await button(holder, 'Back').click();

  const member = await newDevice();
  await member.goto('/sign-in');
  await field(member, 'DNI or mobile number').fill(child.number);
  await member.keyboard.press('Enter');
  await typeShownCode(member);
  await expectDataLeft(member, 3);
  await expect(tab(member, 'Bills')).toHaveCount(0);

  await spendData(child.number, 3 * GB - 200);
  await expect(text(member, 'You have 200 MB left')).toBeVisible();
  await expectAccessible(member);
  await button(member, 'Ask Lucía for 1 GB').click();
  await button(member, 'Request 1 GB').click();
  await button(member, 'Done').click();
  await expect(text(member, 'You asked Lucía for 1 GB')).toBeVisible();

  await expect(text(holder, 'Emma asks you for 1 GB')).toBeVisible();
  await button(holder, 'Review').click();
  await button(holder, 'Send 1 GB').click();
  await expectDataLeft(member, 1.1);

  const stored = await member.evaluate(() => JSON.stringify(localStorage));
  for (const secret of [
    lucia.dni,
    bill.id,
    'Plan 15 GB',
    'Plan 8 GB',
    '1845000',
  ]) {
    expect(stored).not.toContain(secret);
  }
  await setLineAccess.invoke(
    { line: child.number, ownSignIn: false },
    lucia.at(Date.now()),
  );
  await expect(field(member, 'DNI or mobile number')).toBeVisible();
});

test('the holder gives to the lowest line in 3 taps, from the one with the most, and History has one row', async ({
  page,
}) => {
  const lucia = await seedFamily();
  await signIn(page, lucia);
  await button(page, /^Give GB to/)
    .first()
    .click();
  await button(page, 'Continue').click();
  await button(page, 'Send 1 GB').click();
  await button(page, 'Done').click();
  expect((await readLine(lucia.number)).cycle.sentMB).toBe(GB);
  expect((await readLine(lucia.numbers[1])).cycle.receivedMB).toBe(GB);

  await button(page, 'History').click();
  await expect(text(page, /^1\sGB$/)).toHaveCount(1);
  await expect(text(page, /^0\sGB$/)).toHaveCount(2);
});

test('a customer with one line sees nothing of families', async ({ page }) => {
  await signIn(page, await seedCustomer());
  for (const name of ['Home', 'Share', 'Menu']) {
    await tab(page, name).click();
    await expect(text(page, 'Your lines')).toHaveCount(0);
  }
});

test("a member sees the holder's limits and who set them, and none of the holder's screens", async ({
  page,
}) => {
  const [lucia, friend] = await Promise.all([seedFamily(), seedCustomer()]);
  const member = await seedMember(lucia);
  await setGbLimits.invoke(
    { line: member.number, sendsTo: 'account' },
    lucia.at(),
  );
  await signIn(page, member);
  await compose(page, 'Send', friend, 1);
  await expect(
    text(
      page,
      "Tomás can send only to the account's lines. Lucía sets the limits.",
    ),
  ).toBeVisible();
  await button(page, "See this line's limits").click();
  await expect(page.getByRole('switch')).toHaveCount(1);

  for (const path of [
    '/bills',
    '/menu/delete-account',
    '/menu/benefits',
    '/menu/family',
  ]) {
    await page.goto(path);
    await expect(text(page, 'Hello,')).toBeVisible();
  }
});

test('Review repeats a send each month, a stopped run is told, and the gift can be ended', async ({
  page,
}) => {
  const [lucia, marta] = await Promise.all([seedCustomer(), seedCustomer()]);
  await signIn(page, lucia);
  await compose(page, 'Send', marta, 2);
  await page.getByRole('switch', { name: 'Repeat each month' }).click();
  await button(page, 'Send 2 GB').click();
  await expect(text(page, /Each month · next on/)).toBeVisible();

  await setGbLimits.invoke({ line: lucia.number, cycleCapGB: 1 }, lucia.at());
  await runGiftsOf(lucia.number, Date.now() + 25 * DAY_MS);
  await tab(page, 'Home').click();
  await button(page, /didn't go One of the line's limits stopped it/).click();
  await button(page, /^To /).click();
  await button(page, 'End this gift').click();
  await expect(text(page, 'No standing gifts')).toBeVisible();
});

test('a standing gift tops a line up as soon as it runs low', async ({
  page,
}) => {
  const lucia = await seedFamily();
  const child = lucia.numbers[1];
  await signIn(page, lucia);
  await page.goto(`/home/family/${child}`);
  await button(page, /^Add a standing gift/).click();
  await button(page, 'Save').click();
  await expect(text(page, 'When low · 0 of 1 time this cycle')).toBeVisible();
  await spendData(child, 3 * GB);
  await expect(text(page, 'When low · 1 of 1 time this cycle')).toBeVisible();
});

test('a closed undo says why and asks for the gift back, and its recipient returns what is left', async ({
  page,
  newDevice,
}) => {
  const thenMs = Date.now() - 6 * MINUTE_MS;
  const [lucia, tomas] = await Promise.all(
    [15, 0].map(gb => seedCustomer({ nowMs: thenMs, products: [{ gb }] })),
  );
  const old = (await send(lucia, tomas, { gb: 2 })).transfer;
  const recent = (await send(lucia, tomas, { atMs: Date.now() })).transfer;
  await spendData(tomas.number, 2 * GB + 1);
  await signIn(page, lucia);

  await page.goto(`/share/transfer/${old.id}`);
  await expect(text(page, 'The time to undo it has passed.')).toBeVisible();
  await page.goto(`/share/transfer/${recent.id}`);
  await button(page, /^Undo/).click();
  await expect(text(page, 'they used or shared some of it')).toBeVisible();
  await page.reload();
  await expect(text(page, 'they used or shared some of it')).toBeVisible();

  const other = await newDevice();
  await signIn(other, tomas);
  await button(page, 'Ask for it back').click();
  await expect(field(page, 'Request from')).toHaveValue(shown(tomas));
  await other.goto(`/share/transfer/${recent.id}`);
  await button(other, "Give back what's left").click();
  await button(other, /^Give back 1,023/).click();
  await expect(text(other, 'Given back')).toBeVisible();
  await expect(page.getByText(/gave you 1,023\sMB back/).first()).toBeVisible();
});

test('the link in "let them know" opens the request, after signing in too', async ({
  page,
  newDevice,
}) => {
  const [lucia, tomas] = await Promise.all([seedCustomer(), seedCustomer()]);
  await setGbLimits.invoke({ line: lucia.number, cycleCapGB: 1 }, lucia.at());
  await send(lucia, tomas);
  const { transfer } = await ask(tomas, lucia);
  await page.addInitScript(
    () => (navigator.share = async data => (window.shared = data.text)),
  );
  await signIn(page, tomas);
  await page.goto(`/share/transfer/${transfer.id}`);
  await button(page, 'Let them know').click();
  const [link] = /http\S+/.exec(await page.evaluate(() => window.shared))!;

  const other = await newDevice();
  await other.goto(link);
  await button(other, "I'm a customer").click();
  await field(other, 'DNI or mobile number').fill(lucia.number);
  await other.keyboard.press('Enter');
  await typeShownCode(other);
  await expect(text(other, 'Asks for 2 GB')).toBeVisible();
  await expect(
    text(other, `${shown(lucia)} has a cap of 1 GB a cycle`),
  ).toBeVisible();
});
