import { z } from 'zod';
import { parsePesos } from '@domain/billing/money';
import { lineNumber } from '@domain/contract';
import { parseDni } from '@domain/identity/dni';
import { parsePhone } from '@domain/identity/phone';
import { refuse, succeed, type Result } from '@domain/result';
import { fold, tidy } from '@domain/text';
import type { Day } from '@domain/time';
import { OperatorError } from '../OperatorError';

export interface Dialect {
  /** Spreadsheets separate with semicolons where the comma marks decimals. */
  decimalComma: boolean;
}

/** A refusal's reason completes a sentence that starts with the cell's text. */
export type Reading<T> = Result<{ value: T }, string>;

/** Reads one column. `read` gets trimmed text that is not empty. */
export interface Cell<T> {
  read(text: string, dialect: Dialect): Reading<T>;
  mayBeEmpty?: boolean;
  isOptional?: boolean;
}

const valueOr = <T>(value: T | null | undefined, cause: string): Reading<T> =>
  value === null || value === undefined ? refuse(cause) : succeed({ value });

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

/** Reads a command's argument or option as a cell: pass it to commander as the parser. */
export const asArgument =
  <T>(cell: Cell<T>) =>
  (typed: string): T => {
    const reading = cell.read(typed.trim(), { decimalComma: false });
    if (!reading.ok) {
      throw new OperatorError(`${JSON.stringify(typed)} ${reading.reason}.`);
    }
    return reading.value;
  };

const MOST_CHARACTERS = 200;

export const textCell: Cell<string> = {
  read(text) {
    // What is left of "á" after a program has read it in the wrong encoding.
    if (/\ufffd|[ÂÃ][\u0080-\u00bf‘“‰š]/.test(text)) {
      return refuse('has damaged accents: export the file again as UTF-8');
    }
    return text.length > MOST_CHARACTERS
      ? refuse(`is longer than ${MOST_CHARACTERS} characters`)
      : succeed({
          value: text
            .normalize()
            .replace(/[\s\p{Cc}]+/gu, ' ')
            .trim(),
        });
  },
};

const emailSchema = z.string().max(MOST_CHARACTERS).email().toLowerCase();

export const emailCell: Cell<string> = {
  read: text =>
    valueOr(emailSchema.safeParse(tidy(text)).data, 'is not an email address'),
};

/** "Data MB", "data_mb" and "dataMB" are one name. */
export const keyOf = (name: string) => fold(name).replace(/[^a-z0-9]/g, '');

export const choiceCell = <const Choice extends string>(
  choices: readonly Choice[],
): Cell<Choice> => ({
  read: text =>
    valueOr(
      choices.find(choice => keyOf(choice) === keyOf(text)),
      `is not one of ${choices.join(', ')}`,
    ),
});

const YEAR_FIRST = /^(?<y>\d{4})[-/.](?<m>\d\d?)[-/.](?<d>\d\d?)$/;
const DAY_FIRST = /^(?<d>\d\d?)[-/.](?<m>\d\d?)[-/.](?<y>\d\d|\d{4})$/;
const MIDNIGHT = /[t ]0?0:00(:00(\.0+)?)?$/;

const MONTHS =
  'ene|jan feb mar abr|apr may jun jul ago|aug sep|set oct nov dic|dec'.split(
    ' ',
  );

/** "18-mar-25" and "18 de marzo de 2025" become "18/3/…". */
const withMonthNumber = (date: string) =>
  date.replace(
    /(?: de)?[-/ ]([a-z]{3})[a-z]*\.?[-/ ](?:de )?/,
    (_, name) => `/${MONTHS.findIndex(month => month.includes(name)) + 1}/`,
  );

export const dayCell: Cell<Day> = {
  read(text) {
    const date = withMonthNumber(fold(text)).replace(MIDNIGHT, '');
    const match = YEAR_FIRST.exec(date) ?? DAY_FIRST.exec(date);
    const { y = '', m = '', d = '' } = match?.groups ?? {};
    const day = `${y.padStart(4, '20')}-${m.padStart(2, '0')}-${d.padStart(2, '0')}`;
    // `Date` rolls 30 February over into March.
    return /^(19|20)/.test(day) && new Date(day).toJSON()?.startsWith(day)
      ? succeed({ value: day })
      : refuse('is not a date: write day/month/year, or year-month-day');
  },
};

/** A spreadsheet saves a long number as it shows it, rounded: "5,49116E+12". */
const inFull = <T>(read: Cell<T>['read']): Cell<T> => ({
  read: (text, dialect) =>
    /^\d([.,]\d+)?E\+\d+$/i.test(text)
      ? refuse('was shortened by a spreadsheet: format the column as text')
      : read(text, dialect),
});

const MOST_COUNT = 999_999_999;
const WHOLE = /^(\d+|[1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:[.,]00?)?$/;

export const countCell = inFull<number>((text, { decimalComma }) => {
  const typed = tidy(text);
  const loneMark = /^[1-9]\d{0,2}([.,])\d{3}$/.exec(typed)?.[1];
  if (loneMark === ',' || (loneMark === '.' && !decimalComma)) {
    return refuse(
      `could be thousands or decimals: write a whole number without "${loneMark}"`,
    );
  }
  const digits = WHOLE.exec(typed)?.[1]?.replace(/\D/g, '');
  return digits && Number(digits) <= MOST_COUNT
    ? succeed({ value: Number(digits) })
    : refuse(`is not a whole number from 0 to ${MOST_COUNT}`);
});

/** Gives centavos. */
export const pesosCell = inFull<number>(text => {
  const amount = parsePesos(text);
  return amount.ok
    ? succeed({ value: amount.cents })
    : refuse('is not a clear amount of pesos: write it as 18450 or 18450.50');
});

/** Also reads "-1.250", "$ -1.250", and the accountant's "(1.250)" and "1.250-". */
export const signed = (cell: Cell<number>): Cell<number> => ({
  read(text, dialect) {
    const typed = tidy(text);
    const unsigned = typed
      .replace(/^([^\d(]*)\((.*)\)$/, '-$1$2')
      .replace(/^([^\d-]*)-|(?<=\d) ?-$/, '$1');
    const reading = cell.read(unsigned.replace(/^\+/, '').trim(), dialect);
    return reading.ok && unsigned !== typed
      ? succeed({ value: 0 - reading.value })
      : reading;
  },
});

/** For digits that name something, which a spreadsheet takes for a quantity. */
const identifierCell = (read: (text: string) => Reading<string>) =>
  inFull(text =>
    read(tidy(text).replace(/(?<=^\d+|^\d{1,3}(\.\d{3})+)[.,]00?$/, '')),
  );

export const dniCell = identifierCell(text =>
  valueOr(parseDni(text), 'is not a DNI of 7 or 8 digits'),
);

const PHONE_CAUSES = {
  missing_area_code: 'has no area code',
  invalid_number: 'is not an Argentine phone number',
};

export function readPhone(text: string): Reading<string> {
  const phone = parsePhone(text);
  return phone.ok
    ? succeed({ value: phone.number })
    : refuse(PHONE_CAUSES[phone.reason]);
}

export const phoneCell = identifierCell(readPhone);

/** A product's number: a phone's, or an internet service's. */
export const numberCell = identifierCell(text => {
  const phone = parsePhone(text);
  // A spreadsheet drops leading zeros, and the service must stay the same one.
  const service = text.toUpperCase().replace(/^0+(?=\d+$)/, '');
  return valueOr(
    phone.ok ? phone.number : lineNumber.safeParse(service).data,
    'is not a phone number, nor a service number of up to 32 letters, digits and hyphens',
  );
});
