import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { stringify, type Options } from 'csv-stringify';
import { stringify as stringifyAll } from 'csv-stringify/sync';

type Row<Column extends string> = Partial<
  Record<Column, string | number | boolean | null>
>;

const optionsFor = (columns: readonly string[]): Options => ({
  columns: [...columns],
  header: true,
  cast: { boolean: String },
  // A spreadsheet would run text that starts with = + - or @. Numbers stay as they are.
  escape_formulas: true,
  // One that splits on semicolons would otherwise start a new cell inside the text.
  quoted_match: /[;\t]/,
});

/** Writes the rows as they come, so an export of any size fits in memory. */
export const writeCsv = <Column extends string>(
  columns: readonly Column[],
  rows: Iterable<Row<NoInfer<Column>>> | AsyncIterable<Row<NoInfer<Column>>>,
  output: Writable = process.stdout,
) => pipeline(rows, stringify(optionsFor(columns)), output, { end: false });

export const csvText = <Column extends string>(
  columns: readonly Column[],
  rows: Row<NoInfer<Column>>[],
) => stringifyAll(rows, optionsFor(columns));
