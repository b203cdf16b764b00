import { totalMB } from '../line/allowance';
import { planStateOf } from '../line/cycle';
import { metersOf } from '../line/meters';
import { isMobile, isUnlimited, type Product } from '../line/product';
import { sharePolicy } from './policy';

const needsData = (line: Product) =>
  isMobile(line) &&
  line.status === 'active' &&
  planStateOf(line) !== 'upcoming' &&
  !isUnlimited(line, 'dataMB');

/** When a `when_low` standing gift runs. */
export const isNearlyEmpty = (line: Product) =>
  needsData(line) && totalMB(line.parts) < sharePolicy.lowMB;

/** When Home offers the ways to more data. */
export function isRunningLow(line: Product) {
  const limit = needsData(line) && metersOf(line)[0]?.limit;
  return (
    isNearlyEmpty(line) ||
    Boolean(limit && limit.remaining < limit.total * sharePolicy.lowShare)
  );
}
