import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { stringify, type Options } from 'csv-stringify';
import { stringify as stringifyAll } from 'csv-stringify/sync';
import { CENTS_PER_PESO } from '@domain/units';

/** Money as a cell: always two decimals, and never escaped for its minus. */
export const pesos = (cents: number) => ({ cents });

export type Row<Column extends string> = Partial<
  Record<Column, string | number | boolean | null | ReturnType<typeof pesos>>
>;

const optionsFor = (columns: readonly string[]): Options => ({
  columns: [...columns],
  header: true,
  cast: {
    boolean: String,
    object: ({ cents }) => ({
      value: (Number(cents) / CENTS_PER_PESO).toFixed(2),
      escape_formulas: false,
    }),
  },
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
