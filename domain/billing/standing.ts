import { dayOf } from '../time';
import { isPastDue, type Bill } from './bill';
import type { Payment, Purchase } from './payment';
import { billingPolicy } from './policy';

const isRecent = ({ changedAtMs }: Payment, nowMs: number) =>
  nowMs < changedAtMs + billingPolicy.newsLifeMs;

const subjectOf = (target: Purchase) =>
  target.kind === 'bill' ? target.billId : `${target.kind} ${target.line}`;

/** Of payments listed newest first, the recent failures that were not tried again. */
export const standingFailures = (payments: readonly Payment[], nowMs: number) =>
  payments.filter(
    payment =>
      payment.status === 'failed' &&
      isRecent(payment, nowMs) &&
      payment ===
        payments.find(
          ({ target }) => subjectOf(target) === subjectOf(payment.target),
        ),
  );

const paidLate = ({ target, ...payment }: Payment) =>
  target.kind === 'bill' &&
  payment.status === 'succeeded' &&
  !payment.reversedAtMs &&
  !!target.dates &&
  target.dates.dueOn < dayOf(payment.createdAtMs);

interface Records {
  openBills: readonly Bill[];
  payments: readonly Payment[];
}

/** How a suspended product stands with its overdue bills. The carrier never says why it suspends one. */
export function suspensionOf(
  number: string,
  { openBills, payments }: Records,
  nowMs: number,
): { debt: 'owed' | 'pending' | 'paid' | 'none'; owed: Bill[] } {
  const late = openBills.filter(
    bill => bill.number === number && isPastDue(bill, nowMs),
  );
  const owed = late.filter(({ status }) => status === 'unpaid');
  if (late.length > 0) {
    return { debt: owed.length > 0 ? 'owed' : 'pending', owed };
  }
  const paid = payments.some(
    one => one.target.line === number && paidLate(one) && isRecent(one, nowMs),
  );
  return { debt: paid ? 'paid' : 'none', owed };
}
