import { billId, OPEN_BILL_STATUSES, type Bill } from '@domain/billing/bill';
import {
  bills,
  charges,
  LEDGER_ID,
  refunds,
} from '@domain/billing/collections';
import { useHolders, useHoldersList } from '../../hooks/useHolders';
import { useLinkedDoc } from '../../hooks/useLinkedDoc';
import { useLiveDoc, type Live } from '../../hooks/useLive';
import { orListed } from './orListed';

/** What is still owed, in the order in which it falls due. */
export const useOpenBills = () =>
  useHoldersList(bills, {
    where: [['status', 'in', OPEN_BILL_STATUSES]],
    orderBy: ['dueOn', 'asc'],
    pageSize: 200,
    keep: true,
  });

/** Every product's bills, the latest first. Until they come, those that Home keeps. */
export function useBills(): Live<Bill[]> {
  const open = useOpenBills();
  const all = useHoldersList(bills, {
    orderBy: ['dueOn', 'desc'],
    pageSize: 24,
    keep: true,
  });
  return all.data || !open.data?.length
    ? all
    : { ...all, data: [...open.data].reverse(), updatedAtMs: open.updatedAtMs };
}

export const useBill = (id: string) =>
  orListed(useLinkedDoc(useHolders(bills), billId, id), useBills(), id);

/** Next-bill top-ups that no bill carries yet. */
export const useWaitingTopUps = () =>
  useLiveDoc(useHolders(charges)?.doc(LEDGER_ID) ?? null, { keep: true }).data
    ?.waiting ?? [];

export const useRefunds = () =>
  useHoldersList(refunds, {
    orderBy: ['createdAtMs', 'desc'],
    pageSize: 10,
    keep: true,
  }).data ?? [];
