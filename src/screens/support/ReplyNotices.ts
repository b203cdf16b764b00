import { useTranslation } from 'react-i18next';
import { useNews } from '../../hooks/useNews';
import { announce } from '../../hooks/useNotices';
import { isBeingRead } from './useReading';
import { useUnreadThreads } from './useUnreadThreads';

/** Tells of each reply or change of status that the customer is not already looking at. */
export function ReplyNotices() {
  const { t } = useTranslation('support');
  useNews(
    'support',
    useUnreadThreads(),
    ({ thread }) => `${thread.id} ${thread.unreadAtMs}`,
    ({ thread: { id, preview }, news, target }) => {
      if (!isBeingRead(id)) {
        announce({ id, title: t(`notices.${news}`), body: preview, target });
      }
    },
  );
  return null;
}
