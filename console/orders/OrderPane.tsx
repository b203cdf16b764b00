import { useTranslation } from 'react-i18next';
import { formatPhone } from '@domain/identity/phone';
import { simOrders } from '@domain/prospect/collections';
import { formatReference, referenceSchema } from '@domain/prospect/reference';
import { Awaiting } from '../../src/components/Awaiting';
import { Card } from '../../src/components/Card';
import { EmptyState } from '../../src/components/EmptyState';
import { Fact } from '../../src/components/Fact';
import { useLinkedDoc } from '../../src/hooks/useLinkedDoc';
import { Column } from '../Column';
import type { ItemKey } from '../SplitView';
import { OrderActions } from './OrderActions';

export function OrderPane({ id }: ItemKey) {
  const { t } = useTranslation('prospect');
  const live = useLinkedDoc(simOrders(), referenceSchema, id);
  const order = live.data;
  if (!order) {
    return order === null ? (
      <EmptyState icon="search" title={t('status.missing')} />
    ) : (
      <Awaiting live={live} />
    );
  }
  const status = [
    t(`statuses.${order.status}`),
    order.cancelReason && t(`queue.cancelReasons.${order.cancelReason}`),
  ];
  return (
    <Column>
      <Card title={order.fullName}>
        <Fact
          label={t('queue.status')}
          value={status.filter(Boolean).join(' · ')}
        />
        <Fact label={t('fields.reference')} value={formatReference(id)} />
        <Fact label={t('fields.dni')} value={order.dni} />
        <Fact label={t('fields.address')} value={order.address} />
        {order.portNumber && order.donorCarrier && (
          <>
            <Fact
              label={t('fields.portNumber')}
              value={formatPhone(order.portNumber)}
            />
            <Fact label={t('fields.donorCarrier')} value={order.donorCarrier} />
          </>
        )}
        <OrderActions order={order} />
      </Card>
    </Column>
  );
}
