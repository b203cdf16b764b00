import { z } from 'zod';
import { refuse, succeed, type Result } from '../result';
import { simOrderSchema, type OrderStatus, type SimOrder } from './collections';
import type { OrderTerms } from './orderForm';

type Progress = Pick<SimOrder, 'port' | 'status'>;

const STEPS = ['received', 'shipped', 'delivered', 'ported'] as const;

export const stepsOf = ({ port }: Progress) => STEPS.slice(0, port ? 4 : 3);

/** Null once the order is complete or cancelled. */
export function nextStepOf(order: Progress) {
  const steps = stepsOf(order);
  return order.status === 'cancelled'
    ? null
    : (steps[steps.indexOf(order.status) + 1] ?? null);
}

/** The prospect can cancel until the SIM ships. */
export const canWithdraw = ({ status }: Progress) => status === 'received';

export const newOrder = (
  id: string,
  terms: OrderTerms,
  nowMs: number,
): SimOrder => ({
  ...terms,
  id,
  status: 'received',
  cancelReason: null,
  open: true,
  createdAtMs: nowMs,
  updatedAtMs: nowMs,
});

export const hasTerms = (order: SimOrder, terms: OrderTerms) =>
  Object.entries(terms).every(
    ([field, value]) => order[field as keyof OrderTerms] === value,
  );

export interface Move {
  status: OrderStatus;
  cancelReason?: SimOrder['cancelReason'];
}

/** One step on, or cancelled. Asking for the status that it already has changes nothing. */
export function moveOrder(
  order: SimOrder,
  { status, cancelReason = null }: Move,
  nowMs: number,
): Result<{ order: SimOrder }, 'order_moved_on'> {
  if (status === order.status) {
    return succeed({ order });
  }
  const canCancel =
    cancelReason === 'withdrawn' ? canWithdraw(order) : order.open;
  if (status === 'cancelled' ? !canCancel : status !== nextStepOf(order)) {
    return refuse('order_moved_on');
  }
  const open = nextStepOf({ ...order, status }) !== null;
  return succeed({
    order: { ...order, status, cancelReason, open, updatedAtMs: nowMs },
  });
}

/** What a reference shows. It travels in links, so it shows no name, DNI or address. */
export const trackingSchema = simOrderSchema
  .pick({
    id: true,
    port: true,
    status: true,
    cancelReason: true,
    createdAtMs: true,
    updatedAtMs: true,
  })
  .extend({ portLastDigits: z.string().nullable() });
export type Tracking = z.infer<typeof trackingSchema>;

export const trackingOf = (order: SimOrder) =>
  trackingSchema.parse({
    ...order,
    portLastDigits: order.portNumber?.slice(-4) ?? null,
  });
