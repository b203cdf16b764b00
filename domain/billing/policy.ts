import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import { CENTS_PER_PESO } from '../units';

const pesos = (amount: number) => amount * CENTS_PER_PESO;

export const billingPolicy = {
  topUp: {
    presetsCents: [500, 1000, 2000, 5000].map(pesos),
    minCents: pesos(100),
    maxCents: pesos(50_000),
  },
  /** Keeps an account from being used to try out stolen cards. */
  paymentsPerCustomer: { most: 60, windowMs: HOUR_MS },
  /**
   * How long a payment waits for the gateway's answer. An authorised one may
   * already have been captured, so it waits much longer.
   */
  deadlineMs: { created: 15 * MINUTE_MS, authorised: DAY_MS },
  /** From a cycle's renewal to its bill's due date. */
  daysToPay: 15,
  /** How long Home tells of a payment that failed, or that cleared a debt. */
  newsLifeMs: 30 * DAY_MS,
  refundShownMs: 90 * DAY_MS,
  ivaPercent: 21,
  pdfLinkLifeMs: 5 * MINUTE_MS,
} as const;
