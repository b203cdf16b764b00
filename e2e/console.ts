import type { Page } from '@playwright/test';
import { PASSWORD } from '../test/customers';
import { button, expect, field, tab } from './support';

/** For `newDevice`: the window that an agent works in. */
export const DESKTOP = { viewport: { width: 1280, height: 900 } };

export async function signInToConsole(page: Page, agent: { email: string }) {
  await page.goto('/console/');
  await field(page, 'Email').fill(agent.email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expect(tab(page, 'Cases')).toBeVisible();
}
