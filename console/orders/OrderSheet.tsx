import { useTranslation } from 'react-i18next';
import { formatPhone } from '@domain/identity/phone';
import { simOrders } from '@domain/prospect/collections';
import { formatReference } from '@domain/prospect/reference';
import { Awaiting } from '../../src/components/Awaiting';
import { Fact } from '../../src/components/Fact';
import { Sheet } from '../../src/components/Sheet';
import { useLiveDoc } from '../../src/hooks/useLive';
import { OrderActions } from './OrderActions';

interface Props {
  id: string;
  onClose(): void;
}

export function OrderSheet({ id, onClose }: Props) {
  const { t } = useTranslation(['prospect', 'common']);
  const live = useLiveDoc(simOrders().doc(id));
  const order = live.data;
  return (
    <Sheet
      title={order?.fullName ?? t('common:loading')}
      closeLabel={t('common:close')}
      onClose={onClose}
    >
      {order ? (
        <>
          <Fact
            label={t('queue.status')}
            value={t(`statuses.${order.status}`)}
          />
          {order.cancelReason && (
            <Fact
              label={t('queue.reason')}
              value={t(`queue.cancelReasons.${order.cancelReason}`)}
            />
          )}
          <Fact label={t('fields.reference')} value={formatReference(id)} />
          <Fact label={t('fields.dni')} value={order.dni} />
          <Fact label={t('fields.address')} value={order.address} />
          {order.portNumber && order.donorCarrier && (
            <>
              <Fact
                label={t('fields.portNumber')}
                value={formatPhone(order.portNumber)}
              />
              <Fact
                label={t('fields.donorCarrier')}
                value={order.donorCarrier}
              />
            </>
          )}
          <OrderActions order={order} onMoved={onClose} />
        </>
      ) : (
        <Awaiting live={live} />
      )}
    </Sheet>
  );
}
