import type { Product } from '../line/product';
import { fold } from '../text';
import type { Naming } from './question';

/** The products that a question can mean. The one in the switcher wins where it fits. */
export function productsNamed(
  naming: Naming,
  all: readonly Product[],
  chosen: Product,
) {
  const { types, digits, owner, other } = naming;
  const isOwners = ({ name }: Product) =>
    fold(name ?? '')
      .split(' ')
      .includes(owner ?? '');
  const fitting = all.filter(
    product =>
      (types?.includes(product.type) ?? true) &&
      product.number.endsWith(digits ?? '') &&
      (!owner || isOwners(product)) &&
      !(other && product.number === chosen.number),
  );
  return fitting.some(({ number }) => number === chosen.number) &&
    (!owner || fitting.length === 1)
    ? [chosen]
    : fitting;
}
