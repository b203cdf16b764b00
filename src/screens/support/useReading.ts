import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

const readers = new Set<{ threadId: string | undefined }>();

export const isBeingRead = (threadId: string) =>
  [...readers].some(reader => reader.threadId === threadId);

/** Marks a case or a chat as being read while its screen is the open one. */
export function useReading(threadId: string | undefined) {
  useFocusEffect(
    useCallback(() => {
      const reader = { threadId };
      readers.add(reader);
      return () => readers.delete(reader);
    }, [threadId]),
  );
}
