import { transfers } from '@domain/share/collections';
import { useLiveList } from '../../../hooks/useLive';
import { useUid } from '../../../stores/session';
import { useRecentTransfers } from '../useRecentTransfers';

export const FILTERS = ['all', 'sent', 'received', 'requests'] as const;
export type Filter = (typeof FILTERS)[number];

const usePages = (filter: Filter) =>
  useLiveList(transfers(useUid()), {
    where: filter === 'all' ? [] : [['filters', 'array-contains', filter]],
    orderBy: ['createdAtMs', 'desc'],
    pageSize: 20,
    keep: true,
  });

/** Until the server answers for a filter, as when offline, it picks from the rows that the device has. */
export function useHistory(filter: Filter) {
  const filtered = usePages(filter);
  const known = [usePages('all'), useRecentTransfers()].find(live => live.data);
  if (filtered.data || !known?.data) {
    return filtered;
  }
  const picked = known.data
    .filter(({ filters }) => filter === 'all' || filters.includes(filter))
    .sort((a, b) => b.createdAtMs - a.createdAtMs);
  return picked.length > 0
    ? { ...filtered, data: picked, updatedAtMs: known.updatedAtMs }
    : filtered;
}
