import type { Product } from '@domain/line/product';
import { selectProduct } from '../../hooks/useAccount';
import { go } from '../../navigation/go';

/** Opens the form to send from one of the customer's lines. */
export function giveFrom(line: Product, to: string) {
  selectProduct(line.number);
  go('Share', { mode: 'send', to });
}
