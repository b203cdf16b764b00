import { z } from 'zod';
import { fromStored, type Doc } from '@domain/collection';
import { readStored, writeStored } from '../services/deviceStorage';
import {
  watchDoc,
  watchList,
  type ListQuery,
  type Observer,
  type Watch,
} from '../services/firebase/watch';
import { serverNowMs } from './clock';
import { expireSession, useSession } from './session';
import { storageKey } from './storedState';

export interface FeedState<T> {
  /** Undefined until there is something to show. */
  data: T | undefined;
  /** The server is confirming `data` right now. */
  live: boolean;
  failed: boolean;
  hasMore: boolean;
  updatedAtMs: number | null;
}

export interface FeedSource extends Doc<unknown> {
  /** Absent for a single document. */
  query?: ListQuery;
  /** Keeps a copy on the device, to draw from at once and offline. */
  keep: boolean;
}

export const NOTHING_YET: FeedState<never> = {
  data: undefined,
  live: false,
  failed: false,
  hasMore: false,
  updatedAtMs: null,
};

const feedName = ({ path, query }: FeedSource) =>
  query ? `${path}?${JSON.stringify(query)}` : path;

/** One listener, and one stored copy, shared by every screen that shows the same thing. */
function createFeed(source: FeedSource) {
  const { path, query, schema, keep } = source;
  const key = storageKey('copy', feedName(source));
  const upgraded = (stored: unknown): unknown =>
    Array.isArray(stored)
      ? stored.map(upgraded)
      : stored && fromStored(source, stored as object);
  const copySchema = z.object({
    data: z.preprocess(upgraded, query ? z.array(schema) : schema.nullable()),
    updatedAtMs: z.number(),
  });
  const subscribers = new Set<() => void>();
  let watch: Watch | null = null;
  let state: FeedState<unknown> = {
    ...NOTHING_YET,
    ...(keep ? readStored(key, copySchema) : null),
  };

  function update(change: Partial<FeedState<unknown>>) {
    state = { ...state, ...change };
    subscribers.forEach(notify => notify());
  }

  const observer: Observer = {
    onData(data, hasMore) {
      const updatedAtMs = serverNowMs();
      update({
        data: upgraded(data),
        hasMore,
        updatedAtMs,
        live: true,
        failed: false,
      });
      if (keep) {
        const kept = Array.isArray(data)
          ? data.slice(0, query?.pageSize)
          : data;
        writeStored(key, { data: kept, updatedAtMs });
      }
    },
    onDisconnected: () => update({ live: false }),
    onError(denied) {
      update({ live: false, failed: true });
      if (denied) {
        expireSession();
      }
    },
  };

  function stop() {
    watch?.stop();
    watch = null;
    state = { ...state, live: false };
  }

  function start() {
    watch = query ? watchList(path, query, observer) : watchDoc(path, observer);
  }

  return {
    getState: () => state,
    subscribe(notify: () => void) {
      subscribers.add(notify);
      if (!watch) {
        start();
      }
      return () => {
        subscribers.delete(notify);
        if (subscribers.size === 0) {
          stop();
        }
      };
    },
    retry() {
      stop();
      update({ failed: false });
      start();
    },
    isWatched: () => subscribers.size > 0,
    loadMore: () => watch?.loadMore?.(),
    stop,
  };
}

const feeds = new Map<string, ReturnType<typeof createFeed>>();

export function feedOf(source: FeedSource) {
  const name = feedName(source);
  const feed = feeds.get(name) ?? createFeed(source);
  feeds.set(name, feed);
  return feed;
}

/** After the session is renewed, since the old one's listeners are denied. */
export const restartFeeds = () =>
  feeds.forEach(feed => feed.isWatched() && feed.retry());

useSession.subscribe((session, before) => {
  if (session.uid !== before.uid) {
    feeds.forEach(feed => feed.stop());
    feeds.clear();
  }
});
