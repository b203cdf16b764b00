import type { Bill } from '../billing/bill';
import {
  billOf,
  isSamePeriod,
  topUpsDue,
  topUpsOf,
  withBill,
  type BillBook,
} from '../billing/billBook';
import { isPrepaid, type ProductType } from '../line/product';
import type { BillRecord } from './billRecord';
import { recorded, refused, unchanged, type Verdict } from './verdict';

export const BILL_OUTCOMES = [
  'added',
  'updated',
  'unchanged',
  'skipped',
] as const;
export type BillOutcome = (typeof BILL_OUTCOMES)[number];

interface Decision {
  verdict: Verdict<BillOutcome>;
  /** Absent if nothing changes. */
  book?: BillBook;
  /** The paid bill that was reversed or voided, as it stood. */
  undone?: Bill;
}

const FACTS = ['periodStart', 'periodEnd', 'dueOn', 'serviceCents'] as const;

const wasPaid = (bill: Bill) => bill.status === 'paid' && bill.amountCents > 0;

/** Paying a bill of top-ups alone does not pay for the period's service. */
const holdsItsPeriod = ({ status, source, serviceCents }: Bill) =>
  status === 'unpaid' ||
  (status !== 'void' && (source === 'import' || serviceCents > 0));

/** A record beside the bills that it bears on. */
function situate(book: BillBook, record: BillRecord, type: ProductType) {
  const { id, number, periodStart, periodEnd, amountCents, status } = record;
  const own = book.bills.find(bill => bill.id === id);
  const keepsPeriod =
    own?.periodStart === periodStart && own.periodEnd === periodEnd;
  const others = book.bills.filter(
    bill =>
      !keepsPeriod &&
      bill !== own &&
      holdsItsPeriod(bill) &&
      isSamePeriod(bill, record),
  );
  const replaced = own ? [own, ...others] : others;
  // As when a customer pays the PDF's total at a counter.
  const namesTotal =
    own?.amountCents === amountCents &&
    (status === 'paid' || status === 'reversed' || status === 'void');
  const heading = {
    id,
    number,
    periodStart,
    periodEnd,
    dueOn: record.dueDate,
    serviceCents: namesTotal ? own.serviceCents : amountCents,
    source: own?.source ?? 'import',
    productType: replaced[0]?.productType ?? type,
    planName: replaced[0]?.planName ?? null,
  };
  return {
    book,
    own,
    others,
    replaced,
    heading,
    paid: replaced.find(wasPaid),
    pending: replaced.find(bill => bill.status === 'pending'),
    agrees: !!own && FACTS.every(fact => own[fact] === heading[fact]),
    /** The top-ups that the record's amount includes. */
    named: namesTotal ? own.topUps : [],
  };
}
type Situation = ReturnType<typeof situate>;

const write = (
  { book, own, replaced }: Situation,
  bill: Bill,
  note?: string,
) => ({
  book: withBill(book, bill, replaced),
  verdict: recorded(own ? 'updated' : 'added', note),
});

const same = (note?: string) => ({ verdict: unchanged('unchanged', note) });

const notImported = ({ id, status }: Bill) =>
  `not imported, because the period's bill ${id} is ${status}`;

const skip = (note: string) => ({ verdict: unchanged('skipped', note) });

function owedBill(
  { book, own, replaced, heading }: Situation,
  reversed: boolean,
) {
  const topUps = [
    ...topUpsOf(replaced),
    ...(own ? [] : topUpsDue(book, heading)),
  ];
  return billOf(
    { ...heading, status: 'unpaid', ...(reversed && { reversed }) },
    heading.serviceCents < 0 ? [] : topUps,
  );
}

function asUnpaid(situation: Situation, saysSo: boolean): Decision {
  const { own, paid, pending, agrees } = situation;
  const advice = '. If its payment came back, import it with status "reversed"';
  if (agrees) {
    return paid && saysSo
      ? same(`bill ${paid.id} stays paid${advice}`)
      : same();
  }
  if (paid) {
    return skip(notImported(paid) + (saysSo ? advice : ''));
  }
  return pending
    ? skip(notImported(pending))
    : write(situation, owedBill(situation, !!own?.reversed));
}

function asPaid(situation: Situation): Decision {
  const { own, paid, agrees, heading, named } = situation;
  if (paid && !agrees) {
    return skip(notImported(paid));
  }
  const bill = billOf({ ...heading, status: 'paid' }, paid?.topUps ?? named);
  return agrees && own?.status === bill.status && !own.reversed
    ? same()
    : write(situation, { ...bill, paymentId: paid?.paymentId ?? null });
}

/** A nightly file repeats a reversal until the carrier books the next payment, which it must not undo. */
function asReversed(situation: Situation): Decision {
  const { book, own, paid, pending, agrees } = situation;
  if (paid?.reversed) {
    return same(
      `bill ${paid.id} was paid in the app after its reversal, and stays paid. If that payment came back too, import it as "paid" and then as "reversed"`,
    );
  }
  if (pending) {
    const note = agrees ? undefined : notImported(pending);
    return pending.reversed
      ? same(note)
      : {
          book: withBill(book, { ...pending, reversed: true }, [pending]),
          verdict: recorded(agrees ? 'updated' : 'skipped', note),
        };
  }
  if (agrees && own?.reversed) {
    return same();
  }
  const note = paid?.paymentId
    ? `this reverses payment ${paid.paymentId}, which was made in the app`
    : undefined;
  return { ...write(situation, owedBill(situation, true), note), undone: paid };
}

function asVoid(situation: Situation): Decision {
  const { own, others, heading, named } = situation;
  const replaced = own
    ? [own]
    : others.filter(
        bill => bill.source === 'cycle' && bill.status === 'unpaid',
      );
  const bill = billOf({ ...(own ?? heading), status: 'void' }, named);
  return {
    ...write({ ...situation, replaced }, bill),
    undone: replaced.find(wasPaid),
  };
}

/** What one of the carrier's own bills, or news of one, does to the book of a product of this type. */
export function decideImportedBill(
  book: BillBook,
  record: BillRecord,
  type: ProductType,
): Decision {
  const situation = situate(book, record, type);
  const { own, others } = situation;
  const rival = others.find(({ source }) => source === 'import');
  // A line that has turned prepaid still has its earlier periods.
  if (isPrepaid({ type }) && book.bills.length === 0) {
    const cause = 'is a prepaid line, which has no bills';
    return { verdict: refused('prepaid_line', 'number', cause) };
  }
  if (own?.status === 'void') {
    return record.status === 'void'
      ? same()
      : skip(`${notImported(own)}. To bill the period again, use a new id`);
  }
  if (record.status === 'void') {
    return asVoid(situation);
  }
  if (rival) {
    const cause = `is in the period of bill ${rival.id}, and a product has one bill a period: to replace it, import it as "void"`;
    return { verdict: refused('period_taken', 'periodStart', cause) };
  }
  switch (record.status) {
    case 'paid':
      return asPaid(situation);
    case 'reversed':
      return asReversed(situation);
    default:
      return asUnpaid(situation, !!record.status);
  }
}
