import { DAY_MS } from '../time';

export const familyPolicy = {
  longestName: 24,
  /** Each new member starts with fresh limits on payments and support. */
  grantsPerAccount: { most: 50, windowMs: DAY_MS },
} as const;
