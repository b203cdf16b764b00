import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { askAssistant } from '../functions/src';
import { tabRootedAt } from '../src/navigation/tabs';
import { seedAgent } from '../test/agents';
import { newId } from '../test/customers';
import { seedTour } from '../test/tour';
import { DESKTOP, signInToConsole } from '../test/browser/console';
import { expectUnclipped } from '../test/browser/layout';
import {
  button,
  expect,
  expectAccessible,
  signIn,
  tab,
  test,
  text,
} from '../test/browser/app';

// Node cannot import the screens, so their routes are read as text.
const routes = readdirSync('src/screens')
  .map(feature => `src/screens/${feature}/feature.ts`)
  .filter(file => existsSync(file))
  .flatMap(file => [
    ...readFileSync(file, 'utf8').matchAll(/(\w+): {\s+path: '(.*?)'([^{}]*)/g),
  ])
  .map(([, name, path, rest]) => ({
    name,
    path,
    forVisitors: rest.includes("'visitors'"),
  }));

const addressOf = ({ name, path, forVisitors }, params) =>
  (forVisitors ? '/' : `/${tabRootedAt(name)?.path ?? 'home'}/`) +
  path.replace(/:(\w+)/g, (_, param) =>
    encodeURIComponent(params[name][param]),
  );

/** In both themes, and at 320 pt with 200% text. */
async function check(page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await expect(text(page, /No pudimos|No lo encontramos/)).toHaveCount(0);
  await expectAccessible(page);
  await expectUnclipped(page);
}

const routesOf = (forVisitors: boolean) =>
  routes.filter(route => route.forVisitors === forVisitors);

async function checkRoutes(page, chosen, params) {
  expect(chosen.length).toBeGreaterThan(5);
  for (const route of chosen) {
    await test.step(route.name, async () => {
      await page.goto(addressOf(route, params));
      await check(page);
    });
  }
}

// Spanish has the longer texts.
async function signInInSpanish(page, customer) {
  await signIn(page, customer);
  await button(page, 'Your account').click();
  await page.getByRole('radio', { name: 'Español' }).click();
}

const PARTS = 4;
for (let part = 0; part < PARTS; part++) {
  test(`every customer's screen is accessible, ${part + 1} of ${PARTS}`, async ({
    page,
  }) => {
    test.slow();
    const { customer, params } = await seedTour();
    await signInInSpanish(page, customer);
    const chosen = routesOf(false).filter((_, at) => at % PARTS === part);
    await checkRoutes(page, chosen, params);
  });
}

test('a send is accessible from Review to its result', async ({ page }) => {
  await signInInSpanish(page, (await seedTour()).customer);
  await tab(page, /^Compartir/).click();
  await page.getByRole('radio', { name: 'María' }).click();
  await button(page, 'Continuar').click();
  await expect(button(page, 'Enviar 1 GB')).toBeVisible();
  await check(page);
  await button(page, 'Enviar 1 GB').click();
  await expect(button(page, 'Listo')).toBeVisible();
  await check(page);
});

test("every visitor's screen is accessible", async ({ newDevice }) => {
  const { params } = await seedTour();
  await checkRoutes(
    await newDevice({ locale: 'es-AR' }),
    routesOf(true),
    params,
  );
});

test("every screen of the agents' console is accessible", async ({
  newDevice,
}) => {
  const { customer, params } = await seedTour();
  const { uid, number: line } = customer;
  const chatId = newId();
  await askAssistant.invoke(
    { id: newId(), chatId, line, text: 'An agent, please', handOff: true },
    customer.at(),
  );
  const desk = await newDevice(DESKTOP);
  await desk.goto('/console/');
  await check(desk);

  await signInToConsole(desk, await seedAgent());
  for (const query of [
    `queue=cases&uid=${uid}&id=${params.CaseDetail.id}`,
    `queue=chats&uid=${uid}&id=${chatId}`,
    'queue=orders',
  ]) {
    await desk.goto(`/console/?${query}`);
    await check(desk);
  }
  await button(desk, /Received/)
    .first()
    .click();
  await expect(text(desk, 'Reference')).toBeVisible();
  await check(desk);
});
