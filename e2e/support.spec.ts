import { casePhotos, cases } from '@domain/support/collections';
import { revokeAgent } from '../functions/src/support/agentAccounts';
import { answerCase, setCaseStatus } from '../functions/src/support/workOnCase';
import { seedAgent } from '../test/agents';
import { newId, PASSWORD, readAll, seedCustomer } from '../test/customers';
import { openCaseAs } from '../test/support';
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

const MARKUP = '<b>Restart</b> it <img src=x onerror="throw 1"> $t(title)';

const radio = (page, name: string) => page.getByRole('radio', { name });

async function choosePhoto(page, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose photo').click();
  await (
    await chooser
  ).setFiles({ name: 'a.png', mimeType: 'image/png', buffer });
}

test('acceptance 11: a new case is listed as open, and shows the reply typed in the console', async ({
  page,
  newDevice,
}) => {
  const description = `No signal ${newId()}`;
  await signIn(page, await seedCustomer());
  await button(page, 'Support').click();
  await button(page, 'Open your first case').click();
  await button(page, 'Open case').click();
  await expect(text(page, 'Choose a category.')).toBeVisible();
  await radio(page, 'No service').click();
  await field(page, 'Description').fill(description);
  await button(page, 'Open case').click();
  await expect(text(page, 'We have your case')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, /No service.* Open /).click();

  const desk = await newDevice(DESKTOP);
  await signInToConsole(desk, await seedAgent());
  await openInQueue(desk, description);
  await send(desk, MARKUP);
  await expect(page.getByRole('log').getByText(MARKUP)).toBeVisible();

  await radio(desk, 'Resolved').click();
  await expect(text(page, /reply by .* to reopen it/)).toBeVisible();
  const tooLong = 'word '.repeat(401);
  await field(page, 'Message').fill(tooLong);
  await button(page, 'Send').click();
  await expect(text(page, 'over 2,000 characters')).toBeVisible();
  await expect(field(page, 'Message')).toHaveValue(tooLong);
  // The server takes the message, but its reply is lost.
  await page.route(
    '**/replyToCase',
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await field(page, 'Message').fill(MARKUP);
  await button(page, 'Send').click();
  await expect(text(page, "We couldn't connect")).toBeVisible();
  await button(page, 'Send').click();
  await expect(field(page, 'Message')).toHaveValue('');
  await expect(desk.getByRole('log').getByText(MARKUP)).toHaveCount(2);
  await expect(text(page, /^Open$/)).toBeVisible();
});

test('a photo is scaled down, and a reply that came while the app was closed is told once', async ({
  page,
  newDevice,
}) => {
  const customer = await seedCustomer();
  const wall = await newDevice({ viewport: { width: 2048, height: 512 } });
  await signIn(page, customer);
  await tab(page, 'Help').click();
  await button(page, /^Support Open a case/).click();
  await button(page, 'New case').click();
  await radio(page, 'Cancel a service').click();
  await field(page, 'Description').fill('We are moving');
  await choosePhoto(page, Buffer.from('not a picture'));
  await expect(text(page, "couldn't read that image")).toBeVisible();
  await choosePhoto(page, await wall.screenshot());
  await expect(button(page, 'Remove photo')).toBeVisible();
  await button(page, 'Open case').click();
  await expect(button(page, 'Enlarge photo').locator('img')).toHaveJSProperty(
    'naturalWidth',
    1024,
  );

  const [{ id: caseId, uid }] = await readAll(cases(customer.uid));
  expect(await readAll(casePhotos(uid, caseId))).toHaveLength(1);
  await page.goto('about:blank');
  const reply = { id: newId(), uid, caseId, text: 'Which day suits you?' };
  await answerCase.invoke(reply, (await seedAgent()).at());
  await page.goto('/home');
  const notice = text(page, 'An agent replied to your case');
  await notice.click();
  await expect(page.getByRole('log')).toContainText(reply.text);
  await page.goto('/help/cases');
  await expect(button(page, /Cancel a service.*Which day/)).toBeVisible();
  expect(await notice.count()).toBe(0);
});

test('earlier messages appear above the one being read, which stays in view', async ({
  page,
}) => {
  const [customer, agent] = await Promise.all([seedCustomer(), seedAgent()]);
  const { id: caseId, uid } = (await openCaseAs(customer)).supportCase;
  for (let step = 1; step <= 50; step++) {
    const reply = { id: newId(), uid, caseId, text: `Step ${step}.` };
    await answerCase.invoke(reply, agent.at());
  }
  await signIn(page, customer);
  await button(page, 'Support').click();
  await button(page, /No service/).click();
  await expect(text(page, 'Step 50.')).toBeInViewport();

  const earlier = button(page, 'Show earlier messages');
  await earlier.scrollIntoViewIfNeeded();
  await expect(text(page, 'Step 21.')).toBeInViewport();
  await earlier.click();
  await expect(text(page, 'Step 1.')).toBeAttached();
  await expect(text(page, 'Step 21.')).toBeInViewport();
});

test('the console admits only agents, beside the app, and only until they are revoked', async ({
  page,
  context,
}) => {
  const [customer, agent] = await Promise.all([seedCustomer(), seedAgent()]);
  await signIn(page, customer);
  const desk = await context.newPage();
  await desk.goto('/console/');
  await field(desk, 'Email').fill(customer.alias);
  await field(desk, 'Password').fill(PASSWORD);
  await button(desk, 'Sign in').click();
  await expect(text(desk, "aren't an agent's")).toBeVisible();

  await signInToConsole(desk, agent);
  await revokeAgent(agent.email);
  await expect(text(desk, 'Your session has ended')).toBeVisible();
  await page.goto('/help/cases');
  await expect(button(page, 'Open your first case')).toBeVisible();
});

test('on a small phone, a refused form scrolls to its first error each time', async ({
  newDevice,
}) => {
  const page = await newDevice({ viewport: { width: 360, height: 640 } });
  await signIn(page, await seedCustomer());
  await page.goto('/help/new-case');
  await field(page, 'Description').fill('No signal');
  const error = text(page, 'Choose a category.');
  for (let attempt = 0; attempt < 2; attempt++) {
    await button(page, 'Choose photo').scrollIntoViewIfNeeded();
    await expect(radio(page, 'No service')).not.toBeInViewport({ ratio: 1 });
    await button(page, 'Open case').click();
    await expect(radio(page, 'No service')).toBeInViewport({ ratio: 1 });
    await expect(error).toBeInViewport({ ratio: 1 });
  }
});

test('a case that is resolved, or waits for the customer, is told and stays unread until it is opened', async ({
  page,
  newDevice,
}) => {
  const [customer, agent] = await Promise.all([seedCustomer(), seedAgent()]);
  const { id: caseId, uid } = (await openCaseAs(customer)).supportCase;
  const move = status =>
    setCaseStatus.invoke({ uid, caseId, status }, agent.at(Date.now()));
  await move('waiting_user');
  await signIn(page, customer);
  await expect(text(page, 'Your case is waiting for your reply')).toBeVisible();
  await move('resolved');
  await expect(text(page, 'An agent resolved your case')).toBeVisible();
  await page.reload();
  await expect(text(page, 'Your case was resolved')).toBeVisible();

  const other = await newDevice();
  await signIn(other, customer);
  await button(other, 'Support').click();
  await button(other, /Resolved.*Unread/).click();
  await expect(text(page, 'Your case was resolved')).toBeHidden();
});
