import { z } from 'zod';

// A key that is missing, or holds what its schema does not accept, reads as its default.
const flag = (fallback: boolean) => z.boolean().catch(fallback);

const whole = (fallback: number, least: number, most: number) =>
  z.number().int().min(least).max(most).catch(fallback);

const version = (fallback: string) =>
  z
    .string()
    .regex(/^\d{1,4}\.\d{1,4}\.\d{1,4}$/, 'a version such as 1.1.0')
    .catch(fallback);

const whenEmpty = z.enum(['reject', 'admit', 'restrict']).catch('reject');

function group<Keys extends z.ZodRawShape>(keys: Keys) {
  const schema = z.object(keys);
  return schema.catch(() => schema.parse({}));
}

/** What the carrier can change with no deploy. Anyone can read it, so it holds no secret. */
export const carrierSettingsSchema = group({
  minAppVersion: version('1.0.0'),
  // Limits are per line. Their bounds keep a line's document small.
  sharing: group({
    enabled: flag(true),
    trialData: flag(true),
    /** Sends and accepted requests, undone ones included. */
    sendsPerDay: whole(10, 1, 100),
    requestsPerDay: whole(10, 1, 100),
    openOutgoingRequests: whole(5, 1, 50),
    openIncomingRequests: whole(20, 1, 100),
    heldGifts: whole(100, 1, 200),
    numbersCheckedPerDay: whole(50, 1, 500),
    blockedNumbers: whole(200, 1, 1000),
    largestRequestGB: whole(100, 1, 1000),
    standingGifts: whole(10, 1, 20),
  }),
  trial: group({ enabled: flag(true) }),
  nextBill: group({ ceilingPesos: whole(50_000, 0, 10_000_000) }),
  // Carriers put many phones behind one address.
  signIn: group({ hourlyStartsPerAddress: whole(600, 1, 1_000_000) }),
  agents: group({ dailyGoodwillGB: whole(20, 0, 1000) }),
  radius: group({
    longestSessionSeconds: whole(3600, 60, 86_400),
    /** For `restrict`: the gateway's filter that reaches only the app. */
    filterId: z
      .string()
      .regex(/^[\w.-]{1,64}$/, 'up to 64 letters, digits, dots and hyphens')
      .catch('app-only'),
    whenEmpty: group({
      mobile_postpaid: whenEmpty,
      mobile_prepaid: whenEmpty,
      fibre: whenEmpty,
      broadband: whenEmpty,
    }),
  }),
  /** Whether a webhook is set. Only `webhook set` and `webhook remove` change it. */
  linked: flag(false),
});
export type CarrierSettings = z.infer<typeof carrierSettingsSchema>;
export type SharingRules = CarrierSettings['sharing'];

export const DEFAULT_SETTINGS = carrierSettingsSchema.parse({});
