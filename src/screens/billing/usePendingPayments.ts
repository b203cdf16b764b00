import { payments } from '@domain/billing/collections';
import { PENDING_STATUSES } from '@domain/billing/payment';
import { useLiveList } from '../../hooks/useLive';
import { useUid } from '../../stores/session';

export const usePendingPayments = () =>
  useLiveList(payments(useUid()), {
    where: [['status', 'in', PENDING_STATUSES]],
    pageSize: 10,
  }).data ?? [];
