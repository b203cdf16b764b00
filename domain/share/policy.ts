import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';

/** The numbers in the rules of Share GB that are not the carrier's settings. */
export const sharePolicy = {
  largestOwnLimitGB: 1000,
  requestLifeMs: 48 * HOUR_MS,
  shortestGiftLifeMs: 48 * HOUR_MS,
  undoWindowMs: 5 * MINUTE_MS,
  expiryWarningMs: DAY_MS,
  waitAfterDeclineMs: DAY_MS,
  partnersKept: 50,
  /** Per line. Each one makes whatever else is writing the line start over. */
  settingsEdits: { most: 30, windowMs: MINUTE_MS },
  lowMB: 500,
  lowShare: 0.1,
  mostTimesACycle: 10,
  /** From other accounts, to one line. */
  incomingStandingGifts: 20,
} as const;
