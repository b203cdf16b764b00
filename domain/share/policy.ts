import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';

/** Every number in the rules of Share GB. Limits are per line. */
export const sharePolicy = {
  /** Sends and accepted requests, undone ones included. */
  sendsPerDay: 10,
  requestsPerDay: 10,
  openOutgoingRequests: 5,
  openIncomingRequests: 20,
  heldGifts: 100,
  numbersCheckedPerDay: 50,
  blockedNumbers: 200,
  largestRequestGB: 100,
  largestOwnLimitGB: 1000,
  requestLifeMs: 48 * HOUR_MS,
  shortestGiftLifeMs: 48 * HOUR_MS,
  undoWindowMs: 5 * MINUTE_MS,
  expiryWarningMs: DAY_MS,
} as const;
