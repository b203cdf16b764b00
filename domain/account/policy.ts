import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';

export const signInPolicy = {
  codesPerLogin: { most: 10, windowMs: HOUR_MS },
  /** Past `codesPerLogin`, each code serves every start for this long. */
  sharedCodeMs: 3 * MINUTE_MS,
  passwordTriesPerNumberAndAddress: { most: 10, windowMs: HOUR_MS },
  codeLength: 6,
  resendAfterMs: 30 * SECOND_MS,
  passwordLength: { min: 8, max: 128 },
  /** How long after signing in a password can be set. */
  freshSignInMs: 5 * MINUTE_MS,
  idleLimitMs: 30 * MINUTE_MS,
} as const;
