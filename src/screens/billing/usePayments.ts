import { payments } from '@domain/billing/collections';
import { PENDING_STATUSES } from '@domain/billing/payment';
import { callId } from '@domain/contract';
import { useLinkedDoc } from '../../hooks/useLinkedDoc';
import { useLiveList } from '../../hooks/useLive';
import { useUid } from '../../stores/session';
import { orListed } from './orListed';

export const PAYMENTS_PER_PAGE = 20;

/** The latest first. */
export const usePayments = () =>
  useLiveList(payments(useUid()), {
    orderBy: ['createdAtMs', 'desc'],
    pageSize: PAYMENTS_PER_PAGE,
    keep: true,
  });

export const usePayment = (id: string) =>
  orListed(useLinkedDoc(payments(useUid()), callId, id), usePayments(), id);

export const usePendingPayments = () =>
  useLiveList(payments(useUid()), {
    where: [['status', 'in', PENDING_STATUSES]],
    pageSize: 10,
  }).data ?? [];
