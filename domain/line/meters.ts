import { totalMB } from './allowance';
import { prorated } from './cycle';
import { isMobile, isUnlimited, type Measure, type Product } from './product';

export interface Meter {
  /** Data is in MB. */
  kind: 'data' | 'minutes' | 'sms';
  used: number;
  /** Null when there is no limit. */
  limit: { remaining: number; total: number } | null;
}

const planGives = ({ plan, cycle }: Product, measure: Measure) =>
  prorated(plan[measure], cycle, cycle.planFrom ?? cycle.renewsOn);

function dataMeter(product: Product): Meter {
  const { usedMB, overageMB, sentMB } = product.cycle;
  const remaining = totalMB(product.parts);
  const unlimited = isUnlimited(product, 'dataMB');
  // Data that paid the last cycle's debt is neither left, used nor sent.
  const total = Math.max(
    remaining + usedMB + sentMB - product.owedMB,
    planGives(product, 'dataMB'),
  );
  return {
    kind: 'data',
    used: usedMB + overageMB,
    limit: unlimited ? null : { remaining, total },
  };
}

function countMeter(product: Product, kind: 'minutes' | 'sms'): Meter {
  const { cycle, trial } = product;
  const used = cycle[kind === 'sms' ? 'usedSms' : 'usedMinutes'];
  const total = planGives(product, kind);
  const unlimited = isUnlimited(product, kind) || trial?.status === 'active';
  return {
    kind,
    used,
    limit: unlimited ? null : { remaining: Math.max(0, total - used), total },
  };
}

/** What is measured for this type of product. */
export function meterKindsOf(product: Pick<Product, 'type'>): Meter['kind'][] {
  if (isMobile(product)) {
    return ['data', 'minutes', 'sms'];
  }
  return [product.type === 'landline' ? 'minutes' : 'data'];
}

export const metersOf = (product: Product) =>
  meterKindsOf(product).map(kind =>
    kind === 'data' ? dataMeter(product) : countMeter(product, kind),
  );
