import { formerProducts } from '@domain/plan/collections';
import { useProducts } from '../../hooks/useAccount';
import { useHoldersList } from '../../hooks/useHolders';

/** The products that left the account and have not come back, the latest first. */
export function useFormerProducts() {
  const held = new Set(useProducts().data?.map(({ number }) => number));
  const live = useHoldersList(formerProducts, {
    orderBy: ['endedAtMs', 'desc'],
    keep: true,
  });
  return { ...live, data: live.data?.filter(one => !held.has(one.number)) };
}
