import { billId } from '@domain/billing/bill';
import {
  LONGEST_PERIOD_DAYS,
  type ImportedBill,
} from '@domain/billing/billBook';
import { billOwners } from '@domain/billing/collections';
import { lines } from '@domain/line/collections';
import { isPrepaid, type Line } from '@domain/line/product';
import { refuse, succeed } from '@domain/result';
import { tidy } from '@domain/text';
import { daysBetween } from '@domain/time';
import { lookUp } from '../batches';
import {
  choiceCell,
  dayCell,
  numberCell,
  optional,
  pesosCell,
  type Cell,
} from '../csv/cells';
import { readCsv, type RowOf } from '../csv/readCsv';
import { withoutRepeats } from '../csv/withoutRepeats';

const idCell: Cell<string> = {
  read(text) {
    const { data: value } = billId.safeParse(tidy(text));
    return value
      ? succeed({ value })
      : refuse('is not up to 64 letters, digits, spaces, dots and hyphens');
  },
};

const COLUMNS = {
  id: idCell,
  number: numberCell,
  period_start: dayCell,
  period_end: dayCell,
  amount: pesosCell,
  due_date: dayCell,
  status: optional(choiceCell(['paid', 'unpaid', 'overdue'])),
};
type Row = RowOf<typeof COLUMNS>;

export interface BillRow {
  row: number;
  uid: string;
  bill: ImportedBill;
}

const factsOf = ({ type, owner, handover }: Line) => ({
  type,
  uid: owner.uid,
  handedOverOn: handover?.day ?? '',
});

function faultOf(
  { number, period_start, period_end, due_date }: Row,
  line: ReturnType<typeof factsOf>,
  known: { number: string } | undefined,
) {
  const days = daysBetween(period_start, period_end);
  if (days < 0 || days >= LONGEST_PERIOD_DAYS) {
    const cause = 'is not within a year after period_start';
    return { column: 'period_end', cause };
  }
  if (due_date < period_start) {
    return { column: 'due_date', cause: 'is before period_start' };
  }
  if (known) {
    return known.number === number
      ? null
      : { column: 'id', cause: `is already a bill of ${known.number}` };
  }
  if (isPrepaid(line)) {
    return { column: 'number', cause: 'is a prepaid line, which has no bills' };
  }
  if (period_end < line.handedOverOn) {
    const cause = `is before ${line.handedOverOn}, when the number went to its present holder`;
    return { column: 'period_end', cause };
  }
  return null;
}

/** A file's bills, each with its customer, and the problems of the other rows. */
export async function readBills(text: string) {
  const { rows, problems } = withoutRepeats(
    readCsv(text, COLUMNS),
    ({ id }) => `bill ${id}`,
  );
  const valuesOf = (column: 'id' | 'number') => rows.map(row => row[column]);
  const products = await lookUp(lines(), valuesOf('number'), factsOf);
  const owners = await lookUp(billOwners(), valuesOf('id'), owner => owner);

  const billRows: BillRow[] = [];
  for (const values of rows) {
    const { row, id, number } = values;
    const line = products.get(number);
    const known = owners.get(id);
    const fault = line && faultOf(values, line, known);
    if (!line) {
      const cause = `${number} is not a product: import products first`;
      problems.push({ row, column: 'number', cause });
    } else if (fault) {
      problems.push({ row, ...fault });
    } else {
      const bill: ImportedBill = {
        id,
        number,
        productType: line.type,
        periodStart: values.period_start,
        periodEnd: values.period_end,
        dueOn: values.due_date,
        serviceCents: values.amount,
        status: values.status === 'paid' ? 'paid' : 'unpaid',
      };
      billRows.push({ row, uid: (known ?? line).uid, bill });
    }
  }
  return { billRows, problems };
}
