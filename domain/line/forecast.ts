import { sumOf } from '../sum';
import { addDays, DAY_MS, dayOf, daysBetween, startOfDayMs } from '../time';
import { take, totalMB, type Part } from './allowance';
import { isUnlimited, type Product } from './product';

export const FORECAST_DAYS = 7;

type Recent = Pick<Product, 'recentMB'>;

/** Those of the last seven days that have been reported. Today is one of the seven once it has usage. */
function paceOf({ recentMB }: Recent, nowMs: number) {
  const today = dayOf(nowMs);
  const lastDay = recentMB[today] ? today : addDays(today, -1);
  const reported = Array.from({ length: FORECAST_DAYS }).flatMap(
    (_, back) => recentMB[addDays(lastDay, -back)] ?? [],
  );
  return { usedMB: sumOf(reported, mb => mb), days: reported.length };
}

/** Whole days that `remainingMB` lasts at the line's daily average, or null if it has used nothing lately. */
export function daysOfDataLeft(
  line: Recent,
  remainingMB: number,
  nowMs: number,
): number | null {
  const { usedMB, days } = paceOf(line, nowMs);
  return usedMB > 0 ? Math.floor((remainingMB * days) / usedMB) : null;
}

/** Spends parts in order at a steady pace. Gives when they are gone, and what of each expired first. */
function spend(parts: readonly Part[], mbPerMs: number, nowMs: number) {
  let goneAtMs = nowMs;
  const unused = parts.flatMap(({ remainingMB, expiresAtMs }) => {
    const dataMB = Math.round(remainingMB - (expiresAtMs - goneAtMs) * mbPerMs);
    goneAtMs = Math.min(expiresAtMs, goneAtMs + remainingMB / mbPerMs);
    return dataMB > 0 ? { dataMB, expiresAtMs } : [];
  });
  return { goneAtMs, unused };
}

/** Whether the last `remainingMB` of the line's data see it through to its renewal. */
export function forecastOf(line: Product, remainingMB: number, nowMs: number) {
  const { renewsOn } = line.cycle;
  const pace = paceOf(line, nowMs);
  const days = daysOfDataLeft(line, remainingMB, nowMs);
  const daysToRenewal = daysBetween(dayOf(nowMs), renewsOn);
  const { left } = take(line.parts, totalMB(line.parts) - remainingMB);
  const { goneAtMs, unused } = spend(
    left,
    pace.usedMB / (pace.days || 1) / DAY_MS,
    nowMs,
  );
  const [first] = unused;
  const renewalMs = startOfDayMs(renewsOn);
  const endsByExpiry = first !== undefined && goneAtMs < renewalMs;
  return {
    daysOfDataLeft: days,
    /** How many days the average is of. */
    daysOfHistory: pace.days,
    daysToRenewal,
    runsOut:
      !isUnlimited(line, 'dataMB') &&
      (remainingMB === 0 ||
        endsByExpiry ||
        (days !== null && days < daysToRenewal)),
    /** The first data that will expire before it is used, at that average. */
    expiresUnused:
      first && days !== null
        ? {
            ...first,
            dataMB: sumOf(unused, one =>
              one.expiresAtMs === first.expiresAtMs ? one.dataMB : 0,
            ),
          }
        : null,
  };
}
