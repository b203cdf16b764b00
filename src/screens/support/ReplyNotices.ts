import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { chats } from '@domain/assistant/collections';
import type { Collection } from '@domain/collection';
import { cases } from '@domain/support/collections';
import type { Thread } from '@domain/support/thread';
import { useLiveList } from '../../hooks/useLive';
import { useNews } from '../../hooks/useNews';
import { announce } from '../../hooks/useNotices';
import { targetOf } from '../../navigation/go';
import { useUid } from '../../stores/session';
import { isBeingRead } from './useReading';

const LATEST_REPLIES = 5;

function useReplyNotices(
  threads: Collection<Thread>,
  screen: 'CaseDetail' | 'Assistant',
) {
  const { t } = useTranslation('support');
  const { data } = useLiveList(threads, {
    where: [['agentRepliedAtMs', '>', 0]],
    orderBy: ['agentRepliedAtMs', 'desc'],
    pageSize: LATEST_REPLIES,
  });
  useNews(
    `replies in ${screen}`,
    data,
    thread => `${thread.id} ${thread.agentRepliedAtMs}`,
    ({ id, agentPreview }) => {
      if (!isBeingRead(id) || AppState.currentState === 'background') {
        announce({
          id,
          title: t(`replied.${screen}`),
          body: agentPreview,
          target: targetOf(screen, { id }),
        });
      }
    },
  );
}

/** Tells of each agent's reply that the customer is not already looking at. */
export function ReplyNotices() {
  const uid = useUid();
  useReplyNotices(cases(uid), 'CaseDetail');
  useReplyNotices(chats(uid), 'Assistant');
  return null;
}
