import { usageMonths } from '@domain/line/collections';
import type { Product } from '@domain/line/product';
import { HISTORY_MONTHS } from '@domain/plan/history';
import { useLiveList } from '../../hooks/useLive';
import { useUid } from '../../stores/session';

export function useUsageMonths(product: Pick<Product, 'number'> | undefined) {
  const uid = useUid();
  return useLiveList(product ? usageMonths(uid) : null, {
    where: [['number', '==', product?.number]],
    orderBy: ['month', 'desc'],
    pageSize: HISTORY_MONTHS,
    keep: true,
  });
}
