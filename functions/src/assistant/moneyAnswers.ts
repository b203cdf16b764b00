import { isMember } from '@domain/account/access';
import { billAnswer, type Answer } from '@domain/assistant/answer';
import { paymentDaysOf } from '@domain/assistant/periods';
import type { Question } from '@domain/assistant/question';
import {
  billStatusAt,
  OPEN_BILL_STATUSES,
  totalCents,
  type Bill,
} from '@domain/billing/bill';
import {
  bills,
  charges,
  LEDGER_ID,
  payments,
} from '@domain/billing/collections';
import type { Payment } from '@domain/billing/payment';
import { billedUntil } from '@domain/line/cycle';
import { isPrepaid, type Product } from '@domain/line/product';
import { sumOf } from '@domain/sum';
import { addDays, dayOf, spanOfDay, startOfDayMs } from '@domain/time';
import { firestore } from '../core/admin';
import type { Context } from '../core/handle';
import { Tx } from '../core/transact';

/** Past the payments that anybody makes in a year. */
const MOST_PAYMENTS = 1000;

/** With no `product`, the whole account's. A member has none. */
async function openBills({ caller }: Context, product: Product | null) {
  if (isMember(caller.uid)) {
    return [];
  }
  const { docs } = await firestore()
    .collection(bills(caller.uid).path)
    .where('status', 'in', OPEN_BILL_STATUSES)
    .get();
  return docs
    .map(doc => doc.data() as Bill)
    .filter(({ number }) => !product || number === product.number);
}

export const overdueCents = async (context: Context, product: Product) =>
  totalCents(
    (await openBills(context, product)).filter(
      bill => billStatusAt(bill, context.nowMs) === 'overdue',
    ),
  );

export const owedAnswer = async (context: Context, product: Product | null) =>
  billAnswer(await openBills(context, product), context.nowMs);

/** The plans' prices and the top-ups that wait, which is all that is known ahead. */
export async function nextBillAnswer(
  { caller }: Context,
  about: Product[],
): Promise<Answer> {
  const billed = about.filter(product => !isPrepaid(product));
  const [closes] = billed.map(({ cycle }) => cycle.renewsOn).sort();
  if (!closes) {
    return { kind: 'noBills' };
  }
  const [ledger] = await new Tx().read(charges(caller.uid).doc(LEDGER_ID));
  const waiting =
    ledger?.waiting.filter(({ line }) =>
      about.some(({ number }) => number === line),
    ) ?? [];
  const cycles = billed.flatMap(
    product =>
      billedUntil({ ...product, unbilled: [] }, product.cycle.renewsOn)
        .unbilled as Product['unbilled'],
  );
  return {
    kind: 'nextBill',
    amountCents:
      sumOf(cycles, ({ plan }) => plan.priceCents) + totalCents(waiting),
    closesOn: addDays(closes, -1),
  };
}

export async function paidAnswer(
  { caller, nowMs }: Context,
  { period }: Question,
  product: Product | null,
): Promise<Answer> {
  if (period === 'future' || period === 'unclear') {
    return { kind: 'cannotTell' };
  }
  const days = paymentDaysOf(period, dayOf(nowMs));
  const { docs } = await firestore()
    .collection(payments(caller.uid).path)
    .where('createdAtMs', '>=', days ? startOfDayMs(days.from) : 0)
    .where('createdAtMs', '<=', days ? spanOfDay(days.to).toMs - 1 : nowMs)
    .orderBy('createdAtMs', 'desc')
    .limit(days ? MOST_PAYMENTS : 50)
    .get();
  const made = docs
    .map(doc => doc.data() as Payment)
    .filter(
      ({ status, method, reversedAtMs, target }) =>
        status === 'succeeded' &&
        method.kind !== 'next_bill' &&
        !reversedAtMs &&
        (!product || target.line === product.number),
    )
    .slice(0, days ? undefined : 1);
  return {
    kind: 'paid',
    days,
    amountCents: totalCents(made),
    lastAtMs: made[0]?.createdAtMs ?? null,
  };
}
