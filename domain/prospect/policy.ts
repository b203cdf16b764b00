import { DAY_MS, HOUR_MS } from '../time';

// The limits by caller are generous because carriers put many phones behind one address.
export const prospectPolicy = {
  mostCharacters: { fullName: 80, dni: 32, address: 200, donorCarrier: 40 },
  ordersPerDni: { most: 10, windowMs: DAY_MS },
  ordersPerCaller: { most: 120, windowMs: HOUR_MS },
  lookUpsPerCaller: { most: 1200, windowMs: HOUR_MS },
  optInsPerNumber: { most: 5, windowMs: DAY_MS },
  optInsPerCaller: { most: 120, windowMs: HOUR_MS },
  optOutsPerCaller: { most: 600, windowMs: HOUR_MS },
} as const;
