import type { Live } from '../../hooks/useLive';

/** One document, which until the server answers comes from a stored list, so that it opens offline. */
export function orListed<T extends { id: string }>(
  live: Live<T | null>,
  list: Live<T[]>,
  id: string,
): Live<T | null> {
  const data = list.data?.find(item => item.id === id);
  return live.data === undefined
    ? { ...live, data, updatedAtMs: list.updatedAtMs }
    : live;
}
