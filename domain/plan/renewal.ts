import { planStateOf } from '../line/cycle';
import { isPrepaid, type Product } from '../line/product';

/** Whether to offer `renewPlan`. */
export const mayRenew = (line: Product) =>
  line.status === 'active' && planStateOf(line) === 'unpaid';

/** What a prepaid balance lacks for its next renewal. */
export function renewalShortfallCents(line: Product) {
  const { priceCents } = line.nextPlan ?? line.plan;
  return isPrepaid(line) && priceCents > 0
    ? Math.max(0, priceCents - line.balanceCents)
    : 0;
}
