import { totalMB } from './allowance';
import { isMobile, type Product } from './product';

export interface Meter {
  /** Data is in MB. */
  kind: 'data' | 'minutes' | 'sms';
  used: number;
  /** Null when there is no limit. */
  limit: { remaining: number; total: number } | null;
}

function dataMeter(product: Product): Meter {
  const { usedMB, overageMB, sentMB } = product.cycle;
  const remaining = totalMB(product.parts);
  const unlimited = !isMobile(product) && product.plan.dataMB === 0;
  return {
    kind: 'data',
    used: usedMB + overageMB,
    limit: unlimited ? null : { remaining, total: remaining + usedMB + sentMB },
  };
}

function countMeter(product: Product, kind: 'minutes' | 'sms'): Meter {
  const used = product.cycle[kind === 'sms' ? 'usedSms' : 'usedMinutes'];
  const total = product.plan[kind];
  const unlimited = isMobile(product)
    ? product.trial?.status === 'active'
    : total === 0;
  return {
    kind,
    used,
    limit: unlimited ? null : { remaining: Math.max(0, total - used), total },
  };
}

/** What is measured for this type of product. A home plan of 0 has no limit. */
export function metersOf(product: Product): Meter[] {
  if (isMobile(product)) {
    return [
      dataMeter(product),
      countMeter(product, 'minutes'),
      countMeter(product, 'sms'),
    ];
  }
  return [
    product.type === 'landline'
      ? countMeter(product, 'minutes')
      : dataMeter(product),
  ];
}
