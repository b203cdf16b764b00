import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';
import { createStored } from '../stores/storedState';

const useKnown = createStored(
  'copy',
  'news',
  z.record(z.array(z.string())),
  {},
);

/**
 * Calls `onNews` once for each item whose key this device has not seen, oldest
 * first, also for what arrived while the app was closed. What is already there
 * when a customer first signs in is not news.
 *
 * @param items One page of the most recently changed things, newest first.
 * @param keyOf Changes whenever there is something new to tell about the item.
 */
export function useNews<Item>(
  topic: string,
  items: readonly Item[] | undefined,
  keyOf: (item: Item) => string,
  onNews: (item: Item) => void,
) {
  const compare = useEffectEvent((latest: readonly Item[]) => {
    const keys = latest.map(keyOf);
    const known = useKnown.getState()[topic] ?? keys;
    useKnown.save({ [topic]: keys });
    latest
      .filter(item => !known.includes(keyOf(item)))
      .reverse()
      .forEach(item => onNews(item));
  });
  useEffect(() => {
    if (items) {
      compare(items);
    }
  }, [items]);
}
