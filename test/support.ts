import { addDays, DAY_MS, dayOf } from '@domain/time';
import { openCase } from '../functions/src/support/openCase';
import { newId, type Customer, type ProductSeed } from './customers';

/** A line with 1,400 MB left that uses 200 MB a day, on either side of midnight. */
export const sevenDaysLeft = (nowMs = Date.now()): ProductSeed => ({
  parts: [
    { kind: 'plan', remainingMB: 1400, expiresAtMs: nowMs + 15 * DAY_MS },
  ],
  recentMB: Object.fromEntries(
    Array.from({ length: 7 }, (_, back) => [addDays(dayOf(nowMs), -back), 200]),
  ),
});

/** Base64 that starts as a JPEG does. */
export const photoOfKB = (sizeKB: number) =>
  Buffer.alloc(sizeKB * 1024, 'ffd8ff', 'hex').toString('base64');

export const openCaseAs = (customer: Customer, fields = {}) =>
  openCase.invoke(
    {
      id: newId(),
      line: customer.number,
      category: 'no_service',
      description: 'No signal since Monday',
      ...fields,
    },
    customer.at(),
  );
