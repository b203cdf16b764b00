import { refuse, succeed, type Refusal } from '@domain/result';
import { OperatorError } from '../../OperatorError';

export const DATE_ORDERS = ['day-first', 'month-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export type Mark = '.' | ',';

/** What is known of how a column is written. */
export interface Dialect {
  dates?: DateOrder;
  decimalMark?: Mark;
  thousandsMark?: Mark;
  /** The column's name in the file, which may give a unit. */
  heading?: string;
}

/** For what is typed by hand: an argument, or a value in the catalogue. */
export const TYPED: Dialect = { dates: 'day-first' };

/** A refusal's reason completes a sentence that starts with the cell's text. */
export type Reading<T> =
  { ok: true; value: T } | (Refusal<string> & { isUnclear?: boolean });

/** Reads one column. `read` gets trimmed text that is not empty. */
export interface Cell<T> {
  read(text: string, dialect: Dialect): Reading<T>;
  holds?: 'date' | 'past date' | 'quantity';
  mayBeEmpty?: boolean;
  isOptional?: boolean;
}

export const valueOr = <T>(
  value: T | null | undefined,
  cause: string,
): Reading<T> =>
  value === null || value === undefined ? refuse(cause) : succeed({ value });

/** The text has two readings, and the rest of the file may tell which is meant. */
export const unclear = (cause: string) => ({
  ...refuse(cause),
  isUnclear: true,
});

/** An empty cell gives null. */
export const orEmpty = <T>(cell: Cell<T>): Cell<T | null> => ({
  ...cell,
  mayBeEmpty: true,
});

/** The column may be missing and its cells empty; both give null. */
export const optional = <T>(cell: Cell<T>): Cell<T | null> => ({
  ...orEmpty(cell),
  isOptional: true,
});

/** Reads "1.280E+03", but not "5,49116E+12": a spreadsheet saves a long number as it shows it, rounded. */
export const inFull = <T>(read: Cell<T>['read']): Cell<T> => ({
  read(text, dialect) {
    const [, decimals = '', power] =
      /^\d(?:[.,](\d+))?E\+(\d+)$/i.exec(text) ?? [];
    if (!power) {
      return read(text, dialect);
    }
    const value = Number(text.replace(',', '.'));
    return decimals.length < Number(power)
      ? refuse('was shortened by a spreadsheet: format the column as text')
      : read(value.toFixed(Number.isInteger(value) ? 0 : 6), dialect);
  },
});

/** Reads a command's argument or option as a cell: pass it to commander as the parser. */
export const asArgument =
  <T>(cell: Cell<T>) =>
  (typed: string): T => {
    const reading = cell.read(typed.trim(), TYPED);
    if (!reading.ok) {
      throw new OperatorError(`${JSON.stringify(typed)} ${reading.reason}.`);
    }
    return reading.value;
  };
