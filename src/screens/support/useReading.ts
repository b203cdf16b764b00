import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { markThreadRead } from '@domain/support/calls';
import type { Thread } from '@domain/support/thread';
import { onForeground } from '../../services/deviceEvents';
import { call } from '../../stores/connection';

const readers = new Set<{ id: string | undefined }>();

export const isBeingRead = (id: string) =>
  AppState.currentState !== 'background' &&
  [...readers].some(reader => reader.id === id);

/** Whatever comes to a case or a chat while its screen is the open one has been read. */
export function useReading(kind: 'case' | 'chat', thread?: Thread | null) {
  const { id, unreadAtMs } = thread ?? {};
  useFocusEffect(
    useCallback(() => {
      const reader = { id };
      readers.add(reader);
      return () => readers.delete(reader);
    }, [id]),
  );
  useFocusEffect(
    useCallback(() => {
      if (id && unreadAtMs) {
        const mark = () =>
          isBeingRead(id) && call(markThreadRead, { kind, id, unreadAtMs });
        mark();
        return onForeground(mark);
      }
    }, [kind, id, unreadAtMs]),
  );
}
