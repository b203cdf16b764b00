import { useSyncExternalStore } from 'react';
import type { Collection, Doc } from '@domain/collection';
import type { ListQuery } from '../services/firebase/watch';
import {
  feedOf,
  NOTHING_YET,
  type FeedSource,
  type FeedState,
} from '../stores/feeds';

export interface Live<T> extends FeedState<T> {
  retry(): void;
  loadMore(): void;
}

const IDLE_FEED = {
  getState: () => NOTHING_YET,
  subscribe: () => () => {},
  retry() {},
  loadMore() {},
};

function useFeed<T>(source: FeedSource | null): Live<T> {
  const { subscribe, getState, retry, loadMore } = source
    ? feedOf(source)
    : IDLE_FEED;
  const state = useSyncExternalStore(subscribe, getState) as FeedState<T>;
  return { ...state, retry, loadMore };
}

/** A document, kept current; its data is null if it does not exist. `keep` stores it for offline use. */
export const useLiveDoc = <T>(doc: Doc<T> | null, { keep = false } = {}) =>
  useFeed<T | null>(doc && { ...doc, keep });

/** A query, kept current. `keep` stores its first page for offline use. */
export const useLiveList = <T>(
  collection: Collection<T> | null,
  {
    keep = false,
    ...query
  }: ListQuery<keyof T & string> & { keep?: boolean } = {},
) => useFeed<T[]>(collection && { ...collection, query, keep });
