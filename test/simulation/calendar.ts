import { DAY_MS, HOUR_MS } from '@domain/time';

// The auditor's own calendar. A day is the instant of its midnight in Buenos Aires.

const BEHIND_UTC_MS = 3 * HOUR_MS;

export const midnight = (atMs: number) =>
  atMs - ((atMs - BEHIND_UTC_MS) % DAY_MS);

function startsCycle(dayMs: number, anchorDay: number) {
  const date = new Date(dayMs).getUTCDate();
  const endsMonth = new Date(dayMs + DAY_MS).getUTCDate() === 1;
  return date === anchorDay || (endsMonth && date < anchorDay);
}

export function cycleAround(atMs: number, anchorDay: number) {
  let fromMs = midnight(atMs);
  let toMs = fromMs + DAY_MS;
  while (!startsCycle(fromMs, anchorDay)) {
    fromMs -= DAY_MS;
  }
  while (!startsCycle(toMs, anchorDay)) {
    toMs += DAY_MS;
  }
  return { fromMs, toMs };
}
