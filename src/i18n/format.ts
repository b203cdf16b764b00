import 'dayjs/locale/es';
import type { NamedLine } from '@domain/family/collections';
import { formatPhone } from '@domain/identity/phone';
import {
  addDays,
  dayOf,
  startOfDayMs,
  wallClock,
  type Day,
} from '@domain/time';
import { CENTS_PER_PESO, MB_PER_GB } from '@domain/units';
import { serverNowMs } from '../stores/clock';
import { i18n } from './i18n';

// Call these from a component that uses `useTranslation`, so that it follows the language.

const numberFormats: Record<string, Intl.NumberFormat> = {};

export function formatNumber(value: number, decimals = 0) {
  const locale = i18n.t('format.locale');
  const format = (numberFormats[`${locale} ${decimals}`] ??=
    new Intl.NumberFormat(locale, {
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    }));
  return format.format(value);
}

/** "$ 18.450", with centavos only when there are any. */
export const formatMoney = (cents: number) =>
  (cents < 0 ? '−' : '') +
  i18n.t('format.money', {
    amount: formatNumber(
      Math.abs(cents) / CENTS_PER_PESO,
      cents % CENTS_PER_PESO ? 2 : 0,
    ),
  });

/** "8,4 GB" or "640 MB". It rounds down, so that it never promises what is not there. */
export function formatData(mb: number) {
  if (mb > 0 && mb < MB_PER_GB) {
    return `${formatNumber(mb)}\u00a0MB`;
  }
  const tenths = Math.floor((mb * 10) / MB_PER_GB);
  return `${formatNumber(tenths / 10, tenths % 10 ? 1 : 0)}\u00a0GB`;
}

const calendar = (day: Day, pattern: string) =>
  wallClock(startOfDayMs(day)).locale(i18n.language).format(pattern);

const isThisYear = (day: Day) =>
  day.slice(0, 4) === dayOf(serverNowMs()).slice(0, 4);

/** "18 ene", with the year when it is not this one. */
export const formatDay = (day: Day) =>
  calendar(day, i18n.t(isThisYear(day) ? 'format.day' : 'format.dayAndYear'));

/** "Enero", with the year when it is not this one. */
export function formatMonth(day: Day) {
  const name = calendar(day, isThisYear(day) ? 'MMMM' : 'MMMM YYYY');
  return name.charAt(0).toUpperCase() + name.slice(1);
}

export const formatShortMonth = (day: Day) => calendar(day, 'MMM');

/** "hoy 9:41" or "17 ene, 23:59", in Buenos Aires time. */
export function formatMoment(atMs: number) {
  const day = dayOf(atMs);
  const today = dayOf(serverNowMs());
  const time = wallClock(atMs).format('H:mm');
  if (day === today) {
    return i18n.t('format.today', { time });
  }
  return day === addDays(today, -1)
    ? i18n.t('format.yesterday', { time })
    : `${formatDay(day)}, ${time}`;
}

/** The last minute in which something can be used: "17 ene, 23:59" for midnight on the 18th. */
export const formatLastMoment = (expiresAtMs: number) =>
  formatMoment(expiresAtMs - 1);

/** The start of an id: enough, with the line, for the carrier to find it. */
export const formatReference = (id: string) => id.slice(0, 8).toUpperCase();

/** What the account calls one of its phones. */
export const formatLine = ({ name, number }: NamedLine) =>
  name ?? formatPhone(number);
