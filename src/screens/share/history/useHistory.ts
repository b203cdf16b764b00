import { transfers } from '@domain/share/collections';
import { useLiveList } from '../../../hooks/useLive';
import { useUid } from '../../../stores/session';

export const FILTERS = ['all', 'sent', 'received', 'requests'] as const;
export type Filter = (typeof FILTERS)[number];

const usePages = (filter: Filter) =>
  useLiveList(transfers(useUid()), {
    where: filter === 'all' ? [] : [['filters', 'array-contains', filter]],
    orderBy: ['createdAtMs', 'desc'],
    pageSize: 20,
    keep: true,
  });

/** Until the server answers for a filter, as when offline, it picks from the whole list's rows. */
export function useHistory(filter: Filter) {
  const whole = usePages('all');
  const filtered = usePages(filter);
  if (filter === 'all' || filtered.data) {
    return filtered;
  }
  const picked = whole.data?.filter(({ filters }) => filters.includes(filter));
  return picked?.length
    ? { ...filtered, data: picked, updatedAtMs: whole.updatedAtMs }
    : filtered;
}
