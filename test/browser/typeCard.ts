import type { Page } from '@playwright/test';
import { CARDS } from '../bills';
import { field } from './app';

/** Fills Payment's card form, by default with the sandbox card that succeeds. */
export async function typeCard(page: Page, number = CARDS.succeeds) {
  await field(page, 'Card number').fill(number);
  await field(page, 'Expiry').fill('1299');
  await field(page, 'Security code').fill('737');
}
