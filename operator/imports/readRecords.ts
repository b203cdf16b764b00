import type { Schema } from '@domain/collection';
import type { Day } from '@domain/time';
import type { Cell, DateOrder } from '../csv/cells';
import { columnFinder, columnOf } from './columns';
import { openTable, type Source } from './openTable';
import { readRows } from './readRows';
import { RowList } from './RowList';
import { Spool } from './Spool';

const ROWS_A_PART = 2000;

/** How the rows of a file become records. */
export interface Layout<R> {
  record: Schema<R>;
  /** By the record's field. `amountCents` is the column `amount`, and `dueDate` is `due_date`. */
  cells: { [Field in keyof R]-?: Cell<R[Field]> };
  /** What a row is about, such as "bill 7". Two rows about one thing must agree. */
  thingOf(record: R): string;
  /** Rows with one key are imported together. */
  keyOf(record: R): string;
}

export interface ReadOptions {
  /** By our name for a column, the file's. */
  column?: Record<string, string>;
  dates?: DateOrder;
}

export type Row<R> = [row: number, record: R];

/** The first row for each thing. A later one that says otherwise is a problem. */
function* withoutRepeats<R extends object>(
  rows: Iterable<Row<R>>,
  thingOf: (record: R) => string,
  problems: RowList,
) {
  const firsts = new Map<string, Row<R>>();
  for (const next of rows) {
    const [row, record] = next;
    const thing = thingOf(record);
    const [firstRow, first] = firsts.get(thing) ?? [];
    if (!first) {
      firsts.set(thing, next);
      yield next;
      continue;
    }
    for (const field in { ...first, ...record }) {
      if (record[field] !== first[field]) {
        const cause = `differs from row ${firstRow}, which is also for ${thing}`;
        problems.add(row, columnOf(field), cause);
      }
    }
  }
}

/**
 * A file's records, once each and in parts by key, for the caller to close.
 * If any row is bad it throws, naming each row, column and cause.
 */
export async function readRecords<R extends object>(
  source: Source,
  { record, cells, thingOf, keyOf }: Layout<R>,
  today: Day,
  { column, dates }: ReadOptions = {},
) {
  const finder = columnFinder(cells, column);
  const table = await openTable(source, finder.wanted);
  const columns = finder.place(table);
  const parts = Math.ceil(table.rowCount / ROWS_A_PART);
  const [byThing, byKey] = [new Spool<Row<R>>(parts), new Spool<Row<R>>(parts)];
  const problems = new RowList();
  try {
    for await (const { row, values } of readRows(
      table,
      columns,
      { dates, today },
      problems,
    )) {
      const { data, error } = record.safeParse(values);
      if (data) {
        byThing.add(thingOf(data), [row, data]);
      }
      for (const { path, message } of error?.issues ?? []) {
        problems.add(row, columnOf(`${path[0]}`), message);
      }
    }
    for (const part of byThing.parts()) {
      for (const row of withoutRepeats(part, thingOf, problems)) {
        byKey.add(keyOf(row[1]), row);
      }
    }
    problems.refuse();
    return byKey;
  } catch (error) {
    byKey.close();
    throw error;
  } finally {
    byThing.close();
  }
}
