import { lines } from '@domain/line/collections';
import * as calls from '@domain/prospect/calls';
import { portings, simOrders } from '@domain/prospect/collections';
import { hasTerms, newOrder, trackingOf } from '@domain/prospect/order';
import { readOrderForm } from '@domain/prospect/orderForm';
import { prospectPolicy } from '@domain/prospect/policy';
import { refuse, succeed } from '@domain/result';
import { handle } from '../core/handle';
import { withinLimits } from '../core/rateLimit';
import { transact } from '../core/transact';

const claimsOn = (number: string | null) =>
  number ? [lines().doc(number), portings().doc(number)] : [];

export const orderSim = handle(
  calls.orderSim,
  async ({ id, ...form }, { address, nowMs }) => {
    const { terms, problems } = readOrderForm(form);
    if (problems[0]) {
      return refuse(problems[0].reason);
    }
    const limits = [
      { key: `order as ${terms.dni}`, ...prospectPolicy.ordersPerDni },
      { key: `order from ${address}`, ...prospectPolicy.ordersPerCaller },
    ];
    if (!(await withinLimits(limits, nowMs))) {
      return refuse('rate_limited');
    }

    return transact(async tx => {
      const doc = simOrders().doc(id);
      const [earlier, line, porting] = await tx.read(
        doc,
        ...claimsOn(terms.portNumber),
      );
      if (earlier) {
        return hasTerms(earlier, terms)
          ? succeed({ order: trackingOf(earlier) })
          : refuse('id_conflict');
      }
      if (line || porting) {
        return refuse(line ? 'already_ours' : 'porting_in_progress');
      }
      const order = newOrder(id, terms, nowMs);
      tx.put(doc, order);
      if (order.portNumber) {
        tx.put(portings().doc(order.portNumber), { orderId: id });
      }
      return succeed({ order: trackingOf(order) });
    });
  },
);
