import AxeBuilder from '@axe-core/playwright';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { PASSWORD } from '../customers';

export { expect };

/** Fails the test on an uncaught error, or on a request that would leave the machine. */
function guard(context: BrowserContext, faults: string[]) {
  context.on('weberror', failure => faults.push(String(failure.error().stack)));
  context.on('request', request => {
    if (/^https?:\/\/(?!127\.0\.0\.1:)/.test(request.url())) {
      faults.push(`request to ${request.url()}`);
    }
  });
}

export const test = base.extend<{
  /** Opens another device. */
  newDevice(options?: BrowserContextOptions): Promise<Page>;
}>({
  newDevice: [
    async ({ browser, context }, provide) => {
      const faults: string[] = [];
      const opened: BrowserContext[] = [];
      guard(context, faults);
      await provide(async options => {
        const device = await browser.newContext(options);
        opened.push(device);
        guard(device, faults);
        return device.newPage();
      });
      await Promise.all(opened.map(device => device.close()));
      // Firestore's transport probes for a network with this image after it loses its connection.
      expect(faults.filter(fault => !fault.includes('cleardot'))).toEqual([]);
    },
    { auto: true },
  ],
});

const exactly = (name: string | RegExp) => ({ name, exact: true });

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', exactly(name));

export const tab = (page: Page, name: string | RegExp) =>
  page.getByRole('tab', exactly(name));

/** What is on the open screen: those beneath it in a stack or in other tabs stay in the page. */
const onScreen = (page: Page) =>
  page.locator(':not([aria-hidden="true"] *):not([inert] *):visible');

export const text = (page: Page, content: string | RegExp) =>
  page.getByText(content).and(onScreen(page));

export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).and(onScreen(page));

export async function typeShownCode(page: Page) {
  const shown = await text(page, /Test code/).textContent();
  await field(page, '6-digit code').fill(shown);
}

export async function signIn(
  page: Page,
  customer: { dni?: string; number?: string },
) {
  await page.goto('/sign-in');
  await field(page, 'DNI or mobile number').fill(
    customer.dni ?? customer.number,
  );
  await button(page, 'Use my password').click();
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expect(text(page, 'Hello,')).toBeVisible();
}

/** Has axe check the open screen, in both themes. */
export async function expectAccessible(page: Page) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();
    const faults = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${colorScheme}, ${id}: ${nodes[0]?.html}`);
    expect(faults).toEqual([]);
  }
}
