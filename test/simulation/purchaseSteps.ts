import { DAY_MS } from '@domain/time';
import { ensure } from './ensure';

/** What a customer buys or starts. */
export const purchaseSteps = ({ auditor, clock, onLine }) => ({
  package: ({ id, line, dataMB, validityDays, priceCents }) =>
    onLine(
      'package',
      line,
      { id, name: 'Pack', dataMB, validityDays, priceCents },
      holder => {
        holder.balanceCents -= holder.terms.isPrepaid ? priceCents : 0;
        holder.add(dataMB, clock.nowMs, clock.nowMs + validityDays * DAY_MS);
        ensure(
          !holder.terms.isPrepaid || holder.balanceCents >= 0,
          'a short balance buys nothing',
        );
      },
    ),
  trial: ({ id, line }) =>
    onLine('activateTrial', line, { id, line }, holder => {
      ensure(holder.trialMonthsLeft === null, 'a holder has one trial');
      holder.trialMonthsLeft = 3;
      holder.startTrialMonth(clock.nowMs);
    }),
  topUp({ id, line, pesos, onBill }) {
    const topUp = {
      id,
      amountCents: pesos * 100,
      onBill: onBill && !auditor.holder(line).terms.isPrepaid,
    };
    return onLine('topUp', line, topUp, holder => {
      holder.balanceCents += topUp.amountCents;
      holder.unpaidTopUpsCents += topUp.onBill ? topUp.amountCents : 0;
    });
  },
  renewPlan: ({ id, line }) =>
    onLine('renewPlan', line, { id, line }, holder =>
      ensure(
        holder.isUnpaid && holder.startPlan(clock.nowMs),
        'only an unpaid plan is renewed, from a balance that covers it',
      ),
    ),
});
