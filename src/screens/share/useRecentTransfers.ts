import { transfers } from '@domain/share/collections';
import { useLiveList } from '../../hooks/useLive';
import { useUid } from '../../stores/session';

/** One listener serves the notices, Home's cards and the recent people. */
export const useRecentTransfers = () =>
  useLiveList(transfers(useUid()), {
    orderBy: ['changedAtMs', 'desc'],
    pageSize: 20,
    keep: true,
  });
