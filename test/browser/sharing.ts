import type { Page } from '@playwright/test';
import { formatPhone } from '@domain/identity/phone';
import { button, expect, field, tab } from './app';

type Someone = { number: string };

export const shown = ({ number }: Someone) => formatPhone(number);

export const expectDataLeft = (page: Page, gb: number) =>
  expect(page.getByRole('img', { name: `Data: ${gb} GB left` })).toBeVisible();

/** Fills in the Share GB form and presses Continue. */
export async function compose(
  page: Page,
  kind: 'Send' | 'Request',
  other: Someone,
  gb: number,
) {
  await tab(page, /^Share/).click();
  await tab(page, kind).click();
  await field(page, kind === 'Send' ? 'Send to' : 'Request from').fill(
    other.number,
  );
  await field(page, 'Amount in GB').fill(String(gb));
  await button(page, 'Continue').click();
}

export async function transfer(
  ...[page, kind, other, gb]: Parameters<typeof compose>
) {
  await compose(page, kind, other, gb);
  await button(page, `${kind} ${gb} GB`).click();
  await expect(button(page, 'Done')).toBeVisible();
}
