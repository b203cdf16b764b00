import type { Product } from '../line/product';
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

function holdsMiddleOf(outer: Period, { periodStart, periodEnd }: Period) {
  const halfDays = Math.floor(daysBetween(periodStart, periodEnd) / 2);
  const middle = addDays(periodStart, halfDays);
  return outer.periodStart <= middle && middle <= outer.periodEnd;
}

/** A carrier's own periods rarely match a line's cycles to the day. */
const isSamePeriod = (a: Period, b: Period) =>
  holdsMiddleOf(a, b) || holdsMiddleOf(b, a);

export const periodOf = (cycle: Product['unbilled'][number]): Period => ({
  periodStart: cycle.startsOn,
  periodEnd: addDays(cycle.renewsOn, -1),
});

type Heading = Omit<Bill, 'topUps' | 'amountCents' | 'paymentId'>;

function billOf(heading: Heading, topUps: TopUpCharge[]): Bill {
  const amountCents = heading.serviceCents + totalCents(topUps);
  const status = amountCents === 0 ? 'paid' : heading.status;
  return { ...heading, topUps, amountCents, status, paymentId: null };
}

/** By when they were made, so that a bill written late is the same bill. */
const topUpsDue = (book: BillBook, { periodEnd }: Period) =>
  book.waiting.filter(
    ({ line, atMs }) =>
      dayOf(atMs) <= periodEnd && !book.billedElsewhere.includes(line),
  );

const topUpsOf = (bills: Bill[]) => bills.flatMap(({ topUps }) => topUps);

/** Any top-up that the new bill does not carry waits for the next. */
const withBill = (book: BillBook, bill: Bill, replaced: Bill[] = []) => ({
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
    topUpsDue(book, period),
  );
  const taken = book.bills.some(other => isSamePeriod(other, period));
  return taken || bill.amountCents === 0 ? book : withBill(book, bill);
}

export type ImportedBill = Omit<Heading, 'source' | 'planName'>;

export type ImportOutcome =
  | { outcome: 'added' | 'updated' | 'unchanged' }
  /** `kept`: it is paid, or being paid. `clash`: it is another imported bill. */
  | { outcome: 'kept' | 'clash'; other: Bill };

const says = (bill: Bill, row: ImportedBill) =>
  (['periodStart', 'periodEnd', 'dueOn', 'serviceCents'] as const).every(
    field => bill[field] === row[field],
  ) &&
  (row.status !== 'paid' || bill.status === 'paid');

/** The book with one of the carrier's own bills, in place of its period's unpaid one. */
export function withImportedBill(
  book: BillBook,
  row: ImportedBill,
): ImportOutcome & { book: BillBook } {
  const own = book.bills.find(({ id }) => id === row.id);
  if (own && says(own, row)) {
    return { book, outcome: 'unchanged' };
  }
  const replaced = book.bills.filter(
    bill => bill === own || isSamePeriod(bill, row),
  );
  const rival = replaced.find(bill => bill !== own && bill.source === 'import');
  const settled = replaced.find(
    bill => bill.status !== 'unpaid' && bill.amountCents > 0,
  );
  if (rival) {
    return { book, outcome: 'clash', other: rival };
  }
  if (settled) {
    return { book, outcome: 'kept', other: settled };
  }
  // A bill that arrives paid cannot have covered top-ups that it never showed.
  const topUps =
    row.status === 'paid'
      ? (own?.topUps ?? [])
      : [...topUpsOf(replaced), ...(own ? [] : topUpsDue(book, row))];
  const bill = billOf(
    {
      ...row,
      source: own?.source ?? 'import',
      planName: replaced[0]?.planName ?? null,
    },
    topUps,
  );
  return {
    book: withBill(book, bill, replaced),
    outcome: own ? 'updated' : 'added',
  };
}
