import type { HistoryFilter, Transfer } from '@domain/share/transfer';
import { addMonths, startOfDayMs, type Day } from '@domain/time';
import type { ListQuery } from '../../../services/firebase/watch';

/** Which transfers History lists. Each part that is set narrows it. */
export interface HistoryView {
  filter?: HistoryFilter;
  line?: string;
  /** The first day of the month that the list starts in. */
  month?: Day;
  /** The other party is one of these. */
  numbers?: string[];
}

const endOfMonthMs = (month: Day) => startOfDayMs(addMonths(month, 1));

export function historyQuery({
  filter,
  line,
  month,
  numbers,
}: HistoryView): ListQuery<keyof Transfer> {
  const where: ListQuery<keyof Transfer>['where'] = [];
  if (filter) {
    where.push(['filters', 'array-contains', filter]);
  }
  if (line) {
    where.push(['line', '==', line]);
  }
  if (numbers) {
    where.push(['otherNumber', 'in', numbers]);
  }
  if (month) {
    where.push(['createdAtMs', '<', endOfMonthMs(month)]);
  }
  return { where, orderBy: ['createdAtMs', 'desc'], pageSize: 20 };
}

/** The same choice, made on the device. */
export const isIn =
  ({ filter, line, month, numbers }: HistoryView) =>
  (transfer: Transfer) =>
    (!filter || transfer.filters.includes(filter)) &&
    (!line || transfer.line === line) &&
    (!numbers || numbers.includes(transfer.otherNumber)) &&
    (!month || transfer.createdAtMs < endOfMonthMs(month));

/** A move within the account has a copy for each of its lines. The giver's stands for both. */
export function oneRowEach(copies: readonly Transfer[]) {
  const given = new Set(
    copies.flatMap(({ id, role }) => (role === 'giver' ? id : [])),
  );
  return copies.filter(({ id, role }) => role === 'giver' || !given.has(id));
}
