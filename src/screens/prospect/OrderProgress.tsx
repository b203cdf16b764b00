import { useTranslation } from 'react-i18next';
import { stepsOf, type Tracking } from '@domain/prospect/order';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Circle } from '../../components/Circle';
import { Fact } from '../../components/Fact';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatMoment } from '../../i18n/format';
import { orderBadge } from '../../components/orderBadge';

export function OrderProgress({ order }: { order: Tracking }) {
  const { t } = useTranslation('prospect');
  const { cancelReason, portLastDigits } = order;
  const steps = stepsOf(order);
  const reached = steps.findIndex(step => step === order.status);

  return (
    <Card>
      <Row wrap gap="xs" justify="space-between">
        <Text variant="title">
          {t(order.port ? 'kinds.port' : 'kinds.new')}
        </Text>
        <Badge {...orderBadge(order.status)} />
      </Row>
      {cancelReason ? (
        <Banner
          tone={cancelReason === 'withdrawn' ? 'quiet' : 'bad'}
          text={t(`status.cancelled.${cancelReason}`)}
        />
      ) : (
        steps.map((step, index) => {
          const done = index <= reached;
          return (
            <Row key={step}>
              <Circle
                icon={done ? 'check' : 'clock'}
                tone={done ? 'brand' : 'quiet'}
                solid={done}
                size={32}
              />
              <Text color={done ? 'text' : 'quiet'}>
                {done || step === 'received'
                  ? t(`status.done.${step}`)
                  : t(`status.ahead.${step}`)}
              </Text>
            </Row>
          );
        })
      )}
      {portLastDigits !== null && (
        <Fact
          label={t('fields.portNumber')}
          value={t('status.endsIn', { digits: portLastDigits })}
        />
      )}
      <Fact
        label={t('status.changed')}
        value={formatMoment(order.updatedAtMs)}
      />
    </Card>
  );
}
