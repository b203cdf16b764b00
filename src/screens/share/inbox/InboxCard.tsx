import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { go } from '../../../navigation/go';
import { StopRow } from '../standing/StopRow';
import { useUnseenStops } from '../standing/useStops';
import { NewsRow } from './NewsRow';
import { RequestRow } from './RequestRow';
import { useUnread } from './unread';
import { useOpenRequests } from './useOpenRequests';

const MOST_REQUESTS = 2;
const MOST_ROWS = 3;

/** Home's one card for requests to answer and for what happened since the customer last looked. */
export function InboxCard() {
  const { t } = useTranslation('share');
  const open = useOpenRequests('giver');
  const unread = useUnread(state => state.ids);
  const stops = useUnseenStops().slice(0, MOST_REQUESTS);
  const requests = open.slice(0, MOST_REQUESTS);
  const news = unread.slice(0, MOST_ROWS - requests.length);
  const shown = requests.length + news.length;
  const count = open.length + unread.length - shown;
  return (
    shown + stops.length > 0 && (
      <Card compact>
        {requests.map(request => (
          <RequestRow key={request.id} request={request} />
        ))}
        {stops.map(stop => (
          <StopRow key={stop.key} stop={stop} />
        ))}
        {news.map(id => (
          <NewsRow key={id} id={id} />
        ))}
        {count > 0 && (
          <Button
            variant="link"
            label={t('inbox.more', { count })}
            onPress={() => go('ShareInbox')}
          />
        )}
      </Card>
    )
  );
}
