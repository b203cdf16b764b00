import { DAY_MS, HOUR_MS } from '../time';

export const deskPolicy = {
  mostMatches: 20,
  /** Of each list on a customer's page. */
  rows: 20,
  movementRows: 60,
  mostMovementRows: 1000,
  longestReason: 500,
  goodwillLifeMs: 30 * DAY_MS,
  /** Per agent, so that one sign-in cannot copy the customer base. */
  lookUps: { most: 600, windowMs: HOUR_MS },
} as const;
