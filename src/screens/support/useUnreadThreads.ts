import { useMemo } from 'react';
import { isErased } from '@domain/assistant/chat';
import { chats } from '@domain/assistant/collections';
import type { Collection } from '@domain/collection';
import { cases } from '@domain/support/collections';
import type { Thread } from '@domain/support/thread';
import { useUser } from '../../hooks/useAccount';
import { useLiveList } from '../../hooks/useLive';
import { targetOf } from '../../navigation/go';
import { useUid } from '../../stores/session';

const MOST_OF_A_KIND = 5;

const useUnread = <T extends Thread>(threads: Collection<T>) =>
  useLiveList(threads, {
    where: [['unreadAtMs', '>', 0]],
    orderBy: ['unreadAtMs', 'desc'],
    pageSize: MOST_OF_A_KIND,
  }).data;

/** The cases and chats in which agents did something that the customer has not seen, and what it was. */
export function useUnreadThreads() {
  const uid = useUid();
  const user = useUser().data;
  const unreadCases = useUnread(cases(uid));
  const unreadChats = useUnread(chats(uid));
  return useMemo(
    () =>
      unreadCases &&
      unreadChats && [
        ...unreadChats
          .filter(chat => !isErased(chat, user))
          .map(thread => ({
            thread,
            news: 'chat' as const,
            target: targetOf('Assistant', { id: thread.id }),
          })),
        ...unreadCases.map(thread => ({
          thread,
          news:
            thread.status === 'resolved' || thread.status === 'waiting_user'
              ? thread.status
              : thread.agentRepliedAtMs === thread.unreadAtMs
                ? ('reply' as const)
                : ('other' as const),
          target: targetOf('CaseDetail', { id: thread.id }),
        })),
      ],
    [unreadCases, unreadChats, user],
  );
}
