import type { ProductRow } from './readProducts';

export const termsOf = (row: ProductRow) => ({
  type: row.type,
  cycleStart: row.cycle_start,
  plan: {
    name: row.plan,
    priceCents: row.price,
    dataMB: row.data_mb ?? 0,
    minutes: row.minutes ?? 0,
    sms: row.sms ?? 0,
  },
  ...(row.status && row.status !== 'cancelled' && { status: row.status }),
});
