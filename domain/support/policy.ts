import { DAY_MS, HOUR_MS } from '../time';

export const supportPolicy = {
  longestMessage: 2000,
  reopenDays: 7,
  // As base64 the largest photo still fits Firestore's 1 MiB document.
  photo: { longestSidePx: 1024, quality: 0.7, largestKB: 700 },
  newCases: { most: 10, windowMs: DAY_MS },
  handOffs: { most: 10, windowMs: DAY_MS },
  messages: { most: 200, windowMs: HOUR_MS },
  /** A chat with the assistant alone starts afresh after this long. */
  chatIdleMs: DAY_MS,
} as const;
