import { addDays, dayOf, daysBetween } from '../time';
import type { Product } from './product';

export const FORECAST_DAYS = 7;

/**
 * Whole days that `remainingMB` lasts at the pace of the last seven days, or
 * null if nothing was used in them. Today counts once it has been reported.
 */
export function daysOfDataLeft(
  { recentMB }: Pick<Product, 'recentMB'>,
  remainingMB: number,
  nowMs: number,
): number | null {
  const today = dayOf(nowMs);
  const lastDay = recentMB[today] ? today : addDays(today, -1);
  let usedMB = 0;
  for (let back = 0; back < FORECAST_DAYS; back++) {
    usedMB += recentMB[addDays(lastDay, -back)] ?? 0;
  }
  return usedMB > 0 ? Math.floor((remainingMB * FORECAST_DAYS) / usedMB) : null;
}

/** Whether `remainingMB` sees the line through to its renewal. */
export function forecastOf(line: Product, remainingMB: number, nowMs: number) {
  const days = daysOfDataLeft(line, remainingMB, nowMs);
  const daysToRenewal = daysBetween(dayOf(nowMs), line.cycle.renewsOn);
  return {
    daysOfDataLeft: days,
    daysToRenewal,
    runsOut: remainingMB === 0 || (days !== null && days < daysToRenewal),
  };
}
