import { createHash } from 'node:crypto';
import { billingPolicy } from '@domain/billing/policy';
import { isPrepaid } from '@domain/line/product';
import { addDays, addMonths, daysBetween, type Day } from '@domain/time';
import { csvText } from '../../operator/csv/writeCsv';
import { ALL_PRODUCTS, type DemoProduct } from './customers';

const PAST_CYCLES = 6;
const DAYS_SUSPENDED = 3;
const WEEKEND_FACTOR = 1.25;

const csvOf = (rows: Record<string, string | number | undefined>[]) =>
  csvText(Object.keys(rows[0] ?? {}), rows);

const oneTo = (length: number) => Array.from({ length }, (_, at) => at + 1);

const cycleStart = (product: DemoProduct, today: Day, cyclesAgo = 0) =>
  addMonths(addDays(today, -product.daysIntoCycle), -cyclesAgo);

export const productsFile = (today: Day) =>
  csvOf(
    ALL_PRODUCTS.map(product => ({
      dni: product.dni,
      name: product.name,
      type: product.type,
      number: product.number,
      ...product.terms,
      // Four years back, so that any day of the month exists and is past.
      cycle_start: cycleStart(product, today, 48),
      balance: product.balancePesos,
      status: product.status,
    })),
  );

/** Within `spread` of 1, and the same for the same key. */
const wobble = (key: string, spread: number) =>
  1 + spread * (createHash('sha256').update(key).digest().readInt8() / 128);

function amountOn(date: Day, key: string, usual = 0) {
  const isWeekend = [0, 6].includes(new Date(date).getUTCDay());
  return Math.round(
    usual *
      (isWeekend ? WEEKEND_FACTOR : 1) *
      wobble(`${key} ${date.slice(0, 7)}`, 0.15) *
      wobble(`${key} ${date}`, 0.5),
  );
}

function usageRows(product: DemoProduct, today: Day) {
  const { number, usualDay, status } = product;
  return oneTo(daysBetween(cycleStart(product, today, PAST_CYCLES), today))
    .slice(status === 'suspended' ? DAYS_SUSPENDED : 0)
    .map(daysAgo => addDays(today, -daysAgo))
    .map(date => ({
      number,
      date,
      data_mb: amountOn(date, `${number} data`, usualDay.dataMB),
      minutes: amountOn(date, `${number} minutes`, usualDay.minutes),
      sms: amountOn(date, `${number} sms`, usualDay.sms),
    }));
}

export const usageFile = (today: Day) =>
  csvOf(ALL_PRODUCTS.flatMap(product => usageRows(product, today)));

export function billIdOf({ number }: DemoProduct, cyclesAgo: number) {
  const place = ALL_PRODUCTS.findIndex(product => product.number === number);
  return `B-0001-000${48_200 - 100 * cyclesAgo + place}`;
}

function billRow(product: DemoProduct, today: Day, cyclesAgo: number) {
  const renewedOn = cycleStart(product, today, cyclesAgo - 1);
  const dueInDays = cyclesAgo === 1 ? product.dueInDays : undefined;
  return {
    id: billIdOf(product, cyclesAgo),
    number: product.number,
    period_start: cycleStart(product, today, cyclesAgo),
    period_end: addDays(renewedOn, -1),
    amount: product.terms.price,
    ...(dueInDays === undefined
      ? {
          due_date: addDays(renewedOn, billingPolicy.daysToPay),
          status: 'paid',
        }
      : { due_date: addDays(today, dueInDays), status: '' }),
  };
}

/** `paidInApp` is the id of a bill to leave for the story to pay. */
export const billsFile = (today: Day, paidInApp: string) =>
  csvOf(
    ALL_PRODUCTS.filter(product => !isPrepaid(product))
      .flatMap(product =>
        oneTo(PAST_CYCLES).map(cyclesAgo => billRow(product, today, cyclesAgo)),
      )
      .map(bill => (bill.id === paidInApp ? { ...bill, status: '' } : bill)),
  );
