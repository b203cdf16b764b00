import { CsvError, parse } from 'csv-parse/sync';
import { refuse, succeed } from '@domain/result';
import { tidy } from '@domain/text';
import { printNote } from '../output';
import { keyOf, TYPED, type Cell, type Dialect, type Reading } from './cells';
import { findHeader } from './findHeader';
import { refuseProblems, type Problem } from './problems';

type Columns = Record<string, Cell<unknown>>;

/** A value for each column, and the row's number for naming problems. */
export type RowOf<C extends Columns> = { row: number } & {
  [Name in keyof C]: C[Name] extends Cell<infer T> ? T : never;
};

const quoted = (text: string) =>
  JSON.stringify(text.length > 60 ? `${text.slice(0, 60)}…` : text);

function placeColumns(header: string[], row: number, columns: Columns) {
  const keys = header.map(keyOf);
  const problems: Problem[] = [];
  const placed = Object.entries(columns).map(([column, cell]) => {
    const index = keys.indexOf(keyOf(column));
    if (index < 0 && !cell.isOptional) {
      problems.push({ row, column, cause: 'is missing from the header' });
    } else if (index !== keys.lastIndexOf(keyOf(column))) {
      problems.push({ row, column, cause: 'is in the header twice' });
    }
    return { column, cell, index };
  });
  refuseProblems(problems);
  const unread = header.filter(
    (name, at) => tidy(name) && !placed.some(({ index }) => index === at),
  );
  if (unread.length > 0) {
    printNote(
      `Columns that are not imported: ${unread.map(quoted).join(', ')}`,
    );
  }
  return placed;
}

function readCell(
  cell: Cell<unknown>,
  text: string | undefined,
  dialect: Dialect,
): Reading<unknown> {
  if (text === undefined && !cell.isOptional) {
    return refuse('is missing: the row has too few cells');
  }
  if (!text || !tidy(text)) {
    return cell.mayBeEmpty ? succeed({ value: null }) : refuse('is empty');
  }
  const reading = cell.read(text, dialect);
  return reading.ok ? reading : refuse(`${quoted(text)} ${reading.reason}`);
}

function rowReader(
  header: string[],
  placed: ReturnType<typeof placeColumns>,
  dialect: Dialect,
) {
  return (cells: string[], row: number, problems: Problem[]) => {
    const values: Record<string, unknown> = { row };
    const extra = cells.slice(header.length).find(tidy);
    if (extra) {
      const cause = `${quoted(extra)} is beyond the last column: put quotes around a value that holds the separator`;
      problems.push({ row, column: String(header.length + 1), cause });
      return values;
    }
    for (const { column, cell, index } of placed) {
      const reading = readCell(cell, cells[index]?.trim(), dialect);
      if (reading.ok) {
        values[column] = reading.value;
      } else {
        problems.push({ row, column, cause: reading.reason });
      }
    }
    return values;
  };
}

/**
 * The rows of a CSV file, clean or as a spreadsheet saved it. If any cell is
 * bad it throws, naming each row, column and cause.
 */
export function readCsv<C extends Columns>(text: string, columns: C) {
  const header = findHeader(text, Object.keys(columns));
  const dialect = TYPED;
  const rows: RowOf<C>[] = [];
  const problems: Problem[] = [];
  let readRow: ReturnType<typeof rowReader> | undefined;
  let row = header.row;

  function take(cells: string[]) {
    if (!readRow) {
      readRow = rowReader(cells, placeColumns(cells, row, columns), dialect);
    } else if (cells.some(tidy)) {
      rows.push(readRow(cells, row, problems) as RowOf<C>);
    }
    row++;
    // The parser then keeps no second copy of a large file.
    return null;
  }

  try {
    parse(text.slice(header.offset), {
      delimiter: header.delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      trim: true,
      on_record: take,
    });
  } catch (error) {
    if (!(error instanceof CsvError)) {
      throw error;
    }
    const cause =
      'has a stray quote: quote the whole value and double the quotes inside it';
    problems.push({ row, column: String(Number(error.column) + 1), cause });
  }
  refuseProblems(problems);
  return rows;
}
