import { dayField } from '@domain/imports/fields';
import { refuse, succeed } from '@domain/result';
import { fold } from '@domain/text';
import { addDays, dayOf, type Day } from '@domain/time';
import {
  DATE_ORDERS,
  unclear,
  type Cell,
  type DateOrder,
  type Reading,
} from './Cell';

const TIME =
  /,?[t ](?<time>\d\d?:\d\d(?::\d\d(?:\.\d+)?)?)(?: ?(?:[ap]\.? ?m|hs?)\.?| ?(?<zone>z|utc|[+-]\d\d(?::?\d\d)?))?$/;

const MONTHS =
  'ene|jan feb mar abr|apr may jun jul ago|aug sep|set oct nov dic|dec'.split(
    ' ',
  );

/** "2025-03-18", "20250318", "18-mar-25", "18 de marzo de 2025" and "Mar 18, 2025". */
const CLEAR_FORMS = [
  /^(?<y>\d{4})[-/.](?<m>\d\d?)[-/.](?<d>\d\d?)$/,
  /^(?<y>20\d\d)(?<m>\d\d)(?<d>\d\d)$/,
  /^(?<d>\d\d?)(?: de)?[-/ ](?<m>[a-z]{3})[a-z]*\.?[-/ ](?:del? )?(?<y>\d\d|\d{4})$/,
  /^(?<m>[a-z]{3})[a-z]*\.? (?<d>\d\d?),? (?<y>\d{4})$/,
];

const ORDERED_FORMS = {
  'day-first': /^(?<d>\d\d?)[-/.](?<m>\d\d?)[-/.](?<y>\d\d|\d{4})$/,
  'month-first': /^(?<m>\d\d?)[-/.](?<d>\d\d?)[-/.](?<y>\d\d|\d{4})$/,
};

/** A spreadsheet's count of days, from 1982 to 2064. */
const SERIAL = /^([3-5]\d{4})(?:[.,]\d+)?$/;
const SERIAL_ZERO = '1899-12-30';

const NOT_A_DATE = 'is not a date: write day/month/year, or year-month-day';

function dayIn(date: string, order: DateOrder): Day | undefined {
  const serial = SERIAL.exec(date)?.[1];
  if (serial) {
    return addDays(SERIAL_ZERO, Number(serial));
  }
  const form = CLEAR_FORMS.find(one => one.test(date)) ?? ORDERED_FORMS[order];
  const { y = '', m = '', d = '' } = form.exec(date)?.groups ?? {};
  const month = Number(m) || MONTHS.findIndex(names => names.includes(m)) + 1;
  return dayField.safeParse(
    `${y.padStart(4, '20')}-${`${month}`.padStart(2, '0')}-${d.padStart(2, '0')}`,
  ).data;
}

/** The order of day and month, if `text` is a date up to `latest` in only one of them. */
export function dateOrderOf(text: string, latest?: Day): DateOrder | undefined {
  const date = fold(text).replace(TIME, '');
  const orders = DATE_ORDERS.filter(order => {
    const day = dayIn(date, order);
    return day && day <= (latest ?? day);
  });
  return orders.length === 1 ? orders[0] : undefined;
}

function inBuenosAires(day: Day, time: string, zone: string): Reading<Day> {
  const offset = /\d/.test(zone) ? zone.padEnd(5, '0') : 'Z';
  const atMs = Date.parse(`${day}T${time.replace(/^\d:/, '0$&')}${offset}`);
  if (Number.isNaN(atMs)) {
    return refuse(NOT_A_DATE);
  }
  // Programs also write a plain day as its midnight in UTC.
  return dayOf(atMs) !== day && !/[1-9]/.test(time)
    ? unclear(
        `could be ${day} or, in Buenos Aires, ${dayOf(atMs)}: write the day alone`,
      )
    : succeed({ value: dayOf(atMs) });
}

export const dayCell: Cell<Day> = {
  holds: 'date',
  read(text, { dates }) {
    const typed = fold(text);
    const date = typed.replace(TIME, '');
    const days = new Set(
      (dates ? [dates] : DATE_ORDERS).map(order => dayIn(date, order)),
    );
    const [day] = days;
    if (days.size > 1) {
      return unclear(
        'could have the day or the month first: add --dates day-first or --dates month-first',
      );
    }
    if (!day) {
      return refuse(
        dateOrderOf(text)
          ? `is not a date when read ${dates}: write year-month-day`
          : NOT_A_DATE,
      );
    }
    const { time, zone } = TIME.exec(typed)?.groups ?? {};
    return time && zone
      ? inBuenosAires(day, time, zone)
      : succeed({ value: day });
  },
};

/** For a column of days that have begun, which may tell the order of day and month. */
export const pastDayCell: Cell<Day> = { ...dayCell, holds: 'past date' };
