import { billId, OPEN_BILL_STATUSES, type Bill } from '@domain/billing/bill';
import { bills } from '@domain/billing/collections';
import { useLinkedDoc } from '../../hooks/useLinkedDoc';
import { useLiveList, type Live } from '../../hooks/useLive';
import { useUid } from '../../stores/session';

/** What is still owed, in the order in which it falls due. */
export const useOpenBills = () =>
  useLiveList(bills(useUid()), {
    where: [['status', 'in', OPEN_BILL_STATUSES]],
    orderBy: ['dueOn', 'asc'],
    pageSize: 200,
    keep: true,
  });

/** Every product's bills, the latest first. Until they come, those that Home keeps. */
export function useBills(): Live<Bill[]> {
  const open = useOpenBills();
  const all = useLiveList(bills(useUid()), {
    orderBy: ['dueOn', 'desc'],
    pageSize: 24,
    keep: true,
  });
  return all.data || !open.data?.length
    ? all
    : { ...all, data: [...open.data].reverse(), updatedAtMs: open.updatedAtMs };
}

/** One bill. Until the server answers it comes from the stored list, so it opens offline. */
export function useBill(id: string): Live<Bill | null> {
  const list = useBills();
  const live = useLinkedDoc(bills(useUid()), billId, id);
  if (live.data !== undefined) {
    return live;
  }
  const listed = list.data?.find(bill => bill.id === id);
  return { ...live, data: listed, updatedAtMs: list.updatedAtMs };
}
