import { parsePesos } from '@domain/billing/money';
import { MOST_COUNT } from '@domain/imports/fields';
import { refuse, succeed } from '@domain/result';
import { fold, tidy } from '@domain/text';
import { MB_PER_GB } from '@domain/units';
import {
  inFull,
  unclear,
  type Cell,
  type Dialect,
  type Mark,
  type Reading,
} from './Cell';
import { choiceCell } from './textCells';

const NUMBER =
  /^(?<whole>[1-9]\d{0,2}(?<thousands>[., ])\d{3}(?:\2\d{3})*|\d+)(?:(?!\2\d)(?<decimal>[.,])(?<fraction>\d+))?$/;

/** "1.500" is fifteen hundred in Buenos Aires, and one and a half in a program. */
const LONE_MARK = /^[1-9]\d{0,2}([.,])\d{3}$/;

const MB_PER_UNIT = new Map(
  [
    'bytes',
    'kb kib',
    'mb mib mega megas',
    'gb gib giga gigas',
    'tb tib',
  ].flatMap((names, at) =>
    names.split(' ').map(name => [name, MB_PER_GB ** (at - 2)] as const),
  ),
);

/** No plan is this small in MB, and many are in GB. */
const LEAST_PLAN_MB = 100;

export const otherMark = (mark: string): Mark => (mark === '.' ? ',' : '.');

/** The decimal mark that a quantity shows, by using it or by using the other for thousands. */
export function decimalMarkOf(text: string): Mark | undefined {
  const digits = /\d[\d.,]*\d/.exec(text)?.[0] ?? '';
  const { thousands, decimal } = NUMBER.exec(digits)?.groups ?? {};
  return LONE_MARK.test(digits)
    ? undefined
    : ((decimal ?? (thousands && otherMark(thousands))) as Mark | undefined);
}

/** Gives NaN for what is no number. */
function readNumber(text: string, dialect: Dialect): Reading<number> {
  const mark = LONE_MARK.exec(text)?.[1];
  if (mark && mark !== dialect.thousandsMark) {
    return mark === dialect.decimalMark
      ? succeed({ value: Number(text.replace(',', '.')) })
      : unclear(
          `could be thousands or decimals: write a whole number without "${mark}"`,
        );
  }
  const { whole, fraction = 0 } = NUMBER.exec(text)?.groups ?? {};
  return succeed({ value: Number(`${whole?.replace(/\D/g, '')}.${fraction}`) });
}

const quantityCell = (read: Cell<number>['read']): Cell<number> => ({
  ...inFull(read),
  holds: 'quantity',
});

export const countCell = quantityCell((text, dialect) => {
  const count = readNumber(
    fold(text).replace(/ ?(min(s|ut[eo]s)?|sms|mensajes)\.?$/, ''),
    dialect,
  );
  return !count.ok ||
    (Number.isInteger(count.value) && count.value <= MOST_COUNT)
    ? count
    : refuse(`is not a whole number from 0 to ${MOST_COUNT}`);
});

/** "dataMB" and "Datos (MB)" have two words each. */
export const wordsOf = (heading: string) =>
  fold(heading.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')).match(/[a-z0-9]+/g) ??
  [];

export const isDataUnit = (word: string) => MB_PER_UNIT.has(word);

function splitUnit(text: string, { heading = 'MB' }: Dialect) {
  const [, digits = '', unit] = /^(.*?) ?([a-z]*)$/.exec(fold(text)) ?? [];
  return { digits, unit: unit || wordsOf(heading).find(isDataUnit) };
}

/** Gives the nearest MB. */
export const dataCell = quantityCell((text, dialect) => {
  const { digits, unit = 'mb' } = splitUnit(text, dialect);
  const amount = readNumber(digits, dialect);
  if (!amount.ok) {
    return amount;
  }
  const value = Math.round(amount.value * (MB_PER_UNIT.get(unit) ?? NaN));
  return value <= MOST_COUNT
    ? succeed({ value })
    : refuse('is not an amount of data: write it as 1536 MB or 1.5 GB');
});

export const planDataCell = quantityCell((text, dialect) => {
  const data = dataCell.read(text, dialect);
  const isSmall = data.ok && data.value > 0 && data.value <= LEAST_PLAN_MB;
  return isSmall && !splitUnit(text, dialect).unit
    ? unclear('could be MB or GB: add the unit to it, or to the header')
    : data;
});

const unlimitedCell = choiceCell(['unlimited']);

export const orUnlimited = (
  cell: Cell<number>,
): Cell<number | 'unlimited'> => ({
  ...cell,
  read(text, dialect) {
    const unlimited = unlimitedCell.read(text, dialect);
    return unlimited.ok ? unlimited : cell.read(text, dialect);
  },
});

/** Gives centavos. */
export const pesosCell = quantityCell(text => {
  // Databases and workbooks keep more decimals than money has.
  const amount = parsePesos(
    /^\d+[.,]\d{4,}$/.test(text)
      ? Number(text.replace(',', '.')).toFixed(2)
      : text,
  );
  return amount.ok
    ? succeed({ value: amount.cents })
    : refuse('is not a clear amount of pesos: write it as 18450 or 18450.50');
});

/** Also reads "-1.250", "$ -1.250", and the accountant's "(1.250)" and "1.250-". */
export const signed = (cell: Cell<number>): Cell<number> => ({
  ...cell,
  read(text, dialect) {
    const typed = tidy(text);
    const unsigned = typed
      .replace(/^([^\d(]*)\((.*)\)$/, '-$1$2')
      .replace(/^([^\d-]*)-|(?<=\d) ?-$/, '$1');
    const reading = cell.read(unsigned.replace(/^['+]+/, '').trim(), dialect);
    return reading.ok && unsigned !== typed
      ? succeed({ value: 0 - reading.value })
      : reading;
  },
});
