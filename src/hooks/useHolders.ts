import type { Collection } from '@domain/collection';
import { useUid } from '../stores/session';
import { useIsHolder } from './useAccount';
import { useLiveList, type Live } from './useLive';

const NONE: never[] = [];

/** A collection that only an account's holder may read. Null for a member, whom a denial would sign out. */
export function useHolders<T>(collectionOf: (uid: string) => Collection<T>) {
  const uid = useUid();
  return useIsHolder() ? collectionOf(uid) : null;
}

/** A query on one. For a member it is empty. */
export function useHoldersList<T>(
  collectionOf: (uid: string) => Collection<T>,
  query: Parameters<typeof useLiveList<T>>[1],
): Live<T[]> {
  const collection = useHolders(collectionOf);
  const live = useLiveList(collection, query);
  return collection ? live : { ...live, data: NONE };
}
