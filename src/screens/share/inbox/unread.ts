import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { z } from 'zod';
import { createStored } from '../../../stores/storedState';

/** The transfers whose news Home shows until they are opened or dismissed. */
export const useUnread = createStored(
  'copy',
  'share/unread',
  z.object({ ids: z.array(z.string()) }),
  { ids: [] },
);

export const markUnread = (id: string) =>
  useUnread.save(({ ids }) => ({
    ids: [...new Set([id, ...ids])],
  }));

export const markRead = (id: string) =>
  useUnread.save(({ ids }) => ({ ids: ids.filter(other => other !== id) }));

export const markAllRead = () => useUnread.save({ ids: [] });

/** Whatever happens to a transfer while its screen is the open one has been seen. */
export function useMarkRead(id: string) {
  const unread = useUnread(({ ids }) => ids.includes(id));
  const focused = useIsFocused();
  useEffect(() => {
    if (unread && focused) {
      markRead(id);
    }
  }, [id, unread, focused]);
}
