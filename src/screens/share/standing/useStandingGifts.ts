import type { Product } from '@domain/line/product';
import { standingFrom, standingTo } from '@domain/share/standingGifts';
import { useOwnLines } from '../useOwnLines';

export const monthlyTo = (line: Product, to: string) =>
  standingFrom(line).find(gift => gift.to === to && gift.when === 'each_cycle');

/** Those from the customer's lines, and then those that only come to them. */
export function useStandingGifts() {
  const { lines, lineOf } = useOwnLines();
  return [
    ...lines.flatMap(standingFrom),
    ...lines.flatMap(standingTo).filter(gift => !lineOf(gift.line)),
  ];
}
