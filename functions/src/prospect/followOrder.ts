import * as calls from '@domain/prospect/calls';
import {
  portings,
  simOrders,
  type SimOrder,
} from '@domain/prospect/collections';
import { moveOrder, trackingOf, type Move } from '@domain/prospect/order';
import { prospectPolicy } from '@domain/prospect/policy';
import { refuse, succeed } from '@domain/result';
import { handle, type Context } from '../core/handle';
import { withinLimits } from '../core/rateLimit';
import { transact, type Tx } from '../core/transact';
import { readAsAgent } from '../support/readAsAgent';

const WITHDRAWAL: Move = { status: 'cancelled', cancelReason: 'withdrawn' };

const mayLookUp = ({ address, nowMs }: Context) =>
  withinLimits(
    [{ key: `find order from ${address}`, ...prospectPolicy.lookUpsPerCaller }],
    nowMs,
  );

function commitMove(
  tx: Tx,
  stored: SimOrder | undefined,
  move: Move,
  nowMs: number,
) {
  const moved = stored ? moveOrder(stored, move, nowMs) : refuse('not_found');
  if (!moved.ok) {
    return moved;
  }
  const { order } = moved;
  if (order !== stored) {
    tx.put(simOrders().doc(order.id), order);
    if (order.portNumber && !order.open) {
      tx.remove(portings().doc(order.portNumber));
    }
  }
  return succeed({ order: trackingOf(order) });
}

export const findSimOrder = handle(
  calls.findSimOrder,
  async ({ id }, context) => {
    if (!(await mayLookUp(context))) {
      return refuse('rate_limited');
    }
    const [order] = await transact(tx => tx.read(simOrders().doc(id)));
    return order ? succeed({ order: trackingOf(order) }) : refuse('not_found');
  },
);

export const cancelSimOrder = handle(
  calls.cancelSimOrder,
  async ({ id }, context) => {
    if (!(await mayLookUp(context))) {
      return refuse('rate_limited');
    }
    return transact(async tx => {
      const [order] = await tx.read(simOrders().doc(id));
      return commitMove(tx, order, WITHDRAWAL, context.nowMs);
    });
  },
);

export const moveSimOrder = handle(
  calls.moveSimOrder,
  ({ id, ...move }, context) =>
    transact(async tx => {
      const found = await readAsAgent(tx, context, simOrders().doc(id));
      return found.ok
        ? commitMove(tx, found.docs[0], move, context.nowMs)
        : found;
    }),
);
