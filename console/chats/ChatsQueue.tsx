import { useTranslation } from 'react-i18next';
import { AGENT_CHAT_STATUSES, chatSchema } from '@domain/assistant/chat';
import { collection } from '@domain/collection';
import { useLiveList } from '../../src/hooks/useLive';
import type { QueueProps } from '../SplitView';
import { QUEUE_PAGE_SIZE, ThreadQueue } from '../ThreadQueue';

export function ChatsQueue(props: QueueProps) {
  const { t } = useTranslation('agentConsole');
  const live = useLiveList(collection('chats', chatSchema), {
    group: true,
    where: [
      // The status implies it, but the rules accept only a query that says it.
      ['handedOff', '==', true],
      ['status', 'in', AGENT_CHAT_STATUSES],
    ],
    orderBy: ['updatedAtMs', 'asc'],
    pageSize: QUEUE_PAGE_SIZE,
  });
  return (
    <ThreadQueue
      {...props}
      live={live}
      topicOf={chat => chat.planName}
      badgeOf={chat =>
        chat.agentRepliedAtMs === chat.updatedAtMs
          ? { label: t('answered'), tone: 'good' }
          : { label: t('needsReply'), tone: 'caution' }
      }
    />
  );
}
