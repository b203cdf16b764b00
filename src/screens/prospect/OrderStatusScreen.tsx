import { useTranslation } from 'react-i18next';
import { formatReference } from '@domain/prospect/reference';
import { Awaiting } from '../../components/Awaiting';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/params';
import { useLeave } from '../../navigation/useLeave';
import { OrderProgress } from './OrderProgress';
import { useTrackedOrder } from './useTrackedOrder';
import { WithdrawOrder } from './WithdrawOrder';

export function OrderStatusScreen({ route }: ScreenProps<'OrderStatus'>) {
  const { t } = useTranslation('prospect');
  const leave = useLeave();
  const { order, missing, failed, refresh } = useTrackedOrder(route.params?.id);

  if (missing) {
    return (
      <Screen title={t('status.title')}>
        <EmptyState icon="search" title={t('status.missing')}>
          <Button
            label={t('find.title')}
            onPress={() => leave.replace('FindOrder')}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title={t('status.title')}
      onRefresh={refresh}
      action={
        <RoundButton
          icon="refresh-cw"
          label={t('status.refresh')}
          onPress={refresh}
        />
      }
    >
      {order ? (
        <>
          {failed && <Banner tone="caution" text={t('status.stale')} />}
          <OrderProgress order={order} />
          <Card title={t('fields.reference')}>
            <Text variant="title" color="brand" selectable>
              {formatReference(order.id)}
            </Text>
            <Text variant="small" color="quiet">
              {t('status.referenceHint')}
            </Text>
          </Card>
          <WithdrawOrder order={order} />
        </>
      ) : (
        <Awaiting live={{ failed, retry: refresh }} />
      )}
    </Screen>
  );
}
