import { isPrepaid, type Product } from '../line/product';
import { addDays, dayOf, daysBetween } from '../time';
import { totalCents, type Bill, type TopUpCharge } from './bill';
import { billingPolicy } from './policy';

/** What decides one product's new bills. */
export interface BillBook {
  /** Its bills in and around the periods in question. */
  bills: Bill[];
  /** The customer's top-ups that wait for a bill. */
  waiting: TopUpCharge[];
  /** The customer's other lines that get bills of their own. */
  billedElsewhere: string[];
}

export type Period = Pick<Bill, 'periodStart' | 'periodEnd'>;

export const LONGEST_PERIOD_DAYS = 366;

export const getsBills = (product: Pick<Product, 'type' | 'status'>) =>
  !isPrepaid(product) && ['active', 'suspended'].includes(product.status);

function holdsMiddleOf(outer: Period, { periodStart, periodEnd }: Period) {
  const halfDays = Math.floor(daysBetween(periodStart, periodEnd) / 2);
  const middle = addDays(periodStart, halfDays);
  return outer.periodStart <= middle && middle <= outer.periodEnd;
}

/** A carrier's own periods rarely match a line's cycles to the day. */
export const isSamePeriod = (a: Period, b: Period) =>
  holdsMiddleOf(a, b) || holdsMiddleOf(b, a);

export const periodOf = (cycle: Product['unbilled'][number]): Period => ({
  periodStart: cycle.startsOn,
  periodEnd: addDays(cycle.renewsOn, -1),
});

type Heading = Omit<Bill, 'topUps' | 'amountCents' | 'paymentId'>;

export function billOf(heading: Heading, topUps: TopUpCharge[]): Bill {
  const amountCents = heading.serviceCents + totalCents(topUps);
  const nothingToPay = amountCents < 0 ? 'credit' : 'paid';
  const status =
    amountCents > 0 || heading.status === 'void'
      ? heading.status
      : nothingToPay;
  return { ...heading, topUps, amountCents, status, paymentId: null };
}

/** By when they were made, so that a bill written late is the same bill. */
export const topUpsDue = (
  book: BillBook,
  { periodEnd }: Period,
  isLast = false,
) =>
  book.waiting.filter(
    ({ line, atMs }) =>
      (isLast || dayOf(atMs) <= periodEnd) &&
      !book.billedElsewhere.includes(line),
  );

export const topUpsOf = (bills: Bill[]) =>
  bills.flatMap(({ topUps }) => topUps);

/** Any top-up that the new bill does not carry waits for the next. */
export const withBill = (
  book: BillBook,
  bill: Bill,
  replaced: Bill[] = [],
) => ({
  ...book,
  bills: [...book.bills.filter(other => !replaced.includes(other)), bill],
  waiting: [...topUpsOf(replaced), ...book.waiting].filter(
    topUp => !bill.topUps.includes(topUp),
  ),
});

/** The book with a closed cycle's bill, unless the period has one or nothing is owed. */
export function withCycleBill(
  book: BillBook,
  { id, number, productType }: Pick<Bill, 'id' | 'number' | 'productType'>,
  cycle: Product['unbilled'][number],
  { isLast }: { isLast: boolean },
): BillBook {
  const period = periodOf(cycle);
  const bill = billOf(
    {
      id,
      number,
      productType,
      ...period,
      source: 'cycle',
      dueOn: addDays(cycle.renewsOn, billingPolicy.daysToPay),
      planName: cycle.plan.name,
      serviceCents: cycle.plan.priceCents,
      status: 'unpaid',
    },
    topUpsDue(book, period, isLast),
  );
  const taken = book.bills.some(
    other =>
      other.id === id ||
      (other.source === 'import' && isSamePeriod(other, period)),
  );
  return taken || bill.amountCents === 0 ? book : withBill(book, bill);
}

/** A bill of top-ups alone, paid if it names a payment. */
export function topUpsBill(
  heading: Pick<Bill, 'id' | 'number' | 'productType' | 'paymentId'>,
  topUps: TopUpCharge[],
  nowMs: number,
): Bill {
  const today = dayOf(nowMs);
  return {
    ...heading,
    source: 'cycle',
    periodStart: dayOf(Math.min(...topUps.map(({ atMs }) => atMs))),
    periodEnd: today,
    dueOn: addDays(today, billingPolicy.daysToPay),
    planName: null,
    serviceCents: 0,
    topUps,
    amountCents: totalCents(topUps),
    status: heading.paymentId ? 'paid' : 'unpaid',
  };
}
