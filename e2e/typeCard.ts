import type { Page } from '@playwright/test';
import { CARDS } from '../test/bills';
import { field } from './support';

/** Fills Payment's card form, by default with the sandbox card that succeeds. */
export async function typeCard(page: Page, number = CARDS.succeeds) {
  await field(page, 'Card number').fill(number);
  await field(page, 'Expiry').fill('1299');
  await field(page, 'Security code').fill('737');
}
