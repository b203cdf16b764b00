import { movements } from '@domain/books/collections';
import { isMobile, isUnlimited, type Product } from '@domain/line/product';
import { useLiveList } from '../../hooks/useLive';
import { useUid } from '../../stores/session';

/** A landline or unlimited fibre has no data or balance to account for. */
export const hasMovements = (product: Product) =>
  isMobile(product) || !isUnlimited(product, 'dataMB');

export function useMovements(number: string | undefined) {
  const uid = useUid();
  return useLiveList(number ? movements(uid) : null, {
    where: [['number', '==', number]],
    orderBy: ['atMs', 'desc'],
    pageSize: 40,
    keep: true,
  });
}
