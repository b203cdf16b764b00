import { z } from 'zod';
import { isMember } from '@domain/account/access';
import { people } from '@domain/account/collections';
import { products } from '@domain/line/collections';
import { productAt } from '@domain/line/lineAt';
import { PRODUCT_TYPES, type Product } from '@domain/line/product';
import { useUid } from '../stores/session';
import { createStored } from '../stores/storedState';
import { useLiveDoc, useLiveList, type Live } from './useLive';
import { useNow } from './useNow';

const useSelection = createStored(
  'copy',
  'selection',
  z.object({ number: z.string().nullable() }),
  { number: null },
);

export const selectProduct = (number: string) => useSelection.save({ number });

/** Whoever is signed in: an account's holder, or a line's member. */
export const useUser = () => useLiveDoc(people().doc(useUid()), { keep: true });

export const useIsHolder = () => !isMember(useUid());

const rank = ({ type }: Product) => PRODUCT_TYPES.indexOf(type);

/** The customer's products as of now, mobiles first. */
export function useProducts(): Live<Product[]> {
  const live = useLiveList(products(useUid()), { keep: true });
  const nowMs = useNow();
  const data = live.data
    ?.map(product => productAt(product, nowMs))
    .sort((a, b) => rank(a) - rank(b));
  return { ...live, data };
}

/** The products that suit a screen, and among them the one chosen in the switcher, or else the first. */
export function useSelectedProduct(
  suits: (product: Product) => boolean = () => true,
) {
  const live = useProducts();
  const number = useSelection(selection => selection.number);
  const choices = live.data?.filter(suits) ?? [];
  const product = choices.find(p => p.number === number) ?? choices[0];
  return { live, choices, product };
}
