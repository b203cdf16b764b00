import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { LiveList } from '../../../components/LiveList';
import { Screen } from '../../../components/Screen';
import { useProducts } from '../../../hooks/useAccount';
import { go } from '../../../navigation/go';
import { NewsRow } from './NewsRow';
import { RequestRow } from './RequestRow';
import { markAllRead, useUnread } from './unread';
import { useOpenRequests } from './useOpenRequests';

/** Every request to answer, then all the unread news. */
export function InboxScreen() {
  const { t } = useTranslation('share');
  const live = useProducts();
  const unread = useUnread(state => state.ids);
  const items = [...useOpenRequests('giver'), ...unread];
  return (
    <Screen
      title={t('inbox.title')}
      scroll={false}
      footer={
        unread.length > 1 && (
          <Button
            variant="secondary"
            label={t('inbox.dismissAll')}
            onPress={markAllRead}
          />
        )
      }
    >
      <LiveList
        live={{ ...live, data: live.data && items }}
        keyOf={item => (typeof item === 'string' ? `news ${item}` : item.id)}
        renderItem={item => (
          <Card compact>
            {typeof item === 'string' ? (
              <NewsRow id={item} />
            ) : (
              <RequestRow key={item.id} request={item} />
            )}
          </Card>
        )}
        empty={
          <EmptyState icon="check" tone="good" title={t('inbox.empty')}>
            <Button
              variant="secondary"
              label={t('history')}
              onPress={() => go('ShareHistory')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
