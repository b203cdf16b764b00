import type { UsageMonth } from '../line/collections';
import { isPrepaid, type Plan, type Product } from '../line/product';
import { sharePolicy } from '../share/policy';
import { dayOf } from '../time';

const daysSince = <T>(sinceMs: number, byDay: Record<string, T>) => {
  const firstDay = dayOf(sinceMs);
  return Object.fromEntries(
    Object.entries(byDay).filter(([day]) => day >= firstDay),
  );
};

/** A line as it stands, with nothing of its bills or of the time before its member's. */
export function productSince(sinceMs: number, product: Product): Product {
  const { plan, nextPlan, sharing, cycle } = product;
  // A prepaid plan is paid from the line's own balance.
  const unbilled = (priced: Plan) =>
    isPrepaid(product) ? priced : { ...priced, priceCents: 0 };
  return {
    ...product,
    plan: unbilled(plan),
    nextPlan: nextPlan && unbilled(nextPlan),
    billedFrom: isPrepaid(product) ? product.billedFrom : cycle.renewsOn,
    unbilled: [],
    recentMB: daysSince(sinceMs, product.recentMB),
    sharing: {
      ...sharing,
      declinedBy: sharing.declinedBy.filter(
        ({ untilMs }) => untilMs - sharePolicy.waitAfterDeclineMs >= sinceMs,
      ),
      openRequests: sharing.openRequests.filter(
        ({ expiresAtMs }) => expiresAtMs - sharePolicy.requestLifeMs >= sinceMs,
      ),
    },
  };
}

export const usageSince = (
  sinceMs: number,
  { number, month, days }: UsageMonth,
): UsageMonth => ({ number, month, days: daysSince(sinceMs, days) });
