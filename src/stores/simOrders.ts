import { customAlphabet } from 'nanoid';
import { z } from 'zod';
import { cancelSimOrder, findSimOrder, orderSim } from '@domain/prospect/calls';
import { trackingSchema, type Tracking } from '@domain/prospect/order';
import type { OrderForm } from '@domain/prospect/orderForm';
import { REFERENCE } from '@domain/prospect/reference';
import { refuse, type Result } from '@domain/result';
import { call } from './connection';
import { createStored } from './storedState';

const MOST_KEPT = 10;

/** The orders made or looked up on this device, as last seen and newest first. */
export const useSimOrders = createStored(
  'device',
  'simOrders',
  z.object({
    orders: z.array(trackingSchema),
    /** Sent, but not known to have made an order. The next submit goes under it again. */
    unconfirmedId: z.string().nullable(),
  }),
  { orders: [], unconfirmedId: null },
);

async function remember<Reply extends Result<{ order: Tracking }, string>>(
  reply: Reply,
) {
  if (reply.ok) {
    const { order } = reply;
    await useSimOrders.save(({ orders, unconfirmedId }) => {
      // A slow look-up must not undo a cancellation that overtook it.
      const newer = orders.find(
        kept => kept.id === order.id && kept.updatedAtMs > order.updatedAtMs,
      );
      const others = orders.filter(kept => kept.id !== order.id);
      return {
        orders: [newer ?? order, ...others.slice(0, MOST_KEPT - 1)].sort(
          (a, b) => b.createdAtMs - a.createdAtMs,
        ),
        unconfirmedId: unconfirmedId === order.id ? null : unconfirmedId,
      };
    });
  }
  return reply;
}

export const refreshOrder = (id: string) =>
  call(findSimOrder, { id }).then(remember);

export const withdrawOrder = (id: string) =>
  call(cancelSimOrder, { id }).then(remember);

/** The reference is on disk before the call leaves, so a lost reply cannot lead to a second order. */
export async function placeOrder(form: OrderForm) {
  const id =
    useSimOrders.getState().unconfirmedId ??
    customAlphabet(REFERENCE.alphabet, REFERENCE.length)();
  if (!(await useSimOrders.save({ unconfirmedId: id }))) {
    return refuse('storage_full');
  }
  const reply = await call(orderSim, { ...form, id });
  if (!reply.ok && reply.reason === 'id_conflict') {
    await refreshOrder(id);
  }
  return { ...(await remember(reply)), id };
}
