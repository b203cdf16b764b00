import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';

export const signInPolicy = {
  startsPerLogin: { most: 20, windowMs: HOUR_MS },
  // Carriers put many phones behind one address.
  startsPerCaller: { most: 600, windowMs: HOUR_MS },
  codeLength: 6,
  resendAfterMs: 30 * SECOND_MS,
  passwordLength: { min: 8, max: 128 },
  idleLimitMs: 30 * MINUTE_MS,
} as const;
