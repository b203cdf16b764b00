import { addDays, type Day } from '@domain/time';
import {
  dateOrderOf,
  decimalMarkOf,
  otherMark,
  type DateOrder,
  type Dialect,
  type Mark,
} from '../csv/cells';
import { trackProgress } from '../output';
import type { Column } from './columns';
import { remembering } from './remembering';
import type { Table } from './Table';

function onlyOne<T>(all: Iterable<T | undefined>) {
  const [one, other] = [...new Set(all)].filter(Boolean);
  return other ? undefined : one;
}

/** How each column is written, as far as the header tells. */
export const dialectsByHeader = (
  { hasSemicolons }: Table,
  columns: Column[],
  dates?: DateOrder,
): Dialect[] =>
  columns.map(({ heading }) => ({
    heading,
    dates:
      dates ??
      (hasSemicolons || columns.some(({ isSpanish }) => isSpanish)
        ? 'day-first'
        : undefined),
  }));

/** Adds what the rows tell: a day over 12, one that would be in the future, or a number whose marks have one reading. */
export async function dialectsByRows(
  table: Table,
  columns: Column[],
  known: Dialect[],
  today: Day,
): Promise<Dialect[]> {
  const orders = new Set<DateOrder | undefined>();
  const marks = columns.map(() => new Set<Mark | undefined>());
  // A system on UTC is a day ahead each evening.
  const tomorrow = addDays(today, 1);
  const orderOf = {
    date: remembering(dateOrderOf),
    'past date': remembering(text => dateOrderOf(text, tomorrow)),
  };
  const advance = trackProgress('rows looked through');
  for await (const cells of table.rows()) {
    columns.forEach(({ cell, index }, at) => {
      if (cell.holds === 'quantity') {
        marks[at]?.add(decimalMarkOf(cells[index] ?? ''));
      } else if (cell.holds) {
        orders.add(orderOf[cell.holds](cells[index] ?? ''));
      }
    });
    advance(1);
  }
  // Spreadsheets separate with semicolons where the comma marks decimals.
  const fileMark = table.hasSemicolons
    ? ','
    : onlyOne(marks.flatMap(own => [...own]));
  const dates =
    orders.has('day-first') || fileMark === ',' ? 'day-first' : onlyOne(orders);
  return known.map((dialect, at) => {
    // Only its own column can make a decimal of "15.360".
    const decimalMark = onlyOne(marks[at] ?? []);
    const mark = decimalMark ?? fileMark;
    return {
      ...dialect,
      dates: dialect.dates ?? dates,
      decimalMark,
      thousandsMark: mark && otherMark(mark),
    };
  });
}
