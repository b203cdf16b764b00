import { useTranslation } from 'react-i18next';
import { cases } from '@domain/support/collections';
import { caseAt } from '@domain/support/supportCase';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListCard } from '../../components/ListCard';
import { LiveList } from '../../components/LiveList';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/Screen';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useLiveList } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import { formatMoment } from '../../i18n/format';
import { go } from '../../navigation/go';
import { useUid } from '../../stores/session';
import { CATEGORY_ICONS, statusBadge } from '../../components/thread/caseLooks';

const startCase = () => go('NewCase');

export function SupportScreen() {
  const { t } = useTranslation('support');
  const nowMs = useNow();
  const live = useLiveList(cases(useUid()), {
    orderBy: ['updatedAtMs', 'desc'],
    pageSize: 20,
  });
  return (
    <Screen
      title={t('title')}
      scroll={false}
      action={
        <RoundButton
          solid
          icon="plus"
          label={t('newCase')}
          onPress={startCase}
        />
      }
    >
      <LiveList
        live={live}
        keyOf={item => item.id}
        renderItem={item => (
          <ListCard
            icon={CATEGORY_ICONS[item.category]}
            title={t(`categories.${item.category}`)}
            subtitle={formatMoment(item.updatedAtMs)}
            badge={statusBadge(caseAt(item, nowMs).status, 'user')}
            onPress={() => go('CaseDetail', { id: item.id })}
          >
            <Row wrap gap="sm">
              {!!item.unreadAtMs && (
                <Badge tone="bad" label={t('unread.mark')} />
              )}
              <Text variant="small" color={item.unreadAtMs ? 'text' : 'quiet'}>
                {item.preview}
              </Text>
            </Row>
          </ListCard>
        )}
        empty={
          <EmptyState icon="life-buoy" title={t('none')} hint={t('noneHint')}>
            <Button label={t('openFirst')} onPress={startCase} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
