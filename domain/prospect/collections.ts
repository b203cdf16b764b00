import { z } from 'zod';
import { collection } from '../collection';

export const deviceSchema = z.object({
  id: z.string().regex(/^[A-Za-z0-9][\w-]{0,63}$/),
  /** With its brand. */
  model: z.string().min(1).max(80),
  /** The app translates the keys that it knows, and shows others as written. */
  specs: z.record(z.string().min(1).max(40), z.string().max(120)),
  priceCents: z.number().int().positive(),
  /** `YYYY-MM-DD`. The newest come first. */
  releasedOn: z.string().date().nullable().default(null),
});
export type Device = z.infer<typeof deviceSchema>;

/** By id. Public. */
export const devices = () => collection('devices', deviceSchema);

export const ORDER_STATUSES = [
  'received',
  'shipped',
  'delivered',
  'ported',
  'cancelled',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

/** Why an agent can cancel an order. */
export const REJECTIONS = ['debt', 'dni_mismatch', 'undeliverable'] as const;
export type Rejection = (typeof REJECTIONS)[number];

export const simOrderSchema = z.object({
  /** The prospect's reference. */
  id: z.string(),
  fullName: z.string(),
  dni: z.string(),
  address: z.string(),
  port: z.boolean(),
  portNumber: z.string().nullable(),
  donorCarrier: z.string().nullable(),
  status: z.enum(ORDER_STATUSES),
  cancelReason: z.enum([...REJECTIONS, 'withdrawn']).nullable(),
  /** It still has a step ahead. The agents' queue filters on this. */
  open: z.boolean(),
  createdAtMs: z.number(),
  updatedAtMs: z.number(),
});
export type SimOrder = z.infer<typeof simOrderSchema>;

/** By reference. Agents read them. */
export const simOrders = () => collection('simOrders', simOrderSchema);

/** By number: the order that is bringing it over. */
export const portings = () =>
  collection('portings', z.object({ orderId: z.string() }));

const subscriptionSchema = z.object({
  phone: z.string(),
  optedIn: z.boolean(),
  /** When `optedIn` last changed. */
  atMs: z.number(),
  /** The latest consent, kept after unsubscribing. */
  consentAtMs: z.number(),
  /** How the number was shown to be theirs. Format 1 asked for no proof. */
  provedBy: z.enum(['session', 'code']).optional(),
});

/** By number. */
export const offerSubscriptions = () =>
  collection('offerSubscriptions', subscriptionSchema);
