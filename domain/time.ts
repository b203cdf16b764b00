import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A calendar day in Buenos Aires, as `YYYY-MM-DD`. Days sort as text. */
export type Day = string;

// America/Argentina/Buenos_Aires has no daylight saving. A fixed offset keeps
// the rules independent of each phone's time-zone data; a test compares the two.
const BUENOS_AIRES_OFFSET_MS = -3 * HOUR_MS;

/** The Buenos Aires wall clock at an instant, for formatting. */
export const wallClock = (atMs: number) =>
  dayjs.utc(atMs + BUENOS_AIRES_OFFSET_MS);

/** ISO 8601 in Buenos Aires time, to the second. */
export const isoMoment = (atMs: number) =>
  `${new Date(atMs + BUENOS_AIRES_OFFSET_MS).toISOString().slice(0, 19)}-03:00`;

/** By their count from 1970. Spelling is slow, and an import asks for the same few days again and again. */
const spelledDays = new Map<number, Day>();

export function dayOf(atMs: number): Day {
  const count = Math.floor((atMs + BUENOS_AIRES_OFFSET_MS) / DAY_MS);
  let day = spelledDays.get(count);
  if (!day) {
    day = new Date(count * DAY_MS).toISOString().slice(0, 10);
    spelledDays.set(count, day);
  }
  return day;
}

export const startOfDayMs = (day: Day) =>
  Date.parse(day) - BUENOS_AIRES_OFFSET_MS;

export const addDays = (day: Day, days: number): Day =>
  dayOf(startOfDayMs(day) + days * DAY_MS);

export const daysBetween = (from: Day, to: Day) =>
  (startOfDayMs(to) - startOfDayMs(from)) / DAY_MS;

export const dayOfMonth = (day: Day) => Number(day.slice(8));

/** The `anchorDay`-th of a month `months` away, or its last day if shorter. */
export function addMonths(
  day: Day,
  months: number,
  anchorDay = dayOfMonth(day),
): Day {
  const month = dayjs.utc(day).add(months, 'month');
  return month
    .date(Math.min(anchorDay, month.daysInMonth()))
    .format('YYYY-MM-DD');
}

/** From `fromMs` up to, and not including, `toMs`. */
export interface Span {
  fromMs: number;
  toMs: number;
}

export function spanOfDay(day: Day): Span {
  const fromMs = startOfDayMs(day);
  return { fromMs, toMs: fromMs + DAY_MS };
}

export const laterDay = (a: Day, b: Day) => (a > b ? a : b);
