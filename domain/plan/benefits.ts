import { dayOf } from '../time';
import type { Benefit } from './collections';

export const hasExpired = ({ validUntil }: Benefit, nowMs: number) =>
  validUntil !== null && validUntil < dayOf(nowMs);

const lastDayOf = ({ validUntil }: Benefit) => validUntil ?? '9999-12-31';

/** Those that end soonest come first, and expired ones last. */
export const byUrgency = (all: readonly Benefit[], nowMs: number) =>
  [...all].sort(
    (a, b) =>
      Number(hasExpired(a, nowMs)) - Number(hasExpired(b, nowMs)) ||
      lastDayOf(a).localeCompare(lastDayOf(b)),
  );
