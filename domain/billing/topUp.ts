import type { CarrierSettings } from '../carrier/settings';
import type { Product } from '../line/product';
import { refuse } from '../result';
import { CENTS_PER_PESO } from '../units';
import { isPastDue, totalCents, type Bill, type TopUpCharge } from './bill';
import { parsePesos } from './money';
import { billingPolicy } from './policy';

export const isTopUpAmount = (cents: number) =>
  Number.isInteger(cents) &&
  cents >= billingPolicy.topUp.minCents &&
  cents <= billingPolicy.topUp.maxCents;

export function parseTopUp(input: string) {
  const amount = parsePesos(input);
  return amount.ok && !isTopUpAmount(amount.cents)
    ? refuse('amount_out_of_range')
    : amount;
}

/** The smallest top-up after which the balance covers a price; 0 if it already does. */
export function topUpToAfford(
  priceCents: number,
  { balanceCents }: Pick<Product, 'balanceCents'>,
) {
  const { minCents, maxCents } = billingPolicy.topUp;
  const shortCents = priceCents - balanceCents;
  return shortCents > 0
    ? Math.min(maxCents, Math.max(minCents, shortCents))
    : 0;
}

/** What a customer owes, across all their products. */
interface Debts {
  openBills: readonly Bill[];
  waiting: readonly TopUpCharge[];
}

/** The most that one customer can have waiting for a bill. */
export const nextBillCeilingCents = ({ nextBill }: CarrierSettings) =>
  nextBill.ceilingPesos * CENTS_PER_PESO;

/** Why a customer cannot put this top-up on the next bill of a line that offers it. */
export function nextBillObstacle(
  { openBills, waiting }: Debts,
  amountCents: number,
  settings: CarrierSettings,
  nowMs: number,
): 'overdue' | 'limit' | null {
  if (openBills.some(bill => isPastDue(bill, nowMs))) {
    return 'overdue';
  }
  return totalCents(waiting) + amountCents > nextBillCeilingCents(settings)
    ? 'limit'
    : null;
}
