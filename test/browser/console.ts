import type { Page } from '@playwright/test';
import { PASSWORD } from '../customers';
import { button, expect, field, tab } from './app';

/** For `newDevice`: the window that an agent works in. */
export const DESKTOP = { viewport: { width: 1280, height: 900 } };

export async function signInToConsole(page: Page, agent: { email: string }) {
  await page.goto('/console/');
  await field(page, 'Email').fill(agent.email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expect(tab(page, 'Cases')).toBeVisible();
}

/** Other tests' threads share the queue, and a list draws only the rows near the screen. */
export async function openInQueue(page: Page, preview: string) {
  const row = page.getByRole('button', { name: preview });
  await page.mouse.move(200, 500);
  await expect(async () => {
    await row.click({ timeout: 2000 }).catch(async error => {
      await page.mouse.wheel(0, 600);
      throw error;
    });
  }).toPass();
}

/** Writes in the open case or chat, in the app or in the console. */
export async function send(page: Page, message: string) {
  await field(page, 'Message').fill(message);
  await button(page, 'Send').click();
  await expect(field(page, 'Message')).toHaveValue('');
}
