import type { SharingRules } from '../carrier/settings';
import { datedData, merged, take, totalMB, type Part } from '../line/allowance';
import { forecastOf } from '../line/forecast';
import type { Product } from '../line/product';
import { HOUR_MS } from '../time';
import { MB_PER_GB } from '../units';
import { headroomOf, mayBeShared } from './limits';
import { sharePolicy } from './policy';

/**
 * Data as its receiver gets it. A part that is already a gift has had its one
 * extension, so passing data back and forth cannot keep it alive.
 */
export function asGift(taken: readonly Part[], nowMs: number): Part[] {
  const soonestMs =
    Math.ceil((nowMs + sharePolicy.shortestGiftLifeMs) / HOUR_MS) * HOUR_MS;
  return merged(
    taken.map(({ kind, remainingMB, expiresAtMs }) => ({
      kind: 'gift',
      remainingMB,
      expiresAtMs:
        kind === 'gift' ? expiresAtMs : Math.max(expiresAtMs, soonestMs),
    })),
  );
}

/** What giving `gb` would mean for both sides: the facts of the Review screen. */
export function previewGiving(giver: Product, gb: number, rules: SharingRules) {
  const nowMs = giver.asOfMs;
  const { taken } = take(
    giver.parts.filter(mayBeShared(rules)),
    gb * MB_PER_GB,
  );
  const gift = datedData(asGift(taken, nowMs));
  const keptMB = totalMB(giver.parts) - totalMB(taken);
  return {
    gift,
    keptMB,
    ...forecastOf(giver, keptMB, nowMs),
    giftExpiresSoon: gift.some(
      part => part.expiresAtMs - nowMs <= sharePolicy.expiryWarningMs,
    ),
    sendsLeftToday: headroomOf(giver, rules).sends,
  };
}
export type GivingPreview = ReturnType<typeof previewGiving>;
